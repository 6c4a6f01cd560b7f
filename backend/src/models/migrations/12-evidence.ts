import type { Step } from './step';

/** Indexes what each sighting found, since a nest, a den or eggs withholds its place. */
export const evidence: Step = (client) => {
  client.exec(`
    ALTER TABLE sightings ADD evidence text NOT NULL DEFAULT '[]';
    ALTER TABLE sightings ADD key_answers text NOT NULL DEFAULT '[]';
  `);
};
