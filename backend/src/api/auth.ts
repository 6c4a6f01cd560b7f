import { codeRequestSchema, signInSchema, verifyRequestSchema } from '@field-guide/core';

import { sendSignInCode, verifySignIn } from '../services/accounts/signIn';
import { answers, DONE, doneSchema, type Routes } from './routing';

const tags = ['sign-in'];

/** A whole school shares one network address: 300 pupils get five tries each. */
const config = { rateLimit: { max: 1500, timeWindow: '10 minutes' } };

export const authRoutes: Routes = (app, context) => {
  app.post(
    '/auth/code',
    {
      config,
      schema: {
        tags,
        summary: 'Send a six-digit code to an e-mail address',
        body: codeRequestSchema,
        response: answers(doneSchema),
      },
    },
    async ({ body }) => {
      await sendSignInCode(context, body.email);
      return DONE;
    },
  );

  app.post(
    '/auth/verify',
    {
      config,
      schema: {
        tags,
        summary: 'Trade the code for a token',
        body: verifyRequestSchema,
        response: answers(signInSchema),
      },
    },
    ({ body }) => verifySignIn(context, body),
  );
};
