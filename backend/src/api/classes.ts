import { classesApi } from '@field-guide/core/api/classes';
import { DONE } from '@field-guide/core/api/route';

import { listRoster, removePupil, renewJoinCode } from '../services/school/roster';
import type { Routes } from './serve';

export const classRoutes: Routes = ({ serve }, context) => {
  serve(classesApi.roster, ({ user, params, query }) =>
    listRoster(context.db, params.id, user, query.after),
  );
  serve(classesApi.removeStudent, ({ user, params }) => {
    removePupil(context, params.id, user, params.userId);
    return DONE;
  });
  serve(classesApi.renewJoinCode, ({ user, params }) => renewJoinCode(context, params.id, user));
};
