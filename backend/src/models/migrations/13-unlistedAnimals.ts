import type { Step } from './step';

/** Indexes the names that reviewers give to animals which are not in the guide. */
export const unlistedAnimals: Step = (client) => {
  client.exec(`
    alter table sightings add column taxon_name text;
    create index sightings_unlisted on sightings (taxon_name) where taxon_name is not null;
  `);
};
