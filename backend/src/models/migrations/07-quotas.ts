import type { Step } from './step';

/** Teachers who are already here are confirmed, so that the upgrade cuts no class off. */
export const quotas: Step = (client) =>
  client.exec(`
    ALTER TABLE users ADD confirmed integer NOT NULL DEFAULT 0;
    UPDATE users SET confirmed = 1 WHERE role = 'teacher';

    CREATE TABLE usage (
      user_id text PRIMARY KEY NOT NULL,
      teacher_id text NOT NULL,
      confirmed integer NOT NULL,
      bytes integer NOT NULL,
      records integer NOT NULL,
      classes integer NOT NULL
    ) WITHOUT ROWID;
    CREATE INDEX usage_by_teacher ON usage (teacher_id);
    CREATE TABLE usage_totals (
      teacher_id text PRIMARY KEY NOT NULL,
      bytes integer NOT NULL,
      records integer NOT NULL,
      classes integer NOT NULL
    ) WITHOUT ROWID;

    ALTER TABLE records ADD arrival integer NOT NULL DEFAULT 0;
    UPDATE records SET arrival = seq WHERE body ->> 'state' = 'submitted';
    ALTER TABLE sightings ADD arrival integer NOT NULL DEFAULT 0;
    CREATE INDEX sightings_by_arrival ON sightings (sensitive, arrival, id) WHERE state = 'submitted';

    DELETE FROM records WHERE deleted AND owner_id NOT IN (SELECT id FROM users)
      AND id NOT IN (SELECT class_id FROM memberships);
    UPDATE records SET body = json_set(body, '$.edits', json_array(body ->> '$.edits[#-1]'))
      WHERE deleted AND owner_id NOT IN (SELECT id FROM users);
  `);
