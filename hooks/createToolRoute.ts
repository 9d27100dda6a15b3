import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useGoBack } from '@/hooks/useGoBack';

type PendingRequest<Input, Result> = {
  readonly input: Input;
  readonly resolve: (result: Result | null) => void;
};

type ToolRequest<Input, Result> = {
  readonly input: Input;
  /** Closes the tool and hands `result` to the caller. */
  readonly complete: (result: Result) => void;
};

type ToolRoute<Input, Result> = {
  /** Opens the tool. Resolves to its result, or to null if the user goes back. */
  readonly open: (input: Input) => Promise<Result | null>;
  /** For the tool's screen. Null if no caller opened it, and the screen then closes. */
  readonly useRequest: () => ToolRequest<Input, Result> | null;
};

/** A screen that returns a value to the one that opened it, such as the scanner or the camera. */
export function createToolRoute<Input, Result>(path: string): ToolRoute<Input, Result> {
  let pendingRequest: PendingRequest<Input, Result> | null = null;

  function settleRequest(request: PendingRequest<Input, Result>, result: Result | null): void {
    if (pendingRequest === request) {
      pendingRequest = null;
    }
    request.resolve(result);
  }

  function open(input: Input): Promise<Result | null> {
    return new Promise((resolve) => {
      pendingRequest = { input, resolve };
      router.push(path);
    });
  }

  function useRequest(): ToolRequest<Input, Result> | null {
    const [request] = useState(pendingRequest);
    const goBack = useGoBack();
    const closeScreen = useEffectEvent(goBack);
    useEffect(() => {
      if (!request) {
        closeScreen();
        return undefined;
      }
      return () => settleRequest(request, null);
    }, [request]);

    function complete(result: Result): void {
      if (request && pendingRequest === request) {
        goBack();
        settleRequest(request, result);
      }
    }
    return request && { input: request.input, complete };
  }

  return { open, useRequest };
}
