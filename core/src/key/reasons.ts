import type { Form } from './forms';
import { isCloseTo } from './mistakes';
import { cluesIn, isAboutMarks, questionOfClue, type Answers, type Clue } from './questions';

export interface Reasons {
  /** The child's answers that are true of this form. */
  fits: Clue[];
  /** Those that are a usual mistake about it, such as a size that is one step off. */
  close: Clue[];
  /** Those that the guide says are not so. An answer on which it is silent is in no list. */
  differs: Clue[];
  /** False while the guide has no traits for it. */
  isDescribed: boolean;
}

export function reasonsFor({ clues }: Pick<Form, 'clues'>, answers: Answers): Reasons {
  const known = new Set(clues.map(questionOfClue));
  const isDescribed = [...known].some((question) => question !== 'group');
  const reasons: Reasons = { fits: [], close: [], differs: [], isDescribed };
  for (const said of cluesIn(answers)) {
    const question = questionOfClue(said);
    const isKnown = known.has(question) || (isAboutMarks(question) && known.has('colour'));
    if (clues.includes(said)) reasons.fits.push(said);
    else if (isCloseTo(clues, said)) reasons.close.push(said);
    else if (isKnown) reasons.differs.push(said);
  }
  return reasons;
}
