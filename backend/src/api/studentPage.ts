import { createHash } from 'node:crypto';

import fastifyStatic from '@fastify/static';
import { studentPageApi } from '@field-guide/core/api/studentPage';
import type { FastifyError } from 'fastify';

import { readFeed } from '../services/public/feed';
import { renderStudentPage, renderWrongAddress } from '../services/public/page';
import { isPublicPicture } from '../services/public/pictures';
import { STYLE } from '../services/public/style';
import { notFound } from '../services/refusals';
import {
  isGuidePaused,
  isStudentPagePaused,
  setStudentPagePaused,
} from '../services/sources/serverState';
import type { Routes } from './serve';

const HTML = 'text/html; charset=utf-8';

const helmet = {
  // The Tribes' website shows the page in a frame.
  frameguard: false,
  crossOriginResourcePolicy: { policy: 'cross-origin' as const },
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      imgSrc: ["'self'", 'data:'],
      styleSrc: [`'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`],
    },
  },
};

export const studentPageRoutes: Routes = async ({ serve, app }, context) => {
  await app.register(fastifyStatic, { root: context.mediaDir, serve: false, cacheControl: false });
  app.addHook('onSend', async (_request, reply) => {
    // A take-down must show within a minute, even through a proxy's cache and then a browser's.
    reply.headers({ 'cache-control': 'public, max-age=20', 'x-robots-tag': 'noindex, nofollow' });
  });
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const isOfPage = request.routeOptions.url === studentPageApi.page.path;
    if (!isOfPage || !error.validation) throw error;
    return reply.code(400).type(HTML).send(renderWrongAddress());
  });
  serve(
    studentPageApi.page,
    ({ query, reply }) => {
      const page = renderStudentPage(readFeed(context, query), {
        ...query,
        demo: context.demo !== null,
      });
      return reply.type(HTML).send(page);
    },
    { helmet },
  );
  serve(
    studentPageApi.feed,
    ({ query, reply }) => {
      reply.header('access-control-allow-origin', '*');
      return readFeed(context, query);
    },
    { helmet },
  );
  serve(
    studentPageApi.picture,
    ({ params, reply }) => {
      if (!isPublicPicture(context.db, params.name)) throw notFound('That picture');
      return reply.sendFile(params.name);
    },
    { helmet, compress: false },
  );
};

export const pausingRoutes: Routes = ({ serve }, { db }) => {
  serve(studentPageApi.readPause, () => ({
    paused: isStudentPagePaused(db),
    guidePaused: isGuidePaused(db),
  }));
  serve(studentPageApi.setPause, ({ body }) => {
    setStudentPagePaused(db, body.paused);
    return body;
  });
};
