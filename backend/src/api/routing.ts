import { Refusal, type User } from '@field-guide/core';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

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
