import type { ReactNode } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface Props {
  /** Each must also be on the screen that the row opens, for those who do not swipe. */
  actions: (Action & { destructive?: boolean })[];
  children: ReactNode;
}

export function SwipeRow({ actions, children }: Props) {
  return (
    <Swipeable
      enabled={actions.length > 0}
      overshootRight={false}
      renderRightActions={(_progress, _translation, { close }) =>
        actions.map(({ label, icon, destructive, onPress }) => (
          <Pressable
            key={label}
            aria-hidden
            onPress={() => {
              close();
              onPress();
            }}
            className={`w-20 items-center justify-center active:opacity-80 ${destructive ? 'bg-bad' : 'bg-accent'}`}
          >
            {icon && <Icon name={icon} color="on-fill" />}
            <Text size="xs" color="on-fill">
              {label}
            </Text>
          </Pressable>
        ))
      }
    >
      {children}
    </Swipeable>
  );
}
