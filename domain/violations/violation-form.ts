import { pendingPhotosSchema, type PendingPhoto } from '@/domain/photos/pending-photo';
import {
  SEVERITIES,
  VIOLATION_CATEGORIES,
  violationSchema,
  type Severity,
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

/** A saved violation, or unvalidated route parameters. */
export type ViolationPrefill = Partial<
  Record<Exclude<keyof ViolationFormValues, 'photos'>, string | null>
>;

export const violationFormSchema = violationSchema
  .pick({ candidateId: true, category: true, severity: true, reference: true, description: true })
  .extend({ photos: pendingPhotosSchema });

export function toViolationFormValues(prefill: ViolationPrefill): ViolationFormValues {
  return {
    candidateId: prefill.candidateId || null,
    category: VIOLATION_CATEGORIES.find((category) => category === prefill.category) ?? null,
    severity: SEVERITIES.find((severity) => severity === prefill.severity) ?? null,
    reference: prefill.reference ?? '',
    description: prefill.description ?? '',
    photos: [],
  };
}
