import type { Step } from './step';

/** Moves each fact into a source table, and all that is derived out of them. */
export const sourcesApart: Step = (client) =>
  client.exec(`
    ALTER TABLE records ADD approval text;
    UPDATE records SET approval = json_object('byline', json(sightings.byline))
      FROM sightings
      WHERE sightings.id = records.id AND sightings.state = 'approved';

    DROP INDEX content_stale;
    ALTER TABLE content DROP stale;
    ALTER TABLE content DROP visible;
    CREATE TABLE stale_entries (id text PRIMARY KEY NOT NULL);

    CREATE TABLE content_shapes (
      content_id text PRIMARY KEY NOT NULL,
      sha256 text NOT NULL,
      bytes integer NOT NULL,
      json text NOT NULL
    );
    INSERT INTO content_shapes
      SELECT content_id, sha256, bytes, json FROM guide_files WHERE part = 'shape';
    DROP TABLE guide_files;
    CREATE TABLE density_files (
      content_id text PRIMARY KEY NOT NULL,
      sha256 text NOT NULL,
      bytes integer NOT NULL,
      json text NOT NULL
    );

    ALTER TABLE occurrence_grids DROP service_box;

    DROP INDEX sighting_tallies_by_area;
    ALTER TABLE sighting_tallies RENAME TO sighting_cells;
    CREATE INDEX sighting_cells_by_area ON sighting_cells (area_id, species_id);
  `);
