import { lineToAgree, type AgreedLine, type Sighting, type User } from '@field-guide/core';
import { withPermission } from '@field-guide/core/rules/cardHolders';

import type { Db } from '../../models/database';
import { findClass } from '../derived/classes';
import { findArea, findSpeciesFacts } from '../sources/content';

/** What the author's preview shows when their device is up to date. */
export function presentLineToAgree(db: Db, author: User, sighting: Sighting): AgreedLine {
  const schoolClass = sighting.classId ? findClass(db, sighting.classId) : undefined;
  return lineToAgree({
    sighting,
    species: findSpeciesFacts(db, sighting.speciesId),
    area: findArea(db, sighting.areaId),
    byline: withPermission(
      { firstName: author.displayName, className: schoolClass?.name ?? null },
      author,
    ),
  });
}
