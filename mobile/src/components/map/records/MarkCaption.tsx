import { METRES_PER_DEGREE, type Point } from '@field-guide/core';
import { t } from 'i18next';
import { View } from 'react-native';

import { Text } from '~/components/ui/Text';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { basemap } from '~/lib/map/basemap';
import { spotOf, type Mark, type Square, type Viewport } from '~/lib/map/recordMarks';

const METRES_A_MILE = 1609.344;
const NEAR_DEGREES = 0.15;

const gapBetween = ([west, south, side]: Square, { lng, lat }: Point) =>
  Math.hypot(west + side / 2 - lng, south + side / 2 - lat);

/** A town that all of the mark's squares are near, for those who cannot see where it is. */
function townNear({ squares }: Mark) {
  const [fullest] = squares;
  return basemap
    .places()
    .filter(({ kind }) => kind === 'town')
    .filter((town) => squares.every((square) => gapBetween(square, town) <= NEAR_DEGREES))
    .sort((a, b) => gapBetween(fullest, a) - gapBetween(fullest, b))[0]?.name;
}

function spellMark(mark: Mark): string {
  const { count, squares } = mark;
  const records = t('records.count', { count });
  const miles = Number(((squares[0][2] * METRES_PER_DEGREE) / METRES_A_MILE).toPrecision(2));
  const total =
    squares.length === 1
      ? t('records.inSquare', { records, miles })
      : t('records.inSquares', { records, squares: squares.length });
  const town = townNear(mark);
  return town ? `${total} ${t('records.near', { town })}` : total;
}

/** Says what the chosen mark holds, at whichever edge of the map is farther from it. */
export function MarkCaption({ mark, view }: { mark: Mark | undefined; view: Viewport }) {
  const text = mark && spellMark(mark);
  useAnnouncement(text);
  const isLow = mark && spotOf(mark, view).y > view.size.height / 2;
  return (
    <View
      aria-live="polite"
      className={`pointer-events-none absolute left-2 right-14 items-start ${isLow ? 'top-2' : 'bottom-2'}`}
    >
      {text && (
        <View className="rounded-lg bg-toast px-3 py-2 shadow">
          <Text size="sm" color="on-fill">
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}
