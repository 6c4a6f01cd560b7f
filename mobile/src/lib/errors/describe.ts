import { Refusal } from '@field-guide/core';
import * as z from 'zod';

import { technicalWordsOf } from './technicalWords';

const MOST_CAUSES = 3;
const MOST_ISSUES = 3;
const MOST_FRAMES = 5;

const CLASS_NAME = /^[A-Za-z]{0,40}(Error|Exception)$|^Refusal$/;
const REFUSAL_CODE = /^[a-z_]{1,30}$/;
const PLATFORM_CODE = /^E[A-Z_]{2,50}$/;
const FIELD_NAME = /^[a-z][A-Za-z]{0,30}$/;
/** A script's name, line and column. The folders and the host before it are left out. */
const FRAME = /([\w.-]{1,60}\.(?:js|bundle|jsbundle|tsx?))(?:\?\S*?)?(:\d+:\d+)\)?$/;

const ifLike = (pattern: RegExp, value: unknown) =>
  typeof value === 'string' && pattern.test(value) ? value : '';

function describeIssue({ path, code }: z.core.$ZodIssue): string {
  const fields = path.map((step) => ifLike(FIELD_NAME, step) || '*');
  return `${code} at ${fields.join('.') || 'the top'}`;
}

function framesOf({ stack, message }: Partial<Error>): string[] {
  if (typeof stack !== 'string') return [];
  // Most engines start the stack with the message, whose lines could pass for frames.
  const lines = stack.replace(String(message), '').split('\n');
  return lines
    .map((line) => FRAME.exec(line))
    .filter((frame) => frame !== null)
    .map(([, script, position]) => `at ${script}${position}`)
    .slice(0, MOST_FRAMES);
}

function detailsOf(error: Partial<Error> & { code?: unknown }): string[] {
  // A refusal's message is for the user, and often names a person or a record.
  if (error instanceof Refusal) return [String(error.status), ifLike(REFUSAL_CODE, error.code)];
  if (error instanceof z.ZodError) {
    return [[...new Set(error.issues.map(describeIssue))].slice(0, MOST_ISSUES).join(', ')];
  }
  const words = typeof error.message === 'string' ? `"${technicalWordsOf(error.message)}"` : '';
  return [ifLike(PLATFORM_CODE, error.code), words, ...framesOf(error)];
}

/** One line for an error and one for each cause, made of codes and fixed words, never of its text. */
export function describeError(error: unknown, causesLeft = MOST_CAUSES): string[] {
  if (typeof error === 'string') return [`"${technicalWordsOf(error)}"`];
  if (typeof error !== 'object' || error === null) return [error === null ? 'null' : typeof error];

  const { name, cause } = error as Partial<Error>;
  const parts = [ifLike(CLASS_NAME, name) || 'object', ...detailsOf(error)];
  const causes =
    cause === undefined || causesLeft === 0 ? [] : describeError(cause, causesLeft - 1);
  return [parts.filter(Boolean).join(' '), ...causes];
}
