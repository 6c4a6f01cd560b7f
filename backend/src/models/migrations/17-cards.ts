import type { Step } from './step';

/** Lets a student have a card in place of an address. */
export const cards: Step = (client) =>
  client.exec(`
    DROP INDEX users_email_unique;
    ALTER TABLE users RENAME COLUMN email TO required_email;
    ALTER TABLE users ADD email text;
    UPDATE users SET email = required_email;
    ALTER TABLE users DROP COLUMN required_email;
    CREATE UNIQUE INDEX users_email_unique ON users (email);
    ALTER TABLE users ADD name_allowed integer NOT NULL DEFAULT 0;
    ALTER TABLE users ADD card_check text;

    CREATE TABLE cards (
      user_id text PRIMARY KEY NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      hash text,
      request text,
      has_signed_in integer NOT NULL
    );
    CREATE UNIQUE INDEX cards_hash_unique ON cards (hash);
  `);
