import {
  bestOfEachSpecies,
  chanceOfMeeting,
  type Form,
  type KeyPicture,
  type KeySpecies,
} from '../key/forms';
import { isCloseTo } from '../key/mistakes';
import { cluesOfQuestion, questionOfClue, type Clue } from '../key/questions';
import { COLOURED_PARTS } from '../key/traits';
import { FORM_WORDS } from './everydayWords';
import { wordsOf, type FormName, type SizeName, type Term } from './terms';

/** How far a form is from one term. */
const MISS = { none: 0, lesser: 0.125, near: 0.5, whole: 1 };
/** Forms this much further off than the best one are still shown. */
const LEEWAY = 0.375;
const RANKED_QUESTIONS: string[] = ['colour', 'birdShape', ...COLOURED_PARTS];
const SIZES = cluesOfQuestion('size');

/**
 * A bird that is mostly white is more of a "white bird" than one with a white collar, and a raven
 * is more of a "crow" than a magpie is.
 */
function missOfLaterTrait({ clues }: Form, trait: Clue): number {
  const question = questionOfClue(trait);
  if (!RANKED_QUESTIONS.includes(question)) return MISS.none;
  const place = clues.filter((clue) => questionOfClue(clue) === question).indexOf(trait);
  return Math.min(place * MISS.lesser, MISS.near);
}

function missOfClues(form: Form, meanings: Clue[]): number {
  const misses = meanings.map((clue) => {
    if (!form.clues.includes(clue)) return isCloseTo(form.clues, clue) ? MISS.near : MISS.whole;
    return missOfLaterTrait(form, clue);
  });
  return Math.min(...misses);
}

function isCalled({ picture }: Form, name: FormName): boolean {
  const words = picture?.form.toLowerCase().split(/\W+/) ?? [];
  return wordsOf(FORM_WORDS[name]).some((word) => words.includes(word));
}

const sizeOf = ({ clues }: Form) => SIZES.findIndex((size) => clues.includes(size));

/** "Small" means small for its kind: a small deer is larger than a big frog. */
function missOfSize(name: SizeName, kin: Form[]): (form: Form) => number {
  const sizes = kin.filter((form) => form.isUsual).map(sizeOf);
  const known = sizes.filter((size) => size >= 0);
  const missBySize = SIZES.map((_, size) => {
    const beyond = known.filter((other) => (name === 'small' ? other < size : other > size));
    const alike = known.filter((other) => other === size);
    const standing = (beyond.length + alike.length / 2) / known.length;
    if (standing <= 0.4) return MISS.none;
    return standing <= 0.6 ? MISS.near : MISS.whole;
  });
  return (form) => missBySize[sizeOf(form)] ?? MISS.whole;
}

interface Wanted<Item> {
  terms: Term[];
  /** The species that the description's other words name, if they name any. */
  named?: Set<Item>;
  /** Then a form must fit every term. */
  exactly: boolean;
  month: number | undefined;
}

/** The best form of each species that fits a description, the best first. */
export function formsDescribed<Item extends KeySpecies, Picture extends KeyPicture>(
  forms: Form<Item, Picture>[],
  { terms, named, exactly, month }: Wanted<Item>,
): Form<Item, Picture>[] {
  // In "bird with a fish" the first kind is the animal.
  const kind = terms.find((term) => term.is === 'kind') as { meanings: Clue[] } | undefined;
  const details = terms.filter((term) => term.is !== 'kind');
  const asksForForm = details.some((term) => term.is === 'form' || term.is === 'stage');

  // A baby frog is not shaped like a frog, so its kind is that of its parents.
  const usual = new Map(forms.filter((form) => form.isUsual).map((form) => [form.species, form]));
  const missOfKind = (form: Form<Item, Picture>) =>
    kind ? missOfClues(asksForForm ? usual.get(form.species)! : form, kind.meanings) : MISS.none;

  const ofKind = forms.filter((form) => missOfKind(form) < MISS.whole);
  const namedOfKind = ofKind.filter((form) => named?.has(form.species));
  const kin = namedOfKind.length > 0 ? namedOfKind : ofKind;

  // Where the guide has no picture of the young or the female, the adult is the next best.
  const otherForm = kind || named ? MISS.near : MISS.whole;
  const misses = details.map((term): ((form: Form) => number) => {
    if (term.is === 'size') return missOfSize(term.meanings[0]!, kin);
    if (term.is === 'form')
      return (form) => (isCalled(form, term.meanings[0]!) ? MISS.none : otherForm);
    return (form) => missOfClues(form, term.meanings as Clue[]);
  });
  const scored = kin.map((form) => ({
    form,
    miss: misses.reduce((sum, missOf) => sum + missOf(form), missOfKind(form)),
  }));

  const least = scored.reduce((lowest, { miss }) => Math.min(lowest, miss), Infinity);
  const most = exactly
    ? MISS.lesser
    : Math.min(least + LEEWAY, Math.max(MISS.near, details.length / 2));
  const ranked = scored
    .filter(({ miss }) => miss <= most)
    .map((each) => ({ ...each, chance: chanceOfMeeting(each.form, month) }))
    .sort((a, b) => a.miss - b.miss || b.chance - a.chance);
  return bestOfEachSpecies(ranked.map(({ form }) => form));
}
