import { Refusal } from '@field-guide/core';
import { IMPORT_LIMITS, type Fault, type UnusedReason } from '@field-guide/core/imports';

export interface Place {
  file: string;
  row?: number | null;
  column?: string | null;
}

/** Gathers every fault, so that one pass tells the author all that needs mending. */
export class Report {
  readonly faults: Fault[] = [];
  readonly ignored: string[] = [];
  /** Files that were looked at and left out. */
  readonly unused = new Map<string, UnusedReason>();
  /** Exported files that a sheet names and can do without. */
  absentFiles = 0;

  /** The first faults, file by file and row by row. The last row's are all there. */
  listedFaults(): Fault[] {
    const files = [...new Set(this.faults.map(({ file }) => file))];
    const ranks = new Map(files.map((file, rank) => [file, rank]));
    const inOrder = (a: Fault, b: Fault) =>
      ranks.get(a.file)! - ranks.get(b.file)! || (a.row ?? 0) - (b.row ?? 0);
    const sorted = this.faults.toSorted(inOrder);
    const last = sorted[IMPORT_LIMITS.listed - 1];
    return last ? sorted.filter((fault) => inOrder(fault, last) <= 0) : sorted;
  }

  add({ file, row = null, column = null }: Place, message: string): void {
    this.faults.push({ file, row, column, message });
  }

  /** Notes a Refusal as a fault at that place. Any other error is the server's own. */
  note(place: Place, error: unknown): undefined {
    if (!(error instanceof Refusal)) throw error;
    this.add(place, error.message);
  }

  catching<Result>(place: Place, work: () => Promise<Result>): Promise<Result | undefined> {
    return work().catch((error: unknown) => this.note(place, error));
  }
}
