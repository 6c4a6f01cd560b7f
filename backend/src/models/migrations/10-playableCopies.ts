import type { Step } from './step';

/** The running server makes the copies, as they take too long to hold up a start. */
export const playableCopies: Step = (client) =>
  client.exec(`
    ALTER TABLE media ADD playable text;
    CREATE INDEX media_recordings ON media (sha256) WHERE duration_sec IS NOT NULL;
  `);
