import { useEffect, useState } from 'react';
import { useDevice } from '@/hooks/useDevice';
import { usePermission } from '@/hooks/usePermission';
import { updateRecentPosition } from '@/services/location/recent-position';
import { watchFix, type FixState } from '@/services/location/watch-fix';

type FixWatch = { readonly state: FixState; readonly restartWatch: () => void };

/** Prompts for the location permission, and runs the GPS while the component is mounted. */
export function useFixState(): FixWatch {
  const device = useDevice();
  const hasAnsweredPrompt = usePermission('location') !== 'undetermined';
  const [state, setState] = useState<FixState>({ status: 'searching' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    if (!hasAnsweredPrompt) {
      return undefined;
    }
    return watchFix(device, (nextState) => {
      setState(nextState);
      updateRecentPosition(nextState);
    });
  }, [attemptCount, device, hasAnsweredPrompt]);

  return { state, restartWatch: () => setAttemptCount((count) => count + 1) };
}
