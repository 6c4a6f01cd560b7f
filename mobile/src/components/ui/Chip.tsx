import { Pressable, View } from 'react-native';

import { pressOnSpace } from '~/lib/spaceKey';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props extends Action {
  selected: boolean;
  /** `radio` for one of a set, `checkbox` for one that stands alone. */
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, icon, selected, onPress, role = 'checkbox' }: Props) {
  const ink = selected ? 'on-fill' : 'body';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      {...pressOnSpace(onPress)}
      className="min-h-11 min-w-11 max-w-full justify-center rounded-full active:opacity-70"
    >
      <View
        className={`flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-2 ${selected ? 'bg-accent' : 'bg-sunken'}`}
      >
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text size="sm" color={ink} className="shrink font-medium">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
