import type { Form } from './forms';
import { mistakesAbout, slipRate } from './mistakes';
import {
  cluesOfQuestion,
  isAboutMarks,
  KEY_QUESTIONS,
  questionOfClue,
  type Clue,
  type KeyQuestion,
} from './questions';
import { questionsFor } from './traits';

/** A trait is named this much as often as the one listed before it. */
const LATER_TRAIT = 0.85;
/** A form often lists two near answers as true, so mistakes must not count in full again. */
const MISTAKEN = 0.4;

const QUESTIONS = Object.keys(KEY_QUESTIONS) as KeyQuestion[];
const CLUES = QUESTIONS.flatMap(cluesOfQuestion);
const QUESTION_OF = new Map(CLUES.map((clue) => [clue, questionOfClue(clue)]));
const MARK_QUESTION = new Map(
  KEY_QUESTIONS.group.answers.map((group) => [group, questionsFor(group).find(isAboutMarks)]),
);

/** For each question, how often each answer is given, by weight. */
function weightsOf(clues: Clue[]): Map<KeyQuestion, Map<Clue, number>> {
  const weights = new Map<KeyQuestion, Map<Clue, number>>();
  const raise = (clue: Clue, weight: number) => {
    const question = QUESTION_OF.get(clue)!;
    const ofQuestion = weights.get(question) ?? new Map<Clue, number>();
    weights.set(question, ofQuestion.set(clue, Math.max(weight, ofQuestion.get(clue) ?? 0)));
  };
  const listed = new Map<KeyQuestion, number>();
  for (const clue of clues) {
    const question = QUESTION_OF.get(clue)!;
    const place = listed.get(question) ?? 0;
    listed.set(question, place + 1);
    const weight = LATER_TRAIT ** place;
    raise(clue, weight);
    mistakesAbout(clue).forEach((share, said) => raise(said, weight * share * MISTAKEN));
  }
  return weights;
}

/** Once a form is described, a mark that it does not list is one that it lacks. */
function markQuestionOf({ species, clues }: Form): KeyQuestion | undefined {
  const isDescribed = clues.some((clue) => QUESTION_OF.get(clue) === 'colour');
  return isDescribed ? MARK_QUESTION.get(species.group) : undefined;
}

/** For each answer, the chance that a child gives it of each form. */
export type Likelihoods = Map<Clue, Float64Array>;

/** Worked out once for a guide, so that an answer costs one multiplication a form. */
export function likelihoodsOf(forms: Form[]): Likelihoods {
  const table: Likelihoods = new Map();
  const columns = new Map<KeyQuestion, Float64Array[]>();
  for (const question of QUESTIONS) {
    const clues = cluesOfQuestion(question);
    // Where nothing is known of a form, every answer is as likely as the next.
    for (const clue of clues)
      table.set(clue, new Float64Array(forms.length).fill(1 / clues.length));
    columns.set(
      question,
      clues.map((clue) => table.get(clue)!),
    );
  }

  forms.forEach((form, index) => {
    const weights = weightsOf(form.clues);
    const markQuestion = markQuestionOf(form);
    if (markQuestion && !weights.has(markQuestion)) weights.set(markQuestion, new Map());

    weights.forEach((ofQuestion, question) => {
      const slip = slipRate(question);
      const answers = columns.get(question)!;
      for (const chances of answers) chances[index] = slip / answers.length;
      let total = 0;
      ofQuestion.forEach((weight) => (total += weight));
      ofQuestion.forEach((weight, clue) => {
        table.get(clue)![index]! += ((1 - slip) * weight) / total;
      });
    });
  });
  return table;
}

/** A species' forms that are still in the running, each with its share of all the chance. */
export type Contender = { index: number; share: number }[];

/** How much a question's answer would tell these species apart: their mutual information. */
export function splitBy(
  question: KeyQuestion,
  contenders: Contender[],
  table: Likelihoods,
): number {
  let information = 0;
  for (const clue of cluesOfQuestion(question)) {
    const chances = table.get(clue)!;
    let overall = 0;
    for (const forms of contenders) {
      let ofSpecies = 0;
      let withAnswer = 0;
      for (const { index, share } of forms) {
        ofSpecies += share;
        withAnswer += share * chances[index]!;
      }
      overall += withAnswer;
      information += withAnswer * Math.log2(withAnswer / ofSpecies);
    }
    information -= overall * Math.log2(overall);
  }
  return information;
}
