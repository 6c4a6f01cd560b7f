import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '~/theme/theme';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** A thumbnail, in place of the icon. */
  leading?: ReactNode;
  /** At the right edge. A row that can be pressed shows a chevron there by default. */
  trailing?: ReactNode;
  /** Go at the right edge too, or under the text where they would squeeze it. */
  tags?: ReactNode;
  /** Buttons of their own, beside the part that is pressed. */
  actions?: ReactNode;
  /** More lines under the title. */
  children?: ReactNode;
  selected?: boolean;
  onPress?: () => unknown;
  className?: string;
}

const LAYOUT = 'min-h-12 flex-1 flex-row items-center gap-3 px-4 py-3';

export function Row(props: Props) {
  const { title, detail, icon, leading, tags, actions, children, selected, onPress } = props;
  const { cramped } = useTheme();
  const trailing =
    tags && !cramped ? <View className="items-end gap-1">{tags}</View> : props.trailing;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} size={24} color="accent-ink" />)}
      <View className="flex-1">
        <Text className="font-medium">{title}</Text>
        {detail ? (
          <Text size="sm" color="muted">
            {detail}
          </Text>
        ) : null}
        {children}
        {tags && cramped && <View className="mt-1 flex-row flex-wrap gap-1">{tags}</View>}
      </View>
      {trailing ?? (onPress && !actions && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  return (
    <View
      className={`flex-row border-b border-line ${selected ? 'bg-accent-soft' : 'bg-surface'} ${props.className ?? ''}`}
    >
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className={`${LAYOUT} active:bg-pressed`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={LAYOUT}>{content}</View>
      )}
      {actions && <View className="flex-row items-center pr-2">{actions}</View>}
    </View>
  );
}
