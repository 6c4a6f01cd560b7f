// Letters with their marks, modifier letters, apostrophes and joiners. A raised dot is a letter's
// length mark in some alphabets, unless a new word follows it.
const WORD = /^(?:[\p{L}\p{M}'‘’]|\u200C|\u200D|·(?![\p{Lu}\p{Lo}]))+$/u;
const LETTER = /\p{L}/u;

export const partsOfName = (name: string) => name.split(/[-‐‑]/);

/** One word, or two that a hyphen joins. */
export function isSingleName(name: string): boolean {
  const words = partsOfName(name);
  return words.length <= 2 && words.every((word) => WORD.test(word) && LETTER.test(word));
}

/** Empty unless it is a single name: of several, only their owner knows which is the surname. */
export function firstNameOf(displayName: string): string {
  const name = displayName.trim();
  return isSingleName(name) ? name : '';
}
