import fs from 'node:fs/promises';

import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';

import { sweepMedia } from '../src/services/media/cleanup';
import { makePhoto, makeRecording, noise, sightingFields, type Client } from './harness';
import { useSchool } from './useSchool';

const DAY = 86_400_000;
const SECRET = 'SERIAL-47-114';
const school = useSchool();

async function stored(client: Client, bytes: Buffer) {
  const { body } = await client.upload(bytes);
  return (await client.get(body.url)).bytes;
}

const plain = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 4, background: '#00808080' } });

/** Points the frame's first channel at a quantization table that the file does not define. */
const withoutTables = (photo: Buffer) => {
  photo[photo.indexOf(Buffer.from([0xff, 0xc0])) + 12] = 3;
  return photo;
};

describe('photos', () => {
  test('one that is small, upright and clean is stored as it is', async () => {
    for (const progressive of [false, true]) {
      const photo = await noise(400, 300).jpeg({ progressive }).toBuffer();
      expect((await stored(school.student, photo)).equals(photo)).toBe(true);
    }
  });

  test.each(['png', 'webp', 'gif', 'tiff', 'avif'] as const)(
    'a %s becomes a JPEG',
    async (format) => {
      const result = await stored(school.student, await noise(40, 30).toFormat(format).toBuffer());
      expect(await sharp(result).metadata()).toMatchObject({ format: 'jpeg', width: 40 });
    },
  );

  test('a rotated photo with GPS and serial tags is stored upright and bare', async () => {
    const exif = {
      IFD0: { Make: SECRET },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 21/1 0/1' },
    };
    const photo = await noise(80, 40)
      .withExif(exif)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const result = await stored(school.student, photo);
    const { width, height, exif: kept } = await sharp(result).metadata();
    expect([width, height, kept, result.includes(SECRET)]).toEqual([40, 80, undefined, false]);
  });

  test('a HEIC becomes a bare JPEG whatever its name, and a cut-off one is refused', async () => {
    const heic = await fs.readFile(`${import.meta.dirname}/fixtures/media/red-and-blue.heic`);
    const result = await stored(school.student, heic);
    expect(await sharp(result).metadata()).toMatchObject({ format: 'jpeg', width: 128 });
    const [red, green, blue] = await sharp(result).raw().toBuffer();
    expect([red! > 200, green! < 50, blue! < 50]).toEqual([true, true, true]);
    expect([heic.includes(SECRET), result.includes(SECRET)]).toEqual([true, false]);
    expect((await school.student.upload(heic.subarray(0, 300))).body.code).toBe('media_damaged');
  });

  test("a comment, a maker's segment and appended data are all dropped", async () => {
    const photo = await makePhoto();
    const secret = Buffer.from(SECRET);
    const withSegment = (marker: number) => [
      photo.subarray(0, 2),
      Buffer.from([0xff, marker, 0, secret.length + 2]),
      secret,
      photo.subarray(2),
    ];
    for (const parts of [
      withSegment(0xfe),
      withSegment(0xe5),
      [photo, secret, Buffer.from([0xff, 0xd9])],
    ]) {
      const result = await stored(school.student, Buffer.concat(parts));
      expect([(await sharp(result).metadata()).width, result.includes(SECRET)]).toEqual([
        64,
        false,
      ]);
    }
  });

  test('a large one is brought within 1600 px and 1 MB', async () => {
    const result = await stored(
      school.student,
      await noise(1800, 1800).jpeg({ quality: 95 }).toBuffer(),
    );
    expect((await sharp(result).metadata()).width).toBe(1600);
    expect(result.length).toBeLessThanOrEqual(1_000_000);
  });

  test.each([
    ['empty', async () => Buffer.alloc(0), 400, /empty/],
    ['cut off', async () => (await makePhoto(300, 300)).subarray(0, 9000), 400, /damaged/],
    ['missing a table', async () => withoutTables(await makePhoto()), 400, /damaged/],
    ['a web page', async () => Buffer.from('<html><script>1</script></html>'), 415, /not a photo/],
    [
      'a drawing',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
      415,
      /not a photo/,
    ],
    ['a long sound', async () => makeRecording(31), 413, /most 30 seconds/],
    [
      'too many pixels',
      () => plain(8200, 8200).png({ compressionLevel: 1 }).toBuffer(),
      413,
      /64 megapixels/,
    ],
    ['too many bytes', async () => Buffer.alloc(25_000_001), 413, /25 MB/],
  ])(
    "a student's file that is %s is refused with the cause",
    async (_name, make, status, message) => {
      const answer = await school.student.upload(await make());
      expect(answer).toMatchObject({ status, body: { message: expect.stringMatching(message) } });
      expect(school.server.mediaFiles()).toEqual([]);
    },
  );

  test("one person's upload limit does not stop another", async () => {
    const { student, teacher } = school;
    for (let sent = 0; sent < 600; sent++) await student.post('/media');
    expect((await student.upload(await makePhoto())).body.code).toBe('too_many_requests');
    expect((await teacher.upload(await makePhoto())).status).toBe(200);
  });
});

