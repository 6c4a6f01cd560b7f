import { useRecords, type RecordView } from '~/hooks/device';

export type Standing = 'approved' | 'waiting';
type MyAnimals = ReadonlyMap<string, Standing>;

/** Every row of the guide asks, so the answer is kept for as long as the sightings are. */
const answers = new WeakMap<RecordView<'sightings'>[], MyAnimals>();

function animalsIn(views: RecordView<'sightings'>[]): MyAnimals {
  const known = answers.get(views);
  if (known) return known;
  const animals = new Map<string, Standing>();
  for (const { record } of views) {
    const { speciesId, state } = record;
    if (!speciesId) continue;
    if (state === 'approved') animals.set(speciesId, 'approved');
    if (state === 'submitted' && !animals.has(speciesId)) animals.set(speciesId, 'waiting');
  }
  answers.set(views, animals);
  return animals;
}

/** By species id. A report counts once it is submitted, so that a tick comes with no signal. */
export const useMyAnimals = () => animalsIn(useRecords('sightings'));
