import type { Step } from './step';

const BYTES_BEFORE = 16;
const BYTES_AFTER = 19;

/** The added bytes are a year and a month, and zero stands for unknown. */
function withUnknownDates(block: Buffer): Buffer {
  const count = block.length / BYTES_BEFORE;
  const wider = Buffer.alloc(count * BYTES_AFTER);
  for (let index = 0; index < count; index++) {
    block.copy(wider, index * BYTES_AFTER, index * BYTES_BEFORE, (index + 1) * BYTES_BEFORE);
  }
  return wider;
}

export const recordMonths: Step = (client) => {
  client.function('with_unknown_dates', (block) => withUnknownDates(block as Buffer));
  client.exec(`
    UPDATE occurrence_blocks SET records = with_unknown_dates(records);
    UPDATE occurrence_imports
      SET report = json_set(report, '$.withoutMonth', report ->> 'used', '$.monthsFilled', 0);

    ALTER TABLE sightings ADD month integer NOT NULL DEFAULT 0;
    ALTER TABLE sightings ADD place_withheld integer NOT NULL DEFAULT false;
    DROP TABLE sighting_cells;
    CREATE TABLE sighting_cells (
      species_id text NOT NULL,
      area_id text NOT NULL,
      west real NOT NULL,
      south real NOT NULL,
      month integer NOT NULL,
      place_withheld integer NOT NULL,
      sightings integer NOT NULL,
      PRIMARY KEY (species_id, area_id, west, south, month, place_withheld)
    );
    CREATE INDEX sighting_cells_by_area ON sighting_cells (area_id, species_id);
  `);
};
