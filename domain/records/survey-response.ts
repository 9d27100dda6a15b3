import { z } from 'zod';
import { CANDIDATE_KINDS } from '@/domain/records/candidate';
import {
  HEIGHT_METHODS,
  allowNull,
  baseRecordSchema,
  idSchema,
  identifierSchema,
  instantSchema,
  textSchema,
} from '@/domain/records/fields';
import { MAX_REPEAT_COUNT } from '@/domain/records/form-template';
import { submissionSchema } from '@/domain/records/submission';

export const SURVEY_STATUSES = ['draft', 'submitted'] as const;

/**
 * Heights are numbers in metres. A draft may hold the unparsed text of a number field.
 * The answer to a photo field is the list of its photo ids, written at submission.
 */
const answerSchema = z.union([textSchema, z.number(), z.boolean(), z.array(textSchema), z.null()]);
export type Answer = z.infer<typeof answerSchema>;
export type Answers = Record<string, Answer>;

export const surveyResponseSchema = baseRecordSchema.extend({
  jobId: idSchema,
  /** Copied from the candidate by the survey rule: a submitted survey reaches more users than its job. */
  siteId: allowNull(idSchema),
  candidateId: idSchema,
  /** The candidate's kind as the phone knew it, from which `primary_changed` is derived. */
  candidateKind: allowNull(z.enum(CANDIDATE_KINDS)),
  templateId: idSchema,
  templateVersion: z.int32().min(1),
  authorId: idSchema,
  status: z.enum(SURVEY_STATUSES).default('draft'),
  /** By answer key: the field's key, with `__2`, `__3`… for later instances of a repeating section. */
  values: z.record(identifierSchema, answerSchema).default({}),
  /** The instance count by section key. A section without an entry has one instance. */
  repeatCounts: z.record(identifierSchema, z.int().min(1).max(MAX_REPEAT_COUNT)).default({}),
  /** By answer key. A height without an entry was typed. */
  heightMethods: z.record(identifierSchema, z.enum(HEIGHT_METHODS)).default({}),
  ...submissionSchema.shape,
  submittedAt: allowNull(instantSchema),
  deletedAt: allowNull(instantSchema),
});
export type SurveyResponse = z.infer<typeof surveyResponseSchema>;
