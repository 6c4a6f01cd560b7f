import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { storedValues } from '../doubles/asyncStorage';
import { camera, describePhoto } from '../doubles/camera';
import { sensors } from '../doubles/sensors';
import {
  act,
  layOutMap,
  openApp,
  pathname,
  press,
  screen,
  see,
  seeLabel,
  type,
  waitFor,
} from '../support/app';
import { createWorld, RIVER, type World } from '../support/world';

const ELSEWHERE = { lat: 47.6, lng: -114.1 };
const NEVER = new Promise<void>(() => {});

let world: World;
beforeEach(() => void (world = createWorld()));

async function fix(point, accuracy: number, ageMs = 0) {
  await waitFor(() => expect(sensors.isWatchingPosition).toBe(true));
  await act(async () => sensors.fix(point, accuracy, ageMs));
}

async function openForm(withFix = true) {
  const device = await world.phoneOf(world.student);
  const app = await openApp('/sighting/new');
  if (withFix) await fix(RIVER, 8);
  return { device, app };
}

async function submitted(count = 1) {
  await press('Submit');
  await waitFor(() => expect(world.store.live('sightings')).toHaveLength(count));
  await see('Synced');
  return world.store.live('sightings').at(-1);
}

test('from a species page with a fix, a report is two taps', async () => {
  const species = world.addSpecies();
  const area = world.addArea();
  await world.phoneOf(world.student);
  await openApp(`/species/${species.id}`);
  await press('Report sighting');
  await fix(RIVER, 8);
  expect(await submitted()).toMatchObject({
    speciesId: species.id,
    areaId: area.id,
    accuracyM: 8,
    publicConsent: false,
  });
  expect(pathname()).toBe('/sightings');
  await see('Beaver × 1');
});

test('Submit waits for a photo, which is stored upright, small and bare', async () => {
  await openForm();
  let finishDecoding!: () => void;
  camera.decoded = new Promise((resolve) => (finishDecoding = resolve));
  await press('Take photo');
  await press('Submit');
  expect(world.store.live('sightings')).toEqual([]);
  await act(async () => finishDecoding());

  await waitFor(() => expect(world.store.live('sightings')).toHaveLength(1));
  const { bytes } = world.store.files.get(world.store.live('sightings')[0].photoUrls[0])!;
  expect(describePhoto(bytes)).toEqual({
    format: 'jpeg',
    width: 1200,
    height: 1600,
    id: expect.any(String),
  });
  expect(bytes.length).toBeLessThanOrEqual(1_000_000);
});

test('killed with the camera open, the form comes back with its photos', async () => {
  const { app } = await openForm();
  await type('Habitat note', 'Under the bridge');
  await press('Choose photo');
  await seeLabel('Photo 1');
  camera.picked = NEVER;
  await press('Take photo');
  app.unmount();

  camera.pending = camera.shoot();
  await world.launch();
  await openApp('/');
  await seeLabel('Photo 2');
  await see(/left unfinished/);
  expect(await submitted()).toMatchObject({
    ...RIVER,
    note: 'Under the bridge',
    photoUrls: [expect.any(String), expect.any(String)],
  });
});

test('a denied camera or an unreadable photo is explained, and the sighting can still be sent', async () => {
  await openForm();
  camera.isAllowed = false;
  await press('Take photo');
  await see('Allow photos in Settings');
  camera.next = { format: 'damaged' };
  await press('Choose photo');
  await see(/IMG_1.jpg cannot be opened/);
  expect(await submitted()).toMatchObject({ photoUrls: [] });
});

test('a full disk is named, and the form keeps what was typed', async () => {
  await openForm();
  await type('Habitat note', 'Still here');
  storedValues.set('other data', 'x'.repeat(6_000_000));
  await press('Submit');
  await see(/storage is full/);
  storedValues.delete('other data');
  expect(await submitted()).toMatchObject({ note: 'Still here' });
});

test('the best fix is kept, and a pin is never moved', async () => {
  await openForm(false);
  await fix(ELSEWHERE, 1500);
  await see(/only sure to within 1500 m/);
  for (const accuracy of [80, 8, 40]) await fix(RIVER, accuracy);
  await see(/GPS within 8 m/);
  await layOutMap();
  await press('Put the pin in the middle of the map');
  await act(async () => sensors.fix(ELSEWHERE, 2));
  expect(await submitted()).toMatchObject({
    lat: expect.closeTo(RIVER.lat),
    accuracyM: null,
    pinUncertaintyM: expect.any(Number),
  });
});

test('a new report takes neither the last fix nor 0, 0', async () => {
  await openForm();
  await submitted();
  await press('Report sighting');
  await fix(RIVER, 5, 60_000);
  await fix({ lat: 0, lng: 0 }, 5);
  await press('Submit');
  await see('Place a pin on the map to show where you saw it.');
  await fix(ELSEWHERE, 30);
  expect(await submitted(2)).toMatchObject(ELSEWHERE);
});

