import { decryptTokens } from '~/db/accounts/storedTokens';
import { platformPorts } from '~/lib/platform/ports';

import { storedValues } from '../doubles/asyncStorage';
import { keychain } from '../doubles/secureStore';
import { sensors } from '../doubles/sensors';
import { createWorld, RIVER } from '../support/world';

async function queueOffline() {
  const world = createWorld();
  const device = await world.phoneOf(world.student);
  sensors.setConnected(false);
  const sighting = { count: 1, observedAt: new Date().toISOString(), ...RIVER };
  await device.records.save('sightings', device.newId(), sighting);
  return world;
}

test('a token is stored encrypted, and still sends the queue while the screen is locked', async () => {
  const world = await queueOffline();
  expect(JSON.parse(storedValues.get('accounts')!).accounts[0].token).toMatch(/^encrypted:/);
  keychain.isScreenLocked = true;
  sensors.isConnected = true;
  await (await world.launch()).sync.now();
  expect(world.store.live('sightings')).toHaveLength(1);
});

test.each([
  ['lost', () => keychain.items.clear()],
  ['unreadable', () => (keychain.isDamaged = true)],
  ['replaced', () => keychain.items.forEach((item) => (item.value = '00'.repeat(32)))],
])('with the key %s, a student signs in again and their work is sent', async (_, harm) => {
  const world = await queueOffline();
  harm();
  sensors.isConnected = true;
  const device = await world.launch();
  expect(device.session.getState()).toMatchObject({
    user: null,
    refusedEmail: world.student.email,
  });
  await world.signIn(device, world.student);
  expect(world.store.live('sightings')).toHaveLength(1);
  expect((await world.launch()).session.getState().user).toMatchObject({ id: world.student.id });
});

test("the first release's tokens are encrypted, wherever a kill stops the step", async () => {
  const { values } = require('../fixtures/store-1.json');
  const list = JSON.parse(values.accounts);
  const { token, server } = list.accounts[0];
  const plain = JSON.stringify({ ...list, toRevoke: [{ server, token: 'signed-out-token' }] });
  const world = createWorld();
  sensors.isConnected = false;

  const kills = {
    'before it began': () => storedValues.set('accounts', plain),
    'after the key was stored': () => storedValues.set('accounts', plain),
    'after the list was stored': () => {},
  };
  for (const leaveAsKilled of Object.values(kills)) {
    leaveAsKilled();
    storedValues.set('version', '1');
    const device = await world.launch();
    expect(device.session.getState().user).toMatchObject({ displayName: 'Student' });
    const stored = storedValues.get('accounts')!;
    expect(stored).not.toContain(token);
    expect(stored).not.toContain('signed-out-token');
    const state = await decryptTokens(platformPorts(), JSON.parse(stored));
    expect(state).toMatchObject(JSON.parse(plain));
  }
});
