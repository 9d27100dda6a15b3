import { useState } from 'react';
import { useAction, type ActionState } from '@/hooks/useAction';
import { useErrorText } from '@/hooks/useErrorText';

/** `useAction` for the signed-out screens, which keep a failure in view instead of in a toast. */
export function useAuthAction(
  action: () => Promise<unknown>,
): ActionState & { readonly failure: string | null } {
  const { describeError } = useErrorText();
  const [failure, setFailure] = useState<string | null>(null);
  const actionState = useAction(async () => {
    setFailure(null);
    await action().catch((error: unknown) => setFailure(describeError(error)));
  });
  return { ...actionState, failure };
}
