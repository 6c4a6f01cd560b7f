import { rm } from 'node:fs/promises';
import { basename, join } from 'node:path';

import multipart, { type MultipartFile } from '@fastify/multipart';
import { importsApi } from '@field-guide/core/api/imports';
import { DONE } from '@field-guide/core/api/route';
import { IMPORT_LIMITS } from '@field-guide/core/imports';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { requireRoom } from '../services/diskSpace';
import { tooLarge } from '../services/imports/files/refusals';
import { addressOfFile } from '../services/imports/files/sourceFile';
import {
  importGuide,
  loadStarter,
  planGuide,
  planStarter,
} from '../services/imports/guide/importGuide';
import { Incoming } from '../services/imports/incoming';
import {
  importOccurrences,
  listOccurrenceImports,
  readingOf,
  undoOccurrenceImport,
} from '../services/imports/occurrences/store';
import { invalid } from '../services/refusals';
import { runTask } from '../workers/pool';
import { jobRoutes } from './jobs';
import type { Routes, Serve } from './serve';

/** Room for the multipart wrapping around a file of the largest size. */
const WRAPPING_BYTES = 10_000;

/** A phone percent-encodes the part's own name, so it sends the true one in a field before it. */
function nameOf({ fields: { name }, filename }: MultipartFile): string {
  const isGiven = name && 'value' in name && typeof name.value === 'string';
  return isGiven ? basename(name.value as string) : filename;
}

async function receive(
  { settings }: Context,
  request: FastifyRequest,
  incoming: Incoming,
  limitBytes: number,
) {
  const bytes = Number(request.headers['content-length']) || 0;
  if (bytes > limitBytes + WRAPPING_BYTES) throw tooLarge('The file', limitBytes);
  requireRoom(settings.dataDir, 'files', bytes);
  const limits = { fileSize: limitBytes, files: 1, fields: 5 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(() => undefined);
  if (part?.fieldname !== 'file') {
    throw invalid('Send one whole file, as multipart/form-data in a field named "file".');
  }
  return incoming.save(nameOf(part), part.file, limitBytes, bytes);
}

function uploadRoutes(serve: Serve, context: Context, incoming: Incoming): void {
  const keyOf = (user: { id: string }, uploadId: string) => `${user.id}/${uploadId}`;
  const filesOf = (user: { id: string }, uploadId: string) =>
    incoming.filesOf(keyOf(user, uploadId)).map(addressOfFile);

  serve(importsApi.addFile, async ({ user, params, request }) => {
    const file = await receive(context, request, incoming, IMPORT_LIMITS.guideBytes);
    const files = await incoming.add(keyOf(user, params.id), file);
    return { files: files.length, bytes: files.reduce((sum, { bytes }) => sum + bytes, 0) };
  });
  serve(importsApi.listLayers, async ({ user, params, query }) => ({
    layers: await runTask('listLayers', filesOf(user, params.id)[0]!, query.purpose),
  }));
  serve(importsApi.chooseShape, ({ user, params, query, body }) =>
    runTask(
      'previewShape',
      filesOf(user, params.id)[0]!,
      body,
      query.purpose,
      context.settings.serviceBox,
    ),
  );
  serve(importsApi.previewOccurrences, ({ user, params, body }) =>
    runTask('previewOccurrences', filesOf(user, params.id)[0]!, readingOf(context, body)),
  );
  serve(importsApi.applyOccurrences, async ({ user, params, body }) => {
    const imported = await importOccurrences(context, filesOf(user, params.id)[0]!, body);
    // The table may name its observers, so it does not wait on disk.
    await incoming.discard(keyOf(user, params.id));
    return imported;
  });
  serve(importsApi.planGuide, ({ user, params, body }) =>
    planGuide(context, { files: filesOf(user, params.id) }, body),
  );
  serve(importsApi.applyGuide, ({ user, params, body }) =>
    importGuide(context, { files: filesOf(user, params.id) }, body),
  );
}

function occurrenceRoutes(serve: Serve, context: Context, incoming: Incoming): void {
  serve(importsApi.addOccurrences, async ({ request }) => {
    const file = await receive(context, request, incoming, IMPORT_LIMITS.occurrenceBytes);
    return importOccurrences(context, file).finally(() => rm(file.path, { force: true }));
  });
  serve(importsApi.listOccurrences, () => ({ items: listOccurrenceImports(context), next: null }));
  serve(importsApi.undoOccurrences, ({ params }) =>
    undoOccurrenceImport(context, params.id).then(() => DONE),
  );
}

export const importRoutes: Routes = async ({ serve, app }, context) => {
  const incoming = new Incoming(join(context.settings.dataDir, 'incoming'));
  await incoming.clear();
  app.addHook('onClose', () => incoming.clear());
  await app.register(multipart);

  jobRoutes(serve, context);
  uploadRoutes(serve, context, incoming);
  occurrenceRoutes(serve, context, incoming);
  serve(importsApi.planStarter, () => planStarter(context));
  serve(importsApi.loadStarter, ({ query }) => loadStarter(context, false, query.fingerprint));
};
