import type { Group } from '@field-guide/core';
import { questionOfClue, type Clue } from '@field-guide/core/key/key';
import { t } from 'i18next';

/** What a child can tap: a clue, or the way into the key for tracks. */
export type Choice = Clue | 'group:track';

export function spellChoice(choice: Choice): string {
  if (choice === 'group:track') return t('key.track');
  const [question, answer] = choice.split(':');
  if (question === 'group') return t(`common.group.${answer as Group}`);
  // The words' own type holds that every answer has a label.
  return t(`key.answers.${question}.${answer}` as 'key.answers.colour.brown');
}

export const spellChoices = (choices: readonly Choice[]) => choices.map(spellChoice).join(', ');

/** One line for each question, such as "Colour: Brown, White". */
export function spellByQuestion(clues: readonly Clue[]): string[] {
  return [...new Set(clues.map(questionOfClue))].map((question) =>
    t('key.answered', {
      topic: t(`key.topics.${question}`),
      answer: spellChoices(clues.filter((clue) => questionOfClue(clue) === question)),
    }),
  );
}
