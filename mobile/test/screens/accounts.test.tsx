import { readdirSync } from 'node:fs';
import path from 'node:path';

import { SpeciesList } from '~/components/species/SpeciesList';

import { sensors } from '../doubles/sensors';
import { act, openApp, pathname, press, screen, see, type } from '../support/app';
import { createWorld, RIVER, type World } from '../support/world';

jest.mock('~/components/species/SpeciesList', () => {
  const actual = jest.requireActual('~/components/species/SpeciesList');
  return { SpeciesList: jest.fn(actual.SpeciesList) };
});

let world: World;
beforeEach(() => void (world = createWorld()));

const ROUTES = readdirSync(path.join(__dirname, '../../app'), { recursive: true })
  .map(String)
  .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found|sign-in/.test(file))
  .map(
    (file) => `/${file.replace(/\(tabs\)\/|\/?index\.tsx|\.tsx/g, '').replace(/\[\w+\]/, 'new')}`,
  );

test('a phone with no server asks for one, then signs a new student in', async () => {
  await world.launch(null);
  await openApp();
  await type('Server address', 'not an address');
  await press('Connect');
  await see(/Type the address like this/);
  await type('Server address', 'guide.example.org/app/');
  await press('Connect');

  await type('E-mail address', 'new@example.org');
  await press('Send me a code');
  await type('Six-digit code', world.codeFor('new@example.org'));
  await type('Class code', '!!!!!!');
  await press('Sign in');
  await see('Class not found');
  await type('Class code', world.schoolClass.joinCode.toLowerCase());
  await press('Sign in');
  await type('Your first name', 'Tester');
  await press('Start');
  await see('No species published yet');
  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

test('no screen opens before sign-in, and no staff screen opens for a student', async () => {
  const device = await world.launch();
  async function landingOf(route: string) {
    const app = await openApp(route);
    const landing = pathname();
    app.unmount();
    return landing;
  }
  for (const route of ROUTES) expect(await landingOf(route)).toBe('/sign-in');
  await world.signIn(device, world.student);
  for (const route of ROUTES.filter((each) => /^\/(staff|review|class$)/.test(each)))
    expect(await landingOf(route)).toBe('/');
});

test('students take turns by PIN with no signal, and signing out warns of unsent work', async () => {
  const device = await world.phoneOf(world.addStudent('Other'));
  await device.accounts.setPin('9999');
  await world.signIn(device, world.student);
  sensors.setConnected(false);
  await device.records.save('sightings', device.newId(), {
    count: 7,
    observedAt: new Date().toISOString(),
    ...RIVER,
  });
  await openApp('/settings');
  await press('Sign out');
  await see(/1 record has not been sent yet/);
  await press('Cancel');

  await press(/Switch student/);
  await type('Four-digit PIN', '1234');
  await type('The same PIN again', '1234');
  await press('Save PIN');
  await press(/^Other$/);
  await type('Four-digit PIN', '1234');
  await press('Take my turn');
  await see(/not right/);
  await type('Four-digit PIN', '9999');
  await press('Take my turn');
  await press('My Sightings', 'tab');
  await see('No sightings yet');
});

test('settings keep the theme, name what the device lacks, and lead to the credits', async () => {
  sensors.permission = 'denied';
  const device = await world.phoneOf(world.student);
  await openApp('/settings');
  await see(/this device needs: location permission/);
  await press('Dark', 'radio');
  expect(device.preferences.store.getState().theme).toBe('dark');
  await press('Credits');
  await see(/Natural Earth/);
});

test('a refused token leads to Sign-in, and an unknown address to a way back', async () => {
  const device = await world.phoneOf(world.student);
  await openApp('/nowhere');
  await press('Go to the guide');
  world.revokeTokens();
  await act(device.sync.now);
  await see(/Your work is still on this device/);
});

test('an error on one screen shows a way back', async () => {
  world.addSpecies();
  await world.phoneOf(world.student);
  const working = jest.mocked(SpeciesList).getMockImplementation()!;
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.mocked(SpeciesList).mockImplementation(() => {
    throw new Error('broken on purpose');
  });
  await openApp();
  await see('This screen stopped working');
  jest.mocked(SpeciesList).mockImplementation(working);
  await press('Go to the guide');
  await see('Beaver');
  logged.mockRestore();
});
