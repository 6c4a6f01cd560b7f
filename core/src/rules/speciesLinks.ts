import { LIMITS } from '../limits';
import type { JournalEntry, Sighting, SpeciesCount } from '../schemas/records';

type Links = Partial<
  Pick<Sighting, 'speciesId' | 'reportedSpeciesId'> &
    Pick<SpeciesCount, 'tallies'> &
    Pick<JournalEntry, 'speciesIds'>
>;

type PresentId = (speciesId: string) => string;

function joinedTallies(tallies: SpeciesCount['tallies'], presentId: PresentId) {
  const joined: SpeciesCount['tallies'] = {};
  for (const [speciesId, count] of Object.entries(tallies)) {
    const id = presentId(speciesId);
    joined[id] = Math.min((joined[id] ?? 0) + count, LIMITS.tallyMax);
  }
  return joined;
}

/** A record of any kind, with each merged species that it names replaced by the one that was kept. */
export function withPresentSpecies<Body extends object>(body: Body, presentId: PresentId): Body {
  const { speciesId, reportedSpeciesId, tallies, speciesIds } = body as Links;
  return {
    ...body,
    ...(speciesId && { speciesId: presentId(speciesId) }),
    ...(reportedSpeciesId && { reportedSpeciesId: presentId(reportedSpeciesId) }),
    ...(tallies && { tallies: joinedTallies(tallies, presentId) }),
    ...(speciesIds && { speciesIds: [...new Set(speciesIds.map(presentId))] }),
  };
}
