import { classesApi } from '@field-guide/core/api/classes';
import { DONE } from '@field-guide/core/api/route';
import { sheetsApi } from '@field-guide/core/api/sheets';

import { listRoster, removePupil, renewJoinCode } from '../services/school/roster';
import { listCountDays, listSheets, setSheetAside } from '../services/school/sheets';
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
  serve(sheetsApi.days, ({ user, params, query }) =>
    listCountDays(context.db, params.id, user, query.after),
  );
  serve(sheetsApi.list, ({ user, params, query }) =>
    listSheets(context.db, params.id, user, query),
  );
  serve(sheetsApi.setAside, ({ user, params, body }) => {
    setSheetAside(context, params.id, user, body.setAside);
    return DONE;
  });
};
