import { expectOk, startServer } from '../../backend/test/harness';
import { confirm } from '../../backend/test/quotas';
import type { News } from './syncedClaim';

export const UNLISTED = 'Bullfrog';

export type World = Awaited<ReturnType<typeof startWorld>>;

/** The server, the staff and the guide, which last from one random history to the next. */
export async function startWorld() {
  const server = await startServer();
  await server.listen();
  const school = await server.school();
  const { reviewer } = school;
  // Each history has a class of its own, which is more than a new teacher may have.
  await confirm(reviewer, school.teacher);
  const species: News['species'] = await reviewer.addSpecies({ description: 'Edition 1' });
  /** Each frog but the newest has been merged into the next. */
  const frogIds: string[] = [];

  /** Makes the unlisted animal a species, and merges the last such species into it. */
  async function regroup() {
    const { id } = await reviewer.addSpecies({ commonName: 'Frog', scientificName: 'Rana una' });
    expectOk(await reviewer.post(`/species/${id}/adopt`, { taxonName: UNLISTED }));
    const last = frogIds.at(-1);
    if (last) expectOk(await reviewer.post(`/species/${last}/merge`, { intoId: id }));
    frogIds.push(id);
  }

  const classSightings = () => reviewer.listAll(`/sightings?classId=${school.schoolClass.id}`);

  return { server, school, species, frogIds, regroup, classSightings };
}
