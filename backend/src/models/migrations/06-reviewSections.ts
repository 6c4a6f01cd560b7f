import type { Step } from './step';

/** Indexes which sightings are kept off the page, and which are reviewed as sensitive. */
export const reviewSections: Step = (client) => {
  client.exec(`
    alter table sightings add column off_page integer not null default false;
    alter table sightings add column sensitive integer not null default false;
    create index sightings_by_sensitivity on sightings (sensitive, state, observed_at, id);
  `);
};
