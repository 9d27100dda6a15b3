import { z } from 'zod';
import {
  allowNull,
  baseRecordSchema,
  idSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '@/domain/records/fields';

export const VIOLATION_CATEGORIES = [
  'clearance',
  'grounding',
  'attachment_spacing',
  'pole_condition',
  'other',
] as const;
export type ViolationCategory = (typeof VIOLATION_CATEGORIES)[number];

export const SEVERITIES = ['low', 'medium', 'high'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const violationSchema = baseRecordSchema.extend({
  siteId: idSchema,
  candidateId: allowNull(idSchema),
  category: z.enum(VIOLATION_CATEGORIES),
  severity: z.enum(SEVERITIES),
  reference: optionalTextSchema,
  description: requiredTextSchema,
  createdBy: idSchema,
  voidReason: allowNull(requiredTextSchema),
});
export type Violation = z.infer<typeof violationSchema>;
