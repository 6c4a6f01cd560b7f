import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { expectRebuildToChangeNothing } from '../../backend/test/derived';
import { detailsOf, History, step } from './history';
import { startWorld } from './world';

const HISTORIES = Number(process.env.HISTORIES ?? 60);
const SEED = Number(process.env.SEED ?? 1);

async function check(history: History) {
  const { school, frogIds, classSightings } = history.world;
  const sessions = await history.end();
  const onServer = (await classSightings()).map(
    ({ byline, sensitive, unconfirmed, ...record }) => record,
  );
  const failed = sessions.flatMap(({ waiting }) => waiting);
  const standing = [
    ...onServer,
    ...failed.filter(({ deleting }) => !deleting).map((view) => view.unsentVersion ?? view.record),
  ];

  for (const note of history.saves.keys()) {
    const isAccountedFor =
      history.givenUp.has(note) || standing.some((record) => record.note === note);
    expect(isAccountedFor, 'an edit was lost in silence').toBe(true);
  }
  expect(new Set(onServer.map(({ note }) => note)).size, 'a record was doubled').toBe(
    onServer.length,
  );
  for (const { id, note, userId, photoUrls, evidence, ...rest } of onServer) {
    expect({ note, ...rest }).toMatchObject({ ...detailsOf(note), group: 'bird' });
    expect([null, frogIds.at(-1)], 'a merged species is still named').toContain(rest.speciesId);
    expect(rest.reviewNote).toBe(rest.state === 'approved' ? `About ${note}` : null);
    expect(history.saves.get(note)).toMatchObject({
      evidence,
      userId,
      ...(!history.rescued.has(id) && { photos: photoUrls.length }),
    });
    if (history.approved.has(id))
      expect(note, 'an approved sighting changed').toBe(history.approved.get(id));
    if (history.deleted.has(id))
      expect(
        failed.map(({ record }) => record.id),
        'a delete was dropped',
      ).toContain(id);
    for (const url of photoUrls) expect((await school.reviewer.get(url)).status).toBe(200);
  }
  for (const id of history.approved.keys())
    expect(onServer.find((each) => each.id === id)?.state).toBe('approved');

  for (const { user, pending, records } of sessions) {
    expect(pending).toBe(0);
    const hasFailed = (id: string) =>
      records.sightings.some(({ record, sync }) => record.id === id && sync === 'failed');
    const withoutFailed = (all: any[]) =>
      all.filter(({ id }) => !hasFailed(id)).sort((a, b) => a.id.localeCompare(b.id));
    expect(withoutFailed(records.sightings.map(({ record }) => record))).toEqual(
      withoutFailed(onServer.filter(({ userId }) => userId === user.id)),
    );
  }
}

test(
  `${HISTORIES} random histories keep "Synced" true, each record there once and no edit lost in silence`,
  { timeout: HISTORIES * 5000 },
  async () => {
    const world = await startWorld();
    const { server, school } = world;
    onTestFinished(() => server.close());
    let played = 0;
    let claimsChecked = 0;
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 30 }),
      async (steps) => {
        // All the students here share one address, whose sign-ins are counted until a restart.
        if (++played % 100 === 0) await server.restart();
        school.schoolClass = await school.teacher.addClass();
        const history = new History(world);
        await history.begin();
        for (const each of steps) {
          await history.take(each);
          history.checkBadges();
        }
        await check(history);
        claimsChecked += history.claimsChecked;
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: HISTORIES, endOnFailure: true });
    expect(claimsChecked).toBeGreaterThan(HISTORIES);
    expectRebuildToChangeNothing(server.context);
  },
);
