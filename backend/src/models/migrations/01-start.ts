import type { Step } from './step';

export const start: Step = (client) =>
  client.exec(`
    CREATE TABLE attempts (
      email text NOT NULL,
      kind text NOT NULL,
      at integer NOT NULL
    );
    CREATE INDEX attempts_by_address ON attempts (email,kind,at);
    CREATE TABLE memberships (
      user_id text NOT NULL,
      class_id text NOT NULL,
      PRIMARY KEY(user_id, class_id),
      FOREIGN KEY (user_id) REFERENCES users(id) ON UPDATE no action ON DELETE cascade
    );
    CREATE TABLE sign_in_codes (
      email text PRIMARY KEY NOT NULL,
      hash text NOT NULL,
      expires_at integer NOT NULL,
      wrong_tries integer NOT NULL
    );
    CREATE TABLE tokens (
      hash text PRIMARY KEY NOT NULL,
      user_id text NOT NULL,
      last_used_at integer NOT NULL,
      FOREIGN KEY (user_id) REFERENCES users(id) ON UPDATE no action ON DELETE cascade
    );
    CREATE INDEX tokens_by_user ON tokens (user_id);
    CREATE TABLE users (
      id text PRIMARY KEY NOT NULL,
      email text NOT NULL,
      display_name text NOT NULL,
      role text NOT NULL,
      class_id text,
      created_at text NOT NULL
    );
    CREATE UNIQUE INDEX users_email_unique ON users (email);
    CREATE INDEX users_by_class ON users (class_id);
    CREATE TABLE content (
      id text PRIMARY KEY NOT NULL,
      kind text NOT NULL,
      parent_id text,
      deleted integer NOT NULL,
      visible integer NOT NULL,
      stale integer NOT NULL,
      body text NOT NULL
    );
    CREATE INDEX content_by_kind ON content (kind,id);
    CREATE INDEX content_by_parent ON content (parent_id);
    CREATE INDEX content_stale ON content (id) WHERE stale = 1;
    CREATE TABLE guide_entries (
      id text PRIMARY KEY NOT NULL,
      kind text NOT NULL,
      visible integer NOT NULL,
      seq integer NOT NULL,
      json text
    );
    CREATE INDEX guide_entries_by_change ON guide_entries (seq);
    CREATE TABLE guide_files (
      content_id text NOT NULL,
      part text NOT NULL,
      sha256 text NOT NULL,
      bytes integer NOT NULL,
      json text NOT NULL,
      PRIMARY KEY(content_id, part)
    );
    CREATE TABLE media (
      url text PRIMARY KEY NOT NULL,
      owner_id text,
      sha256 text NOT NULL,
      bytes integer NOT NULL,
      duration_sec real,
      thumbnail text,
      uploaded_at integer NOT NULL,
      released integer NOT NULL
    );
    CREATE INDEX media_by_owner ON media (owner_id);
    CREATE INDEX media_released ON media (url) WHERE released = 1;
    CREATE TABLE media_uses (
      url text NOT NULL,
      used_by text NOT NULL,
      PRIMARY KEY(url, used_by),
      FOREIGN KEY (url) REFERENCES media(url) ON UPDATE no action ON DELETE no action
    );
    CREATE INDEX media_uses_by_user ON media_uses (used_by);
    CREATE TABLE meta (
      key text PRIMARY KEY NOT NULL,
      value text NOT NULL
    );
    CREATE TABLE occurrence_blocks (
      id integer PRIMARY KEY AUTOINCREMENT NOT NULL,
      import_id text NOT NULL,
      species_id text NOT NULL,
      shard integer NOT NULL,
      records blob NOT NULL
    );
    CREATE INDEX occurrence_blocks_shard ON occurrence_blocks (species_id,shard);
    CREATE INDEX occurrence_blocks_import ON occurrence_blocks (import_id);
    CREATE TABLE occurrence_grids (
      species_id text PRIMARY KEY NOT NULL,
      service_box text NOT NULL,
      ordinary text NOT NULL,
      sensitive text NOT NULL
    );
    CREATE TABLE occurrence_imports (
      id text PRIMARY KEY NOT NULL,
      file_name text NOT NULL,
      imported_at text NOT NULL,
      report text NOT NULL
    );
    CREATE TABLE classes (
      id text PRIMARY KEY NOT NULL,
      teacher_id text NOT NULL,
      name text NOT NULL,
      join_code text NOT NULL
    );
    CREATE UNIQUE INDEX classes_joinCode_unique ON classes (join_code);
    CREATE INDEX classes_by_teacher ON classes (teacher_id);
    CREATE TABLE records (
      id text PRIMARY KEY NOT NULL,
      kind text NOT NULL,
      owner_id text NOT NULL,
      class_id text,
      seq integer NOT NULL,
      deleted integer NOT NULL,
      body text NOT NULL
    );
    CREATE INDEX records_by_owner ON records (owner_id,seq);
    CREATE INDEX records_by_class ON records (class_id,kind,seq);
    CREATE TABLE page_totals (
      species_id text PRIMARY KEY NOT NULL,
      lines integer NOT NULL,
      animals integer NOT NULL
    );
    CREATE TABLE sighting_tallies (
      species_id text NOT NULL,
      area_id text NOT NULL,
      west real NOT NULL,
      south real NOT NULL,
      sightings integer NOT NULL,
      PRIMARY KEY(species_id, area_id, west, south)
    );
    CREATE INDEX sighting_tallies_by_area ON sighting_tallies (area_id,species_id);
    CREATE TABLE sightings (
      id text PRIMARY KEY NOT NULL,
      user_id text NOT NULL,
      class_id text,
      species_id text,
      species_group text,
      area_id text,
      state text NOT NULL,
      observed_at text NOT NULL,
      count integer NOT NULL,
      lat real,
      lng real,
      public_consent integer NOT NULL,
      withdrawn_at text,
      byline text,
      page_date text
    );
    CREATE INDEX sightings_by_state ON sightings (state,observed_at,id);
    CREATE INDEX sightings_by_user ON sightings (user_id,state,observed_at,id);
    CREATE INDEX sightings_by_class ON sightings (class_id,state,observed_at,id);
    CREATE INDEX sightings_by_species ON sightings (species_id,state,observed_at,id);
    CREATE INDEX sightings_by_group ON sightings (species_group,state,observed_at,id);
    CREATE INDEX sightings_by_area ON sightings (area_id,state,observed_at,id);
    CREATE INDEX sightings_on_page ON sightings (page_date,id) WHERE page_date is not null;
    CREATE INDEX sightings_on_page_by_group ON sightings (species_group,page_date,id) WHERE page_date is not null;
  `);
