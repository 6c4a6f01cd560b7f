import { guideUpdateSchema } from '@field-guide/core';
import * as z from 'zod';

import { guideVersion, readGuide, readGuideFile } from '../services/guide/updates';
import { answers, idParams, pageQuery, reviewersOnly, type Routes } from './routing';

const tags = ['devices'];

export const guideRoutes: Routes = (app, context) => {
  app.get(
    '/guide',
    {
      schema: {
        tags,
        summary: "What brings a device's copy of the guide up to date",
        querystring: pageQuery.extend({
          drafts: z.stringbool('drafts must be true or false.').optional(),
        }),
        response: { ...answers(guideUpdateSchema), 304: z.undefined().describe('Nothing changed') },
      },
    },
    async (request, reply) => {
      const { query, headers } = request;
      if (query.drafts) await reviewersOnly(request);
      const version = guideVersion(context);
      if (!query.drafts) {
        const tag = `"${version}"`;
        reply.header('etag', `W/${tag}`);
        if (query.after === version || headers['if-none-match']?.includes(tag)) {
          return reply.code(304).send(undefined);
        }
      }
      return readGuide(context, version, query);
    },
  );

  app.get(
    '/guide/files/:id/:name',
    {
      schema: {
        tags,
        summary: 'A range, a density grid or a map layer, by the URL that the guide gives',
        params: idParams.extend({ name: z.string() }),
      },
    },
    ({ user, params }, reply) => {
      const json = readGuideFile(context, params.id, params.name.replace(/\.json$/, ''), user);
      return reply.type('application/json').send(json);
    },
  );
};
