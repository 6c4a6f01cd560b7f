import * as z from 'zod';

import { id, text } from '../schemas/fields';

/** One call of the API. The server registers it, and the app calls it, from this alone. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: `/${string}`;
  /** Its heading in the API's docs. */
  topic: string;
  summary: string;
  /** Who gets as far as the handler. Whose record is whose is for the rules to say. */
  access: 'anyone' | 'signedIn' | 'reviewer';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The server sends these fields and no others. `bytes` is a file or a page. */
  answer: z.ZodType | 'bytes';
  /** The `current` of a refusal. Without it, none is sent. */
  conflict?: z.ZodType;
  /** It answers 304 when the caller already has the newest. */
  mayBeUnchanged?: true;
  /** It takes one file, as multipart/form-data in the field `file`. */
  upload?: true;
  /** It may take minutes. */
  slow?: true;
}

export function declareRoutes<const Routes extends Record<string, Omit<Route, 'topic'>>>(
  topic: string,
  routes: Routes,
) {
  const entries = Object.entries(routes).map(([name, route]) => [name, { ...route, topic }]);
  return Object.fromEntries(entries) as {
    [Name in keyof Routes]: Routes[Name] & { topic: string };
  };
}

export type AnswerOf<Declared extends Route> =
  Declared['answer'] extends z.ZodType<infer Answer> ? Answer : Uint8Array;

export const idParams = z.object({ id: id() });

export const pageQuery = z.object({ after: text('after', 200).optional() });

/** For calls with nothing to tell. It is JSON because devices retry any answer that is not. */
export const doneSchema = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;
