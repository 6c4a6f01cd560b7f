import type { Role } from '@field-guide/core';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const users = sqliteTable(
  'users',
  {
    id: text().primaryKey(),
    email: text().unique(),
    displayName: text().notNull(),
    role: text().$type<Role>().notNull(),
    classId: text(),
    createdAt: text().notNull(),
    /** A reviewer knows this teacher. */
    confirmed: integer({ mode: 'boolean' }).notNull().default(false),
    nameAllowed: integer({ mode: 'boolean' }).notNull().default(false),
    cardCheck: text(),
  },
  (table) => [index('users_by_class').on(table.classId)],
);

const userId = () =>
  text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** Every class that a student was ever in. */
export const memberships = sqliteTable(
  'memberships',
  { userId: userId(), classId: text().notNull(), leftAt: text() },
  (table) => [primaryKey({ columns: [table.userId, table.classId] })],
);

export const tokens = sqliteTable(
  'tokens',
  { hash: text().primaryKey(), userId: userId(), lastUsedAt: integer().notNull() },
  (table) => [index('tokens_by_user').on(table.userId)],
);

/** One row for each student who has no address. */
export const cards = sqliteTable('cards', {
  userId: userId().primaryKey(),
  /** Null once a restore has ended the card. */
  hash: text().unique(),
  /** The request that added the student, by which a repeat of it is known. */
  request: text(),
  hasSignedIn: integer({ mode: 'boolean' }).notNull(),
});

/** One row for each e-mail that was sent. */
export const signInCodes = sqliteTable(
  'sign_in_codes',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    email: text().notNull(),
    hash: text().notNull(),
    longHash: text().notNull(),
    sentAt: integer().notNull(),
    wrongTries: integer().notNull(),
  },
  (table) => [index('sign_in_codes_by_address').on(table.email)],
);

/** What counts against an address's limits. It is stored so that a restart resets nothing. */
export const attempts = sqliteTable(
  'attempts',
  {
    email: text().notNull(),
    kind: text().$type<'wrongGuess' | 'wrongClassCode'>().notNull(),
    at: integer().notNull(),
  },
  (table) => [index('attempts_by_address').on(table.email, table.kind, table.at)],
);
