import { NATIONS, type GuideMedia, type GuideNote, type GuideSpecies } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClipButton } from '~/components/audio/ClipButton';
import { Section } from '~/components/ui/Section';
import { Tag } from '~/components/ui/Tag';
import { Text } from '~/components/ui/Text';
import { useTheme } from '~/theme/theme';

import { ClimateMeter } from './ClimateMeter';
import { SourceLine } from './SourceLine';
import { NameRecordings } from './NameRecordings';
import { NativeName } from './NativeName';
import { StatusBadge } from './StatusBadge';
import { spellTrackSize, TrackPicture } from './TrackPicture';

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
          <View key={nation} className={`shrink grow gap-2 ${stacked ? 'basis-full' : 'basis-40'}`}>
            <NameRecordings species={species} nation={nation} media={media} />
          </View>
        ))}
      </View>
    </Section>
  );
}

/** A paragraph may open with a few words and a colon, which are set in bold. */
const LEAD_IN = /^([^:.\n]{1,30}:)(\s[\s\S]*)$/;

export function Description({ species }: About) {
  const { t } = useTranslation();
  if (!species.description && !species.unchecked) return null;
  return (
    <Section title={t('species.about')}>
      {species.description.split(/\n\s*\n/).map((paragraph, index) => {
        const [, lead, rest = paragraph] = LEAD_IN.exec(paragraph) ?? [];
        return (
          <Text key={index} color="body">
            {lead && <Text className="font-semibold">{lead}</Text>}
            {rest}
          </Text>
        );
      })}
      {species.unchecked && (
        <View className="flex-row">
          <Tag tone="warn" icon="create-outline" label={t('species.unchecked')} />
        </View>
      )}
    </Section>
  );
}

export function Status({ species: { conservationStatus, localStatusNote } }: About) {
  const { t } = useTranslation();
  return (
    <Section title={t('species.status.title')}>
      <View className="flex-row items-center gap-2">
        <StatusBadge status={conservationStatus} />
        <Text className="flex-1 font-medium">
          {t('species.status.global', { status: t(`common.status.${conservationStatus}`) })}
        </Text>
      </View>
      {localStatusNote ? (
        <Text color="body">
          <Text className="font-semibold">{t('species.status.local')}</Text> {localStatusNote}
        </Text>
      ) : null}
    </Section>
  );
}

export function Climate({ species: { climateSensitivity, climateNote, climateSource } }: About) {
  const { t } = useTranslation();
  return (
    <Section title={t('species.climate.title')}>
      <View className="flex-row items-end gap-3">
        <ClimateMeter large level={climateSensitivity} />
        <Text size="lg" className="font-semibold">
          {t(`common.climate.${climateSensitivity}`)}
        </Text>
      </View>
      {climateNote ? <Text color="body">{climateNote}</Text> : null}
      <SourceLine text={climateSource} />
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
  if (clips.length === 0) return null;
  return (
    <Section title={t(species.group === 'bird' ? 'species.sounds.birds' : 'species.sounds.others')}>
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

export function Tracks({ media }: { media: GuideMedia[] }) {
  const { t } = useTranslation();
  const tracks = media.filter(({ kind }) => kind === 'track');
  if (tracks.length === 0) return null;
  return (
    <Section title={t('species.tracks.title')}>
      {tracks.map((track) => (
        <View key={track.id} className="gap-2">
          <View className="flex-row flex-wrap items-center gap-2">
            <TrackPicture track={track} side={176} label={t('species.tracks.picture')} />
            {track.trackSizeMm !== null && (
              <Text className="grow basis-20 font-medium">{spellTrackSize(track.trackSizeMm)}</Text>
            )}
          </View>
          {track.caption ? <Text color="body">{track.caption}</Text> : null}
          {track.gaitNote ? (
            <Text color="body">
              <Text className="font-semibold">{t('species.tracks.gait')}</Text> {track.gaitNote}
            </Text>
          ) : null}
          <SourceLine text={track.credit} />
        </View>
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
