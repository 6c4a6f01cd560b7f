import { logError } from './errorLog';

interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

export function logUncaughtErrors(): void {
  const handleAsBefore = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logError('app.uncaught', error);
    handleAsBefore(error, isFatal);
  });

  // There is one tracker. React Native uses it in development, and leaves it off in a release.
  if (__DEV__) return;
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => logError('app.unhandledRejection', error),
  });
}
