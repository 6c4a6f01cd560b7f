import { describesEggs, GROUPS, questionsFor, type Sighting } from '@field-guide/core';
import {
  cluesIn,
  questionOfClue,
  type Answers,
  type Clue,
  type KeyQuestion,
} from '@field-guide/core/key/key';

import type { Choice } from './words';

/** How far a child has come in the key. */
export interface Progress {
  isTrack: boolean;
  answers: Answers;
}

export type Description = Pick<Sighting, 'group' | 'keyAnswers'>;

/** What the key hands to a report: a species, or what was seen of an Unknown. */
export type Finding = Description & Pick<Sighting, 'speciesId' | 'evidence'>;

export const START: Progress = { isTrack: false, answers: {} };
const NO_DESCRIPTION: Description = { group: null, keyAnswers: [] };
export const NOTHING_FOUND: Finding = { speciesId: null, evidence: [], ...NO_DESCRIPTION };

/** Naming an animal drops its description, but eggs stay eggs, so that their place stays withheld. */
export const namedFinding = (speciesId: string, { keyAnswers }: Description): Finding => ({
  ...NOTHING_FOUND,
  speciesId,
  evidence: describesEggs(keyAnswers) ? ['eggs'] : [],
});

/** In the order that they were first answered. */
export function askedIn({ isTrack, answers }: Progress): KeyQuestion[] {
  const asked = Object.keys(answers) as KeyQuestion[];
  return isTrack ? ['group', ...asked] : asked;
}

/** Undefined while the question is unanswered, and empty for "Not sure". */
export const chosenIn = (
  progress: Progress,
  question: KeyQuestion,
): readonly Choice[] | undefined =>
  question === 'group' && progress.isTrack ? ['group:track'] : progress.answers[question];

const groupIn = (answers: Answers) =>
  GROUPS.find((group) => answers.group?.includes(`group:${group}`)) ?? null;

/** Another kind of animal keeps the answers that can be true of it: a size, but not a bill. */
export function withAnswer(
  progress: Progress,
  question: KeyQuestion,
  choices: readonly Choice[],
): Progress {
  if (choices.includes('group:track')) {
    return progress.isTrack ? progress : { isTrack: true, answers: {} };
  }
  const answer = { [question]: choices as Clue[] };
  if (question !== 'group') return { ...progress, answers: { ...progress.answers, ...answer } };

  const answers: Answers = progress.isTrack ? answer : { ...progress.answers, ...answer };
  const group = groupIn(answers);
  if (!group) return { isTrack: false, answers };
  const suited: string[] = ['group', ...questionsFor(group)];
  const stillSuited = Object.entries(answers).filter(([name]) => suited.includes(name));
  return { isTrack: false, answers: Object.fromEntries(stillSuited) };
}

export const descriptionOf = ({ answers }: Progress): Description => ({
  group: groupIn(answers),
  keyAnswers: cluesIn(answers).filter((clue) => questionOfClue(clue) !== 'group'),
});
