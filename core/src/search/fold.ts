// Unicode normalisation joins none of the look-alike letters of the two alphabets, so a table does.
const PLAIN_FORMS: [RegExp, string][] = [
  // Marks, glottal stops and raised dots are typed in many ways, or not at all.
  [/[\p{M}\u0294\u0241\u0242\u02BE\u02BC\u2018\u2019'`?7\u00B7\u1427\u2E31.:]/gu, ''],
  [/[\u026B\u0142\u026C\u2C61\u01C2\u019A]/g, 'l'],
  [/[\u019B\u03BB]/g, 'tl'],
];
const BARRED_C = /[\u023C\u00A2]/g;
const RAISED_W = /\u02B7/g;
const PLAIN_TEXT = /^[a-z ]*$/;

const wordsIn = (text: string) => text.split(/[^\p{L}\p{N}]+/u).filter(Boolean);

/**
 * The words of a name as a plain keyboard would type them, for searching only. There are several
 * spellings where the name has a barred c, typed as "c" or "ts", or a raised w, typed or left out.
 */
export function foldedSpellings(name: string): string[][] {
  let text = name.toLowerCase();
  if (PLAIN_TEXT.test(text)) return [wordsIn(text)];
  text = text.normalize('NFD');
  for (const [letters, plain] of PLAIN_FORMS) text = text.replace(letters, plain);
  const spellings = ['c', 'ts'].flatMap((c) =>
    ['w', ''].map((w) => text.replace(BARRED_C, c).replace(RAISED_W, w)),
  );
  return [...new Set(spellings)].map(wordsIn);
}
