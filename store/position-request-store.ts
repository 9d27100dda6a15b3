import { create } from 'zustand';
import type { GpsFix } from '@/domain/geo/gps-fix';
import type { Point } from '@/domain/geo/point';

type PositionOptions = {
  /** Lets the user wait for a better accuracy. Otherwise the first acceptable fix is taken. */
  readonly needsConfirmation?: boolean;
  /** Shows the live distance from this point. */
  readonly plannedPoint?: Point | null;
};

export type PositionRequest = PositionOptions & {
  readonly respond: (fix: GpsFix | null) => void;
};

export const usePositionRequestStore = create<{ readonly request: PositionRequest | null }>(() => ({
  request: null,
}));

/**
 * Asks `PositionRequestHost` for a fresh GPS fix. Resolves to null if the user cancels, or if
 * another request is open.
 */
export function requestPosition(options: PositionOptions = {}): Promise<GpsFix | null> {
  if (usePositionRequestStore.getState().request) {
    return Promise.resolve(null);
  }
  return new Promise((resolve) => {
    const request: PositionRequest = {
      ...options,
      respond(fix) {
        // A closing sheet responds once more, possibly after the next request has opened.
        if (usePositionRequestStore.getState().request === request) {
          usePositionRequestStore.setState({ request: null });
        }
        resolve(fix);
      },
    };
    usePositionRequestStore.setState({ request });
  });
}
