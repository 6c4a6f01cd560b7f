import Svg from 'react-native-svg';

import type { Paint } from '~/lib/map/range/picture';

import { useLooks } from './paints';
import { RangeArea, RangeLine } from './strokes';

export function RangeSwatch({ paint, isLine }: { paint: Paint; isLine: boolean }) {
  const look = useLooks()(paint);
  return (
    <Svg width={26} height={18} viewBox="0 0 260 180" aria-hidden>
      {isLine ? (
        <RangeLine d="M20 90H240" look={look} />
      ) : (
        <RangeArea d="M10 10H250V170H10Z" look={look} />
      )}
    </Svg>
  );
}
