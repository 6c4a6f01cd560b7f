import type { Species } from '../schemas/content';
import { foldedSpellings } from './fold';
import { FIT, Lexicon } from './lexicon';
import { singular } from './singular';
import { createSoundAlikes } from './soundAlikes';

/** Between equal fits, an earlier kind of name wins. */
const NAME_KINDS = [
  'commonName',
  'nameSalish',
  'nameKootenai',
  'scientificName',
  'aliases',
] as const;
export type NameKind = (typeof NAME_KINDS)[number];
export type Named = Pick<Species, NameKind>;

export interface NameMatch<Item> {
  species: Item;
  how: 'name' | 'nearSpelling';
  kind: NameKind;
  /** The name that matched, as staff typed it. */
  name: string;
}

/** Finds species by the folded words of any of their names, the best matches first. */
export function createNameSearch<Item extends Named>(all: Item[]) {
  const names: NameMatch<Item>[] = [];
  const byWord = new Map<string, number[]>();
  const byWholeName = new Map<string, number[]>();
  const file = (index: Map<string, number[]>, key: string) => {
    const holders = index.get(key);
    if (holders) holders.push(names.length);
    else index.set(key, [names.length]);
  };

  for (const kind of NAME_KINDS) {
    for (const species of all) {
      for (const name of [species[kind]].flat().filter(Boolean)) {
        for (const spelling of foldedSpellings(name)) {
          for (const word of spelling) file(byWord, word);
          // People leave out spaces, and do not know where the words of another language part.
          if (spelling.length > 1) file(byWholeName, spelling.join(''));
        }
        names.push({ species, how: 'name', kind, name });
      }
    }
  }
  const words = new Lexicon(byWord);
  const wholeNames = new Lexicon(byWholeName);
  let soundAlikes: ReturnType<typeof createSoundAlikes> | undefined;

  /** The names that hold every typed word, each with the sum of its fits. */
  function fitsOf(typed: string[], forgiving: boolean): Map<number, number> {
    let earlier: Map<number, number> | undefined;
    for (const word of typed) {
      const fits = new Map<number, number>();
      // The better kinds of fit are visited first.
      const visit = (holders: number[], fit: number) => {
        for (const name of holders) {
          const before = earlier ? earlier.get(name) : 0;
          if (before !== undefined && (fit === FIT.whole || !fits.has(name)))
            fits.set(name, before + fit);
        }
      };
      words.starting(word, visit);
      words.holding(word, visit);
      const one = singular(word);
      if (one !== word) words.ending(one, visit);
      if (fits.size === 0 && typed.length === 1) wholeNames.starting(word, visit);
      if (forgiving) {
        words.resembling(word, visit);
        soundAlikes ??= createSoundAlikes(byWord.keys());
        for (const alike of soundAlikes(word))
          visit(byWord.get(alike.word)!, FIT.sound + alike.lettersOff);
      }
      earlier = fits;
      if (fits.size === 0) break;
    }
    return earlier ?? new Map();
  }

  function ranked(fits: Map<number, number>): NameMatch<Item>[] {
    // Sorting numbers is native code too: the fit leads, and the name's place breaks ties.
    const ranks = new Int32Array(fits.size);
    let count = 0;
    fits.forEach((fit, name) => (ranks[count++] = fit * names.length + name));
    const best = new Map<Item, NameMatch<Item>>();
    for (const rank of ranks.sort()) {
      const match = names[rank % names.length]!;
      if (!best.has(match.species)) best.set(match.species, match);
    }
    return [...best.values()];
  }

  return {
    exactly(typed: string[]) {
      const fits = fitsOf(typed, false);
      return ranked(fits.size === 0 && typed.length > 1 ? fitsOf([typed.join('')], false) : fits);
    },
    nearly: (typed: string[]) =>
      ranked(fitsOf(typed, true)).map((match): NameMatch<Item> => ({
        ...match,
        how: 'nearSpelling',
      })),
  };
}
