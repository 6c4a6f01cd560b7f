import { setAudioModeAsync } from 'expo-audio';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { players } from '../doubles/audio';
import { sensors } from '../doubles/sensors';
import { act, layOutMap, openApp, press, screen, see, type, waitFor } from '../support/app';
import { createWorld, RIVER, square, type World } from '../support/world';

let world: World;
beforeEach(() => void (world = createWorld()));

async function openAsStudent(url: string) {
  await world.phoneOf(world.student);
  await openApp(url);
}

test('the list searches, filters and leads to a species with its map, tracks and notes', async () => {
  const { id } = world.addSpecies({
    aliases: ['Dam builder'],
    rangePolygon: square(RIVER, 2),
    climateNote: 'Its ponds hold water.',
  });
  world.addSpecies({
    group: 'fish',
    commonName: 'Bull Trout',
    scientificName: 'Salvelinus confluentus',
    climateSensitivity: 'high',
  });
  world.addMedia({ speciesId: id, kind: 'photo', caption: 'A flat tail.' });
  world.addMedia({ speciesId: id, kind: 'track', trackSizeMm: 150, gaitNote: 'A waddle.' });
  world.save('cultural-notes', world.reviewer, {
    speciesId: id,
    nation: 'kootenai',
    body: 'Test text.',
    approvedBy: 'Tester',
  });
  await openAsStudent('/');

  await press('Fish 1', 'checkbox');
  expect(screen.queryByText('Beaver')).toBeNull();
  await press('Fish 1', 'checkbox');
  await type('Name or description', 'bilder');
  await see('Also called Dam builder');
  await press(/Beaver/);
  for (const text of [
    'A flat tail.',
    'Its ponds hold water.',
    '150 mm (5.9 in)',
    /A waddle/,
    'Test text.',
    /No records yet/,
  ])
    await see(text);

  await layOutMap();
  await press('Whole range', 'radio');
  const outline = () => screen.getByTestId('map-shape', { includeHiddenElements: true }).props.d;
  const before = await waitFor(outline);
  await press('Zoom out');
  const zoomedOut = outline();
  expect(zoomedOut).not.toBe(before);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('pan'), [
      { translationX: 0 },
      { state: State.ACTIVE, translationX: 20 },
      { translationX: 40 },
    ]),
  );
  await waitFor(() => expect(outline()).not.toBe(zoomedOut));
  await press(/Open full screen/);
  await press('Close');
});

test('the overviews set tracks by size and species by climate level', async () => {
  for (const [commonName, trackSizeMm] of [
    ['Moose', 130],
    ['Mink', 35],
  ] as const) {
    const { id } = world.addSpecies({ commonName, climateNote: `Why for ${commonName}` });
    world.addMedia({ speciesId: id, kind: 'track', trackSizeMm });
  }
  await openAsStudent('/');
  await press('All tracks');
  await see('House cat');
  expect((await screen.findAllByText(/ mm /)).map(({ props }) => props.children)).toEqual([
    '32 mm (1.3\u00A0in)',
    '35 mm (1.4\u00A0in)',
    '75 mm (3.0\u00A0in)',
    '130 mm (5.1\u00A0in)',
  ]);
  await press('Back');
  await press('Climate');
  await press('Mammals · Low sensitivity: 2');
  await see('Why for Moose');
});

describe('an area', () => {
  beforeEach(async () => {
    const { id } = world.addArea({ translation: 'Test translation' });
    for (const position of [0, 1]) world.addMedia({ areaId: id, kind: 'placeName', position });
    await openAsStudent('/areas');
  });

  async function playPlaceName() {
    await press(/Salish, then English/);
    await waitFor(() => expect(players.at(-1)?.playing).toBe(true));
  }

  test('is listed with the total, and named in the banner from inside', async () => {
    await see('Total: 1,200 acres');
    await waitFor(() => expect(sensors.isWatchingPosition).toBe(true));
    await act(async () => sensors.fix(RIVER, 10));
    await see('You are in: Example Bend');
  });

  test('"finished" twice plays English once, and late never after another tap', async () => {
    await press(/Example Bend/);
    await see('Test translation');
    await playPlaceName();
    expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true });
    await act(async () => [1, 2].forEach(() => players[0].finish()));
    await act(async () => players[0].finish());
    expect(players.map(({ playing }) => playing)).toEqual([false, true]);
    expect(players[1].uri).not.toBe(players[0].uri);
    await act(async () => players[1].finish());

    await playPlaceName();
    await press(/Salish, then English/);
    await act(async () => players[2].finish());
    expect(players.map(({ playing }) => playing)).toEqual([false, false, false]);
  });
});
