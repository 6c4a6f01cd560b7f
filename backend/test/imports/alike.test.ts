import { expect, onTestFinished, test } from 'vitest';

import { expectOk, square, startServer } from '../harness';
import { useSchool } from '../useSchool';
import { sendFiles } from './files';

const school = useSchool();

test('things that share a name or a kind stay apart through an export and an import', async () => {
  const { reviewer } = school;
  for (const west of [-114.4, -114.2]) {
    const shape = square(west, 47.3, 0.1);
    await reviewer.addArea({ polygon: shape });
    await reviewer.save('map-layers', { name: 'Pond', kind: 'water', geometry: shape });
  }
  // One sorts before the built-in activity of its kind, and one after.
  for (const digit of ['0', 'f']) {
    const id = `${digit.repeat(8)}-0000-4000-8000-000000000000`;
    await reviewer.save('activities', { id, kind: 'fun', title: `Hunt ${digit}` });
  }

  const other = await startServer();
  onTestFinished(() => other.close());
  const there = await other.signIn('reviewer');
  const upload = await sendFiles(there, {
    'guide.zip': (await reviewer.get('/exports/guide')).bytes,
  });
  expectOk(await there.post(`${upload}/apply`, { publish: false }));

  for (const path of ['/areas', '/map-layers', '/activities']) {
    const sent = await reviewer.listAll(path);
    expect(await there.listAll(path)).toMatchObject(
      sent.map(({ edits, createdAt, updatedAt, ...fields }) => fields),
    );
  }
});
