import { createContext, useContext, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { moveFocus } from '~/lib/moveFocus';

const Jumps = createContext({
  targets: new Map<string, View | null>(),
  jumpTo: (_name: string) => {},
});

export const useJumpTo = () => useContext(Jumps).jumpTo;

/** A long page on which a control can lead to a `JumpTarget`. */
export function JumpScroll({ children }: { children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [targets] = useState(() => new Map<string, View | null>());

  function jumpTo(name: string) {
    const target = targets.get(name);
    if (!target || !content.current) return;
    target.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y }));
    moveFocus(target);
  }

  return (
    <ScrollView ref={scroller} tabIndex={0} contentContainerClassName="grow">
      <View ref={content} collapsable={false} className="w-full max-w-6xl grow self-center">
        <Jumps value={{ targets, jumpTo }}>{children}</Jumps>
      </View>
    </ScrollView>
  );
}

export function JumpTarget({ name, children }: { name: string; children: ReactNode }) {
  const { targets } = useContext(Jumps);
  return (
    <View ref={(view) => void targets.set(name, view)} collapsable={false} tabIndex={-1}>
      {children}
    </View>
  );
}
