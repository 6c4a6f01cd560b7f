import { View } from 'react-native';

import { pressOnSpace } from '~/lib/spaceKey';
import { useTheme } from '~/theme/theme';

import type { Action } from './Button';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface Props extends Omit<Action, 'icon'> {
  selected: boolean;
  /** Set under the label, which keeps a row of five within a phone's width. */
  count?: number;
  /** `radio` for one of a set, `checkbox` for one that stands alone. */
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, count, selected, onPress, role = 'checkbox' }: Props) {
  const { cramped } = useTheme();
  const ink = selected ? 'on-fill' : 'body';
  return (
    <Pressable
      role={role}
      aria-label={count === undefined ? label : `${label} ${count}`}
      aria-checked={selected}
      onPress={() => onPress()}
      {...pressOnSpace(onPress)}
      className={`min-h-11 min-w-11 max-w-full justify-center rounded-full active:opacity-70 ${count === undefined ? '' : 'grow'}`}
    >
      <View
        className={`items-center justify-center ${count === undefined ? 'rounded-full px-3.5 py-2' : 'rounded-2xl px-1.5 py-0.5'} ${selected ? 'bg-accent' : 'bg-sunken'}`}
      >
        <Text size={cramped ? 'xs' : 'sm'} color={ink} className="shrink font-medium">
          {label}
        </Text>
        {count !== undefined && (
          <Text size="xs" color={selected ? ink : 'muted'}>
            {count}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
