import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DangerTag } from '~/components/species/Danger';
import { Icon } from '~/components/ui/Icon';
import { Pressable } from '~/components/ui/Pressable';
import { Text } from '~/components/ui/Text';
import { useTheme } from '~/theme/theme';

import { formNameOf, MatchPicture, type Match } from './MatchPicture';

const SHOWN = 3;

interface Props {
  title: string;
  matches: Match[];
  onPress: (match: Match) => void;
  onSeeAll: () => void;
}

/** The best matches, docked under a phone's question. */
export function MatchStrip({ title, matches, onPress, onSeeAll }: Props) {
  const { t } = useTranslation();
  const { cramped } = useTheme();

  function renderMatch(match: Match) {
    const { species } = match;
    const danger = species.danger && t('species.danger.tag');
    return (
      <Pressable
        key={species.id}
        role="button"
        aria-label={[species.commonName, formNameOf(match), danger].filter(Boolean).join(', ')}
        onPress={() => onPress(match)}
        className="flex-1 gap-0.5 rounded-lg active:bg-pressed"
      >
        <MatchPicture match={match} className="h-16" />
        <View className="absolute left-0.5 top-0.5">
          <DangerTag species={species} />
        </View>
        {/* Large text leaves room for the pictures alone. A tap gives the name. */}
        {!cramped && (
          <Text size="xs" numberOfLines={2} className="min-h-8 text-center font-medium">
            {species.commonName}
          </Text>
        )}
      </Pressable>
    );
  }

  return (
    <View className="gap-1 border-t border-line bg-page py-1 pl-3 pr-1">
      <Text size="xs" color="muted" className="font-semibold">
        {title}
      </Text>
      <View className="flex-row gap-1">
        <View role="group" aria-label={title} className="flex-1 flex-row gap-1.5">
          {matches.slice(0, SHOWN).map(renderMatch)}
        </View>
        <Pressable
          role="button"
          aria-label={t('key.seeAll')}
          onPress={onSeeAll}
          className="h-16 min-w-12 items-center justify-center rounded-lg px-0.5 active:bg-pressed"
        >
          <Icon name="list" size={22} color="accent-ink" />
          <Text size="xs" color="accent-ink" className="font-semibold">
            {t('key.seeAll')}
          </Text>
        </Pressable>
      </View>
    </View>
  );
}
