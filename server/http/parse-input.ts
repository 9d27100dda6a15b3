import type { z } from 'zod';
import { formatProblems, validateSchema } from '@/domain/problems';
import { ApiError } from '@/server/http/api-error';

/** Validates a body, query or parameters, or throws a 400 that names each invalid field. */
export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const validation = validateSchema(schema, input ?? {});
  if (!validation.isValid) {
    const { problems } = validation;
    throw new ApiError('invalid', formatProblems(problems), { problems });
  }
  return validation.value;
}
