import { CONTENT, readKnown, Refusal, type ContentKind, type ContentOf } from '@field-guide/core';

export function needsNewerApp(): Refusal {
  const message =
    'Update the app to change this. It holds something that this version does not know.';
  return new Refusal(409, 'needs_newer_app', message);
}

/** An editor would have to replace a value that it does not know, so it does not open. */
export function readToEdit<Kind extends ContentKind>(kind: Kind, sent: unknown): ContentOf<Kind> {
  const record = readKnown<unknown>(CONTENT[kind].record, sent);
  if (!record) throw needsNewerApp();
  return record as ContentOf<Kind>;
}
