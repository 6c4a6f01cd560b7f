import { distance } from 'fastest-levenshtein';

const SAME_SOUNDS: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/c(?=[eiy])|z/g, 's'],
  [/c(?!h)|q/g, 'k'],
  [/ng$/, 'n'],
  [/(.)\1/g, '$1'],
];
const SHORTEST = 4;

const asSpoken = (word: string) =>
  SAME_SOUNDS.reduce((text, [letters, sound]) => text.replace(letters, sound), word);

const consonantsOf = (spoken: string) => spoken.replace(/^[aeiouy]/, '_').replace(/[aeiouy]/g, '');

/** Gives a function that finds the words which a child may have spelled by ear. */
export function createSoundAlikes(words: Iterable<string>) {
  const byConsonants = new Map<string, { word: string; spoken: string }[]>();
  for (const word of words) {
    const spoken = asSpoken(word);
    const consonants = consonantsOf(spoken);
    byConsonants.set(consonants, [...(byConsonants.get(consonants) ?? []), { word, spoken }]);
  }
  return (typed: string): { word: string; lettersOff: number }[] => {
    if (typed.length < SHORTEST) return [];
    const heard = asSpoken(typed);
    return (byConsonants.get(consonantsOf(heard)) ?? [])
      .map(({ word, spoken }) => ({ word, lettersOff: distance(spoken, heard) }))
      .filter(({ lettersOff }) => lettersOff <= heard.length / 2)
      .sort((a, b) => a.lettersOff - b.lettersOff);
  };
}
