import { AccessibilityInfo, Modal, Platform } from 'react-native';

import { ask } from '~/stores/questions';

import { camera } from '../doubles/camera';
import { disk, Paths } from '../doubles/fileSystem';
import { sensors } from '../doubles/sensors';
import { act, openApp, press, screen, see, seeLabel, waitFor } from '../support/app';
import { createWorld, RIVER, type World } from '../support/world';

let world: World;
beforeEach(() => void (world = createWorld()));

const modals = () => screen.UNSAFE_queryAllByType(Modal);
const announced = () =>
  jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.map(([text]) => text);

async function openForm() {
  await world.phoneOf(world.student);
  await openApp('/sighting/new');
  await waitFor(() => expect(sensors.isWatchingPosition).toBe(true));
}

test('a question over a sheet shares its modal, and Back closes one layer at a time', async () => {
  world.addSpecies();
  await world.phoneOf(world.student);
  await openApp('/');
  await press(/^Filter/);
  let answer: Promise<boolean>;
  await act(async () => void (answer = ask({ title: 'Really?', confirmLabel: 'Yes' })));
  await see('Really?');
  expect(modals()).toHaveLength(1);
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();

  await act(async () => modals()[0]!.props.onRequestClose());
  expect(await answer!).toBe(false);
  expect(screen.getByRole('button', { name: 'Close' })).toBeTruthy();
  await act(async () => modals()[0]!.props.onRequestClose());
  expect(modals()).toHaveLength(0);
});

test('the camera opens, a 10-bit HEIC is taken, and no original stays in the cache', async () => {
  await openForm();
  await press('Take photo');
  await seeLabel('Remove photo 1');
  camera.next = { bitDepth: 10 };
  await press('Choose photo');
  await seeLabel('Remove photo 2');
  const inCache = () => [...disk.files.keys()].filter((uri) => uri.startsWith(Paths.cache.uri));
  await waitFor(() => expect(inCache()).toEqual([]));
});

test("a file that the picker refuses gets a plain message, not the library's", async () => {
  await openForm();
  camera.picked = Promise.reject(new Error('Unsupported file type: .'));
  camera.picked.catch(() => {});
  await press('Choose photo');
  await see(/^That photo cannot be opened here. It may be damaged/);
});

test('VoiceOver is told of a GPS fix, and TalkBack is left to the live region', async () => {
  await openForm();
  await act(async () => sensors.fix(RIVER, 8, 0));
  await see(/GPS within 8/);
  expect(announced().some((text) => /GPS within 8/.test(text))).toBe(Platform.OS === 'ios');
});

test('VoiceOver is told whether a quiz answer was right', async () => {
  for (const commonName of ['Mink', 'Elk', 'Otter', 'Coyote']) {
    const speciesId = world.addSpecies({ commonName }).id;
    world.addMedia({ speciesId, kind: 'track', trackSizeMm: 50 });
  }
  world.save('activities', world.reviewer, { kind: 'tracks', title: 'Do tracks' });
  await world.phoneOf(world.student);
  await openApp('/activities');
  await press(/Do tracks/);
  await press('Elk');
  expect(announced().some((text) => /Mink|Elk|Otter|Coyote/.test(text))).toBe(
    Platform.OS === 'ios',
  );
});
