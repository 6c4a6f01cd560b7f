import { CELL_DEGREES, type Cell, type DensityCell } from '@field-guide/core';

const inFineCells = (degrees: number) => Math.round(degrees / CELL_DEGREES.fine);

/** A number, since a text key for each of a million records takes 100 MB to collect. */
const keyOf = ({ west, south, size }: Cell) =>
  (inFineCells(west) * 10_000 + inFineCells(south)) * 100 + inFineCells(size);

/** Counts records by square and by month. */
export class CellCounter {
  private readonly counted = new Map<number, DensityCell>();

  add(square: Cell, count: number, month: number | null): void {
    const key = keyOf(square);
    const cell = this.counted.get(key) ?? [square.west, square.south, square.size, 0];
    this.counted.set(key, cell);
    cell[3] += count;
    if (!month) return;

    const months = (cell[4] ??= []);
    const known = months.find(([each]) => each === month);
    if (known) known[1] += count;
    else months.push([month, count]);
  }

  addCell([west, south, size, count, months = []]: DensityCell): void {
    const square = { west, south, size };
    for (const [month, inMonth] of months) this.add(square, inMonth, month);
    const dated = months.reduce((sum, [, inMonth]) => sum + inMonth, 0);
    this.add(square, count - dated, null);
  }

  /** Sorted, so that the order tells nothing of the finer cells or the areas behind the counts. */
  cells(): DensityCell[] {
    const cells = [...this.counted.values()];
    for (const [, , , , months] of cells) months?.sort(([a], [b]) => a - b);
    return cells.sort((a, b) => b[2] - a[2] || a[1] - b[1] || a[0] - b[0]);
  }
}
