import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { LIMITS, Refusal } from '@field-guide/core';
import Fastify, { type RouteOptions } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';

import { authRoutes } from './api/auth';
import { cardRoutes } from './api/cards';
import { classRoutes } from './api/classes';
import { serializerOf } from './api/declaredFields';
import { demoRoutes } from './api/demo';
import { guardDisk } from './api/diskGuard';
import { addDocs } from './api/docs';
import { answerBrokenRequest, errorHandler, unknownRoute } from './api/errors';
import { exportRoutes } from './api/exports';
import { guideRoutes } from './api/guide';
import { healthRoutes } from './api/health';
import { importRoutes } from './api/imports';
import { accountRoutes } from './api/me';
import { mediaRoutes } from './api/media';
import { namingRoutes } from './api/naming';
import { publishingRoutes } from './api/publishing';
import { contentRoutes, recordRoutes } from './api/resources';
import { resultRoutes } from './api/results';
import type { App } from './api/routing';
import { createServe, type Routes } from './api/serve';
import { sightingRoutes } from './api/sightings';
import { pausingRoutes, studentPageRoutes } from './api/studentPage';
import { syncRoutes } from './api/sync';
import { userRoutes } from './api/users';
import { webAppRoutes } from './api/webApp';
import type { Context } from './context';
import { followSettings } from './services/derived/rebuild';
import { finishLongWrites, startHousekeeping } from './startup/housekeeping';

const ROUTES: Routes[] = [
  healthRoutes,
  authRoutes,
  demoRoutes,
  studentPageRoutes,
  webAppRoutes,
  accountRoutes,
  guideRoutes,
  syncRoutes,
  mediaRoutes,
  contentRoutes,
  recordRoutes,
  sightingRoutes,
  classRoutes,
  cardRoutes,
  userRoutes,
  publishingRoutes,
  namingRoutes,
  importRoutes,
  exportRoutes,
  resultRoutes,
  pausingRoutes,
];

/** A DELETE carries all of a record's edits in its URL, each a UUID and an escaped comma. */
const HEADER_BYTES = LIMITS.editsPerRecord * 39 + 16_384;

function createServer(context: Context): App {
  const handleError = errorHandler(context);
  const app = Fastify({
    trustProxy: context.settings.trustProxy,
    http: { maxHeaderSize: HEADER_BYTES },
    // Long enough for the largest import on a slow link.
    requestTimeout: 30 * 60_000,
    // Requests that arrive during a stop are answered, as Fastify's own 503 is not in our form.
    return503OnClosing: false,
    frameworkErrors: handleError,
    clientErrorHandler: answerBrokenRequest,
  }).withTypeProvider<ZodTypeProvider>();
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(unknownRoute);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler<ZodType>(({ schema }) => serializerOf(schema));

  // Some clients label every request as JSON, even one with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body as string, done),
  );
  return app;
}

export interface AppOptions {
  /** Called with each route as it is added. */
  onRoute?: (route: RouteOptions) => void;
}

/** The whole server, not yet listening. Closing it leaves the context open. */
export async function buildApp(context: Context, { onRoute }: AppOptions = {}): Promise<App> {
  followSettings(context);
  await finishLongWrites(context);
  const app = createServer(context);
  if (onRoute) app.addHook('onRoute', onRoute);

  await app.register(helmet, {
    // The API's answers are no pages. Each page that the server sends has a policy of its own.
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
    // These are for browsers that can no longer run the app, and each adds to every sync.
    dnsPrefetchControl: false,
    ieNoOpen: false,
    originAgentCluster: false,
    permittedCrossDomainPolicies: false,
    xssFilter: false,
  });
  const origin = context.settings.devOrigin;
  if (origin) await app.register(cors, { origin, methods: '*' });
  await app.register(compress, { globalDecompression: false, encodings: ['br', 'gzip'] });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { after }) =>
      new Refusal(429, 'too_many_requests', `That is too many at once. Try again in ${after}.`),
  });
  guardDisk(app, context);
  await addDocs(app);

  for (const routes of ROUTES) {
    await app.register(async (scope: App) => {
      await routes({ serve: createServe(scope, context), app: scope }, context);
    });
  }

  app.addHook('onClose', startHousekeeping(context));
  return app;
}
