import {
  LIMITS,
  NAME_CLIP_KINDS,
  NATIONS,
  spellDateTime,
  type GuideMedia,
  type Nation,
  type QuizKind,
} from '@field-guide/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClipButton } from '~/components/audio/ClipButton';
import { ChoiceField } from '~/components/forms/ChoiceField';
import {
  isPrint,
  spellTrackPart,
  spellTrackSize,
  TrackPicture,
} from '~/components/species/TrackPicture';
import { EmptyState } from '~/components/ui/EmptyState';
import { Row } from '~/components/ui/Row';
import { ListHeading, Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { useGuide, useRecords } from '~/hooks/device';

import { QuizRound } from './QuizRound';

const RESULTS_SHOWN = 5;

function PastResults({ kind }: { kind: QuizKind }) {
  const { t } = useTranslation();
  const timeZone = useGuide((guide) => guide.settings.timeZone);
  const results = useRecords('quiz-results').filter(({ record }) => record.kind === kind);
  if (results.length === 0) return null;
  return (
    <>
      <ListHeading title={t('activities.quiz.past')} />
      {results.slice(0, RESULTS_SHOWN).map(({ record: { id, score, total, at } }) => (
        <Row
          key={id}
          title={t('activities.quiz.result', { score, total })}
          detail={spellDateTime(at, timeZone)}
        />
      ))}
    </>
  );
}

interface QuizProps {
  kind: QuizKind;
  /** A species takes part if it has such a picture or clip. */
  isClue: (media: GuideMedia) => boolean;
  clueOf: (media: GuideMedia) => ReactNode;
}

function Quiz({ kind, isClue, clueOf }: QuizProps) {
  const { t } = useTranslation();
  const species = useGuide((guide) => guide.species);
  const mediaBySpecies = useGuide((guide) => guide.mediaBySpecies);
  const [round, setRound] = useState(0);
  const subjects = species.flatMap(({ id, commonName }) => {
    const media = mediaBySpecies.get(id)?.find(isClue);
    return media ? [{ name: commonName, clueId: media.id, clue: clueOf(media) }] : [];
  });

  if (new Set(subjects.map(({ name }) => name)).size < LIMITS.quizChoices) {
    return (
      <EmptyState
        icon="hourglass-outline"
        title={t('activities.quiz.tooFew')}
        hint={t(`activities.quiz.needs.${kind}`)}
      />
    );
  }
  return (
    <>
      <QuizRound key={round} kind={kind} subjects={subjects} onAgain={() => setRound(round + 1)} />
      <PastResults kind={kind} />
    </>
  );
}

export function TrackQuiz() {
  const { t } = useTranslation();
  const clueOf = (track: GuideMedia) => (
    <View className="items-center gap-1">
      <TrackPicture track={track} side={200} label={t('activities.quiz.track')} />
      {track.trackPart && <Text size="sm">{spellTrackPart(track)}</Text>}
      {track.trackSizeMm !== null && (
        <Text size="sm" color="muted">
          {spellTrackSize(track.trackSizeMm)}
        </Text>
      )}
    </View>
  );
  return <Quiz kind="tracks" isClue={isPrint} clueOf={clueOf} />;
}

export function NameQuiz() {
  const { t } = useTranslation();
  const [nation, setNation] = useState<Nation>('salish');
  const clueOf = ({ file }: GuideMedia) => (
    <ClipButton label={t('activities.quiz.listen')} files={[file]} />
  );
  return (
    <>
      <Section>
        <ChoiceField
          label={t('activities.quiz.language')}
          options={NATIONS.map((value) => ({ value, label: t(`common.nation.${value}`) }))}
          value={nation}
          onChange={setNation}
        />
      </Section>
      <Quiz
        key={nation}
        kind="names"
        isClue={({ kind }) => kind === NAME_CLIP_KINDS[nation]}
        clueOf={clueOf}
      />
    </>
  );
}
