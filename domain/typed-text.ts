import { z } from 'zod';
import { acceptValue, type Validation } from '@/domain/problems';

/**
 * The schema of a form field whose typed text `parseText` reads and a record's `schema` then
 * checks. Blank text is null, which a schema that is not nullable reports as `required`.
 */
export function fromTypedText<Output>(
  schema: z.ZodType<Output>,
  parseText: (text: string) => Validation<unknown> = (text) => acceptValue(text.trim()),
): z.ZodType<Output, string> {
  return z
    .string()
    .transform((text, context): unknown => {
      const parsed = text.trim() === '' ? acceptValue(null) : parseText(text);
      if (parsed.isValid) {
        return parsed.value;
      }
      for (const { code, params } of parsed.problems) {
        context.issues.push({ code: 'custom', message: code, params, input: text });
      }
      return z.NEVER;
    })
    .pipe(schema);
}
