import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Draggable } from '~/components/gestures/Draggable';
import type { Spot } from '~/lib/map/camera';
import type { Patch } from '~/lib/map/labels';

import { useMapPalette } from './palette';

const SIDE = 44;
const STILL = { x: 0, y: 0 };

export const pinPatch = ({ x, y }: Spot): Patch => ({
  left: x - SIDE / 3,
  top: y - SIDE,
  right: x + SIDE / 3,
  bottom: y,
});

/** Its tip is at `at`. With `onDrop` it can be dragged. */
export function Pin({ at, onDrop }: { at: Spot; onDrop?: (spot: Spot) => void }) {
  const palette = useMapPalette();
  const [dragged, setDragged] = useState(STILL);
  const picture = (
    <Svg width={SIDE} height={SIDE} aria-hidden>
      <Path
        d="M22 43C17 34 10 28 10 20a12 12 0 0 1 24 0c0 8-7 14-12 23Z"
        fill={palette.marker}
        stroke="white"
        strokeWidth={2}
      />
      <Circle cx={22} cy={20} r={4} fill="white" />
    </Svg>
  );

  function drop(by: Spot) {
    setDragged(STILL);
    onDrop?.({ x: at.x + by.x, y: at.y + by.y });
  }

  const place = { left: at.x + dragged.x - SIDE / 2, top: at.y + dragged.y - SIDE };
  return (
    <View testID="map-pin" className="absolute" style={place}>
      {onDrop ? (
        <Draggable onDrag={setDragged} onDrop={drop}>
          {picture}
        </Draggable>
      ) : (
        picture
      )}
    </View>
  );
}
