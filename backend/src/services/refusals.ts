import { Refusal } from '@field-guide/core';

export const invalid = (message: string) => new Refusal(400, 'invalid', message);

export const forbidden = (message: string) => new Refusal(403, 'forbidden', message);

/** Also the answer for what exists but is not the asker's to see. */
export const notFound = (what: string) => new Refusal(404, 'not_found', `${what} was not found.`);

export const idTaken = () =>
  new Refusal(409, 'id_taken', 'That id belongs to another kind of record.');
