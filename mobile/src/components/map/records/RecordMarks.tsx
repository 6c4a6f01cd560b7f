import type { Point } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { overdrawn, toScreen, type Spot } from '~/lib/map/camera';
import { DENSITY_STEPS, densityStepOf } from '~/lib/map/density';
import {
  besideMarks,
  isInView,
  MARK_SIDE,
  outlinedPatches,
  spotOf,
  type Mark,
  type Viewport,
} from '~/lib/map/recordMarks';
import { cutTo, sidesData, squaresData } from '~/lib/map/squarePaths';

import { useMapPalette } from '../palette';
import { Circle, G, Path, Svg, Text } from '../svg';
import { useIsPainted } from '../useIsPainted';
import { useMarkColours } from './useMarkColours';

interface Props extends Viewport {
  marks: { near: Mark[]; inView: Mark[] };
  chosen?: Mark;
  /** The reader's own sightings. Marks are square, and these exact places are round. */
  own?: Point[];
  here?: Point | null;
}

export const DOT_RADIUS = 5.5;
const MOST_WRITTEN = 99;
const CORNER = 5;
const FONT = Platform.OS === 'web' ? 'system-ui, sans-serif' : undefined;

/** Writes a tile of this side around any spot. */
function tileWriter(side: number) {
  const edge = side - 2 * CORNER;
  const turn = (dx: number, dy: number) => `a${CORNER} ${CORNER} 0 0 1 ${dx} ${dy}`;
  const around =
    `h${edge}${turn(CORNER, CORNER)}v${edge}${turn(-CORNER, CORNER)}` +
    `h${-edge}${turn(-CORNER, -CORNER)}v${-edge}${turn(CORNER, -CORNER)}Z`;
  return ({ x, y }: Spot) => `M${Math.round(x) - edge / 2} ${Math.round(y) - side / 2}${around}`;
}

const tileData = tileWriter(MARK_SIDE);
const chosenTileData = tileWriter(MARK_SIDE + 8);

/** Lies over the map's drawing and its names. */
export function RecordMarks({ marks, chosen, own = [], here, camera, size }: Props) {
  const { t } = useTranslation();
  const colours = useMarkColours();
  const palette = useMapPalette();
  const { margin, drawn } = overdrawn(size);
  const view = { camera, size: drawn };
  // The marks beyond the view's edges are most of them, and only a pan needs those.
  const shown = useIsPainted() ? marks.near.filter((mark) => isInView(mark, view)) : marks.inView;
  const tiles = shown.map((mark) => {
    const { x, y } = spotOf(mark, view);
    return { x, y, mark, step: densityStepOf(mark.count) };
  });
  const squaresOf = (some: Mark[]) =>
    some.flatMap((mark) => outlinedPatches(mark, view)).map((patch) => cutTo(drawn, patch));
  const squares = squaresOf(shown);
  const chosenOutlines = chosen ? squaresData(squaresOf([chosen])) : '';
  const shades = DENSITY_STEPS.map((_, step) =>
    tiles
      .filter((tile) => tile.step === step)
      .map(tileData)
      .join(''),
  );
  const many = t('records.many', { most: MOST_WRITTEN });

  function dot(point: Point, fill: string, testID: string, key?: number) {
    const { x, y } = besideMarks(toScreen(point, camera, drawn), DOT_RADIUS, tiles);
    const look = { fill, stroke: colours.ring, strokeWidth: 1.5 };
    return <Circle key={key} testID={testID} cx={x} cy={y} r={DOT_RADIUS} {...look} />;
  }

  return (
    <View className="absolute" style={{ left: -margin.x, top: -margin.y }}>
      <Svg width={drawn.width} height={drawn.height} aria-hidden>
        {squares.length > 0 && (
          <>
            <Path
              testID="map-squares"
              d={squaresData(squares)}
              fill={colours.shades[0]}
              fillOpacity={0.1}
            />
            <Path
              d={sidesData(squares)}
              fill="none"
              stroke={colours.shades[0]}
              strokeWidth={1.25}
              strokeDasharray="4 3"
            />
          </>
        )}
        {chosenOutlines !== '' && (
          <Path d={chosenOutlines} fill="none" stroke={colours.chosen} strokeWidth={2} />
        )}
        {chosen && (
          <Path
            testID="map-chosen"
            d={chosenTileData(spotOf(chosen, view))}
            fill={colours.chosen}
          />
        )}
        {shades.map(
          (d, step) =>
            d !== '' && (
              <Path
                key={step}
                testID="map-density"
                d={d}
                fill={colours.shades[step]}
                stroke={colours.ring}
                strokeWidth={1.5}
              />
            ),
        )}
        <G fill={colours.ring} fontFamily={FONT} fontSize={12} fontWeight="700" textAnchor="middle">
          {tiles.map(({ x, y, mark }) => (
            <Text
              key={`${mark.x} ${mark.y}`}
              x={Math.round(x)}
              y={Math.round(y) + 4}
              fontSize={mark.count > MOST_WRITTEN ? 9 : undefined}
            >
              {mark.count > MOST_WRITTEN ? many : mark.count}
            </Text>
          ))}
        </G>
        {own.map((point, index) => dot(point, colours.own, 'map-own', index))}
        {here && dot(here, palette.here, 'map-here')}
      </Svg>
    </View>
  );
}
