import { logError } from './errorLog';
import type * as Native from './uncaught';

export const logUncaughtErrors: typeof Native.logUncaughtErrors = () => {
  addEventListener('error', ({ error, message }) => logError('app.uncaught', error ?? message));
  addEventListener('unhandledrejection', ({ reason }) =>
    logError('app.unhandledRejection', reason),
  );
};
