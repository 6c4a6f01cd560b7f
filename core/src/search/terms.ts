import type { Clue } from '../key/questions';
import {
  FILLER_WORDS,
  FORM_WORDS,
  KIND_WORDS,
  SIZE_WORDS,
  STAGE_WORDS,
  TRAIT_WORDS,
} from './everydayWords';
import { singular } from './singular';

export type FormName = keyof typeof FORM_WORDS;
export type SizeName = keyof typeof SIZE_WORDS;

/** What a word or a phrase of a description means. Any one of its `meanings` will do. */
export type Term =
  | { is: 'kind' | 'trait' | 'stage'; meanings: Clue[] }
  | { is: 'form'; meanings: FormName[] }
  | { is: 'size'; meanings: SizeName[] }
  | { is: 'filler'; meanings: string[] };

export const wordsOf = (list: string) => list.split(/,\s+/);

function termsOf(is: Term['is'], lists: Record<string, string>): Map<string, Term> {
  const meanings = new Map<string, string[]>();
  for (const [meaning, list] of Object.entries(lists)) {
    for (const word of wordsOf(list)) meanings.set(word, [...(meanings.get(word) ?? []), meaning]);
  }
  return new Map([...meanings].map(([word, each]) => [word, { is, meanings: each } as Term]));
}

const TERMS = new Map([
  ...termsOf('filler', { nothing: FILLER_WORDS }),
  ...termsOf('size', SIZE_WORDS),
  ...termsOf('form', FORM_WORDS),
  ...termsOf('stage', STAGE_WORDS),
  ...termsOf('trait', TRAIT_WORDS),
  ...termsOf('kind', KIND_WORDS),
]);

export interface Description {
  terms: Term[];
  /** The words that are no trait, as typed. They may be part of a name. */
  otherWords: string[];
}

export function readDescription(typed: string[]): Description {
  const words = typed.map(singular);
  const description: Description = { terms: [], otherWords: [] };
  for (let at = 0; at < words.length; at++) {
    const phrase = TERMS.get(`${words[at]} ${words[at + 1]}`);
    const term = phrase ?? TERMS.get(words[at]!);
    if (!term) description.otherWords.push(typed[at]!);
    else if (term.is !== 'filler') description.terms.push(term);
    if (phrase) at++;
  }
  return description;
}
