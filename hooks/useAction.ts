import { useRef, useState } from 'react';
import { RuleError } from '@/domain/rules/rule-error';
import { useErrorText } from '@/hooks/useErrorText';
import { ApiError } from '@/services/api/api-error';
import { showErrorToast } from '@/store/toasts';

export type Action = () => unknown;

export type ActionState = { readonly runAction: () => void; readonly isRunning: boolean };

/** Runs a user's action once at a time, so that a double tap does it once, and shows its failure. */
export function useAction(action: Action): ActionState {
  const { describeError } = useErrorText();
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the state above is rendered.
  const isRunningRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    try {
      const result = action();
      if (result instanceof Promise) {
        isRunningRef.current = true;
        setIsRunning(true);
        await result;
      }
    } catch (error) {
      if (!(error instanceof RuleError || error instanceof ApiError)) {
        console.error(error);
      }
      showErrorToast(describeError(error));
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { runAction: () => void runAction(), isRunning };
}
