import type { Step } from './step';

/** Remembers what was taken back: content from the guide, and students from a class. */
export const rememberWithdrawals: Step = (client) =>
  client.exec(`
    CREATE TABLE withdrawals (key text PRIMARY KEY NOT NULL);
    INSERT INTO withdrawals
      SELECT id || ' published' FROM guide_entries
      WHERE kind IN ('species', 'areas') AND seq > 0 AND NOT visible AND json IS NOT NULL;

    -- Nobody knows when they left, and work from before then may still be on its way.
    ALTER TABLE memberships ADD left_at text;
    UPDATE memberships SET left_at = strftime('%Y-%m-%dT%H:%M:%fZ')
      WHERE class_id IS NOT (SELECT class_id FROM users WHERE id = user_id);
  `);
