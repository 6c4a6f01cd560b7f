import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { NO_MOVE, zoomedAbout } from '~/lib/map/camera';

import type { PanZoomProps } from './types';

const SLOP = 10;

/** Moves its children by a transform during a gesture, and has them redrawn once it ends. */
export function PanZoom({ label, size, inPage, view, onMove, onTap, children }: PanZoomProps) {
  const move = useSharedValue(NO_MOVE);
  const gestures = useSharedValue(0);
  useLayoutEffect(() => move.set(NO_MOVE), [move, view]);

  function start() {
    'worklet';
    gestures.set(gestures.get() + 1);
  }
  function end() {
    'worklet';
    gestures.set(gestures.get() - 1);
    if (gestures.get() === 0) scheduleOnRN(onMove, move.get());
  }

  const pan = Gesture.Pan()
    .withTestId('pan')
    .averageTouches(true)
    .onStart(start)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { dx, dy, zoom } = move.get();
      move.set({ dx: dx + changeX, dy: dy + changeY, zoom });
    })
    .onEnd(end);
  if (inPage) pan.activeOffsetX([-SLOP, SLOP]).failOffsetY([-SLOP, SLOP]);

  const pinch = Gesture.Pinch()
    .onStart(start)
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      const about = { x: focalX - size.width / 2, y: focalY - size.height / 2 };
      move.set(zoomedAbout(move.get(), scaleChange, about));
    })
    .onEnd(end);

  const tap = Gesture.Tap()
    .withTestId('tap')
    .maxDistance(SLOP)
    .runOnJS(true)
    .onEnd(({ x, y }, succeeded) => {
      if (succeeded) onTap?.({ x, y });
    });

  const transform = useAnimatedStyle(() => {
    const { dx, dy, zoom } = move.get();
    return { transform: [{ translateX: dx }, { translateY: dy }, { scale: zoom }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[StyleSheet.absoluteFill, transform]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
