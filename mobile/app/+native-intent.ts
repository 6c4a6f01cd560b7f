import { takeCardLink } from '~/lib/cards/link';

/** The router drops a link's fragment. A card's link leaves an open screen where it is. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  if (!takeCardLink(path)) return path;
  return initial ? '/' : '';
}
