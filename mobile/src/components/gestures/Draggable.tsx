import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { DraggableProps } from './types';

/** Starts at the first movement, so it wins over the map's pan and the page's scroll. */
export function Draggable({ onDrag, onDrop, children }: DraggableProps) {
  const drag = Gesture.Pan()
    .minDistance(1)
    .runOnJS(true)
    .onUpdate(({ translationX: x, translationY: y }) => onDrag({ x, y }))
    .onEnd(({ translationX: x, translationY: y }) => onDrop({ x, y }));
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
