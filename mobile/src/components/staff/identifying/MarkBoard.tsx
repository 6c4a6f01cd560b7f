import type { Mark } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type GestureResponderEvent } from 'react-native';

import { Picture } from '~/components/photos/Picture';
import { Pressable } from '~/components/ui/Pressable';
import { Text } from '~/components/ui/Text';
import { usePhotoSource } from '~/hooks/device';
import { useMeantPress } from '~/hooks/useMeantPress';

import { markWithPlace } from './markWithPlace';

export type Spot = Pick<Mark, 'x' | 'y'>;

const STEP = 0.01;
export const NUDGES = {
  left: { x: -STEP, y: 0, key: 'ArrowLeft', icon: 'arrow-back' },
  up: { x: 0, y: -STEP, key: 'ArrowUp', icon: 'arrow-up' },
  down: { x: 0, y: STEP, key: 'ArrowDown', icon: 'arrow-down' },
  right: { x: STEP, y: 0, key: 'ArrowRight', icon: 'arrow-forward' },
} as const;

const share = (value: number) => Number(Math.min(1, Math.max(0, value)).toFixed(3));

export const nudged = (from: Spot, by: Spot, times = 1): Spot => ({
  x: share(from.x + by.x * times),
  y: share(from.y + by.y * times),
});

function moveOnArrows(from: Spot, onMove: (spot: Spot) => void): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      const nudge = Object.values(NUDGES).find(({ key }) => key === event.key);
      if (!nudge) return;
      event.preventDefault();
      onMove(nudged(from, nudge, event.shiftKey ? 10 : 1));
    },
  };
}

interface Props {
  url: string;
  marks: Mark[];
  /** The index of the mark that the next tap moves. */
  moving: number | null;
  onTap: (spot: Spot) => void;
  onPickUp: (index: number | null) => void;
  onMove: (index: number, spot: Spot) => void;
}

const MAX_HEIGHT = 400;

/** The picture in a box of its own shape, so that a share of the box is a share of the picture. */
export function MarkBoard({ url, marks, moving, onTap, onPickUp, onMove }: Props) {
  const { t } = useTranslation();
  const source = usePhotoSource(url);
  const isMeant = useMeantPress();
  const [aspect, setAspect] = useState<number>();
  const [room, setRoom] = useState(0);
  const shape = aspect ?? 4 / 3;
  const width = Math.min(room, MAX_HEIGHT * shape);
  const height = width / shape;

  function tap(event: GestureResponderEvent) {
    if (!aspect || !isMeant(event)) return;
    const { locationX, locationY } = event.nativeEvent;
    onTap({ x: share(locationX / width), y: share(locationY / height) });
  }

  return (
    <View
      className="items-center"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      <View className="bg-paper" style={{ width, height }}>
        <Picture source={source} onAspect={setAspect} />
        <View
          testID="mark-board"
          className="absolute inset-0"
          onStartShouldSetResponder={() => true}
          onResponderRelease={tap}
        />
        {marks.map((mark, index) => (
          // While one is being moved, a tap must reach the picture under any of them.
          <View
            key={index}
            pointerEvents={moving === null ? 'auto' : 'none'}
            className="absolute -ml-[22px] -mt-[22px]"
            style={{ left: mark.x * width, top: mark.y * height }}
          >
            <Pressable
              role="button"
              aria-label={`${t('staff.identifying.marks.move', { number: index + 1 })}. ${markWithPlace(mark)}`}
              onPress={() => onPickUp(moving === index ? null : index)}
              {...moveOnArrows(mark, (spot) => onMove(index, spot))}
              className="h-[44px] w-[44px] items-center justify-center rounded-full active:opacity-70"
            >
              <View
                className={`items-center justify-center rounded-full border-2 border-on-fill bg-accent ${moving === index ? 'min-h-9 min-w-9' : 'min-h-6 min-w-6'}`}
              >
                <Text size="xs" color="on-fill" className="font-semibold">
                  {index + 1}
                </Text>
              </View>
            </Pressable>
          </View>
        ))}
      </View>
    </View>
  );
}
