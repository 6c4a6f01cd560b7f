import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Heading, Text } from './Text';

interface Props {
  title?: string;
  /** Starts folded away, for a long part that few readers need. */
  folded?: boolean;
  /** It can be folded, but already holds something to see. */
  startsOpen?: boolean;
  children: ReactNode;
}

/** A short titled part of a page, closed by a hairline. */
export function Section({ title, folded, startsOpen = false, children }: Props) {
  const [open, setOpen] = useState(!folded || startsOpen);
  return (
    <View className="gap-3 border-b border-line bg-surface p-4">
      {folded ? (
        <Pressable
          role="button"
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          className="-m-4 min-h-12 flex-row items-center justify-between p-4 active:bg-pressed"
        >
          <Text className="flex-1 font-semibold">{title}</Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} />
        </Pressable>
      ) : (
        title && <Heading>{title}</Heading>
      )}
      {open && children}
    </View>
  );
}

/** The small grey title over a run of rows. */
export function ListHeading({ title }: { title: string }) {
  return (
    <View className="border-b border-line bg-page px-4 pb-2 pt-4">
      <Heading size="sm" color="muted">
        {title}
      </Heading>
    </View>
  );
}
