import sharp from 'sharp';
import { expect, test } from 'vitest';

import { useSchool } from './useSchool';

const school = useSchool();

const square = (side: number) =>
  sharp({ create: { width: side, height: side, channels: 3, background: 'teal' } });

test('the server itself never decodes a large image', async () => {
  const photo = await square(3000).jpeg({ progressive: true }).toBuffer();
  let mostAtOnce = 0;
  const watch = setInterval(() => (mostAtOnce = Math.max(mostAtOnce, sharp.counters().process)), 1);
  const answers = await Promise.all([1, 2, 3, 4].map(() => school.student.upload(photo)));
  clearInterval(watch);
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect(mostAtOnce).toBe(0);
});

test.each([
  ['progressive JPEG', 25, () => square(5100).jpeg({ progressive: true })],
  ['interlaced PNG', 13, () => square(3700).png({ progressive: true, compressionLevel: 1 })],
])('a %s, which is held whole, can have %i megapixels', async (_kind, limit, make) => {
  const { status, body } = await school.student.upload(await make().toBuffer());
  expect(status).toBe(413);
  expect(body.message).toContain(`${limit} megapixels`);
});
