import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { validateSchema } from '@/domain/problems';
import { RuleError } from '@/domain/rules/rule-error';
import { useErrorText } from '@/hooks/useErrorText';

export type SchemaFormOptions<Values extends FieldValues, Output> = {
  /** A flat object schema, built from a record schema's fields and `fromTypedText`. */
  readonly schema: z.ZodType<Output>;
  readonly defaultValues: Values;
};

export type SchemaForm<Values extends FieldValues, Output> = UseFormReturn<
  Values,
  unknown,
  Output
> & {
  /**
   * Validates, then calls `save`. Problems of the schema, and those of a `RuleError` from `save`,
   * appear beside their fields. Resolves to whether `save` completed.
   */
  readonly submitForm: (save: (output: Output) => Promise<void>) => Promise<boolean>;
};

export function useSchemaForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
}: SchemaFormOptions<Values, Output>): SchemaForm<Values, Output> {
  const { describeProblems } = useErrorText();
  const form = useForm<Values, unknown, Output>({
    // Text such as a lone "-" is not judged until the user has left the field once.
    mode: 'onTouched',
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver(values) {
      const validation = validateSchema(schema, values);
      if (validation.isValid) {
        return { values: validation.value, errors: {} };
      }
      // Reversed, so that the first problem of each field wins.
      const errors = [...validation.problems]
        .reverse()
        .map((problem) => [
          problem.field,
          { type: problem.code, message: describeProblems([problem]) },
        ]);
      return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> };
    },
  });

  async function submitForm(save: (output: Output) => Promise<void>): Promise<boolean> {
    let isSaved = false;
    try {
      await form.handleSubmit(async (output) => {
        await save(output);
        isSaved = true;
      })();
    } catch (error) {
      if (
        !(error instanceof RuleError) ||
        !error.problems.every(({ field }) => field && field in defaultValues)
      ) {
        throw error;
      }
      for (const problem of error.problems) {
        form.setError(
          problem.field as Path<Values>,
          { message: describeProblems([problem]) },
          { shouldFocus: true },
        );
      }
    }
    return isSaved;
  }

  return { ...form, submitForm };
}
