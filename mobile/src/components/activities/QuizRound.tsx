import type { QuizKind } from '@field-guide/core';
import { makeQuiz } from '@field-guide/core/rules/quiz';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttemptButton } from '~/components/ui/AttemptButton';
import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { Notice } from '~/components/ui/Notice';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { Section } from '~/components/ui/Section';
import { useDevice } from '~/hooks/device';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { toastError } from '~/stores/toasts';

export interface QuizSubject {
  name: string;
  /** The track to look at, or the name to listen to. */
  clue: ReactNode;
  clueId: string;
}

interface Props {
  kind: QuizKind;
  subjects: QuizSubject[];
  onAgain: () => void;
}

export function QuizRound({ kind, subjects, onAgain }: Props) {
  const { t } = useTranslation();
  const { records, newId } = useDevice();
  const [{ id, questions }] = useState(() => ({ id: newId(), questions: makeQuiz(subjects) }));
  const [picks, setPicks] = useState<QuizSubject[]>([]);
  const [index, setIndex] = useState(0);
  const total = questions.length;
  const finishedAt = useRef<string>(null);
  const scoreOf = (chosen: QuizSubject[]) =>
    chosen.filter((pick, at) => pick === questions[at]?.answer).length;
  const question = questions[index];
  const pick = picks[index];
  const right = pick === question?.answer;
  const verdict = t(right ? 'activities.quiz.right' : 'activities.quiz.wrong', {
    name: question?.answer.name,
  });
  useAnnouncement(
    question ? pick && verdict : t('activities.quiz.score', { score: scoreOf(picks), total }),
  );

  // A name may go out of month, or be taken back, while the round still has it to play.
  const hasLostClue = questions
    .slice(index)
    .some(({ answer }) => !subjects.some(({ clueId }) => clueId === answer.clueId));
  useEffect(() => {
    if (hasLostClue) onAgain();
  }, [hasLostClue, onAgain]);

  if (!question) {
    return (
      <EmptyState
        icon="ribbon-outline"
        title={t('activities.quiz.score', { score: scoreOf(picks), total })}
        hint={t('activities.quiz.saved')}
        action={{ label: t('activities.quiz.again'), onPress: onAgain }}
      />
    );
  }

  const isLast = index === total - 1;
  function saveResult(chosen: QuizSubject[]) {
    finishedAt.current ??= new Date().toISOString();
    const result = { kind, score: scoreOf(chosen), total, at: finishedAt.current };
    return records.save('quiz-results', id, result);
  }
  function choose(choice: QuizSubject) {
    const chosen = [...picks.slice(0, index), choice];
    setPicks(chosen);
    if (isLast) saveResult(chosen).catch(toastError);
  }
  async function next() {
    // This changes nothing unless the first save failed.
    if (isLast) await saveResult(picks);
    setIndex(index + 1);
  }
  const title = t('activities.quiz.progress', { number: index + 1, total });

  return (
    <Section title={title}>
      <ProgressBar label={title} share={picks.length / total} />
      <View key={index}>{question.answer.clue}</View>
      <View aria-live="polite" className="gap-2">
        {pick ? (
          <Notice tone={right ? 'good' : 'warn'} message={verdict} />
        ) : (
          question.choices.map((choice) => (
            <Button key={choice.name} label={choice.name} onPress={() => choose(choice)} />
          ))
        )}
      </View>
      {pick && (
        <AttemptButton
          variant="primary"
          label={isLast ? t('activities.quiz.finish') : t('activities.quiz.next')}
          work={next}
        />
      )}
    </Section>
  );
}
