import { GROUPS, type Group } from '@field-guide/core';

import type { SpeciesMatch } from '~/hooks/useSpeciesSearch';

type How = SpeciesMatch['how'];

/** The key of a heading's words, or the species that stand side by side. */
export type Line = `common.groups.${Group}` | `speciesPage.list.found.${How}` | SpeciesMatch[];

function sideBySide(matches: SpeciesMatch[], columns: number): Line[] {
  return Array.from({ length: Math.ceil(matches.length / columns) }, (_, line) =>
    matches.slice(line * columns, (line + 1) * columns),
  );
}

/** Under their groups, or under how they were found. Names that come first need no heading. */
export function linesOf(matches: SpeciesMatch[], grouped: boolean, columns: number): Line[] {
  if (grouped) {
    return GROUPS.flatMap((group): Line[] => {
      const members = matches.filter(({ species }) => species.group === group);
      return members.length > 0 ? [`common.groups.${group}`, ...sideBySide(members, columns)] : [];
    });
  }
  // In the search's own order, which can put a description between two names.
  const starts = matches.flatMap(({ how }, at) => (how === matches[at - 1]?.how ? [] : [at]));
  return starts.flatMap((start, run): Line[] => {
    const { how } = matches[start]!;
    const lines = sideBySide(matches.slice(start, starts[run + 1]), columns);
    return how === 'name' && start === 0 ? lines : [`speciesPage.list.found.${how}`, ...lines];
  });
}
