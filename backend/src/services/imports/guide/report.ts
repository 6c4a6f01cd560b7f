import { Refusal } from '@field-guide/core';
import type { Fault } from '@field-guide/core/imports';

export interface Place {
  file: string;
  row?: number | null;
  column?: string | null;
}

/** Gathers every fault, so that one pass tells the author all that needs mending. */
export class Report {
  readonly faults: Fault[] = [];
  readonly ignored: string[] = [];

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
