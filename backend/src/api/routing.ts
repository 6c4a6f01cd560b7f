import { editsSchema, errorSchema, Refusal, type User } from '@field-guide/core';
import { id, text } from '@field-guide/core/schemas/fields';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';

import type { Context } from '../context';
import { userOfToken } from '../services/accounts/tokens';
import { forbidden } from '../services/refusals';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that needs a token. */
    user: User;
  }
}

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** A group of routes. Each gets a scope of its own, so the plugins that it registers stay in it. */
export type Routes = (app: App, context: Context) => void | Promise<void>;

export const tokenOf = (request: FastifyRequest) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

export function authenticate(context: Context, request: FastifyRequest): void {
  const user = userOfToken(context, tokenOf(request));
  if (!user) throw new Refusal(401, 'signed_out', 'Sign in to go on.');
  request.user = user;
}

export async function reviewersOnly(request: FastifyRequest): Promise<void> {
  if (request.user.role !== 'reviewer') throw forbidden('Only a reviewer can do that.');
}

export const idParams = z.object({ id: id() });

export const pageQuery = z.object({ after: text('after', 200).optional() });

export const deleteQuery = z.object({
  edits: z
    .string('edits is needed once, as UUIDs with commas between them.')
    .transform((list) => list.split(','))
    .pipe(editsSchema),
});

export const answers = <Body extends z.ZodType>(body: Body) => ({ 200: body, '4xx': errorSchema });

/** For calls with nothing to tell. It is JSON because devices retry any answer that is not. */
export const doneSchema = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;
