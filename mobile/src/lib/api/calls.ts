import { withDefaults } from '@field-guide/core';
import type { AnswerOf, Route } from '@field-guide/core/api/route';
import type * as z from 'zod';

import { expectShape } from './answers';
import type { ApiRequest, PickedFile, Query, Send } from './types';

const SLOW_TIMEOUT_MS = 30 * 60_000;

type Part<Declared, Name extends string> =
  Declared extends Record<Name, z.ZodType<unknown, infer Input>> ? Record<Name, Input> : unknown;

type QueryPart<Declared> = Declared extends { query: z.ZodType<unknown, infer Input> }
  ? object extends Input
    ? { query?: Input }
    : { query: Input }
  : unknown;

interface CallOptions {
  /** Replaces the wait that the route would get. */
  timeoutMs?: number;
  /** The id by which a slow call is followed and cancelled. */
  job?: string;
  signal?: AbortSignal;
}

/** What a route takes, as it is declared. */
export type InputOf<Declared extends Route> = CallOptions &
  Part<Declared, 'params'> &
  QueryPart<Declared> &
  Part<Declared, 'body'> &
  (Declared extends { upload: true } ? { file: PickedFile } : unknown);

/** The input may be left out when no part of it is needed. */
export type InputArgument<Declared extends Route> =
  object extends InputOf<Declared> ? [input?: InputOf<Declared>] : [input: InputOf<Declared>];

interface AnyInput extends CallOptions {
  params?: Record<string, string>;
  query?: Query;
  body?: unknown;
  file?: PickedFile;
}

/** The body goes as it is given, so that fields which only a newer server knows are kept. */
export function requestOf<Declared extends Route>(
  route: Declared,
  ...[input]: InputArgument<Declared>
): ApiRequest {
  const { params = {}, query, body, file, timeoutMs, job, signal }: AnyInput = input ?? {};
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name]!)),
    query: job ? { ...query, job } : query,
    signal,
    body,
    upload: file,
    wantsBytes: route.answer === 'bytes',
    timeoutMs: timeoutMs ?? (route.slow && SLOW_TIMEOUT_MS),
  };
}

/** Calls a route, and gives its answer only if it has the declared shape. */
export async function call<Declared extends Route>(
  send: Send,
  route: Declared,
  ...input: InputArgument<Declared>
): Promise<AnswerOf<Declared>> {
  const answer = await send(requestOf(route, ...input));
  const schema = route.answer;
  const checked = schema === 'bytes' ? answer : expectShape(schema, withDefaults(schema, answer));
  return checked as AnswerOf<Declared>;
}

/** Fetches a photo by the URL that the server gave for it. It stays off the disk. */
export async function fetchFile(send: Send, url: string, timeoutMs?: number): Promise<Uint8Array> {
  return (await send({ method: 'GET', path: url, wantsBytes: true, timeoutMs })) as Uint8Array;
}
