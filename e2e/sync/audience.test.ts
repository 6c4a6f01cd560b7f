import { beforeEach, expect, test } from 'vitest';

import { noConnection } from '~/lib/api/ApiError';

import { addNote, addOneOfEach, labelsOf } from '../../backend/test/audiences';
import { confirm } from '../../backend/test/quotas';
import { PIN } from './tablet';
import { useTablet } from './useTablet';

const school = useTablet();
const HOUR_MS = 3_600_000;
const OPEN = ['everyone', 'january'];
let items: Awaited<ReturnType<typeof addOneOfEach>>;

/** StudentA's class is confirmed. B, who has the tablet, is in one that is not. */
beforeEach(async () => {
  const { server, reviewer, teacher, tablet } = school;
  const lateInJanuary = '2027-01-31T23:00:00-07:00';
  server.setTime(lateInJanuary);
  tablet.setOnline(false);
  await tablet.wait(Date.parse(lateInJanuary) - tablet.now());
  await tablet.reconnect();
  items = await addOneOfEach(reviewer);
  await confirm(reviewer, teacher);
  const { joinCode } = await (await server.signIn('teacher')).addClass();
  await tablet.device.accounts.handOver();
  await tablet.signIn('b@example.org', { displayName: 'B', joinCode });
  await tablet.sync();
  await expectStored(['confirmed', ...OPEN]);
});

function expectShown(labels: string[]) {
  const guide = school.tablet.device.guide.store.getState();
  for (const list of [guide.notes, guide.media, guide.mediaBySpecies.get(items.speciesId)!]) {
    expect(labelsOf(list)).toEqual(labels);
  }
}

/** The notes and the recordings' files anywhere in the tablet's storage. */
function expectStored(labels: string[]) {
  const { files } = school.tablet;
  const stored = () => {
    const text = [...files.values()].join();
    return {
      notes: Object.keys(items.notes)
        .filter((label) => text.includes(`"body":"${label}"`))
        .sort(),
      recordings: [...files.keys()].filter((name) => name.startsWith('guide/files/')).length,
    };
  };
  return expect.poll(stored).toEqual({ notes: labels, recordings: labels.length });
}

test('each student sees their own part with no signal, and the clock hides what is out of month', async () => {
  const { tablet, server } = school;
  expectShown(OPEN);
  tablet.setOnline(false);
  await tablet.switchTo('StudentA');
  await tablet.start();
  expectShown(['confirmed', ...OPEN]);
  await tablet.device.accounts.handOver();
  expectShown(['everyone']);
  await tablet.switchTo('B');
  expectShown(OPEN);

  await tablet.wait(2 * HOUR_MS);
  expectShown(['everyone']);
  server.advance(2 * HOUR_MS);
  await tablet.reconnect();
  await expectStored(['confirmed', 'everyone']);
});

test("a switched-out student's part follows the server, and holds back Synced until it has", async () => {
  const { tablet, reviewer, teacher } = school;
  tablet.requests = [];
  await tablet.sync();
  expect(tablet.sent('GET', '/guide')).toHaveLength(1);

  await addNote(reviewer, items.speciesId, 'later', { audience: 'confirmed' });
  tablet.link = (request, send) =>
    request.query?.restricted ? Promise.reject(noConnection()) : send();
  await tablet.switchTo('StudentA');
  await tablet.report({ observedAt: school.server.now().toISOString() });
  await tablet.switchTo('B');
  await tablet.sync();
  expect(await school.onServer()).toHaveLength(1);
  expect(tablet.status.badge).not.toBe('synced');
  tablet.link = (_request, send) => send();
  await tablet.sync();
  expect(tablet.status.badge).toBe('synced');
  expect(tablet.files.get('guide/restricted.json')!.toString()).toContain('later');
  expectShown(OPEN);

  await confirm(reviewer, teacher, false);
  await tablet.sync();
  await expectStored(OPEN);
});

test('what only a reviewer or one student may have leaves with them, with no signal', async () => {
  const { tablet, reviewer } = school;
  const { accounts } = tablet.device;
  await accounts.handOver();
  await tablet.signIn(reviewer.user.email, { role: 'reviewer' });
  await tablet.sync();
  expectShown(['confirmed', 'draft', ...OPEN]);
  await expectStored(['confirmed', 'draft', ...OPEN]);

  tablet.setOnline(false);
  await accounts.signOut();
  await tablet.switchTo('B');
  expectShown(OPEN);
  await expectStored(['confirmed', ...OPEN]);
  await accounts.release(tablet.session.switchable[0].key, PIN);
  await expectStored(OPEN);
});
