import { eq, sql } from 'drizzle-orm';

import { followUps } from '../../models/alerts';
import type { Db } from '../../models/database';
import { perDatabase, rowFinder, rowWriter } from '../../models/statements';

export const findFollowUp = rowFinder(followUps, followUps.sightingId);
export const storeFollowUp = rowWriter(followUps, [followUps.sightingId]);

const removal = perDatabase((db) =>
  db
    .delete(followUps)
    .where(eq(followUps.sightingId, sql.placeholder('sightingId')))
    .prepare(),
);

export const forgetFollowUp = (db: Db, sightingId: string) => void removal(db).run({ sightingId });
