import { DONE } from '@field-guide/core/api/route';
import { signInApi } from '@field-guide/core/api/signIn';

import { sendSignInCode, verifySignIn } from '../services/accounts/signIn';
import type { Routes } from './serve';

/** A whole school shares one network address: 300 pupils get five tries each. */
const config = { rateLimit: { max: 1500, timeWindow: '10 minutes' } };

export const authRoutes: Routes = ({ serve }, context) => {
  serve(signInApi.sendCode, ({ body }) => sendSignInCode(context, body.email).then(() => DONE), {
    config,
  });
  serve(signInApi.verify, ({ body }) => verifySignIn(context, body), { config });
};
