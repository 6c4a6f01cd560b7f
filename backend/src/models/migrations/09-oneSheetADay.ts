import { randomUUID } from 'node:crypto';

import { rewriteBodies, type Body, type Step } from './step';

type Tallies = Record<string, number>;

function mergeSheets(kept: Body, twin: Body): Body {
  const tallies = { ...(kept.tallies as Tallies) };
  for (const [speciesId, tally] of Object.entries(twin.tallies as Tallies)) {
    tallies[speciesId] = Math.max(tallies[speciesId] ?? 0, tally);
  }
  return { ...kept, areaId: kept.areaId ?? twin.areaId, tallies };
}

function mergeLists(kept: Body, twin: Body): Body {
  return { ...kept, found: [...new Set([kept.found, twin.found].flat())] };
}

const KINDS = [
  { kind: 'counts', field: 'tripDate', merge: mergeSheets },
  { kind: 'scavenger-lists', field: 'activityId', merge: mergeLists },
];

const nextEdits = ({ edits }: Body) => [...(edits as string[]), randomUUID()];

/** Merges each person's sheets of one class and day, and lists of one hunt, into the oldest. */
export const oneSheetADay: Step = (client) => {
  const findTwins = client.prepare<[string, string], string>(`
    select json_group_array(json(body) order by body ->> 'createdAt', id) from records
    where kind = ? and not deleted group by owner_id, class_id, body ->> ? having count(*) > 1`);

  for (const { kind, field, merge } of KINDS) {
    const rewritten = new Map<unknown, Body>();
    for (const group of findTwins.pluck().all(kind, field)) {
      const [oldest, ...twins] = JSON.parse(group) as [Body, ...Body[]];
      rewritten.set(oldest.id, { ...twins.reduce(merge, oldest), edits: nextEdits(oldest) });
      for (const twin of twins) {
        rewritten.set(twin.id, { id: twin.id, edits: nextEdits(twin), deleted: true });
      }
    }
    rewriteBodies(client, 'records', kind, (body) => rewritten.get(body.id) ?? body);
    client
      .prepare(`update records set deleted = 1 where kind = ? and body ->> 'deleted'`)
      .run(kind);
  }
};
