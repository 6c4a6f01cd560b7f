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
        <MatchPicture match={match} className={cramped ? 'h-14' : 'h-[72px]'} />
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
    <View className="border-t border-line bg-page pb-1">
      <Pressable
        role="button"
        onPress={onSeeAll}
        className="min-h-11 flex-row items-center gap-1 px-3 active:bg-pressed"
      >
        <Text size="sm" className="flex-1 font-semibold">
          {title}
        </Text>
        {!cramped && (
          <Text size="sm" color="accent-ink" className="font-semibold">
            {t('key.seeAll')}
          </Text>
        )}
        <Icon name="chevron-forward" size={16} color="accent-ink" />
      </Pressable>
      <View role="group" aria-label={title} className="flex-row gap-2 px-3">
        {matches.slice(0, SHOWN).map(renderMatch)}
      </View>
    </View>
  );
}
