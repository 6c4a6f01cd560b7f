import { useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '~/components/ui/Button';

/** This much may lie out of sight with no hint: one line of a label. */
const SLACK = 16;
/** Of the height, so that a row which was cut off is seen whole. */
const STEP = 0.7;

interface Props {
  /** Of the room that it shares with its hint, once that is known. */
  height: number | undefined;
  hint: string;
  centred: boolean;
  children: ReactNode;
}

/** The last row in sight can end just at the edge, and then only a button shows that more follow. */
export function ScrollWithHint({ height = Infinity, hint, centred, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const overflow = contentHeight - height - SLACK;

  function follow(offset: number) {
    scrolled.current = offset;
    setIsAtEnd(offset > 0 && offset >= overflow);
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.y)}
        onContentSizeChange={(_width, measured) => setContentHeight(measured)}
        contentContainerClassName={centred ? 'grow justify-center' : ''}
      >
        {children}
      </ScrollView>
      {overflow > 0 && !isAtEnd && (
        <Button
          pill
          variant="plain"
          icon="chevron-down"
          label={hint}
          onPress={() => scroller.current?.scrollTo({ y: scrolled.current + height * STEP })}
        />
      )}
    </>
  );
}
