import type { ContentContext, MediaAsset } from '@field-guide/core';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { sightings } from '../../models/derived';
import { isReportSound } from '../media/reportSounds';
import { findMedia, usersOf } from '../media/uses';
import { childrenOf, findArea, findContentRow, findSpeciesFacts } from '../sources/content';

/** Answers what core's content rules ask, from the database. */
export function contentContextOf(context: Context): ContentContext {
  const { db } = context;
  return {
    now: context.now(),
    serviceBox: context.settings.serviceBox,
    groupOf: (speciesId) => findSpeciesFacts(db, speciesId)?.group,
    mediaOf: (speciesId) =>
      childrenOf(db, speciesId)
        .filter((child) => child.kind === 'media-assets')
        .map((child) => child.body as MediaAsset),
    hasSightings: (speciesId) =>
      Boolean(db.select().from(sightings).where(eq(sightings.speciesId, speciesId)).get()),
    hasArea: (areaId) => findArea(db, areaId) !== null,
    findFile(url) {
      const file = findMedia(db, url);
      if (!file || isReportSound(file)) return undefined;
      return {
        ownerId: file.ownerId,
        durationSec: file.durationSec,
        hasThumbnail: file.thumbnail !== null,
        isInGuide: usersOf(db, url).some((id) => findContentRow(db, id)),
      };
    },
  };
}