test('with location denied, the place of the last report is one tap', async () => {
  world.addSighting(ELSEWHERE);
  sensors.permission = 'denied';
  await openForm(false);
  await see(/Location is turned off/);
  await press('Same place as my last report');
  expect(await submitted(2)).toMatchObject({ ...ELSEWHERE, accuracyM: null });
});

test("a time is read on the reservation's clock, and tomorrow is refused", async () => {
  await openForm();
  async function choose(reading: string) {
    if (Platform.OS === 'android') await press(/\d, 20\d\d$/);
    const { onChange } =
      Platform.OS === 'ios'
        ? screen.getByLabelText('Date and time').props
        : jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
    await act(async () => onChange({ type: 'set' }, new Date(`${reading}Z`)));
  }
  const dayFromNow = (days: number) =>
    new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);
  await choose(`${dayFromNow(2)}T12:00`);
  await press('Submit');
  await see('The date and time cannot be in the future.');
  await choose(`${dayFromNow(-3)}T12:00`);
  expect((await submitted()).observedAt).toMatch(new RegExp(`^${dayFromNow(-3)}T1[89]:00`));
});

test('a rejected sighting mended at home keeps its point and area', async () => {
  const area = world.addArea();
  const { id, edits } = world.addSighting();
  world.store.review(id, world.reviewer, {
    decision: 'reject',
    lastEdit: edits[0],
    reason: 'Check the count.',
  });
  await world.phoneOf(world.student);
  await openApp('/sightings');
  await press(/Check the count/);
  await press('Edit');
  await act(async () => sensors.fix(ELSEWHERE, 5));
  await type('Count', '3');
  await submitted();
  await waitFor(() =>
    expect(world.store.find('sightings', id)).toMatchObject({
      ...RIVER,
      areaId: area.id,
      count: 3,
      state: 'submitted',
    }),
  );
});

test('the badge counts what waits and what failed, and its list leads to the mending', async () => {
  await openForm();
  await act(async () => sensors.setConnected(false));
  await press('Submit');
  await press('Sync: Pending 1');
  await see(/Waiting for a connection/);
  world.setTrouble('refuse', ({ method }) => method === 'PUT');
  await act(async () => sensors.setConnected(true));
  await see(/The server refused this/);
  world.setTrouble(null);
  await press('Send again');
  await see('Nothing is waiting');

  await press('Back');
  await press(/Unknown × 1/);
  await press('Delete');
  await see('Delete this sighting?');
  await press('Delete');
  await waitFor(() => expect(world.store.live('sightings')).toEqual([]));
});

test('an unfinished edit can still be read after its sighting is approved', async () => {
  const { id, edits } = world.addSighting();
  const device = await world.phoneOf(world.student);
  await openApp(`/sighting/${id}/edit`);
  await type('Habitat note', 'Half a thought');
  await press('Back');
  world.store.review(id, world.reviewer, { decision: 'approve', lastEdit: edits[0] });
  await act(device.sync.now);

  await press('My Sightings, 1 new', 'tab');
  await press(/Unfinished/);
  await see(/approved since/);
  expect(screen.getByDisplayValue('Half a thought')).toBeTruthy();
  await press('Discard my change');
  await press('Discard');
  await waitFor(() => expect(screen.queryByText(/Unfinished/)).toBeNull());
});

test('GPS works with no dialog on a phone whose Wi-Fi positioning is off', async () => {
  sensors.hasNetworkProvider = false;
  await openForm();
  await see(/GPS within 8/);
  expect(sensors.settingsDialogs).toBe(0);
});

test('a rough fix is bettered minutes later, but not after the ride home', async () => {
  await openForm(false);
  await fix(ELSEWHERE, 20_000);
  const start = Date.now();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(start + 5 * 60_000);
  await fix(RIVER, 500);
  clock.mockReturnValue(start + 60 * 60_000);
  await fix(ELSEWHERE, 5);
  clock.mockRestore();
  await see(/GPS was only sure to within 500 m/);
  expect(await submitted()).toMatchObject({ ...RIVER, accuracyM: 500 });
});

test('a stored form with a value that crashes it opens with all the rest', async () => {
  const device = await world.phoneOf(world.student);
  const values = { count: '4', photoUrls: null, note: 'Still here' };
  await device.screenState.set('form//sighting/new', { href: '/sighting/new', values });
  const crashes = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openApp('/sighting/new');
  await see(/Part of this form could not be read/);
  crashes.mockRestore();
  expect(screen.getByDisplayValue('Still here')).toBeTruthy();
  expect(screen.getByDisplayValue('4')).toBeTruthy();
});
