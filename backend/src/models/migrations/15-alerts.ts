import type { Step } from './step';

/** Keeps what staff did about a report, and which alerts were mailed. */
export const alerts: Step = (client) =>
  client.exec(`
    CREATE TABLE follow_ups (
      sighting_id text PRIMARY KEY NOT NULL REFERENCES records (id) ON DELETE CASCADE,
      note text NOT NULL,
      followed_up integer NOT NULL,
      revision integer NOT NULL
    );
    CREATE TABLE mailed_alerts (
      sighting_id text PRIMARY KEY NOT NULL REFERENCES records (id) ON DELETE CASCADE
    );
  `);
