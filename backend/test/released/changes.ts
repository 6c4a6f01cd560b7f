import { expect } from 'vitest';

// How today's answers differ from a release's, as the changelog announces.

const startingWith = (items: unknown[]) => expect.objectContaining({ ...items });

const withRecordNumber = ({ occurrenceID, habitat, ...row }) => ({
  ...row,
  occurrenceRemarks: expect.stringContaining(habitat.replace(/^'/, '')),
  recordNumber: occurrenceID.replace('urn:uuid:', ''),
});

function withWiderUncertainty({ properties, ...feature }) {
  const coordinateUncertaintyInMeters = properties.coordinateUncertaintyInMeters + 787;
  return { ...feature, properties: { ...properties, coordinateUncertaintyInMeters } };
}

/** A square may have gained its months, as a fifth item. */
function withRoomForMonths(species) {
  if (!species.densityFile) return species;
  const cells = species.densityFile.cells.map(startingWith);
  return { ...species, densityFile: { cells } };
}

function changedSinceFirst(path: string, then) {
  switch (path) {
    case '/exports/sightings?precision=exact':
      return then.map(withRecordNumber);
    case '/exports/sightings?format=geojson':
      return { ...then, features: then.features.map(withWiderUncertainty) };
    case '/guide': {
      const species = then.changed.species.map(withRoomForMonths);
      return { ...then, changed: { ...then.changed, species } };
    }
    default:
      return then;
  }
}

const CHANGES_SINCE = { '0.1.0': changedSinceFirst };

export const asToday = (version: string, path: string, then) =>
  CHANGES_SINCE[version]?.(path, then) ?? then;
