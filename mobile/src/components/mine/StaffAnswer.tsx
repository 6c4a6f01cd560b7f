import { wasCorrected, type Sighting } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DangerNotice } from '~/components/species/Danger';
import { Icon } from '~/components/ui/Icon';
import { Section } from '~/components/ui/Section';
import { Tag } from '~/components/ui/Tag';
import { Text } from '~/components/ui/Text';
import { TONES, type Tone } from '~/components/ui/tones';
import { useGuide } from '~/hooks/device';
import { useIsFirst } from '~/hooks/sightings/useIsFirst';

import { Correction } from './Correction';

function Quote(props: { tone: Tone; title: string; words: string; hint?: string }) {
  const { tone, title, words, hint } = props;
  const { fill, ink } = TONES[tone];
  return (
    <View className={`gap-1 rounded-xl px-3 py-2.5 ${fill}`}>
      <View className="flex-row items-center gap-1.5">
        <Icon name="chatbubble-ellipses-outline" color={ink} />
        <Text size="sm" color={ink} className="flex-1 font-semibold">
          {title}
        </Text>
      </View>
      <Text size="lg">{words}</Text>
      {hint && (
        <Text size="sm" color="body">
          {hint}
        </Text>
      )}
    </View>
  );
}

function FirstTag() {
  const { t } = useTranslation();
  return (
    <View className="mt-1 flex-row">
      <Tag tone="good" icon="star" label={t('mine.answer.first')} />
    </View>
  );
}

/** Goes above all else, so that a rejection begins with what staff want to know. */
export function StaffQuestion({ sighting }: { sighting: Sighting }) {
  const { t } = useTranslation();
  if (!sighting.rejectReason) return null;
  return (
    <Section>
      <Quote
        tone="warn"
        title={t('mine.answer.asks')}
        words={sighting.rejectReason}
        hint={t('mine.answer.asksHint')}
      />
    </Section>
  );
}

/** What an approval gives back. `name` is the animal's, as staff have it. */
export function StaffAnswer({ sighting, name }: { sighting: Sighting; name: string }) {
  const { t } = useTranslation();
  const species = useGuide((guide) => guide.speciesById.get(sighting.speciesId ?? ''));
  const area = useGuide((guide) => guide.areaById.get(sighting.areaId ?? ''));
  const isFirst = useIsFirst(sighting);
  if (sighting.state !== 'approved') return null;
  const isCorrected = wasCorrected(sighting);
  return (
    <Section>
      {isCorrected && <DangerNotice species={species} className="rounded-xl" />}
      {sighting.reviewNote ? (
        <Quote tone="good" title={t('mine.answer.says')} words={sighting.reviewNote} />
      ) : (
        <Text color="body">{t('mine.answer.thanks')}</Text>
      )}
      {isFirst && area && (
        <View className="gap-1">
          <FirstTag />
          <Text size="xs" color="muted">
            {t('mine.answer.firstHint', { area: area.name })}
          </Text>
        </View>
      )}
      {isCorrected && <Correction sighting={sighting} name={name} />}
    </Section>
  );
}

/** The same in brief, for a sighting's row. */
export function AnswerLines({ sighting }: { sighting: Sighting }) {
  const { t } = useTranslation();
  const { state, rejectReason, reviewNote, reportedSpeciesId } = sighting;
  const said = useGuide((guide) => guide.speciesById.get(reportedSpeciesId ?? ''));
  const isFirst = useIsFirst(sighting);
  if (rejectReason) {
    return (
      <Text size="sm" color="warn-ink">
        {t('mine.answer.asksLine', { words: rejectReason })}
      </Text>
    );
  }
  if (state !== 'approved') return null;
  return (
    <>
      {said && wasCorrected(sighting) && (
        <Text size="sm" color="body">
          {t('mine.answer.youSaidLine', { name: said.commonName })}
        </Text>
      )}
      {reviewNote ? (
        <Text size="sm" color="body" numberOfLines={3}>
          {t('mine.answer.saysLine', { words: reviewNote })}
        </Text>
      ) : null}
      {isFirst && <FirstTag />}
    </>
  );
}
