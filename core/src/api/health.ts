import { healthSchema } from '../schemas/envelopes';
import { declareRoutes } from './route';

export const healthApi = declareRoutes('server', {
  check: {
    method: 'GET',
    path: '/health',
    summary: 'Check the server',
    access: 'anyone',
    answer: healthSchema,
  },
});
