import type { Step } from './step';

/** Takes a species' protection out of its sightings' rows, and indexes the queue by species. */
export const protectionOnRead: Step = (client) =>
  client.exec(`
    DELETE FROM sightings;
    ALTER TABLE sightings RENAME COLUMN sensitive TO sensitive_itself;
    ALTER TABLE result_reports RENAME COLUMN sensitive TO sensitive_itself;

    DROP INDEX sightings_on_page;
    DROP INDEX sightings_on_page_by_group;
    CREATE INDEX sightings_on_page ON sightings (page_date, id, species_id)
      WHERE page_date IS NOT NULL;
    CREATE INDEX sightings_on_page_by_group ON sightings (species_group, page_date, id, species_id)
      WHERE page_date IS NOT NULL;
    CREATE INDEX sightings_waiting_by_species ON sightings (species_id, arrival, id, sensitive_itself)
      WHERE state = 'submitted';
  `);
