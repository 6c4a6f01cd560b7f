import { Refusal } from '@field-guide/core';

import { logError } from '~/lib/errors/errorLog';

/** A phone's libraries pass on only the system's text, with no code. */
const NO_SPACE_TEXTS = [
  // Files on Android, and the POSIX error that AsyncStorage quotes on iOS.
  /ENOSPC|No space left on device/,
  // AsyncStorage on Android, also at its own limit of 6 MB.
  /SQLITE_FULL|database or disk is full/,
  // NSFileWriteOutOfSpaceError on iOS, and its description in English.
  /NSCocoaErrorDomain Code=640\b|is out of space|isn.t enough space/,
];

const FULL =
  "This could not be saved, because the device's storage is full. Free some space and try again.";
const FAILED =
  'This could not be saved on this device. Try again. If it keeps failing, share the error log from Settings.';

export function meansNoSpace(error: unknown): boolean {
  const { name, message = '' } = (error ?? {}) as Partial<Error>;
  return name === 'QuotaExceededError' || NO_SPACE_TEXTS.some((text) => text.test(message));
}

export const isStorageFull = (error: unknown) =>
  error instanceof Refusal && error.code === 'storage_full';

export const isWriteFailure = (error: unknown) =>
  isStorageFull(error) || (error instanceof Refusal && error.code === 'storage_failed');

/** Turns a failed write into a refusal that is fit to show, and logs its cause. */
export async function storing<Result>(write: Promise<Result>): Promise<Result> {
  try {
    return await write;
  } catch (cause) {
    const refusal = meansNoSpace(cause)
      ? new Refusal(507, 'storage_full', FULL)
      : new Refusal(500, 'storage_failed', FAILED);
    refusal.cause = cause;
    logError('storage.write', refusal);
    throw refusal;
  }
}
