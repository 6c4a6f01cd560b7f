import { randomInt } from 'node:crypto';

/** No vowels, so that no code spells a word, and nothing that is misread from a whiteboard. */
const CHARACTERS = 'BCDFGHJKMNPQRTVWXZ34679';

export const readableCode = (length: number) =>
  Array.from({ length }, () => CHARACTERS[randomInt(CHARACTERS.length)]).join('');

export const inFours = (code: string) => code.match(/.{4}/g)!.join('-');
