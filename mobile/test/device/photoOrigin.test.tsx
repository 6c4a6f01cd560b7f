import { PermissionsAndroid, Platform } from 'react-native';

import { camera } from '../doubles/camera';
import { sensors } from '../doubles/sensors';
import { act, layOutMap, openApp, press, see, seeLabel, waitFor } from '../support/app';
import { createWorld, RIVER, type World } from '../support/world';

const HOME = { lat: 47.6, lng: -114.1 };
const DAY = new Date(Date.now() - 3 * 86_400_000).toISOString().slice(0, 10);
const TIME = { DateTimeOriginal: `${DAY.replaceAll('-', ':')} 10:30:00` };
const AT_THE_RIVER = {
  ...TIME,
  GPSLatitude: RIVER.lat,
  GPSLongitude: Platform.OS === 'ios' ? -RIVER.lng : RIVER.lng,
  GPSLongitudeRef: 'W',
};

let world: World;
beforeEach(async () => {
  world = createWorld();
  await world.phoneOf(world.student);
  await openApp('/sighting/new');
  await waitFor(() => expect(sensors.isWatchingPosition).toBe(true));
  await act(async () => sensors.fix(HOME, 8, 0));
});

async function choosePhoto(tags: object) {
  camera.tags = tags;
  await press('Choose photo');
  await seeLabel('Remove photo 1');
}

async function submitted() {
  await press('Submit');
  await waitFor(() => expect(world.store.live('sightings')).toHaveLength(1));
  await see('Synced');
  return world.store.live('sightings')[0];
}

const ON_ITS_DAY = { observedAt: expect.stringContaining(DAY) };

test("a library photo's time and place stand, whatever the GPS says next", async () => {
  await choosePhoto(AT_THE_RIVER);
  await see(/Using the photo's time and place/);
  await act(async () => sensors.fix(HOME, 2, 0));
  expect(await submitted()).toMatchObject({ ...RIVER, ...ON_ITS_DAY, placeFromPhoto: true });
  expect(jest.mocked(PermissionsAndroid.request).mock.calls).toEqual(
    Platform.OS === 'android' ? [['android.permission.ACCESS_MEDIA_LOCATION']] : [],
  );
});

test('removing the photo takes back its time and place', async () => {
  await choosePhoto(AT_THE_RIVER);
  await press('Remove photo 1');
  const sighting = await submitted();
  expect(sighting).toMatchObject({ ...HOME, accuracyM: 8, placeFromPhoto: false });
  expect(sighting).not.toMatchObject(ON_ITS_DAY);
});

test('a photo with a blanked position gives its time, and the question does not hold up Submit', async () => {
  await choosePhoto({ ...TIME, GPSLatitude: 0, GPSLongitude: 0 });
  await see(/Did you see the animal here\?/);
  expect(await submitted()).toMatchObject({ ...HOME, ...ON_ITS_DAY });
});

test("a pin placed by hand stays, and the photo's place is offered", async () => {
  await layOutMap();
  await press('Put the pin in the middle of the map');
  await choosePhoto(AT_THE_RIVER);
  await see(/The photo has its own time and place/);
  expect(await submitted()).toMatchObject({ lat: expect.closeTo(HOME.lat), placeFromPhoto: false });
});
