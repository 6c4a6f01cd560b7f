import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

export interface PagerProps {
  index: number;
  onIndex: (index: number) => void;
  pages: ReactElement[];
}

/** Fills its parent with pages to swipe through. */
export function Pager({ index, onIndex, pages }: PagerProps) {
  const pager = useRef<PagerView>(null);
  useEffect(() => {
    pager.current?.setPage(index);
  }, [index]);
  return (
    <PagerView
      ref={pager}
      initialPage={index}
      style={{ flex: 1 }}
      onPageSelected={(event) => onIndex(event.nativeEvent.position)}
    >
      {pages.map((page) => (
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}
