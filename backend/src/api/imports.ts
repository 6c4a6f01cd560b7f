import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import multipart from '@fastify/multipart';
import { pageOf } from '@field-guide/core';
import {
  applyGuideSchema,
  guidePlanSchema,
  IMPORT_LIMITS,
  importedShapeSchema,
  importUploadSchema,
  occurrenceImportSchema,
  SHAPE_PURPOSES,
  shapeChoiceSchema,
  shapeFileSchema,
} from '@field-guide/core/imports';
import { choice } from '@field-guide/core/schemas/fields';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import type { Context } from '../context';
import { tooLarge } from '../services/imports/files/refusals';
import { zipGuide } from '../services/imports/guide/exportGuide';
import { withFolderOf } from '../services/imports/guide/folder';
import { importGuide, loadStarter, planGuide } from '../services/imports/guide/importGuide';
import { Incoming } from '../services/imports/incoming';
import {
  importOccurrences,
  listOccurrenceImports,
  undoOccurrenceImport,
} from '../services/imports/occurrences/store';
import { chooseShape } from '../services/imports/shapes/choose';
import { readLayers } from '../services/imports/shapes/layers';
import { invalid } from '../services/refusals';
import { answers, DONE, doneSchema, idParams, type App, type Routes } from './routing';

const tags = ['imports'];
const consumes = ['multipart/form-data'];
/** Room for the multipart wrapping around a file of the largest size. */
const WRAPPING_BYTES = 10_000;

async function receive(request: FastifyRequest, incoming: Incoming, limitBytes: number) {
  if (Number(request.headers['content-length']) > limitBytes + WRAPPING_BYTES) {
    throw tooLarge('The file', limitBytes);
  }
  const limits = { fileSize: limitBytes, files: 1, fields: 5 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(() => undefined);
  if (part?.fieldname !== 'file') {
    throw invalid('Send one whole file, as multipart/form-data in a field named "file".');
  }
  return incoming.save(part.filename, part.file, limitBytes);
}

function uploadRoutes(app: App, context: Context, incoming: Incoming): void {
  const url = '/imports/uploads/:id';
  const keyOf = (request: { user: { id: string }; params: { id: string } }) =>
    `${request.user.id}/${request.params.id}`;
  const about = <Body extends z.ZodType>(summary: string, body: Body) => ({
    tags,
    summary,
    params: idParams,
    response: answers(body),
  });
  const querystring = z.object({ purpose: choice('purpose', SHAPE_PURPOSES) });

  app.post(
    url,
    { schema: { ...about('Add a file to an upload', importUploadSchema), consumes } },
    async (request) => {
      const file = await receive(request, incoming, IMPORT_LIMITS.guideBytes);
      const files = await incoming.add(keyOf(request), file);
      return { files: files.length, bytes: files.reduce((sum, { bytes }) => sum + bytes, 0) };
    },
  );
  app.get(
    `${url}/layers`,
    { schema: { ...about("A shape file's layers and features", shapeFileSchema), querystring } },
    async (request) => {
      const layers = await readLayers(incoming.filesOf(keyOf(request))[0]!, request.query.purpose);
      const named = (layer: (typeof layers)[number]) => layer.features.map(({ name }) => name);
      return { layers: layers.map((layer) => ({ ...layer, features: named(layer) })) };
    },
  );
  app.post(
    `${url}/shape`,
    {
      schema: {
        ...about('The chosen features as one shape, sized for phones', importedShapeSchema),
        querystring,
        body: shapeChoiceSchema,
      },
    },
    async (request) => {
      const { purpose } = request.query;
      const layers = await readLayers(incoming.filesOf(keyOf(request))[0]!, purpose);
      return chooseShape(layers, request.body, purpose);
    },
  );
  for (const [step, run, summary] of [
    ['plan', planGuide, 'What importing guide files would change'],
    ['apply', importGuide, 'Import guide files, all or nothing'],
  ] as const) {
    app.post(
      `${url}/${step}`,
      { schema: { ...about(summary, guidePlanSchema), body: applyGuideSchema } },
      (request) =>
        withFolderOf(incoming.filesOf(keyOf(request)), (folder) =>
          run(context, folder, request.body),
        ),
    );
  }
}

function occurrenceRoutes(app: App, context: Context, incoming: Incoming): void {
  const url = '/imports/occurrences';
  const response = answers(occurrenceImportSchema);
  app.post(
    url,
    { schema: { tags, summary: 'Import a table of occurrences', consumes, response } },
    async (request) => {
      const file = await receive(request, incoming, IMPORT_LIMITS.occurrenceBytes);
      return importOccurrences(context, file).finally(() => rm(file.path, { force: true }));
    },
  );
  app.get(
    url,
    {
      schema: { tags, summary: 'Past imports', response: answers(pageOf(occurrenceImportSchema)) },
    },
    () => ({ items: listOccurrenceImports(context), next: null }),
  );
  app.delete(
    `${url}/:id`,
    {
      schema: { tags, summary: 'Undo an import', params: idParams, response: answers(doneSchema) },
    },
    ({ params }) => undoOccurrenceImport(context, params.id).then(() => DONE),
  );
}

export const importRoutes: Routes = async (app, context) => {
  const incoming = new Incoming(join(context.settings.dataDir, 'incoming'));
  await incoming.clear();
  app.addHook('onClose', () => incoming.clear());
  await app.register(multipart);

  uploadRoutes(app, context, incoming);
  occurrenceRoutes(app, context, incoming);
  app.post(
    '/imports/starter',
    {
      schema: {
        tags,
        summary: 'Load the starter guide, unpublished',
        response: answers(guidePlanSchema),
      },
    },
    () => loadStarter(context, false),
  );
  app.get(
    '/exports/guide',
    { compress: false, schema: { tags: ['exports'], summary: 'The guide folder, as a zip' } },
    (_request, reply) =>
      reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="guide.zip"')
        .send(zipGuide(context)),
  );
};
