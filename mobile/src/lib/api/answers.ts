import type { ZodType } from 'zod';

import { noConnection } from './ApiError';

/** Proxies and login pages answer in JSON too. Only the API's own shape counts as an answer. */
export function expectShape<Shape>(schema: ZodType<Shape>, answer: unknown): Shape {
  if (!schema.safeParse(answer).success) throw noConnection();
  // The answer is kept whole, with any fields that a newer server has added.
  return answer as Shape;
}
