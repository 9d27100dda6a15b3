import { useEffect, useState } from 'react';
import type { Vector3 } from '@/domain/ar/ray';
import { measureDowntilt } from '@/domain/direction/antenna-direction';
import type { DirectionState } from '@/hooks/direction/direction-state';
import { useDevice } from '@/hooks/useDevice';

/** About one second of samples. */
const SAMPLE_COUNT = 10;

/** How far below the horizon the phone's back faces. */
export function useDowntilt(isEnabled: boolean): DirectionState {
  const { motion } = useDevice();
  const [samples, setSamples] = useState<readonly Vector3[]>([]);
  const [isAvailable, setIsAvailable] = useState(true);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    motion.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
    return motion.watchGravity((gravity) =>
      setSamples((earlierSamples) => [...earlierSamples, gravity].slice(-SAMPLE_COUNT)),
    );
  }, [isEnabled, motion]);
  return isAvailable ? (measureDowntilt(samples) ?? 'waiting') : 'unavailable';
}
