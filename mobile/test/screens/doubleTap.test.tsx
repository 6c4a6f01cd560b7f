import { act, fireEvent } from '@testing-library/react-native';

import { openApp, press, screen, see } from '../support/app';
import { createWorld } from '../support/world';

async function tap(name: string, timestamp: number) {
  const nativeEvent = { pageX: 100, pageY: 400, timestamp };
  await act(
    async () => void fireEvent.press(screen.getByRole('button', { name }), { nativeEvent }),
  );
}

test('a double tap neither skips a quiz answer nor answers the next question', async () => {
  const world = createWorld();
  for (const commonName of ['Mink', 'Elk', 'Otter', 'Coyote']) {
    const speciesId = world.addSpecies({ commonName }).id;
    world.addMedia({ speciesId, kind: 'track', trackSizeMm: 50 });
  }
  world.save('activities', world.reviewer, { kind: 'tracks', title: 'Do tracks' });
  await world.phoneOf(world.student);
  await openApp('/activities');
  await press(/Do tracks/);
  await see('Elk');

  await tap('Elk', 0);
  await tap('Next question', 200);
  await see(/1 of 4/);

  await tap('Next question', 1000);
  await see(/2 of 4/);
  await tap('Elk', 1200);
  await tap('Elk', 1600);
  expect(screen.queryByText('Next question')).toBeNull();

  await tap('Elk', 2200);
  await see('Next question');
});
