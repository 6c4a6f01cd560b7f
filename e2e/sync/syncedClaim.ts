import { expect } from 'vitest';

import type { Tablet } from './tablet';

/** What the server held when a tablet was last asked to sync. */
export interface News {
  species: { id: string; description: string };
  tripIds: string[];
  sightings: { id: string; userId: string; edits: string[] }[];
}

const storedJson = (tablet: Tablet, name: string) =>
  JSON.parse(tablet.files.get(name)?.toString() ?? 'null');

/** The editions of the guide are numbered in one species' description. */
export const editionOf = ({ description }: News['species']) => Number(description.split(' ')[1]);

/**
 * If the badge reads "Synced", holds the tablet's storage to it: nothing would be lost in a wipe,
 * and everyone on it has the news. Tells whether it did read so.
 */
export function checkSyncedClaim(tablet: Tablet, news: News): boolean {
  if (tablet.status.badge !== 'synced') return false;
  const queued = [...tablet.values.keys()].filter((key) => /^accounts\/\w+\/queue\//.test(key));
  expect(queued, '"Synced" with work waiting').toEqual([]);

  const { species } = storedJson(tablet, 'guide/text.json').content;
  expect(
    editionOf(species.find(({ id }) => id === news.species.id)),
    '"Synced" with an old guide',
  ).toBeGreaterThanOrEqual(editionOf(news.species));

  for (const { key, user } of JSON.parse(tablet.values.get('accounts')!).accounts) {
    const { items } = storedJson(tablet, `accounts/${key}/confirmed.json`);
    for (const id of news.tripIds) {
      expect(items[`trips/${id}`], '"Synced" while someone lacks a trip').toBeDefined();
    }
    for (const { id, edits } of news.sightings.filter(({ userId }) => userId === user.id)) {
      const here = items[`sightings/${id}`]?.record;
      // A deletion keeps no earlier edits to compare.
      if (here && !here.userId) continue;
      expect(here?.edits, '"Synced" without the other tablet\'s work').toEqual(
        expect.arrayContaining(edits),
      );
    }
  }
  return true;
}
