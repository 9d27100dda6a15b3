import type { CbrsWarning } from '@/domain/cbrs/warnings';
import type { Shortfall } from '@/domain/make-ready/check-clearances';
import type { Candidate } from '@/domain/records/candidate';
import type { Photo } from '@/domain/records/photo';
import type { SubmissionFlag } from '@/domain/records/submission';

/** A position is recorded on a submission, and on the capture of a candidate's location. */
export type PositionSource = 'submission' | 'capture';

type FindingDetails =
  | { kind: 'failed_visit'; reason: string }
  | { kind: 'outside_geofence'; distanceM: number; radiusM: number; reason: string | null }
  | { kind: 'submission_flag'; flag: SubmissionFlag }
  | { kind: 'mocked_gps'; source: PositionSource }
  | { kind: 'poor_gps'; source: PositionSource; accuracyM: number }
  | { kind: 'location_not_captured' }
  | { kind: 'gallery_photos'; photos: readonly Photo[] }
  | { kind: 'distant_photos'; photos: readonly Photo[]; maxDistanceM: number }
  | { kind: 'cbrs_warning'; warning: CbrsWarning }
  | { kind: 'shortfall'; shortfall: Shortfall }
  | { kind: 'unusual_answers' | 'missing_assets' | 'weak_signal'; names: readonly string[] }
  | { kind: 'typed_heights'; names: readonly string[]; measuredCount: number };

/** Something that a reviewer should check. Without `candidate`, it concerns the whole job. */
export type Finding = Readonly<FindingDetails & { candidate?: Candidate }>;

/** A tape or a height stick is a normal way to measure, so typed heights do not flag a job. */
export function isFlag({ kind }: Finding): boolean {
  return kind !== 'typed_heights';
}
