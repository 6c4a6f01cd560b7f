import * as z from 'zod';

import { noConnection, unexpectedAnswer } from './ApiError';

/** Proxies and login pages answer in JSON too, but with none of the fields that were asked for. */
function isFromServer(schema: z.ZodType, answer: unknown): boolean {
  if (typeof answer !== 'object' || answer === null) return false;
  if (!(schema instanceof z.ZodObject)) return true;
  return Object.keys(schema.shape).some((field) => field in answer);
}

export function expectShape<Shape>(schema: z.ZodType<Shape>, answer: unknown): Shape {
  const { error } = schema.safeParse(answer);
  if (error) throw isFromServer(schema, answer) ? unexpectedAnswer(error) : noConnection(error);
  // The answer is kept whole, with any fields that a newer server has added.
  return answer as Shape;
}
