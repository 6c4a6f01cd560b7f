import { exportsApi } from '@field-guide/core/api/exports';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { File, Paths } from '../doubles/fileSystem';
import { openApp, press, screen, see, type, waitFor } from '../support/app';
import { createWorld, type World } from '../support/world';

let world: World;
beforeEach(() => void (world = createWorld()));

async function openAsReviewer(url: string) {
  const device = await world.phoneOf(world.reviewer);
  await openApp(url);
  return device;
}

function willPick(name: string, size = 10) {
  const file = new File(Paths.cache, name);
  file.write(name);
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: file.uri, name, size, lastModified: 0 }],
  });
}

const onServer = (kind: string, expected) =>
  waitFor(() => expect(world.store.live(kind)).toMatchObject(expected));

test('a reviewer names an Unknown, sees the public line, and the next sighting opens', async () => {
  const { id } = world.addSpecies();
  world.addSighting({ publicConsent: true });
  world.addSighting({ count: 2 });
  await openAsReviewer('/review');
  await press(/Unknown × 1/);
  await press('Name the species');
  await press(/Castor/);
  await see(/^Beaver × 1 · .* · 47.35° N, 114.30° W · Student, Room 5$/);
  await see(/could be their home/);
  await press('Approve');

  await see('Unknown × 2');
  await press('Reject');
  await type('Reason', 'Too blurry.');
  await press('Reject');
  await onServer('sightings', [{ state: 'approved', speciesId: id }, { state: 'rejected' }]);
  await see('No sightings to review');
});

test('a species is written, given a photo and a note, and previewed', async () => {
  await openAsReviewer('/');
  await press('Add species');
  await see('First day');
  await press(/Species, media and cultural notes/);
  await press('Add species');
  await type('Common name', 'Osprey');
  await press('Save');
  await see('Scientific name is needed.');
  await type('Scientific name', 'Pandion haliaetus');
  await press('Bird', 'radio');
  await press('Low', 'radio');
  await press('Save');

  await press('Add a photo or sound');
  expect(screen.queryByRole('radio', { name: 'Track' })).toBeNull();
  willPick('huge.jpg', 90_000_000);
  await press('Choose a file');
  await see('huge.jpg is over the limit of 25 MB.');
  willPick('osprey.jpg');
  await press('Choose a file');
  await type('Caption', 'A dark eye stripe.');
  await press('Save');
  await onServer('media-assets', [{ kind: 'photo', caption: 'A dark eye stripe.' }]);

  await press('Add a cultural note');
  await press('Salish', 'radio');
  await type('Note', 'Test text.');
  await press('Save');
  await see('Who approved the note is needed.');
  await see('Choose who may have this.');
  await type('Approved by', 'Tester');
  await press('Confirmed', 'radio');
  await press('Save');
  await onServer('cultural-notes', [{ approvedBy: 'Tester', audience: 'confirmed' }]);
  await press('Preview');
  await see('Approved by Tester');
});

test("two reviewers who edit one species keep each other's changes", async () => {
  const species = world.addSpecies();
  await openAsReviewer(`/staff/species/${species.id}`);
  await type('Description', 'Mine.');
  world.save('species', world.reviewer, {
    ...species,
    climateNote: 'Theirs.',
    description: 'Also theirs.',
  });
  await press('Save');
  await press('Compare and choose');
  await see('Also theirs.');
  await press('Keep mine: Description');
  await press('Save');
  await onServer('species', [{ description: 'Mine.', climateNote: 'Theirs.' }]);
});

test('the area editor offers the measured acres and warns of the total', async () => {
  world.addArea();
  await openAsReviewer('/staff/areas');
  await see(/add up to 1,200 acres, not the 4,456/);
  await press(/Example Bend/);
  await press(/Use the measured 82\d/);
  await type('Acres', '4,456');
  await see('The areas add up to 4,456 acres.');
  await press('Save');
  await onServer('areas', [{ acres: 4456 }]);
});

test('activities and layers are edited, reviewers appointed, and files imported and exported', async () => {
  world.save('activities', world.reviewer, { kind: 'fun', title: 'Hunt' });
  const device = await openAsReviewer('/staff');
  const visit = async (row: RegExp, work: () => Promise<unknown>) => {
    await press(row);
    await work();
    await press('Back');
  };

  await visit(/grade bands/, async () => {
    await press(/Hunt/);
    await type('Things to find', 'A feather\n\nA nest');
    await press('Save');
    await onServer('activities', [{ items: ['A feather', 'A nest'] }]);
  });
  await visit(/Map layers/, async () => {
    await press('Add a layer');
    await press('Save');
    await see('Choose a file with the shape.');
    await press('Close');
  });
  await visit(/Appoint reviewers/, async () => {
    await press('Appoint a reviewer');
    await type('E-mail address', 'second@example.org');
    await press('Make reviewer');
    await see(/Nobody has signed in with this address/);
    await press('Make reviewer');
    await see('second@example.org');
  });
  await visit(/Import and export/, async () => {
    willPick('records.csv', 5_000_000_000);
    await press('Choose an occurrence file');
    await see('records.csv is over the limit of 4000 MB.');
  });
  await visit(/Export sightings/, async () => {
    jest.spyOn(device.api, 'call').mockResolvedValueOnce({ empty: false });
    const download = jest.spyOn(device.api, 'download').mockResolvedValueOnce(Buffer.from('rows'));
    let shared = '';
    jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
      shared = new File(uri).textSync();
    });
    await press('Export');
    expect(download).toHaveBeenCalledWith(exportsApi.sightings, {
      query: { format: 'csv', precision: 'generalised' },
    });
    expect(shared).toBe('rows');
    expect(new File(jest.mocked(shareAsync).mock.lastCall![0]).exists).toBe(false);
    expect(new File(Paths.cache, 'records.csv').exists).toBe(false);
  });
});
