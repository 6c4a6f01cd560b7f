import type { User } from '@field-guide/core';
import { resultsOf } from '@field-guide/core/results/model';
import type { ResultFilters, Results } from '@field-guide/core/schemas/results';

import type { Context } from '../../../context';
import type { Db } from '../../../models/database';
import { allAreas, allSpeciesFacts } from '../../sources/content';
import { countReports } from './months';
import { countWaiting } from './reports';
import { scopeOf } from './scope';
import { countTrips } from './trips';

export const readableAreas = (db: Db, user: User) =>
  allAreas(db).filter(({ published }) => published || user.role === 'reviewer');

export function readResults(context: Context, user: User, filters: ResultFilters): Results {
  const { db, settings } = context;
  const scope = scopeOf(db, user, filters);
  return resultsOf({
    ...countReports(db, scope),
    ...countTrips(context, scope),
    waiting: countWaiting(db, scope),
    species: new Map(allSpeciesFacts(db).map((species) => [species.id, species])),
    areaNames: new Map(readableAreas(db, user).map(({ id, name }) => [id, name])),
    // A teacher's map is shown to the class and sent home on paper.
    blursSensitive: user.role !== 'reviewer',
    serviceBox: settings.serviceBox,
  });
}
