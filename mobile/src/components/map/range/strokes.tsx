import { useId, type ReactNode } from 'react';

import { UNITS_A_POINT } from '~/lib/map/paths';

import { ClipPath, Defs, G, Path, Pattern, Rect } from '../svg';
import { TEXTURES, TILE, type Look } from './paints';

interface Props {
  /** In path units. */
  d: string;
  look: Look;
  testID?: string;
}

/**
 * The fill is opaque and goes over a doubled edge. That hides the edges inside overlapping
 * polygons, so they read as one range.
 */
export function RangeArea({ d, look: { fill, ink, texture }, testID }: Props) {
  const id = useId();
  return (
    <>
      {texture && (
        <Defs>
          <Pattern id={id} width={TILE} height={TILE} patternUnits="userSpaceOnUse">
            <Rect x={-TILE} y={-TILE} width={3 * TILE} height={3 * TILE} fill={fill} />
            <Path
              d={TEXTURES[texture]}
              fill="none"
              stroke={ink}
              strokeOpacity={0.5}
              strokeWidth={UNITS_A_POINT}
            />
          </Pattern>
        </Defs>
      )}
      <Path d={d} fill="none" stroke={ink} strokeWidth={2 * UNITS_A_POINT} strokeLinejoin="bevel" />
      <Path testID={testID} d={d} fill={texture ? `url(#${id})` : fill} fillRule="nonzero" />
    </>
  );
}

export function RangeLine({ d, look: { ink, dash }, testID }: Props) {
  return (
    <Path
      testID={testID}
      d={d}
      fill="none"
      stroke={ink}
      strokeWidth={(dash ? 3 : 2.25) * UNITS_A_POINT}
      strokeDasharray={dash?.map((length) => length * UNITS_A_POINT)}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function Within({ d, children }: { d: string; children: ReactNode }) {
  const id = useId();
  if (!d) return null;
  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Path d={d} clipRule="nonzero" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`} clipRule="nonzero">
        {children}
      </G>
    </>
  );
}
