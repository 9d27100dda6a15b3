import type { Point } from '@/domain/geo/point';
import type { Candidate } from '@/domain/records/candidate';
import labels from '@/locales/en/labels.json';

export type InstantFormatter = (instant: string) => string;

const DATE_PARTS = { year: 'numeric', month: 'short', day: 'numeric' } as const;

/** Throws a `RangeError` unless `timeZone` is an IANA name. */
export function createInstantFormatter(timeZone: string): InstantFormatter {
  const format = new Intl.DateTimeFormat('en-US', {
    ...DATE_PARTS,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZoneName: 'short',
    timeZone,
  });
  return (instant) => format.format(new Date(instant));
}

export function formatCalendarDate(date: string): string {
  return new Date(date).toLocaleDateString('en-US', { ...DATE_PARTS, timeZone: 'UTC' });
}

export function formatPosition(point: Point | null): string | null {
  return point && `${point.lat.toFixed(6)}, ${point.lng.toFixed(6)}`;
}

export function formatCandidateName({ kind, label }: Candidate): string {
  return kind === 'primary'
    ? labels.candidateKind.primary
    : `${labels.candidateKind.alternate} ${label}`;
}

export function joinDetails(details: readonly (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
