import * as z from 'zod';

import { LIMITS } from '../limits';

export const id = (label = 'The id') => z.guid(`${label} must be a UUID.`);

export const optionalId = (label: string) => id(label).nullable().default(null);

const editsUpTo = (max: number) =>
  z
    .array(id('Each edit'), 'edits must be a list of UUIDs, one for each save.')
    .min(1, 'edits must hold at least one UUID.')
    .max(max, `A record can be saved at most ${LIMITS.editsPerRecord} times.`);

export const editsSchema = editsUpTo(LIMITS.editsPerRecord);

/** A record that can be saved no more can still be deleted. */
export const deletionEditsSchema = editsUpTo(LIMITS.editsPerRecord + 1);

export function text(label: string, maxLength: number) {
  return z
    .string({ error: (issue) => `${label} ${issue.input == null ? 'is needed' : 'must be text'}.` })
    .max(maxLength, `${label} can have at most ${maxLength} characters.`);
}

export const requiredText = (label: string, maxLength: number) =>
  text(label, maxLength).trim().min(1, `${label} is needed.`);

export const optionalText = (label: string, maxLength: number) =>
  text(label, maxLength).trim().default('');

export function choice<const Values extends readonly string[]>(label: string, values: Values) {
  return z.enum(values, `${label} must be one of: ${values.join(', ')}.`);
}

export function wholeNumber(label: string, min: number, max: number) {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

export function decimal(label: string, min: number, max: number) {
  const message = `${label} must be a number from ${min} to ${max}.`;
  return z.number(message).min(min, message).max(max, message);
}

export const flag = (label: string) => z.boolean(`${label} must be true or false.`);

export const instant = (label: string) =>
  z.iso.datetime({
    offset: true,
    error: `${label} must be a date and time with a zone, such as 2027-05-04T16:30:00Z.`,
  });

export const calendarDate = (label: string) =>
  z.iso.date(`${label} must be a date, such as 2027-05-04.`);

export const mediaUrl = (label: string) => requiredText(label, 300);

/** The fields that the server adds to everything written by PUT. */
export const storedFields = { id: id(), createdAt: z.string(), updatedAt: z.string() };

/** A file that a device keeps. The hash is both its check and its name in the device's store. */
export const fileRefSchema = z.object({ url: z.string(), sha256: z.string(), bytes: z.number() });
export type FileRef = z.infer<typeof fileRefSchema>;
