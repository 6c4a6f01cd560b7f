import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { STARTER_DIR } from '../../src/installation';
import { FIRST_CREDIT, FIRST_SPECIES } from '../../src/services/imports/guide/starter/firstEdition';
import { expectOk, makePhoto } from '../harness';
import { readStarterSheets } from '../starterSheets';
import { useSchool } from '../useSchool';
import { sendFiles } from './files';

const school = useSchool();
const starter = readStarterSheets();

test('every look-alike is in the starter and names the other back, or is marked as not in it', () => {
  const faults = starter.species.flatMap(({ id, lookAlikes }) =>
    lookAlikes.flatMap(({ name, notInGuide }) => {
      const other = starter.species.find(({ scientificName, commonName }) =>
        [scientificName, commonName].some((own) => own.toLowerCase() === name.toLowerCase()),
      );
      if (notInGuide) return other ? `${id}: ${name} is in the guide` : [];
      if (!other) return `${id}: ${name} is missing`;
      return other.lookAlikes.some((each) => each.name === id) ? [] : `${id}: ${name} is one-way`;
    }),
  );
  expect(faults).toEqual([]);
});

test('the starter fills the gaps of an older guide, and undoes nothing that staff did', async () => {
  const { reviewer } = school;
  const files = {
    'species.csv': [
      'group,commonName,scientificName,description,voice,conservationStatus,climateSensitivity',
      'bird,Mallard,Anas platyrhynchos,By staff.,Quack,LC,low',
      'mammal,Beaver,Castor canadensis,By staff.,,LC,low',
      'mammal,Coyote,Canis latrans,By staff.,,LC,low',
      'bird,Osprey,Pandion renamed,By staff.,,LC,low',
      'bird,Killdeer,Charadrius vociferus,By staff.,,LC,low',
      'bird,Wood Duck,Aix sponsa,By staff.,,LC,low',
    ].join('\n'),
    'media.csv': [
      'file,scientificName,kind,credit',
      `mallard.jpg,Anas platyrhynchos,photo,${FIRST_CREDIT}`,
      `old.jpg,Castor canadensis,photo,${FIRST_CREDIT}`,
      `old.jpg,Castor canadensis,track,${FIRST_CREDIT}`,
      `old.jpg,Canis latrans,track,${FIRST_CREDIT}`,
    ].join('\n'),
    'mallard.jpg': readFileSync(`${STARTER_DIR}/plates/mallard.jpg`),
    'old.jpg': await makePhoto(),
  };
  expectOk(await reviewer.post(`${await sendFiles(reviewer, files)}/apply`, { publish: true }));
  const named = async (name: string) =>
    (await reviewer.listAll('/species')).find(({ commonName }) => commonName === name);
  const picturesOf = async (name: string, kind: string) => {
    const { id } = await named(name);
    return (await reviewer.listAll('/media-assets'))
      .filter((each) => each.speciesId === id && each.kind === kind)
      .sort((a, b) => a.position - b.position);
  };
  const change = async (name: string, fields: object) =>
    reviewer.save('species', { ...(await named(name)), ...fields });
  const remove = async (kind: string, stored: object) =>
    expectOk(await reviewer.remove(kind, stored));
  await change('Mallard', { voice: '' });
  await remove('species', await named('Killdeer'));
  const [gone, kept] = [await named('Wood Duck'), await named('Mallard')];
  expectOk(await reviewer.post(`/species/${gone.id}/merge`, { intoId: kept.id }));

  const { fingerprint, faults } = expectOk(await reviewer.post('/imports/starter/plan'));
  expect(faults).toEqual([]);
  expect(await reviewer.listAll('/species')).toHaveLength(4);
  expectOk(await reviewer.post(`/imports/starter?fingerprint=${fingerprint}`));

  const species = await reviewer.listAll('/species');
  const added = starter.species.filter(({ id }) => !FIRST_SPECIES.includes(id));
  expect(species).toHaveLength(4 + added.length);
  expect(species.filter(({ published }) => published)).toHaveLength(4);
  expect(species.filter(({ unchecked }) => !unchecked)).toEqual([]);
  expect(await named('Mallard')).toMatchObject({
    description: 'By staff.',
    voice: '',
    lengthCm: starter.species.find(({ commonName }) => commonName === 'Mallard')!.lengthCm,
  });
  expect((await named('Osprey')).scientificName).toBe('Pandion renamed');
  const [drake, hen, ...others] = await picturesOf('Mallard', 'photo');
  expect([drake.credit, drake.marks.length > 0, hen.form, others]).toEqual([
    FIRST_CREDIT,
    true,
    'Hen',
    [],
  ]);
  expect(await picturesOf('Beaver', 'photo')).toMatchObject([{ credit: FIRST_CREDIT, marks: [] }]);
  expect(await picturesOf('Beaver', 'track')).toMatchObject([
    { trackPart: 'hind', credit: FIRST_CREDIT },
    { trackPart: 'front' },
    { trackPart: 'trail' },
  ]);
  expect(await picturesOf('Coyote', 'track')).toMatchObject([
    { trackPart: 'front', credit: FIRST_CREDIT },
    { trackPart: 'hind' },
    { trackPart: 'trail' },
  ]);

  await remove('media-assets', hen);
  await change('Mallard', { months: [], unchecked: false });
  await change('Brown Trout', { commonName: 'Brownie', scientificName: 'Salmo renamed' });
  await remove('species', await named('Brownie'));
  await remove('ranges', (await reviewer.listAll('/ranges'))[0]);
  expect(expectOk(await reviewer.post('/imports/starter/plan'))).toMatchObject({
    changes: [],
    faults: [],
  });
});
