import { rewriteBodies, type Body, type Step } from './step';

interface Names {
  firstName: string | null;
  className: string | null;
}

const MONTH_ONLY = { day: false, point: false, areaId: null, firstName: null, className: null };

/** Takes each shared sighting's author to have agreed to what its line shows now, and no more. */
export const agreedLines: Step = (client) => {
  client.exec('ALTER TABLE sightings ADD agreed_line text');

  function finder(query: string) {
    const statement = client.prepare<[unknown], string | null>(query).pluck();
    return (id: unknown) => statement.get(id) ?? null;
  }
  const findHidden = finder(`
    select id from content where id = ? and not deleted
      and (body ->> 'sensitiveLocation' or not body ->> 'published')`);
  const findPublished = finder(`select id from content where id = ? and body ->> 'published'`);
  const findByline = finder(`select approval ->> 'byline' from records where id = ?`);
  const findUserName = finder('select display_name from users where id = ?');
  const findClassName = finder(`select body ->> 'name' from records where id = ?`);

  function namesOf({ id, userId, classId }: Body): Names {
    const [firstWord = '', ...otherWords] = (findUserName(userId) ?? '').split(/\s+/);
    const byline = findByline(id);
    if (!byline) return { firstName: firstWord || null, className: findClassName(classId) };
    const { firstName, className } = JSON.parse(byline) as Names;
    // The first word of a longer name may be the surname.
    const wasGuessed = firstName === firstWord && otherWords.length > 0;
    return { firstName: wasGuessed ? null : firstName || null, className };
  }

  function lineOf(sighting: Body) {
    if (findHidden(sighting.speciesId)) return MONTH_ONLY;
    const areaId = findPublished(sighting.areaId);
    return { day: true, point: !areaId, areaId, ...namesOf(sighting) };
  }

  rewriteBodies(client, 'records', 'sightings', (sighting) => {
    const isShared = sighting.publicConsent && sighting.state !== 'draft';
    return { ...sighting, agreedLine: isShared ? lineOf(sighting) : null };
  });
};
