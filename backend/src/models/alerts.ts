import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { records } from './records';

const sightingId = () =>
  text()
    .primaryKey()
    .references(() => records.id, { onDelete: 'cascade' });

/** Apart from `records`, so that nothing which sends a sighting can send these with it. */
export const followUps = sqliteTable('follow_ups', {
  sightingId: sightingId(),
  note: text().notNull(),
  followedUp: integer({ mode: 'boolean' }).notNull(),
  revision: integer().notNull(),
});

/** The sightings that reviewers have had an e-mail about. */
export const mailedAlerts = sqliteTable('mailed_alerts', { sightingId: sightingId() });
