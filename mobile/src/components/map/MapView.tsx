import type { Box, Point } from '@field-guide/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PanZoom } from '~/components/gestures/PanZoom';
import { IconButton } from '~/components/ui/IconButton';
import { useSize } from '~/hooks/useSize';
import {
  centredOn,
  fitting,
  moved,
  NO_MOVE,
  toPoint,
  toScreen,
  type Camera,
  type Size,
  type Spot,
} from '~/lib/map/camera';

import { Drawing, type MapContents } from './Drawing';
import { useMapPalette } from './palette';
import { Pin, pinPatch } from './Pin';
import { ScaleBar, scaleBarPatch } from './ScaleBar';
import type { StaffLayer } from './useStaffLayers';

export interface MapProps extends MapContents {
  /** What the map shows, in words, for those who cannot see it. */
  summary: string;
  /** The view goes back to this box whenever it changes. */
  fit: Box;
  pin?: Point | null;
  /** Lets the pin be placed by a tap, a drag or a button. */
  onPin?: (point: Point) => void;
  /** `reach` is a fingertip's width, in degrees. */
  onTap?: (point: Point, reach: number) => void;
}

interface Props extends MapProps {
  layers: StaffLayer[];
  /** Null until the user has moved the map. */
  camera: Camera | null;
  onCamera: (camera: Camera) => void;
  inPage?: boolean;
  corner?: ReactNode;
}

const FINGERTIP = 18;
const BUTTON_ROOM = 52;
export const MAP_BUTTON = 'bg-surface shadow';

function Canvas({ size, ...props }: Props & { size: Size }) {
  const { summary, fit, pin, onPin, onTap, onCamera, inPage, corner } = props;
  const { layers, shape, density, areas, points, here } = props;
  const { t } = useTranslation();
  const [tapped, setTapped] = useState<Point | null>(null);
  const [west, south, east, north] = fit;
  const camera = props.camera ?? fitting([west, south, east, north], size);
  const pinAt = pin && toScreen(pin, camera, size);
  const buttonCount = 2 + Number(Boolean(corner)) + Number(Boolean(onPin));
  const covered = [
    {
      left: size.width - BUTTON_ROOM,
      top: 0,
      right: size.width,
      bottom: buttonCount * BUTTON_ROOM,
    },
    scaleBarPatch(size),
    ...(pinAt ? [pinPatch(pinAt)] : []),
  ];

  function placePin(spot: Spot) {
    // The view stays put, though the box to fit may follow the pin.
    onCamera(camera);
    onPin?.(toPoint(spot, camera, size));
  }

  function tap(spot: Spot) {
    const point = toPoint(spot, camera, size);
    setTapped(point);
    if (onPin) placePin(spot);
    onTap?.(point, FINGERTIP / camera.scale);
  }

  /** Zooms in on the last tap, which is how to get anywhere without dragging. */
  function zoom(factor: number) {
    onCamera(
      moved(tapped ? centredOn(tapped, camera.scale) : camera, { ...NO_MOVE, zoom: factor }),
    );
    setTapped(null);
  }

  return (
    <>
      <PanZoom
        label={summary}
        size={size}
        inPage={inPage}
        view={camera}
        onTap={tap}
        onMove={(move) => {
          setTapped(null);
          onCamera(moved(camera, move));
        }}
      >
        <Drawing {...{ size, covered, camera, layers, shape, density, areas, points, here }} />
        {pinAt && <Pin at={pinAt} onDrop={onPin && placePin} />}
      </PanZoom>
      <ScaleBar camera={camera} />
      <View className="absolute right-2 top-2 gap-1.5">
        {corner}
        <IconButton
          icon="add"
          label={t('map.zoomIn')}
          className={MAP_BUTTON}
          onPress={() => zoom(2)}
        />
        <IconButton
          icon="remove"
          label={t('map.zoomOut')}
          className={MAP_BUTTON}
          onPress={() => zoom(0.5)}
        />
        {onPin && (
          <IconButton
            icon="location-outline"
            label={t('map.pinAtCentre')}
            className={MAP_BUTTON}
            onPress={() => placePin({ x: size.width / 2, y: size.height / 2 })}
          />
        )}
      </View>
    </>
  );
}

/** Fills its parent. */
export function MapView(props: Props) {
  const [size, ref, onLayout] = useSize();
  const { water } = useMapPalette();
  return (
    <View
      ref={ref}
      testID="map"
      onLayout={onLayout}
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: water }}
    >
      {size && <Canvas size={size} {...props} />}
    </View>
  );
}
