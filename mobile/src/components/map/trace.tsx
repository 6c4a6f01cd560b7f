import type { PathProps } from 'react-native-svg';

import { UNITS_A_POINT } from '~/lib/map/paths';

import { Path } from './svg';

export type Style = Omit<PathProps, 'strokeWidth'> & { strokeWidth?: number };

/** A path in path units, whose stroke's width is given in points. */
export function trace(d: string, { strokeWidth = 0, ...style }: Style, key?: string | number) {
  return d ? (
    <Path
      key={key}
      d={d}
      fill="none"
      fillRule="evenodd"
      strokeLinejoin="round"
      strokeWidth={strokeWidth * UNITS_A_POINT}
      {...style}
    />
  ) : null;
}
