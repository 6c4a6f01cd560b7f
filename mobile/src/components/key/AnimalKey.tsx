import { cluesIn } from '@field-guide/core/key/key';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { ListHeading } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useIsWide } from '~/theme/theme';

import { AnswerTrail } from './AnswerTrail';
import { MatchList } from './MatchList';
import type { Match } from './MatchPicture';
import { MatchSheet } from './MatchSheet';
import { MatchStrip } from './MatchStrip';
import { chosenIn, descriptionOf, namedFinding, NOTHING_FOUND, type Finding } from './progress';
import { QuestionStep } from './QuestionStep';
import { StepHeading } from './StepHeading';
import { useKey } from './useKey';

/** Tells a screen reader how an answer changed the matches. */
function LeaderNews({ matches }: { matches: Match[] }) {
  const { t } = useTranslation();
  const names = matches.slice(0, 3).map(({ species }) => species.commonName);
  const news = names.length > 0 ? t('key.leaders', { names: names.join(', ') }) : '';
  useAnnouncement(news);
  return (
    <View aria-live="polite" className="absolute h-px w-px overflow-hidden">
      <Text className="w-96">{news}</Text>
    </View>
  );
}

interface Props {
  /** When it was seen, from 1 to 12. */
  month: number;
  onFind: (finding: Finding) => void;
  /** Opens a match's page. Left out where that would leave a form. */
  onRead?: (match: Match) => void;
}

/** "What did I see?": one question at a time, with the best matches in view. */
export function AnimalKey({ month, onFind, onRead }: Props) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const key = useKey(month);
  const [examined, setExamined] = useState<Match | null>(null);
  const { progress, question, previous, matches, nothingFits } = key;
  const { answers } = progress;
  const hasClues = cluesIn(answers).length > 0;
  const standing = nothingFits ? 'poor' : 'best';
  const matchesTitle = t(`key.matches.${hasClues ? standing : 'likely'}`);

  const questionStep = question && (
    <QuestionStep
      key={question}
      question={question}
      chosen={chosenIn(progress, question) ?? []}
      takesFocus={key.hasMoved}
      onChange={(choices) => key.change(question, choices)}
      onAnswer={(choices) => key.answer(question, choices)}
      onPrevious={previous && (() => key.goTo(previous))}
    />
  );
  const listHeader = (
    <>
      {question ? (
        <ListHeading title={matchesTitle} />
      ) : (
        <View className="border-b border-line py-1">
          <StepHeading title={t('key.results')} hint={t('key.resultsHint')} takesFocus />
        </View>
      )}
      {(nothingFits || matches.length === 0) && (
        <Notice tone="warn" className="m-3" message={t('key.nothingFits')} />
      )}
    </>
  );
  const everyMatch = (
    <View className={`flex-1 ${wide && question ? 'max-w-md border-l border-line' : ''}`}>
      <MatchList
        matches={matches}
        answers={answers}
        month={month}
        header={listHeader}
        onPress={setExamined}
      />
      <View className="flex-row flex-wrap gap-2 border-t border-line px-3 py-1.5">
        {!question && key.next && (
          <Button pill className="grow" label={t('key.keepGoing')} onPress={() => key.goTo(null)} />
        )}
        <Button
          pill
          className="grow"
          variant={nothingFits ? 'primary' : 'secondary'}
          label={t('key.none')}
          onPress={() => onFind({ ...NOTHING_FOUND, ...descriptionOf(progress) })}
        />
      </View>
    </View>
  );

  function leaveWith(match: Match, go: (match: Match) => void) {
    setExamined(null);
    go(match);
  }
  const report = ({ species }: Match) => onFind(namedFinding(species.id, descriptionOf(progress)));

  return (
    <View
      className={`w-full max-w-6xl flex-1 self-center bg-surface ${wide ? 'border-x border-line' : ''}`}
    >
      <AnswerTrail
        progress={progress}
        open={question}
        onOpen={key.goTo}
        onStartOver={key.startOver}
      />
      <View className={`flex-1 ${wide ? 'flex-row' : ''}`}>
        {questionStep}
        {question && !wide ? (
          <MatchStrip
            title={matchesTitle}
            matches={matches}
            onPress={setExamined}
            onSeeAll={() => key.goTo('matches')}
          />
        ) : (
          everyMatch
        )}
      </View>
      <LeaderNews matches={hasClues ? matches : []} />
      {examined && (
        <MatchSheet
          match={examined}
          answers={answers}
          month={month}
          onReport={() => leaveWith(examined, report)}
          onRead={onRead && (() => leaveWith(examined, onRead))}
          onClose={() => setExamined(null)}
        />
      )}
    </View>
  );
}
