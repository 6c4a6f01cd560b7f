import { devicesApi } from '@field-guide/core/api/devices';

import { guideVersion, readGuide, readGuideFile } from '../services/content/guideUpdates';
import { readRestrictedGuide } from '../services/content/restrictedGuide';
import { reviewersOnly } from './routing';
import type { Routes } from './serve';

export const guideRoutes: Routes = ({ serve }, context) => {
  serve(devicesApi.guide, async ({ user, query, request, reply }) => {
    if (query.drafts) await reviewersOnly(request);
    const restricted = query.restricted ? readRestrictedGuide(context, user) : undefined;
    const version = restricted?.version ?? guideVersion(context);
    if (!query.drafts) {
      const tag = `"${version}"`;
      reply.header('etag', `W/${tag}`);
      if (query.after === version || request.headers['if-none-match']?.includes(tag)) {
        return reply.code(304).send();
      }
    }
    return restricted ?? readGuide(context, version, query);
  });

  serve(devicesApi.guideFile, ({ user, params, reply }) => {
    const json = readGuideFile(context, params.id, params.name.replace(/\.json$/, ''), user);
    return reply.type('application/json').send(json);
  });
};
