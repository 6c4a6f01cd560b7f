import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { RIVER, square } from '../../core/test/places';
import type { Server } from './server';

export { RIVER, square };

export function picture(background = '#6b8f71', width = 800, height = 600) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export type Client = ReturnType<typeof clientOf>;

async function call(server: Server, token: string, method: string, path: string, body?) {
  const isJson = body && !(body instanceof FormData);
  const response = await fetch(server.url + path, {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

/** Signs in without a browser, to set the scene or to play the other person. */
export async function signInByApi(server: Server, person) {
  await call(server, '', 'POST', '/auth/code', { email: person.email });
  const code = await server.codeFor(person.email);
  return clientOf(server, await call(server, '', 'POST', '/auth/verify', { ...person, code }));
}

export function clientOf(server: Server, { token, user }) {
  const send = (method: string, path: string, body?) => call(server, token, method, path, body);
  return {
    token,
    user,
    send,
    get: (path: string) => send('GET', path),
    /** Creates a record, or saves a change to one that was fetched. */
    put: (kind: string, record) =>
      send('PUT', `/${kind}/${record.id ?? randomUUID()}`, {
        ...record,
        edits: [...(record.edits ?? []), randomUUID()],
      }),
    async upload(bytes: Buffer, name = 'file'): Promise<string> {
      const form = new FormData();
      form.set('file', new Blob([bytes]), name);
      return (await send('POST', '/media', form)).url;
    },
  };
}

export const addSpecies = (reviewer: Client, fields = {}) =>
  reviewer.put('species', {
    group: 'mammal',
    commonName: 'Beaver',
    scientificName: 'Castor canadensis',
    description: 'A large rodent with a flat tail.',
    conservationStatus: 'LC',
    climateSensitivity: 'low',
    climateNote: 'Its ponds hold water through dry summers.',
    rangePolygon: square(RIVER, 2),
    published: true,
    ...fields,
  });

export const addArea = (reviewer: Client, fields = {}) =>
  reviewer.put('areas', {
    name: 'Example Bend',
    acres: 820,
    polygon: square(RIVER),
    published: true,
    ...fields,
  });

export const addMedia = async (reviewer: Client, bytes: Buffer, fields) =>
  reviewer.put('media-assets', { url: await reviewer.upload(bytes), ...fields });

export const addSighting = (author: Client, fields = {}) =>
  author.put('sightings', { count: 1, observedAt: new Date().toISOString(), ...RIVER, ...fields });

export const review = (reviewer: Client, sighting, decision) =>
  reviewer.send('POST', `/sightings/${sighting.id}/review`, {
    lastEdit: sighting.edits.at(-1),
    ...decision,
  });
