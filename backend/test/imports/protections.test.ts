import { expect, test } from 'vitest';

import { expectOk, makePhoto, speciesFields } from '../harness';
import { useSchool } from '../useSchool';
import { sendFiles } from './files';

const school = useSchool();

const exportGuide = async () => (await school.reviewer.get('/exports/guide')).bytes;
const read = async (kind: string, { id }: any) =>
  (await school.reviewer.get(`/${kind}/${id}`)).body;

async function importFiles(files: Record<string, string | Uint8Array>, options = {}) {
  const upload = await sendFiles(school.reviewer, files);
  const plan = expectOk(await school.reviewer.post(`${upload}/apply`, options));
  expect(plan.faults).toEqual([]);
  return plan;
}

test('a status that becomes threatened makes the species sensitive, by a save or by a sheet', async () => {
  const { reviewer } = school;
  const species = await reviewer.addSpecies();
  const endangered = await reviewer.save('species', { ...species, conservationStatus: 'EN' });
  expect(endangered.sensitiveLocation).toBe(true);

  const cleared = await reviewer.save('species', { ...endangered, sensitiveLocation: false });
  expect(cleared.sensitiveLocation).toBe(false);
  await importFiles({ 'species.csv': `id,status,sensitiveLocation\n${species.id},CR,no` });
  expect((await read('species', species)).sensitiveLocation).toBe(true);
});

test('an older export undoes no protection or withdrawal, but for the rows that are allowed', async () => {
  const { reviewer, student } = school;
  const add = (commonName: string, more = {}) =>
    reviewer.addSpecies({ commonName, scientificName: `Genus ${commonName}`, ...more });
  const [nesting, hidden, gone] = [await add('A'), await add('B'), await add('C')];
  const named = await add('D', { nameSalish: 'made-up test name' });
  const note = (speciesId: string, body: string) =>
    reviewer.save('cultural-notes', { speciesId, nation: 'salish', body, approvedBy: 'Test' });
  const [deleted, shortened] = [await note(named.id, 'One.'), await note(named.id, 'Two. Three.')];
  await note(gone.id, 'Of a deleted species.');
  const url = expectOk(await reviewer.upload(await makePhoto())).url;
  const photo = await reviewer.save('media-assets', { speciesId: named.id, kind: 'photo', url });
  const files = { 'guide.zip': await exportGuide() };

  await reviewer.save('species', { ...nesting, sensitiveLocation: true, description: 'Newer' });
  await reviewer.save('species', { ...hidden, published: false });
  await reviewer.save('species', { ...named, nameSalish: '' });
  await reviewer.save('cultural-notes', { ...shortened, body: 'Two.' });
  await reviewer.remove('species', gone);
  await reviewer.remove('cultural-notes', deleted);
  await reviewer.remove('media-assets', photo);

  const { undoings } = await importFiles(files, { publish: true });
  expect(undoings.map(({ undoes }: any) => undoes.join())).toEqual([
    ...['sensitiveLocation', 'published', 'removal', 'nameSalish'],
    ...['removal', 'removal', 'removal'],
  ]);
  const seen = expectOk(await student.get('/guide')).changed;
  expect(
    seen.species.sort((a: any, b: any) => a.commonName.localeCompare(b.commonName)),
  ).toMatchObject([
    { commonName: 'A', sensitiveLocation: true, description: nesting.description },
    { commonName: 'D', nameSalish: '' },
  ]);
  expect(seen['cultural-notes']).toMatchObject([{ body: 'Two.' }]);
  expect(seen['media-assets']).toEqual([]);

  await importFiles(files, { allow: [undoings[1].row] });
  expect((await read('species', hidden)).published).toBe(true);
  expect((await read('species', nesting)).sensitiveLocation).toBe(true);
});

test('a deleted note is recognised in a sheet that has no ids', async () => {
  const { reviewer } = school;
  await reviewer.addSpecies();
  const files = {
    'notes.csv': `species,nation,note,approvedBy\n${speciesFields().scientificName},Salish,A test.,Test`,
  };
  await importFiles(files);
  await reviewer.remove('cultural-notes', (await reviewer.listAll('/cultural-notes'))[0]);

  expect((await importFiles(files)).undoings).toMatchObject([{ row: 'notes.csv:2' }]);
  expect(await reviewer.listAll('/cultural-notes')).toEqual([]);
});

test('"Publish now" leaves out a row that says no', async () => {
  const rows = ['group,commonName,species,status,climateSensitivity,published'];
  rows.push('bird,Open,Genus one,LC,low,', 'bird,Closed,Genus two,LC,low,no');
  await importFiles({ 'species.csv': rows.join('\n') }, { publish: true });
  expect(await school.student.listAll('/species')).toMatchObject([{ commonName: 'Open' }]);
});
