import { cluesOfQuestion, takesSeveralAnswers, type KeyQuestion } from '@field-guide/core/key/key';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';

import { AnswerTiles } from './AnswerTiles';
import { StepHeading } from './StepHeading';
import type { Choice } from './words';

interface Props {
  question: KeyQuestion;
  chosen: readonly Choice[];
  takesFocus: boolean;
  /** Ticks or unticks, and stays on the question. */
  onChange: (choices: readonly Choice[]) => void;
  onAnswer: (choices: readonly Choice[]) => void;
  /** Left out on the first question. */
  onPrevious?: () => void;
}

export function QuestionStep(props: Props) {
  const { question, chosen, takesFocus, onChange, onAnswer, onPrevious } = props;
  const { t } = useTranslation();
  const title = t(`key.questions.${question}`);
  const several = takesSeveralAnswers(question);
  const choices: Choice[] = cluesOfQuestion(question);

  function hintOf() {
    if (several) return t('key.hints.several');
    const hasHint = question === 'group' || question === 'size' || question === 'trackLength';
    return hasHint ? t(`key.hints.${question}`) : undefined;
  }

  function press(choice: Choice) {
    if (!several) onAnswer([choice]);
    else if (chosen.includes(choice)) onChange(chosen.filter((each) => each !== choice));
    else onChange([...chosen, choice]);
  }

  return (
    <View className="flex-1">
      <StepHeading title={title} hint={hintOf()} takesFocus={takesFocus} />
      <AnswerTiles
        label={title}
        choices={question === 'group' ? [...choices, 'group:track'] : choices}
        chosen={chosen}
        several={several}
        onPress={press}
      />
      <View className="w-full max-w-lg flex-row items-center gap-2 self-center px-3 py-1.5">
        {onPrevious && (
          <IconButton
            icon="arrow-undo-outline"
            className="bg-sunken"
            label={t('key.previous')}
            onPress={onPrevious}
          />
        )}
        <Button pill className="grow" label={t('key.notSure')} onPress={() => onAnswer([])} />
        {several && (
          <Button
            pill
            variant="primary"
            className="grow"
            label={t('key.next')}
            disabled={chosen.length === 0}
            onPress={() => onAnswer(chosen)}
          />
        )}
      </View>
    </View>
  );
}
