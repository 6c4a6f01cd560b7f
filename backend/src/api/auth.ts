import { codeRequestSchema, Refusal } from '@field-guide/core';
import { DONE } from '@field-guide/core/api/route';
import { signInApi } from '@field-guide/core/api/signIn';
import { isLongCode } from '@field-guide/core/schemas/signInCodes';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import { signInByCard } from '../services/accounts/cardSignIn';
import { sendCodeIfKnown, sendSignInCode } from '../services/accounts/codes';
import { isInviteOpen, verifySignIn } from '../services/accounts/signIn';
import type { Routes } from './serve';

/** A whole school shares one network address: 300 pupils get five tries each. */
function networkLimit(advice: string) {
  const message = `Too many people on this network are signing in. ${advice}`;
  return {
    max: 1500,
    timeWindow: '10 minutes',
    // The body is read first, as a stranger on the network must not keep an account's owner out.
    hook: 'preValidation' as const,
    errorResponseBuilder: () => new Refusal(429, 'too_many_requests', message),
  };
}

const withLongCode = z.object({ code: z.string().refine(isLongCode) });

export const authRoutes: Routes = ({ serve }, context) => {
  const sendLimit = {
    ...networkLimit(
      'If you have an account, look for our e-mail. If not, try again in 10 minutes.',
    ),
    onExceeded({ body }: FastifyRequest) {
      const { data } = codeRequestSchema.safeParse(body);
      if (data) sendCodeIfKnown(context, data.email);
    },
  };
  const verifyLimit = {
    ...networkLimit('Type the long code from the e-mail instead.'),
    allowList: ({ body }: FastifyRequest) => withLongCode.safeParse(body).success,
  };

  serve(signInApi.sendCode, ({ body }) => sendSignInCode(context, body.email).then(() => DONE), {
    config: { rateLimit: sendLimit },
  });
  serve(signInApi.verify, ({ body }) => verifySignIn(context, body), {
    config: { rateLimit: verifyLimit },
  });
  serve(signInApi.card, ({ body }) => signInByCard(context, body.code), {
    config: { rateLimit: networkLimit('Try again in 10 minutes.') },
  });
  serve(signInApi.checkInvite, ({ body }) => ({ isOpen: isInviteOpen(context, body.invite) }));
};
