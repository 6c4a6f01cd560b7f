import { Refusal } from '@field-guide/core';

export function unreadable(message: string): Refusal {
  return new Refusal(400, 'unreadable', message);
}

export function tooLarge(what: string, limitBytes: number): Refusal {
  return new Refusal(413, 'too_large', `${what} is over the limit of ${limitBytes / 1e6} MB.`);
}

/** Runs a library's parser, and turns whatever it throws into a message about the file. */
export async function parseAs<Result>(
  name: string,
  format: string,
  parse: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await parse();
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const cause = (error instanceof Error ? error.message : String(error)).slice(0, 160);
    throw unreadable(`${name} cannot be read as ${format}. It may be damaged (${cause}).`);
  }
}
