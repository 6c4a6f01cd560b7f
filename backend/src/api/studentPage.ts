import { createHash } from 'node:crypto';

import { studentPageApi } from '@field-guide/core/api/studentPage';

import { readFeed } from '../services/public/feed';
import { renderStudentPage } from '../services/public/page';
import { STYLE } from '../services/public/style';
import {
  isGuideHeld,
  isStudentPagePaused,
  setStudentPagePaused,
} from '../services/sources/serverState';
import type { Routes } from './serve';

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

export const studentPageRoutes: Routes = ({ serve, app }, context) => {
  app.addHook('onSend', async (_request, reply) => {
    // A take-down must show within a minute, even through a proxy's cache and then a browser's.
    reply.headers({ 'cache-control': 'public, max-age=20', 'x-robots-tag': 'noindex, nofollow' });
  });
  serve(
    studentPageApi.page,
    ({ query, reply }) => {
      const page = renderStudentPage(readFeed(context, query), {
        ...query,
        demo: context.demo !== null,
      });
      return reply.type('text/html; charset=utf-8').send(page);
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
};

export const pausingRoutes: Routes = ({ serve }, { db }) => {
  serve(studentPageApi.readPause, () => ({
    paused: isStudentPagePaused(db),
    guideHeld: isGuideHeld(db),
  }));
  serve(studentPageApi.setPause, ({ body }) => {
    setStudentPagePaused(db, body.paused);
    return body;
  });
};
