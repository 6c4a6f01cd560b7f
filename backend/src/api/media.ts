import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import { LIMITS, uploadSchema } from '@field-guide/core';
import type { FastifyError, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { canReadMedia } from '../services/media/access';
import { mediaUrlOf } from '../services/media/files';
import { prepareMedia, registerMedia, tooLarge } from '../services/media/uploads';
import { invalid, notFound } from '../services/refusals';
import { transactWithOthers } from '../services/transaction';
import { answers, authenticate, type Routes } from './routing';

const tags = ['media'];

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

export const mediaRoutes: Routes = async (app, context) => {
  await app.register(multipart, { limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 5 } });
  await app.register(fastifyStatic, { root: context.mediaDir, serve: false, cacheControl: false });

  app.post(
    '/media',
    {
      config: { rateLimit },
      schema: {
        tags,
        summary: 'Upload a photo, or as a reviewer a drawing or recording, in the field "file"',
        consumes: ['multipart/form-data'],
        response: answers(uploadSchema),
      },
    },
    async (request) => {
      const uploader = { ownerId: request.user.id, forGuide: request.user.role === 'reviewer' };
      const prepared = await prepareMedia(context, await uploadedBytes(request), uploader);
      const url = await transactWithOthers(context, () => {
        // The account may have been deleted while the file was on its way.
        authenticate(context, request);
        return registerMedia(context, prepared);
      });
      return { url, durationSec: prepared.durationSec ?? undefined };
    },
  );

  app.get(
    '/media/:name',
    {
      compress: false,
      schema: { tags, summary: 'A photo or recording', params: z.object({ name: z.string() }) },
    },
    ({ user, params }, reply) => {
      if (!canReadMedia(context.db, mediaUrlOf(params.name), user)) throw notFound('That file');
      return reply.sendFile(params.name);
    },
  );
};
