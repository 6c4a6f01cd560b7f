import type { Box, DensityGrid, Point } from '@field-guide/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PanZoom } from '~/components/gestures/PanZoom';
import { IconButton } from '~/components/ui/IconButton';
import { useSize } from '~/hooks/useSize';
import {
  fitting,
  isSameView,
  moved,
  toPoint,
  toScreen,
  zoomedAt,
  type Camera,
  type Size,
  type Spot,
} from '~/lib/map/camera';
import { pinUncertaintyM } from '~/lib/map/pinUncertainty';
import { markPatch, patchAround, spotOf, type Mark } from '~/lib/map/recordMarks';

import { Drawing, type MapContents } from './Drawing';
import { useMapPalette } from './palette';
import { Pin, pinPatch } from './Pin';
import { CAPTION_PATCH, captionOf, RangeCaption } from './range/RangeCaption';
import { MarkCaption } from './records/MarkCaption';
import { DOT_RADIUS, RecordMarks } from './records/RecordMarks';
import { useMarks } from './records/useMarks';
import { ScaleBar, scaleBarPatch } from './ScaleBar';
import type { StaffLayer } from './useStaffLayers';
import { WithBaseMap } from './WithBaseMap';

export interface MapProps extends MapContents {
  /** What the map shows, in words, for those who cannot see it. */
  summary: string;
  /** The view goes back to this box whenever it changes. */
  fit: Box;
  /** Records, which are merged into marks that can be tapped. */
  density?: DensityGrid | null;
  /** The reader's own sightings. */
  own?: Point[];
  pin?: Point | null;
  /** Lets the pin be placed by a tap, a drag or a button. */
  onPin?: (point: Point, uncertaintyM: number) => void;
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

function Canvas({ size, density, own = [], ...props }: Props & { size: Size }) {
  const { summary, fit, pin, onPin, onTap, onCamera, inPage, corner, ...contents } = props;
  const { t } = useTranslation();
  const [focus, setFocus] = useState<{ at: Spot; camera: Camera } | null>(null);
  const [west, south, east, north] = fit;
  const camera = props.camera ?? fitting([west, south, east, north], size);
  const view = { camera, size };
  const middle = { x: size.width / 2, y: size.height / 2 };
  const marks = useMarks(density, view);
  const hasMarks = marks.inView.length > 0;
  const pinAt = pin && toScreen(pin, camera, size);
  const buttonCount = 2 + Number(Boolean(corner)) + Number(Boolean(onPin));
  const caption = props.range && captionOf(props.range, camera, size);
  const covered = [
    {
      left: size.width - BUTTON_ROOM,
      top: 0,
      right: size.width,
      bottom: buttonCount * BUTTON_ROOM,
    },
    scaleBarPatch(size),
    ...(caption ? [CAPTION_PATCH] : []),
    ...(hasMarks ? [patchAround({ x: size.width, y: size.height }, BUTTON_ROOM)] : []),
    ...marks.inView.map((mark) => markPatch(mark, view)),
    ...own.map((point) => patchAround(toScreen(point, camera, size), DOT_RADIUS)),
    ...(pinAt ? [pinPatch(pinAt)] : []),
  ];

  function placePin(spot: Spot) {
    // The view stays put, though the box to fit may follow the pin.
    onCamera(camera);
    setFocus({ at: spot, camera });
    const point = toPoint(spot, camera, size);
    onPin?.(point, pinUncertaintyM(point, camera, contents.layers, contents.areas));
  }

  function tap(spot: Spot) {
    if (onPin) placePin(spot);
    else focusOn(marks.chooseAt(spot));
    onTap?.(toPoint(spot, camera, size), FINGERTIP / camera.scale);
  }

  function focusOn(mark: Mark | undefined) {
    setFocus(mark ? { at: spotOf(mark, view), camera } : null);
  }

  /** What was just marked stays where it is, which is how to get to it without dragging. */
  function zoom(factor: number) {
    const isCurrent = focus && isSameView(focus.camera, camera) && (marks.chosen || pin);
    const at = isCurrent ? focus.at : middle;
    const zoomed = zoomedAt(camera, factor, { x: at.x - middle.x, y: at.y - middle.y });
    setFocus(isCurrent ? { at, camera: zoomed } : null);
    onCamera(zoomed);
  }

  return (
    <>
      <PanZoom
        label={summary}
        size={size}
        inPage={inPage}
        view={camera}
        onTap={tap}
        onMove={(move) => onCamera(moved(camera, move))}
      >
        <Drawing {...contents} {...{ size, covered, camera }} />
        {(marks.near.length > 0 || own.length > 0) && (
          <RecordMarks {...view} marks={marks} chosen={marks.chosen} own={own} here={props.here} />
        )}
        {pinAt && <Pin at={pinAt} onDrop={onPin && placePin} />}
      </PanZoom>
      <ScaleBar camera={camera} />
      {caption && !marks.chosen && <RangeCaption paint={caption} />}
      {density && <MarkCaption mark={marks.chosen} view={view} />}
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
            onPress={() => placePin(middle)}
          />
        )}
      </View>
      {hasMarks && (
        <View className="absolute bottom-2 right-2">
          <IconButton
            icon="play-skip-forward-outline"
            label={t('records.next')}
            className={MAP_BUTTON}
            onPress={() => focusOn(marks.chooseNext())}
          />
        </View>
      )}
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
      <WithBaseMap>{size && <Canvas size={size} {...props} />}</WithBaseMap>
    </View>
  );
}
