import { storedValues } from '../doubles/asyncStorage';
import { openApp, press, screen, see, type, waitFor } from '../support/app';
import { createWorld } from '../support/world';

test('a kept form holds a shape that is larger than Android allows a stored value', async () => {
  const world = createWorld();
  const device = await world.phoneOf(world.reviewer);
  const ring = Array.from({ length: 80_000 }, (_, at) => [-114 - at / 7e6, 47 + at / 7e6]);
  const shape = { was: null, mine: { type: 'Polygon', coordinates: [ring] } };
  const form = { kind: 'areas' as const, path: '/staff', name: '', isNew: true, id: '', edits: [] };
  expect(JSON.stringify(shape).length).toBeGreaterThan(2_000_000);

  await device.unfinishedForms.open('large').write(form, new Map([['polygon', shape]]));
  const kept = await device.unfinishedForms.open('large').read();
  expect(JSON.stringify(kept?.fields.get('polygon'))).toBe(JSON.stringify(shape));
  expect([...storedValues.values()].join('').length).toBeLessThan(100_000);
});

test('a sheet whose changes were discarded opens as it was saved', async () => {
  const world = createWorld();
  world.save('activities', world.reviewer, { kind: 'fun', title: 'Hunt' });
  await world.phoneOf(world.reviewer);
  await openApp('/staff/activities');
  await press(/Hunt/);
  await type('Title', 'Search');
  await see('Unfinished');
  await press('Close');
  await press('Discard');
  await waitFor(() => expect(screen.queryByText('Unfinished')).toBeNull());
  await press(/Hunt/);
  expect(await screen.findByDisplayValue('Hunt')).toBeTruthy();
});
