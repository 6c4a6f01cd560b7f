import { Refusal } from '@field-guide/core';
import type { Fault } from '@field-guide/core/imports';

/** A fault that belongs to one cell of the row being read. */
export class CellFault extends Error {
  constructor(
    readonly column: string | null,
    message: string,
  ) {
    super(message);
  }
}

/** The fault that an error stands for. An error that is not the file's doing is thrown again. */
export function faultOf(error: unknown, place: Omit<Fault, 'message'>): Fault {
  if (error instanceof CellFault) return { ...place, column: error.column, message: error.message };
  if (error instanceof Refusal && error.status < 500) return { ...place, message: error.message };
  throw error;
}

export interface Findings {
  faults: Fault[];
  ignored: string[];
}
