import type { Step } from './step';

/** Keeps a row for each e-mail that was sent, with its long code. */
export const longCodes: Step = (client) =>
  client.exec(`
    ALTER TABLE sign_in_codes RENAME TO old_sign_in_codes;
    CREATE TABLE sign_in_codes (
      id integer PRIMARY KEY AUTOINCREMENT NOT NULL,
      email text NOT NULL,
      hash text NOT NULL,
      long_hash text NOT NULL,
      sent_at integer NOT NULL,
      wrong_tries integer NOT NULL
    );
    CREATE INDEX sign_in_codes_by_address ON sign_in_codes (email);
    INSERT INTO sign_in_codes (email, hash, long_hash, sent_at, wrong_tries)
      SELECT email, hash, '', expires_at - 600000, wrong_tries FROM old_sign_in_codes;
    DROP TABLE old_sign_in_codes;
    DELETE FROM attempts WHERE kind = 'codeSent';
  `);
