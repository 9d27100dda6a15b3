import { pendingPhotosSchema, type PendingPhoto } from '@/domain/photos/pending-photo';
import {
  violationSchema,
  type Severity,
  type Violation,
  type ViolationCategory,
} from '@/domain/records/violation';

export type ViolationFormValues = {
  readonly candidateId: string | null;
  readonly category: ViolationCategory | null;
  readonly severity: Severity | null;
  readonly reference: string;
  readonly description: string;
  readonly photos: readonly PendingPhoto[];
};

export const violationFormSchema = violationSchema
  .pick({ candidateId: true, category: true, severity: true, reference: true, description: true })
  .extend({ photos: pendingPhotosSchema });

export function toViolationFormValues(violation: Violation | null): ViolationFormValues {
  return {
    candidateId: violation?.candidateId ?? null,
    category: violation?.category ?? null,
    severity: violation?.severity ?? null,
    reference: violation?.reference ?? '',
    description: violation?.description ?? '',
    photos: [],
  };
}
