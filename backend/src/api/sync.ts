import { devicesApi } from '@field-guide/core/api/devices';

import { readSyncPage } from '../services/records/sync';
import type { Routes } from './serve';

export const syncRoutes: Routes = ({ serve }, context) => {
  serve(devicesApi.sync, ({ user, query }) => readSyncPage(context, user, query.after));
};
