import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import { LIMITS } from '@field-guide/core';
import { mediaApi } from '@field-guide/core/api/media';
import { DONE } from '@field-guide/core/api/route';
import type { FastifyError, FastifyRequest } from 'fastify';

import { mediaUrlOf } from '../services/media/files';
import { nameToSend } from '../services/media/originals';
import { prepareMedia, tooLarge } from '../services/media/uploads';
import { canReadMedia } from '../services/records/mediaAccess';
import { keepUpload, releaseUpload } from '../services/records/photos';
import { invalid, notFound } from '../services/refusals';
import { transactWithOthers } from '../services/sources/transaction';
import { authenticate } from './routing';
import type { Routes } from './serve';

const rateLimit = {
  max: 600,
  timeWindow: '10 minutes',
  hook: 'preValidation' as const,
  keyGenerator: (request: FastifyRequest) => request.user.id,
};

async function uploadedBytes(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if ((error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
  }
  throw invalid('Send one whole file, as multipart/form-data in a field named "file".');
}

export const mediaRoutes: Routes = async ({ serve, app }, context) => {
  await app.register(multipart, { limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 5 } });
  await app.register(fastifyStatic, { root: context.mediaDir, serve: false, cacheControl: false });

  serve(
    mediaApi.upload,
    async ({ user, query, request }) => {
      const forGuide = user.role === 'reviewer' && query.for !== 'record';
      const uploader = { ownerId: user.id, forGuide };
      const prepared = await prepareMedia(context, await uploadedBytes(request), uploader);
      const url = await transactWithOthers(context, () => {
        // The account may have been deleted while the file was on its way.
        authenticate(context, request);
        return keepUpload(context, user.id, prepared);
      });
      return { url, durationSec: prepared.durationSec ?? undefined };
    },
    { config: { rateLimit } },
  );

  serve(mediaApi.release, ({ user, params }) => {
    releaseUpload(context, user.id, mediaUrlOf(params.name));
    return DONE;
  });

  serve(
    mediaApi.read,
    ({ user, params, reply }) => {
      if (!canReadMedia(context, mediaUrlOf(params.name), user)) throw notFound('That file');
      return reply.sendFile(nameToSend(context.db, params.name, user));
    },
    { compress: false },
  );
};
