import { expect, test } from 'vitest';

import { ApiError, noConnection } from '~/lib/api/ApiError';

import type { Link } from './tablet';
import { useTablet } from './useTablet';

const school = useTablet();
const BUSY = 'The server is busy.';
const working: Link = (_request, send) => send();
const failing =
  (path: string): Link =>
  (request, send) =>
    request.path.startsWith(path) ? Promise.reject(new ApiError(500, 'busy', BUSY)) : send();
const addClassmate = () =>
  school.tablet.signIn('b@example.org', { joinCode: school.schoolClass.joinCode });

test("a classmate's held-up report is counted, with whose it is and what holds it", async () => {
  const { tablet, student, reviewer } = school;
  const { displayName } = student.user;
  tablet.link = failing('/sightings');
  await tablet.report();
  await addClassmate();
  expect(tablet.status).toMatchObject({
    badge: 'pending',
    pending: 1,
    others: [{ displayName, pending: 1, needs: null, reason: BUSY }],
  });

  await reviewer.post(`/users/${student.user.id}/sign-out`);
  tablet.link = working;
  await tablet.sync();
  await tablet.start();
  expect(tablet.status.badge).not.toBe('synced');
  await tablet.sync();
  expect(tablet.status).toMatchObject({ badge: 'pending', others: [{ needs: 'signIn' }] });

  await tablet.signIn(student.user.email);
  await tablet.sync();
  expect(tablet.status).toMatchObject({ badge: 'synced', others: [] });
});

test.each([
  ['/guide', { guideReason: BUSY, ownReason: null }],
  ['/sync', { guideReason: null, ownReason: BUSY }],
])('a failing %s gives its reason, and is tried again when it says', async (path, reasons) => {
  const { tablet } = school;
  tablet.link = failing(path);
  await tablet.sync();
  expect(tablet.status).toMatchObject({ badge: 'stalled', ...reasons });
  const wait = tablet.device.sync.store.getState().nextTryAt! - tablet.now();
  expect(wait).toBeLessThanOrEqual(5000);

  tablet.link = working;
  await tablet.wait(wait);
  expect(tablet.status).toMatchObject({ badge: 'synced', guideReason: null, ownReason: null });
});

test('a device is not synced while the guide has no room, or before the server has answered', async () => {
  const { tablet, reviewer } = school;
  await reviewer.addSpecies();
  tablet.isFull = true;
  await tablet.sync();
  expect(tablet.status).toMatchObject({
    badge: 'stalled',
    guideReason: expect.stringMatching(/storage is full/),
  });

  tablet.isFull = false;
  await tablet.sync();
  tablet.setOnline(false);
  tablet.setOnline(true);
  expect(tablet.status.badge).toBe('checking');
  await tablet.syncIfDue();
  expect(tablet.status.badge).toBe('synced');
});

test("a student who is switched out gets the class's news for a day with no signal", async () => {
  const { tablet, teacher, schoolClass, student } = school;
  await addClassmate();
  const trip = await teacher.save('trips', { classId: schoolClass.id, date: '2027-05-04' });
  await tablet.sync();
  tablet.setOnline(false);
  await tablet.switchTo(student.user.displayName);
  expect(tablet.session.records.trips).toMatchObject([{ record: { id: trip.id } }]);
});

test.each(['breaks', 'hangs'])("an upload that %s holds up no classmate's report", async (how) => {
  const { tablet, student, reviewer } = school;
  await addClassmate();
  let breakUpload!: () => void;
  const hanging = new Promise<void>((resolve) => (breakUpload = resolve));
  if (how === 'breaks') breakUpload();
  tablet.link = (request, send) =>
    request.upload ? hanging.then(() => Promise.reject(noConnection())) : send();
  tablet.setOnline(false);
  await tablet.switchTo(student.user.displayName);
  await tablet.report({ note: 'before' });
  await tablet.switchTo('b');
  await tablet.report({ note: 'with a photo' }, 1);
  tablet.setOnline(true);
  const arrived = async () => (await reviewer.listAll('/sightings')).map(({ note }) => note).sort();
  await expect.poll(arrived).toEqual(['before']);

  await tablet.switchTo(student.user.displayName);
  await tablet.report({ note: 'meanwhile' });
  await expect.poll(arrived).toEqual(['before', 'meanwhile']);
  breakUpload();
  await tablet.syncIfDue();
  expect(tablet.status).toMatchObject({ badge: 'pending', others: [{ displayName: 'b' }] });
});
