import sharp from 'sharp';
import { expect, test } from 'vitest';

import { expectOk, startServer } from '../harness';
import { useSchool } from '../useSchool';
import { sendFiles } from './files';

const school = useSchool();
const HEADER = 'group,commonName,scientificName,status,climateSensitivity';
const MALLARD = 'bird,Mallard,Anas platyrhynchos,LC,low';
const mallardWith = (column: string, cell: string) => ({
  'species.csv': `${HEADER},${column}\n${MALLARD},"${cell}"`,
});
const hen = async (column: string, cell: string) => ({
  'media.csv': `file,scientificName,kind,form,${column}\nhen.png,Anas platyrhynchos,photo,Hen,"${cell}"`,
  'hen.png': await sharp({ create: { width: 40, height: 30, channels: 3, background: 'tan' } })
    .png()
    .toBuffer(),
});

async function importFiles(files, reviewer = school.reviewer) {
  return expectOk(await reviewer.post(`${await sendFiles(reviewer, files)}/apply`, {}));
}
const faultsOf = async (files) => (await importFiles(files)).faults.map(({ message }) => message);
const mallard = async (reviewer = school.reviewer) => (await reviewer.listAll('/species'))[0];

test('months are read as numbers, names and spans, also over the new year', async () => {
  for (const [cell, months] of [
    ['6|4|5|5', [4, 5, 6]],
    ['Apr-Jun|october', [4, 5, 6, 10]],
    ['Nov – Feb', [1, 2, 11, 12]],
    ['All year', [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]],
  ] as const) {
    expect(await faultsOf(mallardWith('months', cell))).toEqual([]);
    expect((await mallard()).months).toEqual(months);
  }
});

test('a cell that cannot be read is a fault that names the cause', async () => {
  for (const cell of ['13', 'Ju', 'Apr-', 'spring']) {
    expect(await faultsOf(mallardWith('months', cell))).toEqual([expect.stringMatching(/month/i)]);
  }
  expect(await faultsOf(mallardWith('traits', 'colour:mauve'))).toEqual([
    expect.stringContaining('"colour:mauve" is not a trait'),
  ]);
  expect(await faultsOf({ ...mallardWith('voice', ''), ...(await hen('marks', 'Bill')) })).toEqual([
    expect.stringContaining('A mark needs a label and a place'),
  ]);
  expect(await mallard()).toBeUndefined();
});

test('look-alikes and marks show in the plan as typed, and survive an export', async () => {
  const lookAlikes = String.raw`Mareca strepera: Look twice: grey \| black|Teal (not in the guide)`;
  const files = {
    ...mallardWith('lookAlikes', lookAlikes),
    ...(await hen('marks', 'Bill @ tip @ 0.31 0|Tail @ 1 0.5')),
  };
  expect(await faultsOf(files)).toEqual([]);
  expect(await faultsOf(mallardWith('traits', 'colour:grey|Colour: Green|bill:flat'))).toEqual([]);
  const expected = {
    traits: ['colour:grey', 'colour:green', 'bill:flat'],
    lookAlikes: [
      { name: 'Mareca strepera', difference: 'Look twice: grey | black', notInGuide: false },
      { name: 'Teal', difference: '', notInGuide: true },
    ],
  };
  const marks = [
    { label: 'Bill @ tip', x: 0.31, y: 0 },
    { label: 'Tail', x: 1, y: 0.5 },
  ];

  const { bytes } = await school.reviewer.get('/exports/guide?sheets=xlsx');
  const other = await startServer();
  const there = await other.signIn('reviewer');
  expect((await importFiles({ 'guide.zip': bytes }, there)).faults).toEqual([]);
  expect(await mallard(there)).toMatchObject(expected);
  expect(await there.listAll('/media-assets')).toMatchObject([{ form: 'Hen', marks }]);
  await other.close();

  const plan = await importFiles(mallardWith('lookAlikes', 'Teal (not in the guide): Smaller.'));
  expect(JSON.stringify(plan)).toContain('"after":"Teal (not in the guide): Smaller."');
});

test("traits must suit the group, a photo's too, also when the group changes", async () => {
  const { reviewer } = school;
  await importFiles({
    ...mallardWith('traits', 'colour:grey|bill:flat'),
    ...(await hen('traits', 'birdMark:wingPatch')),
  });
  const asFish = async (traits: string[]) => {
    const stored = await mallard();
    const edits = [...stored.edits, crypto.randomUUID()];
    return JSON.stringify(
      await reviewer.put(`/species/${stored.id}`, { ...stored, edits, group: 'fish', traits }),
    );
  };
  expect(await asFish(['colour:grey', 'bill:flat'])).toContain('do not suit a fish: bill:flat.');
  expect(await asFish(['colour:grey'])).toMatch(/photo .+Hen.+ a fish: birdMark:wingPatch/);
  expect(await faultsOf(await hen('traits', 'toes:four'))).toEqual([
    'Remove the traits that do not suit a bird: toes:four.',
  ]);
  expect(await mallard()).toMatchObject({ group: 'bird', traits: ['colour:grey', 'bill:flat'] });
});