describe("the guide's files", () => {
  test('an image gets a whole thumbnail, keeps its transparency, and survives a round trip', async () => {
    const { reviewer } = school;
    const speciesId = (await reviewer.addSpecies()).id;
    const { url } = (await reviewer.upload(await plain(2000, 1000).png().toBuffer())).body;
    await reviewer.save('media-assets', { speciesId, kind: 'track', url });
    const [{ thumbnail }] = (await reviewer.get('/guide')).body.changed['media-assets'];
    const small = await sharp((await reviewer.get(thumbnail.url)).bytes).metadata();
    expect(small).toMatchObject({ width: 320, height: 160, hasAlpha: true });
    expect((await reviewer.upload((await reviewer.get(url)).bytes)).body.url).toBe(url);
  });

  test('a drawing is stored as pixels, so no script in it is ever served', async () => {
    const svg =
      '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 30"><script>1</script><rect width="9" height="9"/></svg>';
    const result = await sharp(await stored(school.reviewer, Buffer.from(svg))).metadata();
    expect(result).toMatchObject({ format: 'webp', width: 1600, height: 1200 });
  });

  test('a recording gets its duration and can be read in ranges', async () => {
    const { body } = await school.reviewer.upload(makeRecording(1.5), 'misnamed.mp3');
    expect(body).toEqual({ url: expect.stringMatching(/\.wav$/), durationSec: 1.5 });
    const part = await school.reviewer.get(body.url, { range: 'bytes=0-3' });
    expect([part.status, part.body, part.headers['cache-control']]).toEqual([
      206,
      'RIFF',
      'no-store',
    ]);
    expect((await school.reviewer.upload(makeRecording(0))).body.code).toBe('media_damaged');
  });
});

describe('keeping and removing', () => {
  test('a file goes when the last record that names it lets go', async () => {
    const { student, server } = school;
    const url = await student.addPhoto();
    const sighting = await student.addSighting({ photoUrls: [url] });
    const entry = await student.save('journal-entries', { title: 'Same photo', photoUrl: url });
    await student.remove('sightings', sighting);
    expect((await student.get(url)).status).toBe(200);
    await student.save('journal-entries', { ...entry, photoUrl: null });
    expect(server.mediaFiles()).toEqual([]);
  });

  test('an unclaimed upload is swept after 30 days, and can be sent again', async () => {
    const { student, server } = school;
    const photo = await makePhoto();
    const { url } = (await student.upload(photo)).body;
    await student.addSighting({ photoUrls: [await student.addPhoto()] });
    await fs.writeFile(`${server.context.mediaDir}/left-by-a-crash.partial`, 'x');
    const filesAfter = async (days: number) => {
      server.advance(days * DAY);
      await sweepMedia(server.context);
      return server.mediaFiles().length;
    };
    expect([await filesAfter(0), await filesAfter(29), await filesAfter(2)]).toEqual([3, 2, 1]);

    const claim = () => student.trySave('sightings', sightingFields({ photoUrls: [url] }));
    expect((await claim()).body.code).toBe('media_missing');
    await student.upload(photo);
    expect((await claim()).status).toBe(200);
  });

  test('a full disk is a 5xx, and leaves no part of the file', async () => {
    const { student, server } = school;
    const handle = await fs.open(server.dataDir, 'r');
    const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    vi.spyOn(Object.getPrototypeOf(handle), 'writeFile').mockRejectedValueOnce(full);
    await handle.close();

    expect(await student.upload(await makePhoto())).toMatchObject({
      status: 507,
      body: { code: 'disk_full' },
    });
    expect(server.mediaFiles()).toEqual([]);
  });
});
