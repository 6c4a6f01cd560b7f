import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { makeCast, type Cast } from './cast';
import { formWith, speciesFields, startServer, type Answer, type TestServer } from './harness';
import { ROUTE_TABLE, WEB_DIR } from './routeTable';

const SEED = Number(process.env.SEED ?? 8470);
const RUNS = Number(process.env.RUNS ?? 25);

const oddText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    ...[
      '',
      ' ',
      '\0',
      '\ud800',
      '%',
      '..',
      '__proto__',
      'constructor',
      '<script>',
      "' or 1=1 --",
      '=1+1',
    ],
    ...[
      '0000-01-01T00:00:00+23:59',
      '9999-12-31T23:59:59-23:59',
      '2027-02-30',
      '1e999',
      '-1',
      '_',
      'a.b.c.d',
    ],
    'x'.repeat(50_000),
    randomUUID(),
  ),
);
const oddValue = fc.oneof(
  oddText,
  fc.jsonValue({ maxDepth: 3 }),
  fc.constantFrom(null, undefined, -1, 0.5, 1e308, 2 ** 53, [], {}, [[[]]], Array(5000).fill(null)),
);
const QUERY_KEYS = [
  'after',
  'edits',
  'q',
  'state',
  'group',
  'speciesId',
  'areaId',
  'classId',
  'tripDate',
  'drafts',
  'from',
  'to',
  'format',
  'precision',
  'purpose',
];

/** The value with one part of it, found by following `picks`, replaced. */
function spoil(value: any, picks: number[], replacement: unknown): any {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (picks.length === 0 || keys.length === 0) return replacement;
  const key = keys[picks[0]! % keys.length]!;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: spoil(value[key], picks.slice(1), replacement) });
}

function expectNoFault({ status, body }: Answer) {
  expect(status, server.printed.at(-1)).toBeLessThan(500);
  if (status >= 400)
    expect(body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
}

let server: TestServer;
let cast: Cast;
beforeAll(async () => {
  server = await startServer({ env: { WEB_DIR } });
  cast = await makeCast(server);
});
afterAll(() => server.close());

describe('wrong types, huge values and odd text get no 5xx', () => {
  const spoiling = fc.record({
    part: fc.constantFrom('body', 'body', 'body', 'query', 'path'),
    picks: fc.array(fc.nat(), { maxLength: 5 }),
    key: fc.constantFrom(...QUERY_KEYS),
    text: oddText,
    value: oddValue,
  });

  test.each(Object.entries(ROUTE_TABLE))('%s', async (route, { may, call }) => {
    const [method, pattern] = route.split(' ') as [string, string];
    const ownCast = await makeCast(server);
    const client = ownCast[may.at(-1)!];
    const valid = await call(ownCast);

    const property = fc.asyncProperty(spoiling, async ({ part, picks, key, text, value }) => {
      const escaped = encodeURIComponent(text.toWellFormed());
      let { url, body } = valid;
      let headers = {};
      if (part === 'path' && /[:*]/.test(pattern)) url = pattern.replace(/:\w+|\*/g, escaped);
      else if (part !== 'body' || method === 'GET') url = `${url.split('?')[0]}?${key}=${escaped}`;
      else if (body instanceof FormData && picks.length > 0)
        body = formWith(text, text.slice(0, 99));
      else {
        const edits = body?.edits && { edits: [randomUUID()] };
        if (edits) url = url.replace(/[^/]+$/, randomUUID());
        body = JSON.stringify(spoil({ ...body, ...edits }, picks, value));
        headers = { 'content-type': 'application/json' };
      }
      const answer = await client.send(method, url, body, headers);
      // The public page refuses with a page, since people read it.
      if (route === 'GET /students') expect(answer.status).toBeLessThan(500);
      else expectNoFault(answer);
    });
    // These take no body to spoil, and each call reads the whole starter guide.
    const numRuns = pattern.startsWith('/imports/starter') ? 1 : RUNS;
    await fc.assert(property, { seed: SEED, numRuns });
  });
});

describe('a request that cannot be read gets a message that names the cause', () => {
  const json = { 'content-type': 'application/json' };
  const multipart = { 'content-type': 'multipart/form-data; boundary=b' };
  const cutOff = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';

  test.each([
    ['an unknown route', 'GET', '/nowhere', undefined, {}, 404, /nothing at this address/],
    ['a bad escape', 'GET', '/species/%zz', undefined, {}, 400, /not a valid URL/],
    ['an id that is no UUID', 'GET', '/species/7', undefined, {}, 400, /must be a UUID/],
    ['a very long id', 'GET', `/species/${'7'.repeat(500)}`, undefined, {}, 414, /too long/],
    ['bad JSON', 'PATCH', '/me', '{"a":', json, 400, /not valid JSON/],
    ['no body', 'PATCH', '/me', '', json, 400, /JSON object/],
    ['a list for a body', 'PATCH', '/me', '[]', json, 400, /JSON object/],
    [
      'another type of body',
      'PATCH',
      '/me',
      'a',
      { 'content-type': 'image/png' },
      415,
      /Content-Type/,
    ],
    ['a huge body', 'PATCH', '/me', `"${'a'.repeat(2e6)}"`, json, 413, /at most 1 MB/],
    [
      'a DELETE without edits',
      'DELETE',
      `/trips/${randomUUID()}`,
      undefined,
      {},
      400,
      /edits is needed/,
    ],
    ['an upload that is no form', 'POST', '/media', '{}', json, 400, /multipart/],
    ['an upload that is cut off', 'POST', '/media', cutOff, multipart, 400, /whole file/],
  ])('%s', async (_name, method, url, body, headers, status, message) => {
    const answer = await cast.owner.send(method, url, body, headers);
    expect(answer).toMatchObject({ status, body: { message: expect.stringMatching(message) } });
  });

  test('a shape with a million bad points', async () => {
    const rangePolygon = { type: 'Polygon', coordinates: [Array(1_000_000).fill(0)] };
    const answer = await cast.reviewer.trySave('species', speciesFields({ rangePolygon }));
    expect(answer).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(/position|points/) },
    });
  });

  test('a list of 400,000 bad edits', async () => {
    const answer = await cast.owner.put(`/trips/${randomUUID()}`, {
      edits: Array(400_000).fill(0),
    });
    expect(answer.status).toBe(400);
  });

  test('an address too long for HTTP, though the longest list of edits fits', async () => {
    const base = `${await server.listen()}/trips/${randomUUID()}?edits=`;
    const request = {
      method: 'DELETE',
      headers: { authorization: `Bearer ${cast.teacher.token}` },
    };
    const edits = Array.from({ length: 2000 }, () => randomUUID()).join('%2C');
    expect((await fetch(base + edits, request)).status).toBe(200);
    expect(await (await fetch(base + edits + edits, request)).json()).toMatchObject({
      code: 'too_large',
    });
  });
});
