import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';

import { Icon, type IconName } from '~/components/ui/Icon';
import { Pressable } from '~/components/ui/Pressable';
import { Text } from '~/components/ui/Text';
import { useNews } from '~/hooks/sightings/useNews';
import { tapFeedback } from '~/lib/haptics';
import { pressOnSpace } from '~/lib/spaceKey';
import { useIsWide } from '~/theme/theme';

const TABS = {
  index: { label: 'species', icon: 'paw' },
  areas: { label: 'areas', icon: 'map' },
  activities: { label: 'activities', icon: 'compass' },
  sightings: { label: 'sightings', icon: 'binoculars' },
  journal: { label: 'journal', icon: 'book' },
  class: { label: 'class', icon: 'people' },
  review: { label: 'review', icon: 'checkmark-done-circle' },
} as const;

interface TabProps {
  name: keyof typeof TABS;
  selected: boolean;
  /** How many things in it are unread. */
  news: number;
  onPress: () => void;
}

function Tab({ name, selected, news, onPress }: TabProps) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const label = t(`common.tabs.${TABS[name].label}`);
  const icon: IconName = selected ? TABS[name].icon : `${TABS[name].icon}-outline`;
  const color = selected ? 'accent-ink' : 'muted';
  const layout = wide
    ? `min-h-12 flex-row gap-3 rounded-xl px-3 ${selected ? 'bg-accent-soft' : ''}`
    : 'min-h-14 min-w-11 grow justify-center gap-0.5';
  return (
    <Pressable
      role="tab"
      aria-label={news > 0 ? t('mine.news.tab', { label, count: news }) : label}
      aria-selected={selected}
      onPress={onPress}
      {...pressOnSpace(onPress)}
      className={`items-center active:bg-pressed ${layout}`}
    >
      <View>
        <Icon name={icon} size={24} color={color} />
        {news > 0 && (
          <View className="absolute -right-2 -top-1 h-3.5 w-3.5 rounded-full border-2 border-surface bg-accent-ink" />
        )}
      </View>
      {wide ? (
        <Text color={color} className="shrink font-medium">
          {label}
        </Text>
      ) : (
        // Six labels share a small phone's width, so like the platforms' own they do not scale.
        <NativeText
          allowFontScaling={false}
          className={`text-[11px] font-medium ${selected ? 'text-accent-ink' : 'text-muted'}`}
        >
          {label}
        </NativeText>
      )}
    </Pressable>
  );
}

/** Along the bottom of a phone, and down the side of a wide screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const wide = useIsWide();
  const { unread } = useNews();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="navigation"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      className={`border-line bg-surface ${wide ? 'w-56 border-r' : 'border-t'}`}
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className={wide ? 'gap-1 p-3' : 'flex-row'}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as keyof typeof TABS}
            selected={index === state.index}
            news={route.name === 'sightings' ? unread.length : 0}
            onPress={() => {
              tapFeedback();
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          />
        ))}
      </View>
    </View>
  );
}
