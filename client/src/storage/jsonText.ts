import { z } from 'zod';

/** Returns the schema of a JSON string whose value matches `valueSchema`. */
export function createJsonTextSchema<Value>(valueSchema: z.ZodType<Value>): z.ZodType<Value> {
  return z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue('text must be valid JSON');
        return z.NEVER;
      }
    })
    .pipe(valueSchema);
}
