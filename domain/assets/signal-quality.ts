export type SignalQuality = 'strong' | 'good' | 'weak' | 'unreliable' | 'unusable';

/** Best first. -67 dBm is the usual minimum for voice. */
const MINIMUM_SIGNALS_DBM: readonly (readonly [SignalQuality, number])[] = [
  ['strong', -50],
  ['good', -67],
  ['weak', -79],
  ['unreliable', -89],
];

export function getSignalQuality(signalDbm: number): SignalQuality {
  return MINIMUM_SIGNALS_DBM.find(([, minimumDbm]) => signalDbm >= minimumDbm)?.[0] ?? 'unusable';
}
