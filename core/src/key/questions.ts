import { GROUPS, type Group } from '../vocabulary';
import { ANIMAL_QUESTIONS, QUESTIONS, type Trait } from './traits';

export const TRACK_LENGTHS = ['coin', 'finger', 'palm', 'hand', 'shoe'] as const;
const TRACK_LENGTH_LIMITS_MM = [30, 70, 110, 170];
const SIZE_LIMITS_CM = [8, 20, 35, 70, 140, 220];

/** The traits' questions, and two that other fields answer. */
export const KEY_QUESTIONS = {
  group: { answers: GROUPS },
  ...QUESTIONS,
  trackLength: { answers: TRACK_LENGTHS },
};
export type KeyQuestion = keyof typeof KEY_QUESTIONS;

/** One thing that a child noticed. */
export type Clue = Trait | `group:${Group}` | `trackLength:${(typeof TRACK_LENGTHS)[number]}`;

/** What was picked for each question so far. An empty list is "Not sure". */
export type Answers = Partial<Record<KeyQuestion, readonly Clue[]>>;

export const cluesOfQuestion = (question: KeyQuestion) =>
  KEY_QUESTIONS[question].answers.map((answer) => `${question}:${answer}` as Clue);

export const questionOfClue = (clue: Clue) => clue.slice(0, clue.indexOf(':')) as KeyQuestion;

export const cluesIn = (answers: Answers): Clue[] => Object.values(answers).flat();

export const isAboutMarks = (question: KeyQuestion) => question.endsWith('Mark');

export const takesSeveralAnswers = (question: KeyQuestion) =>
  question === 'colour' || isAboutMarks(question);

function stepOf<Step>(value: number, limits: number[], steps: readonly Step[]): Step {
  return steps[limits.filter((limit) => value > limit).length]!;
}

export const sizeOfLength = (cm: number): Trait =>
  `size:${stepOf(cm, SIZE_LIMITS_CM, ANIMAL_QUESTIONS.size.answers)}`;

export const trackLengthOf = (mm: number): Clue =>
  `trackLength:${stepOf(mm, TRACK_LENGTH_LIMITS_MM, TRACK_LENGTHS)}`;

/** How often a child who glimpsed the animal can answer. */
export const EASE: Record<KeyQuestion, number> = {
  group: 1,
  fishShape: 0.8,
  reptileShape: 1,
  amphibianShape: 1,
  mammalShape: 1,
  birdShape: 1,
  size: 0.9,
  colour: 0.95,
  pattern: 0.7,
  place: 0.95,
  doing: 0.85,
  tail: 0.6,
  bill: 0.55,
  billColour: 0.55,
  habit: 0.6,
  head: 0.75,
  back: 0.75,
  breast: 0.65,
  fishMark: 0.5,
  reptileMark: 0.55,
  amphibianMark: 0.55,
  mammalMark: 0.55,
  birdMark: 0.55,
  toes: 1,
  claws: 0.7,
  webbing: 0.65,
  trackLength: 0.9,
};
