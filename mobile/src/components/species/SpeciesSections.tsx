import {
  isImageKind,
  NATIONS,
  type GuideMedia,
  type GuideNote,
  type GuideSpecies,
} from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClipButton } from '~/components/audio/ClipButton';
import { Notice } from '~/components/ui/Notice';
import { Section } from '~/components/ui/Section';
import { Tag } from '~/components/ui/Tag';
import { Text } from '~/components/ui/Text';
import { useTheme } from '~/theme/theme';

import { SourceLine } from './SourceLine';
import { NameRecordings } from './NameRecordings';
import { NativeName } from './NativeName';
import { Paragraph } from './Paragraph';
import { StatusBadge } from './StatusBadge';
import { spellLength } from './spellFacts';

interface About {
  species: GuideSpecies;
}

/** A word this long would be broken in a button of half a phone's width. */
const LONG_WORD = /\S{11}/;

export function Names({ species, media }: About & { media: GuideMedia[] }) {
  const { t } = useTranslation();
  const stacked =
    useTheme().cramped || LONG_WORD.test(`${species.nameSalish} ${species.nameKootenai}`);
  return (
    <Section>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text size="lg" color="body" className="shrink italic">
          {species.scientificName}
        </Text>
        <Tag label={t(`common.group.${species.group}`)} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {NATIONS.map((nation) => (
          <View key={nation} className={`shrink grow gap-2 ${stacked ? 'basis-full' : 'basis-36'}`}>
            <NameRecordings species={species} nation={nation} media={media} />
          </View>
        ))}
      </View>
      {species.unchecked && <Notice icon="create-outline" message={t('species.unchecked')} />}
    </Section>
  );
}

export function Description({ species }: About) {
  const { t } = useTranslation();
  if (!species.description && species.lengthCm === null) return null;
  return (
    <Section title={t('species.about')}>
      {species.lengthCm !== null && (
        <Paragraph text={t('speciesPage.length.about', { length: spellLength(species) })} />
      )}
      {species.description.split(/\n\s*\n/).map((paragraph, index) => (
        <Paragraph key={index} text={paragraph} />
      ))}
    </Section>
  );
}

export function Status({
  species: { conservationStatus, localStatus, localStatusNote, origin },
}: About) {
  const { t } = useTranslation();
  return (
    <Section title={t('species.status.title')}>
      {localStatus && <Paragraph text={t(`speciesPage.local.meaning.${localStatus}`)} />}
      {origin && <Paragraph text={t(`speciesPage.origin.meaning.${origin}`)} />}
      <Paragraph text={localStatusNote ?? ''} />
      <View className="flex-row items-center gap-2">
        <StatusBadge status={conservationStatus} />
        <Text className="flex-1 font-medium">
          {t('species.status.global', { status: t(`common.status.${conservationStatus}`) })}
        </Text>
      </View>
    </Section>
  );
}

export function Sounds({ species, media }: About & { media: GuideMedia[] }) {
  const { t } = useTranslation();
  const clips = media.flatMap((clip) =>
    clip.kind === 'song' || clip.kind === 'call' || clip.kind === 'sound'
      ? { ...clip, kind: clip.kind }
      : [],
  );
  if (clips.length === 0 && !species.voice) return null;
  const recorded = species.group === 'bird' ? 'species.sounds.birds' : 'species.sounds.others';
  return (
    <Section title={t(clips.length > 0 ? recorded : 'speciesPage.voice')}>
      <Paragraph text={species.voice} />
      {clips.map((clip) => (
        <ClipButton key={clip.id} label={t(`species.sounds.${clip.kind}`)} files={[clip.file]}>
          {clip.caption ? (
            <Text size="sm" color="body">
              {clip.caption}
            </Text>
          ) : null}
          <SourceLine text={clip.credit} />
        </ClipButton>
      ))}
    </Section>
  );
}

export function CulturalNotes({ notes }: { notes: GuideNote[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('species.notes.title')}>
      {notes.length === 0 && (
        <Text size="sm" color="muted">
          {t('species.notes.none')}
        </Text>
      )}
      {notes.map(({ id, nation, body, approvedBy }) => (
        <View key={id} className="items-start gap-1">
          <Tag tone="accent" label={t(`common.nation.${nation}`)} />
          <NativeName color="body">{body}</NativeName>
          <SourceLine text={t('species.notes.approvedBy', { name: approvedBy })} />
        </View>
      ))}
    </Section>
  );
}

/** Who made the pictures and the climate rating, each said once. */
export function Sources({ species, media }: About & { media: GuideMedia[] }) {
  const { t } = useTranslation();
  const pictures = media.filter(({ kind, credit }) => isImageKind(kind) && credit);
  const credits = [...new Set(pictures.map(({ credit }) => credit))].join(' · ');
  const { climateSource: source } = species;
  if (!credits && !source) return null;
  return (
    <Section folded title={t('speciesPage.sources.title')}>
      <Paragraph text={credits && t('speciesPage.sources.pictures', { credits })} />
      <Paragraph text={source && t('speciesPage.sources.climate', { source })} />
    </Section>
  );
}
