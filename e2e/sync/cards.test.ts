import { cardsApi } from '@field-guide/core/api/cards';
import { beforeEach, expect, test } from 'vitest';

import { noConnection } from '~/lib/api/ApiError';
import { readPastedNames } from '~/lib/cards/pastedNames';

import { Client, expectOk } from '../../backend/test/harness';
import { PIN, type Tablet } from './tablet';
import { useTablet } from './useTablet';

const school = useTablet();
let sam, ana;
beforeEach(async () => {
  const url = `/classes/${school.schoolClass.id}/students`;
  [sam, ana] = expectOk(await school.teacher.post(url, { names: ['Sam', 'Ana'] })).items;
});

const teachersTablet = () => school.newTablet(school.teacher.user.email!, { role: 'teacher' });

function setSignal(tablet: Tablet, hasSignal: boolean) {
  tablet.link = (_request, send) => (hasSignal ? send() : Promise.reject(noConnection()));
  tablet.setOnline(hasSignal);
}

async function setUp(tablet: Tablet, ...cards) {
  const body = { userIds: cards.map(({ user }) => user.id) };
  await tablet.device.setUpTablet(() => tablet.device.api.call(cardsApi.signInTablet, { body }));
  await tablet.sync();
  return tablet.session.switchable.map(({ key }) => key);
}

test('a pasted column gives its names, and each line that is not one first name', () => {
  const pasted = '\r\n"First name"\r\n\tSam\t\r\n\r\n"Zoë"\u00A0\r\n\u00A0Mary-Jane\rO’Neil';
  expect(readPastedNames(pasted)).toEqual({
    names: ['Sam', 'Zoë', 'Mary-Jane', 'O’Neil'],
    badLines: [],
  });
  const { badLines } = readPastedNames('Sam\n\nAna\tLee\nJo\u00A0B\n"Kim\nLee"\nSam, Ana\n<b>');
  expect(badLines.map(({ line }) => line)).toEqual([3, 4, 5, 6, 7, 8]);
});

test("a tablet is handed over only once the teacher's work is sent, and keeps nothing of theirs", async () => {
  const tablet = await teachersTablet();
  setSignal(tablet, false);
  await tablet.report({ note: 'A private note' }, 1);
  await expect(setUp(tablet, sam)).rejects.toThrow('could not be sent');
  expect(tablet.session.pending).toBe(1);

  const { accounts } = JSON.parse(tablet.values.get('accounts')!);
  setSignal(tablet, true);
  await setUp(tablet, sam, ana);
  expect(await school.teacher.listAll('/sightings')).toMatchObject([{ note: 'A private note' }]);
  expect((await new Client(school.server, accounts[0].token).get('/me')).status).toBe(401);
  const files = [...tablet.files].map(([name, bytes]) => name + Buffer.from(bytes).toString());
  const stored = [...tablet.values, ...files].join();
  for (const trace of ['A private note', school.teacher.user.email, accounts[0].key]) {
    expect(stored).not.toContain(trace);
  }
  await tablet.start();
  expect(tablet.session).toMatchObject({
    user: null,
    switchable: [
      { displayName: 'Ana', isFreeToClaim: true },
      { displayName: 'Sam', isFreeToClaim: true },
    ],
  });
});

test('a child with records or another tablet must show their card to choose a PIN', async () => {
  const [first, second] = [await teachersTablet(), await teachersTablet()];
  const [key] = await setUp(first, sam);
  await setUp(second, sam);
  const choose = (tablet: Tablet, code?: string) =>
    tablet.device.accounts.choosePin(key, PIN, code);
  await expect(choose(second)).rejects.toThrow('Sam’s own card');
  await choose(second, sam.cardCode);
  await second.device.accounts.unlock(key, PIN);
  await second.report();
  await second.sync();

  await first.sync();
  await expect(choose(first)).rejects.toThrow('Sam’s own card');
  await expect(choose(first, ana.cardCode)).rejects.toThrow('Sam’s own card');
  await choose(first, sam.cardCode);
});

test('a card resets a PIN with no signal until it is replaced, and unsent work is kept', async () => {
  const tablet = await teachersTablet();
  const [key] = await setUp(tablet, sam);
  const { accounts } = tablet.device;
  setSignal(tablet, false);
  await accounts.choosePin(key, PIN);
  await expect(accounts.choosePin(key, '9999')).rejects.toThrow('own card');
  await accounts.choosePin(key, '4321', sam.cardCode.toLowerCase());
  await accounts.unlock(key, '4321');
  await tablet.report({}, 1);
  await accounts.handOver();
  await expect(accounts.signInByCard(ana.cardCode)).rejects.toThrow(/connection/i);
  await accounts.signInByCard(sam.cardCode);
  expect(tablet.session.pending).toBe(1);
  expect([...tablet.values].join()).not.toContain(sam.cardCode.replaceAll('-', ''));

  const [fresh] = expectOk(await school.teacher.post('/cards', { userIds: [sam.user.id] })).items;
  setSignal(tablet, true);
  await tablet.sync();
  setSignal(tablet, false);
  await expect(accounts.choosePin(key, PIN, sam.cardCode)).rejects.toThrow('newest card');
  await expect(accounts.signInByCard(sam.cardCode)).rejects.toThrow(/connection/i);
  setSignal(tablet, true);
  await tablet.sync();
  await accounts.signInByCard(fresh.cardCode);
  await tablet.sync();
  expect(await school.teacher.listAll('/sightings')).toMatchObject([{ userId: sam.user.id }]);
});
