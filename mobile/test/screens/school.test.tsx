import { sensors } from '../doubles/sensors';
import { act, openApp, press, screen, see, type, waitFor } from '../support/app';
import { createWorld, type World } from '../support/world';

let world: World;
beforeEach(() => {
  world = createWorld();
  for (const kind of ['count', 'tracks', 'adopt', 'names', 'journal', 'fun']) {
    world.save('activities', world.reviewer, {
      kind,
      title: `Do ${kind}`,
      items: ['A feather', 'A nest'],
    });
  }
});

const onServer = (kind: string, expected) =>
  waitFor(() => expect(world.store.live(kind)).toMatchObject(expected));

test('a teacher starts a trip offline, tallies from its bar, and sees the totals', async () => {
  const { id } = world.addSpecies();
  world.addSighting({ speciesId: id });
  await world.phoneOf(world.teacher);
  await openApp('/class');
  await see(world.schoolClass.joinCode);
  await act(async () => sensors.setConnected(false));
  await press('Start or plan a trip');
  await press('Start the trip now');
  await press(/Field trip today/);
  await type('Beaver', '11');
  await press('Beaver: one more');
  await see(/12 counted/);
  await press('Back');

  await act(async () => sensors.setConnected(true));
  await onServer('counts', [{ classId: world.schoolClass.id, tallies: { [id]: 12 } }]);
  world.save('counts', world.student, {
    tripDate: world.store.live('trips')[0].date,
    tallies: { [id]: 5 },
  });
  await press(/Under way/);
  await see('Total 17 · highest single count 12');
  await press('Close');
  await press('End trip');
  await waitFor(() => expect(screen.queryByText('Field trip today')).toBeNull());

  await press('Activities for this class');
  await press('Do fun', 'switch');
  await onServer('classes', [{ activityIds: { length: 5 } }]);
  await press('Students', 'radio');
  await see('Student');
  await press('Sightings', 'radio');
  await see('Beaver × 1');
});

test('the name quiz has only what the student may hear, and drops a name in mid-round', async () => {
  const names = ['Mink', 'Elk', 'Otter', 'Coyote', 'Moose', 'Fox'].map((commonName, at) =>
    world.addMedia({
      speciesId: world.addSpecies({ commonName }).id,
      kind: 'nameSalish',
      audience: at === 0 ? 'draft' : 'confirmed',
    }),
  );
  world.teacher.confirmed = true;
  const device = await world.phoneOf(world.student);
  await openApp('/activities');
  await press(/Do names/);
  await see(/1 of 5/);

  world.save('media-assets', world.reviewer, { ...names[1], audience: 'draft' });
  await act(device.sync.now);
  await see(/1 of 4/);
  world.teacher.confirmed = false;
  await act(device.sync.now);
  await see('Not enough species yet');
});

test('a student plays the track quiz and keeps scavenger ticks; the rest say what they lack', async () => {
  for (const commonName of ['Mink', 'Elk', 'Otter', 'Coyote']) {
    world.addMedia({
      speciesId: world.addSpecies({ commonName }).id,
      kind: 'track',
      trackSizeMm: 50,
    });
  }
  const device = await world.phoneOf(world.student);
  await openApp('/activities');
  await press(/Do tracks/);
  for (let question = 1; question <= 4; question++) {
    await press('Elk');
    await press(question < 4 ? 'Next question' : 'See my score');
  }
  await see('You got 1 of 4');
  await onServer('quiz-results', [{ kind: 'tracks', score: 1, total: 4 }]);

  for (const [card, lack] of [
    [/Do names/, 'Not enough species yet'],
    [/Do adopt/, /has not adopted an area/],
  ] as const) {
    await press('Back');
    await press(card);
    await see(lack);
  }
  await press('Back');
  await press(/Do fun/);
  await press('A nest', 'checkbox');
  await see('1 of 2 found');
  await act(device.sync.now);
  await onServer('scavenger-lists', [{ found: ['A nest'] }]);
});

test('a journal entry needs a title, outlasts Back, and links a species', async () => {
  const { id } = world.addSpecies();
  await world.phoneOf(world.student);
  await openApp('/journal');
  await see('Start your first entry');
  await press('New entry');
  await type('Entry', 'Cold by the river.');
  await press('Save');
  await see('Title is needed.');
  await press('Back');
  await press(/Unfinished/);
  await type('Title', 'Monday');
  await press('Link a species');
  await press(/Beaver/);
  await press('Save');
  await onServer('journal-entries', [
    { title: 'Monday', body: 'Cold by the river.', speciesIds: [id] },
  ]);
});
