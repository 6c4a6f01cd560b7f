import type { DensityGrid } from '@field-guide/core';

export const SEASON_MONTHS = {
  winter: [12, 1, 2],
  spring: [3, 4, 5],
  summer: [6, 7, 8],
  fall: [9, 10, 11],
};

export type RecordSeason = keyof typeof SEASON_MONTHS;

export const RECORD_SEASONS = Object.keys(SEASON_MONTHS) as RecordSeason[];

type Squares = DensityGrid['cells'];

export const totalOf = (squares: Squares) => squares.reduce((sum, square) => sum + square[3], 0);

/** The squares with that season's records alone. A record with no month is in no season. */
export function inSeason(squares: Squares, season: RecordSeason): Squares {
  return squares.flatMap(([west, south, side, , months = []]): Squares => {
    const count = months
      .filter(([month]) => SEASON_MONTHS[season].includes(month))
      .reduce((sum, [, records]) => sum + records, 0);
    return count > 0 ? [[west, south, side, count]] : [];
  });
}

export const undatedIn = (squares: Squares) =>
  totalOf(squares) -
  squares.flatMap((square) => square[4] ?? []).reduce((sum, [, records]) => sum + records, 0);
