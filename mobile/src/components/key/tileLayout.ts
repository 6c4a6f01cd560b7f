import type { Size } from '~/lib/map/camera';

export const TILE_GAP = 4;
/** A tile's border and padding, on both sides. */
const FRAME = 8;
const SMALLEST_PICTURE = 44;
const LARGEST_PICTURE = 136;
/** Of one letter and one line of a label, at the normal text size. */
const LETTER_WIDTH = 6.9;
const LINE_HEIGHT = 16;

/** The grid that shows every answer at once with the largest pictures. Failing that, it scrolls. */
export function tileLayout(labels: string[], room: Size, textScale: number) {
  const letterWidth = LETTER_WIDTH * textScale;
  const longestWord = Math.max(...labels.flatMap((label) => label.split(/\s/)).map(lengthOf));

  function gridOf(columns: number) {
    const rows = Math.ceil(labels.length / columns);
    const width = Math.floor((room.width - TILE_GAP * (columns - 1)) / columns);
    const height = (room.height - TILE_GAP * (rows - 1)) / rows;
    const linesOf = (line: string) => Math.ceil((line.length * letterWidth) / (width - FRAME));
    const lines = Math.max(...labels.map((label) => sum(label.split('\n').map(linesOf))));
    const roomForPicture = Math.min(width, height - lines * LINE_HEIGHT * textScale) - FRAME - 2;
    return { width, picture: Math.floor(Math.min(roomForPicture, LARGEST_PICTURE)) };
  }

  const grids = [2, 3, 4, 5]
    .map(gridOf)
    .filter(({ width }, index) => index === 0 || width - FRAME >= longestWord * letterWidth);
  const best = grids.reduce((chosen, grid) => (grid.picture >= chosen.picture ? grid : chosen));
  return { width: best.width, picture: Math.max(best.picture, SMALLEST_PICTURE) };
}

const lengthOf = (word: string) => word.length;
const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);
