import type { SpeciesCount, Trip } from '../schemas/records';

/** A trip runs all through its day unless it is ended, so one planned ahead needs no signal. */
export function isRunning(trip: Pick<Trip, 'date' | 'endedAt'>, today: string): boolean {
  return trip.date === today && trip.endedAt === null;
}

export interface SpeciesTotal {
  speciesId: string;
  total: number;
  /** A class mostly counts the same animals, so this is the better guess at how many there were. */
  highest: number;
}

/** Adds up tally sheets, the most counted species first. */
export function totalCounts(counts: Pick<SpeciesCount, 'tallies'>[]): SpeciesTotal[] {
  const totals = new Map<string, SpeciesTotal>();
  for (const [speciesId, tally] of counts.flatMap((count) => Object.entries(count.tallies))) {
    if (tally === 0) continue;
    const { total = 0, highest = 0 } = totals.get(speciesId) ?? {};
    totals.set(speciesId, { speciesId, total: total + tally, highest: Math.max(highest, tally) });
  }
  return [...totals.values()].sort((a, b) => b.total - a.total);
}
