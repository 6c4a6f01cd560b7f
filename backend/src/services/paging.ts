import type { Page } from '@field-guide/core';

export const PAGE_SIZE = 100;

/** Makes a page from rows that were read with a limit of one more than its size. */
export function toPage<Row>(
  rows: Row[],
  cursorOf: (row: Row) => string,
  size = PAGE_SIZE,
): Page<Row> {
  const items = rows.slice(0, size);
  return { items, next: rows.length > size ? cursorOf(items.at(-1)!) : null };
}
