import { rewriteBodies, type Step } from './step';

/** An area's clips played by position, then id, as "Salish, then English". */
export const placeNameLanguages: Step = (client) => {
  const findFirst = client
    .prepare<[unknown], string>(
      `select id from content where parent_id = ? and kind = 'media-assets' and not deleted
       order by body ->> 'position', id limit 1`,
    )
    .pluck();
  rewriteBodies(client, 'content', 'media-assets', (asset) => {
    if (asset.kind !== 'placeName') return asset;
    return { ...asset, language: findFirst.get(asset.areaId) === asset.id ? 'salish' : 'english' };
  });
};
