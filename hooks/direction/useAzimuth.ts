import { useEffect, useState } from 'react';
import { toAzimuth } from '@/domain/direction/antenna-direction';
import type { DirectionState } from '@/hooks/direction/direction-state';
import { useDevice } from '@/hooks/useDevice';
import type { HeadingReading } from '@/services/device/location';

function toDirectionState({ trueHeadingDegrees, accuracyDegrees }: HeadingReading): DirectionState {
  if (trueHeadingDegrees === null) {
    return 'no_true_north';
  }
  return accuracyDegrees === null
    ? 'uncalibrated'
    : { degrees: toAzimuth(trueHeadingDegrees), accuracyDegrees };
}

/** The direction of the phone's top edge from true north. */
export function useAzimuth(isEnabled: boolean): DirectionState {
  const { location } = useDevice();
  const [state, setState] = useState<DirectionState>('waiting');
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = location
      .watchHeading((heading) => setState(toDirectionState(heading)))
      .catch(() => setState('unavailable'));
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [isEnabled, location]);
  return state;
}
