import { expect } from 'vitest';

import type { Client } from '../harness';
import { readAnswer } from './answers';
import { asToday } from './changes';
import type { Person, Release } from './fixtures';

export const answerTo = (client: Client, path: string) =>
  readAnswer(async (url) => {
    const answer = await client.get(url);
    expect(answer.status, url).toBe(200);
    return { type: answer.headers['content-type'], bytes: answer.bytes };
  }, path);

/** The guide's lists have no order of their own. */
function inIdOrder(guide) {
  const lists = Object.entries<any[]>(guide.changed).map(([kind, items]) => [
    kind,
    items.toSorted((a, b) => a.id.localeCompare(b.id)),
  ]);
  return { ...guide, changed: Object.fromEntries(lists) };
}

/** A record that an upgrade rewrites moves to the end of a sync. */
function inRecordOrder(sync) {
  return { ...sync, items: sync.items.toSorted((a, b) => a.record.id.localeCompare(b.record.id)) };
}

const ORDERS = { '/guide': inIdOrder, '/guide?restricted=true': inIdOrder, '/sync': inRecordOrder };

/** An answer may gain fields, but holds every released value and each list's length. */
export async function expectReleasedAnswers(release: Release, person: Person, client: Client) {
  for (const [path, then] of Object.entries(person.answers)) {
    const inOrder = ORDERS[path] ?? ((answer) => answer);
    const today = await answerTo(client, path);
    expect
      .soft({ answer: inOrder(today) }, `${path} for ${person.email ?? 'the card holder'}`)
      .toMatchObject({ answer: inOrder(asToday(release.version, path, then)) });
  }
}
