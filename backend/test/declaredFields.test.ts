import { randomUUID } from 'node:crypto';

import { studentPageApi } from '@field-guide/core/api/studentPage';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import * as z from 'zod';

import { serializerOf } from '../src/api/declaredFields';
import { expectOk, type Answer } from './harness';
import { useSchool } from './useSchool';

const school = useSchool();

const STRAY = 'not for sending';
const sent = (schema: z.ZodType, answer: unknown) => JSON.parse(serializerOf(schema)(answer));

test('a stored field that no route declares is in no answer', async () => {
  const { server, reviewer, teacher, student, schoolClass } = school;
  const species = await reviewer.addSpecies();
  const sighting = await student.addSighting({ speciesId: species.id });
  const deleted = await student.addSighting();
  expectOk(await student.remove('sightings', deleted));
  expectOk(await student.get('/guide'));

  const { db } = server.context;
  for (const [table, column] of [
    ['records', 'body'],
    ['content', 'body'],
    ['guide_entries', 'json'],
  ] as const) {
    const json = sql.identifier(column);
    const update = sql`update ${sql.identifier(table)} set ${json} = json_set(${json}, '$.stray', ${STRAY})`;
    expect(db.run(update).changes).toBeGreaterThan(0);
  }

  const expectOnlyDeclared = (answer: Answer, status: number, id: string) => {
    expect(answer.status).toBe(status);
    expect(answer.bytes.toString()).toContain(id);
    expect(answer.bytes.toString()).not.toContain(STRAY);
  };
  for (const [client, url, { id }] of [
    [student, `/sightings/${sighting.id}`, sighting],
    [teacher, '/sightings', sighting],
    [teacher, '/classes', schoolClass],
    [student, '/sync', sighting],
    [student, '/sync', deleted],
    [student, '/species', species],
    [student, `/species/${species.id}`, species],
    [student, '/guide', species],
    [reviewer, '/guide?drafts=true', species],
  ] as const) {
    expectOnlyDeclared(await client.get(url), 200, id);
  }
  expectOnlyDeclared(await student.put(`/sightings/${sighting.id}`, sighting), 200, sighting.id);
  expectOnlyDeclared(await student.remove('sightings', deleted), 200, deleted.id);

  const edits = [randomUUID()];
  const conflict = await student.trySave('sightings', { ...sighting, edits });
  expect([conflict.status, conflict.body.current]).toEqual([409, sighting]);
  expectOnlyDeclared(await reviewer.trySave('species', { ...species, edits }), 409, species.id);
  const byline = { firstName: 'Other', className: null };
  expectOnlyDeclared(await reviewer.review(sighting, 'approve', { byline }), 409, sighting.id);
});

test("the public feed holds only a line's own fields, whatever it is given", async () => {
  const { server, reviewer, student } = school;
  await reviewer.approve(await student.addSighting({ publicConsent: true }));
  const feed = expectOk(await server.nobody.get('/students.json'));
  expect(feed.items).toHaveLength(1);

  const tooMuch = {
    ...feed,
    items: [{ ...feed.items[0], lat: 47.123456, email: student.user.email }],
    totals: { ...feed.totals, stray: STRAY },
    sightingsByGroup: { ...feed.sightingsByGroup, stray: STRAY },
  };
  expect(sent(studentPageApi.feed.answer, tooMuch)).toEqual(feed);
});

test('stray fields are left out at any depth, and a schema that names none is refused', () => {
  const inner = z.object({ kept: z.number() });
  const schema = z.object({
    maybe: inner.nullable().default(null),
    pair: z.tuple([inner, z.string()]),
    byId: z.record(z.string(), inner),
  });
  const [given, kept] = [{ kept: 0, stray: STRAY }, { kept: 0 }];
  expect(sent(schema, { maybe: given, pair: [given, ''], byId: { a: given } })).toEqual({
    maybe: kept,
    pair: [kept, ''],
    byId: { a: kept },
  });

  expect(() => serializerOf(z.object({ all: z.unknown() }))).toThrow('must name its fields');
  expect(() => serializerOf(z.union([inner, schema]))).toThrow('needs a literal field');
});

test('the docs give each route its token and its answer from the declaration', async () => {
  const { paths } = expectOk(await school.server.nobody.get('/openapi.json'));
  expect(paths['/health'].get.security).toBeUndefined();
  expect(paths['/sync'].get.security).toEqual([{ token: [] }]);
  const answer = paths['/students.json'].get.responses[200].content['application/json'].schema;
  expect(Object.keys(answer.properties)).toContain('totals');
});
