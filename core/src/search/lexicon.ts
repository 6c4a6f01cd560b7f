import { distance } from 'fastest-levenshtein';

/** How well a typed word fits a known one. Lower is better. */
export const FIT = { whole: 0, start: 1, inside: 2, typo: 3, sound: 4 } as const;

type Visit = (names: number[], fit: number) => void;

const SHORTEST_INSIDE = 3;
const SHORTEST_WITH_TYPO = 4;

/**
 * Words, each with the names that hold it. They are kept as one string, because `indexOf` is native
 * code and a phone's JavaScript engine has no compiler to speed up a loop.
 */
export class Lexicon {
  private readonly words: string[];
  private readonly names: number[][];
  private readonly text: string;
  /** For each character of the text, the word that it, or the space before it, belongs to. */
  private readonly wordAt: Int32Array;
  private readonly starts: number[] = [];

  constructor(namesByWord: Map<string, number[]>) {
    this.words = [...namesByWord.keys()];
    this.names = [...namesByWord.values()];
    this.text = ` ${this.words.join(' ')} `;
    this.wordAt = new Int32Array(this.text.length);
    let start = 1;
    this.words.forEach((word, index) => {
      this.starts.push(start);
      this.wordAt.fill(index, start - 1, start + word.length);
      start += word.length + 1;
    });
  }

  /** Calls back with each word that holds the piece, and how far into the word it is. */
  private scan(piece: string, found: (word: number, offset: number) => void): void {
    const { text, wordAt, starts } = this;
    for (let at = text.indexOf(piece); at >= 0; at = text.indexOf(piece, at + 1)) {
      const word = wordAt[at]!;
      found(word, at - starts[word]!);
    }
  }

  starting(typed: string, visit: Visit): void {
    this.scan(` ${typed}`, (word) =>
      visit(this.names[word]!, this.words[word]!.length === typed.length ? FIT.whole : FIT.start),
    );
  }

  holding(typed: string, visit: Visit): void {
    if (typed.length < SHORTEST_INSIDE) return;
    this.scan(typed, (word, offset) => offset > 0 && visit(this.names[word]!, FIT.inside));
  }

  ending(typed: string, visit: Visit): void {
    this.scan(`${typed} `, (word, offset) =>
      visit(this.names[word]!, offset === 0 ? FIT.whole : FIT.inside),
    );
  }

  /** Words that start as typed but for one wrong, missing, extra or swapped letter. */
  resembling(typed: string, visit: Visit): void {
    const { length } = typed;
    if (length < SHORTEST_WITH_TYPO) return;
    const tried = new Set<number>();
    const test = (word: number) => {
      if (tried.has(word)) return;
      tried.add(word);
      if (startsNearly(this.words[word]!, typed)) visit(this.names[word]!, FIT.typo);
    };
    // One slip leaves either half intact, unless it swaps the two letters where they meet.
    const half = length >> 1;
    this.scan(` ${typed.slice(0, half)}`, test);
    this.scan(typed.slice(half), (word, offset) => Math.abs(offset - half) <= 1 && test(word));
    this.scan(` ${swapped(typed, half - 1)}`, test);
  }
}

const swapped = (word: string, at: number) =>
  word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2);

function startsNearly(word: string, typed: string): boolean {
  let same = 0;
  while (same < typed.length && word[same] === typed[same]) same++;
  if (word.startsWith(swapped(typed, same))) return true;
  // After the first difference the rest must agree, so its last letter sifts out most words cheaply.
  const last = typed.length - 1;
  for (let end = last - 1; end <= last + 1; end++) {
    if (same < last && word[end] !== typed[last]) continue;
    if (distance(word.slice(0, end + 1), typed) <= 1) return true;
  }
  return false;
}
