import { extname } from 'node:path';

import fastifyStatic from '@fastify/static';
import * as z from 'zod';

import type { Routes } from './serve';

const HASHED_NAME = /[.-][0-9a-f]{32}\./;
const schema = { hide: true };

const helmet = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // The HEIC decoder is WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      // The guide's files and a student's photos are shown from the device's own storage.
      imgSrc: ["'self'", 'blob:', 'data:'],
      mediaSrc: ["'self'", 'blob:'],
      connectSrc: ["'self'", 'blob:', 'data:'],
      // React Native for Web writes its style sheets as it runs.
      styleSrc: ["'self'", "'unsafe-inline'"],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
};

export const webAppRoutes: Routes = async ({ app }, { settings }) => {
  await app.register(fastifyStatic, {
    root: settings.webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  for (const url of ['/', '/app'])
    app.get(url, { schema }, (_request, reply) => reply.redirect('/app/'));

  app.get(
    '/app/*',
    { helmet, compress: false, schema: { ...schema, params: z.object({ '*': z.string() }) } },
    ({ params }, reply) => {
      // A path with no extension is one of the app's own screens.
      const file = extname(params['*']) ? params['*'] : 'index.html';
      const caching = HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
      return reply.header('cache-control', caching).sendFile(file);
    },
  );
};
