import { Refusal } from '@field-guide/core';
import type { z } from 'zod';

export function validate<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (!result.success) throw new Refusal(400, 'invalid', result.error.issues[0]!.message);
  return result.data;
}
