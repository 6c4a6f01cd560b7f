import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { startServer } from '../../e2e/support/server';
import { formWith, makePhoto, sightingFields } from './harness';
import { useSchool } from './useSchool';

const KILLS = Number(process.env.KILLS ?? 6);
const DEVICES = 6;

const school = useSchool();

test(
  'kill -9 during uploads loses nothing that was acknowledged',
  { timeout: 240_000 },
  async () => {
    const { server, student } = school;
    const authorization = `Bearer ${student.token}`;
    const photos = new Map<string, Buffer>();
    const sightingIds: string[] = [];
    await server.stop();

    async function report(base: string): Promise<void> {
      const photo = await makePhoto(320, 240);
      const upload = await fetch(`${base}/media`, {
        method: 'POST',
        headers: { authorization },
        body: formWith(photo, 'a.jpg'),
      });
      expect(upload.status).toBe(200);
      const { url } = await upload.json();
      photos.set(url, photo);

      const id = randomUUID();
      const saved = await fetch(`${base}/sightings/${id}`, {
        method: 'PUT',
        headers: { authorization, 'content-type': 'application/json' },
        body: JSON.stringify(sightingFields({ photoUrls: [url], edits: [randomUUID()] })),
      });
      expect(saved.status).toBe(200);
      sightingIds.push(id);
    }

    for (let kill = 0; kill < KILLS; kill++) {
      const doomed = await startServer('serve', { DATA_DIR: server.dataDir });
      let killed: Promise<number | null> | undefined;
      // Each round dies at another point, with the other devices' requests in flight.
      const enough = sightingIds.length + 1 + kill;
      const device = async () => {
        try {
          while (sightingIds.length < enough) await report(doomed.url);
        } catch (error) {
          if (!killed) throw error;
        } finally {
          killed ??= doomed.stop('SIGKILL');
        }
      };
      await Promise.all(Array.from({ length: DEVICES }, device));
      expect(await killed, 'an exit code').toBeNull();
    }

    await server.start();
    expect(server.context.db.$client.pragma('integrity_check', { simple: true })).toBe('ok');
    const kept = await student.listAll('/sightings');
    expect(kept.map(({ id }) => id)).toEqual(expect.arrayContaining(sightingIds));
    for (const [url, photo] of photos)
      expect((await student.get(url)).bytes.equals(photo)).toBe(true);
  },
);
