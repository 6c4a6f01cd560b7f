import { createHash } from 'node:crypto';

import { GROUPS } from '@field-guide/core';
import { choice, flag } from '@field-guide/core/schemas/fields';
import * as z from 'zod';

import { FEED_CURSOR, readFeed } from '../services/public/feed';
import { renderStudentPage } from '../services/public/page';
import { STYLE } from '../services/public/style';
import { isStudentPagePaused, setStudentPagePaused } from '../services/serverState';
import { answers, type Routes } from './routing';

const tags = ['student page'];

const querystring = z.object({
  group: choice('group', GROUPS).optional(),
  after: z
    .string()
    .regex(FEED_CURSOR, 'after must come from an earlier page.')
    .or(z.literal(''))
    .optional(),
});

const helmet = {
  // The Tribes' website shows the page in a frame.
  frameguard: false,
  crossOriginResourcePolicy: { policy: 'cross-origin' as const },
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      imgSrc: ['data:'],
      styleSrc: [`'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`],
    },
  },
};

export const studentPageRoutes: Routes = (app, context) => {
  app.addHook('onSend', async (_request, reply) => {
    // A take-down must show within a minute, even through a proxy's cache and then a browser's.
    reply.headers({ 'cache-control': 'public, max-age=20', 'x-robots-tag': 'noindex, nofollow' });
  });
  app.get(
    '/students',
    { helmet, schema: { tags, summary: 'The public page', querystring } },
    ({ query }, reply) =>
      reply
        .type('text/html; charset=utf-8')
        .send(
          renderStudentPage(readFeed(context, query), { ...query, demo: context.demo !== null }),
        ),
  );
  app.get(
    '/students.json',
    { helmet, schema: { tags, summary: "The public page's lines and totals", querystring } },
    ({ query }, reply) =>
      reply.header('access-control-allow-origin', '*').send(readFeed(context, query)),
  );
};

export const pausingRoutes: Routes = (app, { db }) => {
  const body = z.object({ paused: flag('paused') });
  const response = answers(body);
  app.get(
    '/student-page',
    { schema: { tags, summary: 'Whether the page is paused, as it is after a restore', response } },
    () => ({ paused: isStudentPagePaused(db) }),
  );
  app.put(
    '/student-page',
    { schema: { tags, summary: 'Pause or reopen the page', body, response } },
    (request) => {
      setStudentPagePaused(db, request.body.paused);
      return request.body;
    },
  );
};
