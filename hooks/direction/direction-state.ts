import type { AngleReading } from '@/domain/direction/antenna-direction';

/** A reading, or the reason why there is none. */
export type DirectionState =
  AngleReading | 'waiting' | 'unavailable' | 'no_true_north' | 'uncalibrated';
