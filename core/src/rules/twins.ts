import type { AnyRecord, RecordKind, ScavengerList, SpeciesCount } from '../schemas/records';

// A person has one tally sheet for each class and day, and one list for each scavenger hunt.
// Two devices can each start or change it with no signal. Those versions are twins, and are merged.

export type Mergeable = SpeciesCount | ScavengerList;

export const MERGED_KINDS = ['counts', 'scavenger-lists'] as const;

export const isMergeable = (kind: RecordKind, _record: AnyRecord): _record is Mergeable =>
  MERGED_KINDS.some((each) => each === kind);

/** Equal for one person's twins. */
export function twinKey(record: Mergeable): string {
  return 'tallies' in record ? `${record.classId}/${record.tripDate}` : record.activityId;
}

/** Where both changed it, both counted the same animals, so the higher number stands. */
function mergeNumber(ours = 0, theirs = 0, before = 0): number {
  if (ours === before) return theirs;
  return theirs === before ? ours : Math.max(ours, theirs);
}

type Marks = Record<string, number>;

function marksOf(record: Mergeable): Marks {
  if ('tallies' in record) return record.tallies;
  return Object.fromEntries(record.found.map((item) => [item, 1]));
}

/** `kept` with the work of its twin. With the version that both began from, corrections hold too. */
export function mergeTwin<Twin extends Mergeable>(survivor: Twin, twin: Twin, before?: Twin): Twin {
  const ours = new Map(Object.entries(marksOf(survivor)));
  const theirs = new Map(Object.entries(marksOf(twin)));
  const earlier = new Map(Object.entries(before ? marksOf(before) : {}));
  const merged = [...new Set([...ours.keys(), ...theirs.keys()])].map(
    (name) => [name, mergeNumber(ours.get(name), theirs.get(name), earlier.get(name))] as const,
  );
  if ('tallies' in survivor && 'tallies' in twin) {
    const areaId = survivor.areaId ?? twin.areaId;
    const setAside = survivor.setAside || twin.setAside;
    return { ...survivor, areaId, setAside, tallies: Object.fromEntries(merged) };
  }
  return { ...survivor, found: merged.filter(([, ticks]) => ticks > 0).map(([name]) => name) };
}
