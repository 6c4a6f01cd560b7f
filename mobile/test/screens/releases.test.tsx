import { openApp, press, screen, see, type, waitFor } from '../support/app';
import { createWorld } from '../support/world';

test('a species of an unknown group is left out, and the app asks to be updated', async () => {
  const world = createWorld();
  world.addSpecies();
  Object.assign(world.addSpecies({ commonName: 'Mayfly' }), { group: 'insect' });
  await world.phoneOf(world.student);
  await openApp();
  await see('Beaver');
  await see(/^Update the app to see everything/);
  expect(screen.queryByText('Mayfly')).toBeNull();
});

test('an editor sends back a field that it does not know', async () => {
  const world = createWorld();
  const { id } = Object.assign(world.addSpecies(), { wingspanCm: 30 });
  const save = jest.spyOn(world.store, 'save');
  await world.phoneOf(world.reviewer);
  await openApp(`/staff/species/${id}`);
  await type('Common name', 'American beaver');
  await press('Save');
  await waitFor(() => expect(save).toHaveBeenCalled());
  expect(save.mock.calls[0][3]).toMatchObject({ commonName: 'American beaver', wingspanCm: 30 });
  await see('Saved');
  expect(screen.queryByText(/^Update the app/)).toBeNull();
});

test('an editor does not open on a value that it does not know', async () => {
  const world = createWorld();
  const { id } = Object.assign(world.addSpecies({ published: false }), { group: 'insect' });
  await world.phoneOf(world.reviewer);
  await openApp(`/staff/species/${id}`);
  await see(/^Update the app to change this/);
  expect(screen.queryByLabelText('Common name')).toBeNull();
});

test('a form left before it gained a field opens with the text and the default', async () => {
  const world = createWorld();
  const device = await world.phoneOf(world.student);
  const values = { id: device.newId(), edits: [], title: 'Half written', body: '', photoUrls: [] };
  await device.screenState.set('form//entry/new', { href: '/entry/new', values });
  await openApp('/entry/new');
  await press('Save');
  await waitFor(() =>
    expect(world.store.live('journal-entries')).toMatchObject([
      { id: values.id, title: 'Half written', speciesIds: [] },
    ]),
  );
});

test('a list from the server shows the items that it can read, and asks to be updated', async () => {
  const world = createWorld();
  await world.phoneOf(world.reviewer);
  const reviewer = [...world.store.users.values()].find(({ role }) => role === 'reviewer')!;
  const id = '5d0c1c0e-7c1b-4c57-9d0a-3f1f4a2b6c11';
  world.store.users.set(id, { ...reviewer, id, email: 'ranger@example.org', role: 'ranger' });
  await openApp('/staff/people');
  await see(new RegExp(reviewer.email));
  await see(/^Update the app to see everything/);
  expect(screen.queryByText(/ranger@example.org/)).toBeNull();
});
