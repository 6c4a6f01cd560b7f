import * as z from 'zod';

import {
  applyGuideSchema,
  guidePlanSchema,
  importedShapeSchema,
  importUploadSchema,
  occurrenceImportSchema,
  SHAPE_PURPOSES,
  shapeChoiceSchema,
  shapeFileSchema,
} from '../imports';
import { occurrenceChoicesSchema, occurrencePreviewSchema } from '../occurrenceChoices';
import { pageOf } from '../schemas/envelopes';
import { choice } from '../schemas/fields';
import { declareRoutes, doneSchema, idParams } from './route';

const purposeQuery = z.object({ purpose: choice('purpose', SHAPE_PURPOSES) });

export const importsApi = declareRoutes('imports', {
  addFile: {
    method: 'POST',
    path: '/imports/uploads/:id',
    summary: 'Add a file to an upload',
    access: 'reviewer',
    params: idParams,
    answer: importUploadSchema,
    upload: true,
    slow: true,
  },
  listLayers: {
    method: 'GET',
    path: '/imports/uploads/:id/layers',
    summary: "A shape file's layers and features",
    access: 'reviewer',
    params: idParams,
    query: purposeQuery,
    answer: shapeFileSchema,
    slow: true,
  },
  chooseShape: {
    method: 'POST',
    path: '/imports/uploads/:id/shape',
    summary: 'The chosen features as one shape, sized for phones',
    access: 'reviewer',
    params: idParams,
    query: purposeQuery,
    body: shapeChoiceSchema,
    answer: importedShapeSchema,
    slow: true,
  },
  planGuide: {
    method: 'POST',
    path: '/imports/uploads/:id/plan',
    summary: 'What importing guide files would change',
    access: 'reviewer',
    params: idParams,
    body: applyGuideSchema,
    answer: guidePlanSchema,
    slow: true,
  },
  applyGuide: {
    method: 'POST',
    path: '/imports/uploads/:id/apply',
    summary: 'Import guide files, all or nothing',
    access: 'reviewer',
    params: idParams,
    body: applyGuideSchema,
    answer: guidePlanSchema,
    slow: true,
  },
  loadStarter: {
    method: 'POST',
    path: '/imports/starter',
    summary: 'Load the starter guide, unpublished',
    access: 'reviewer',
    answer: guidePlanSchema,
    slow: true,
  },
  addOccurrences: {
    method: 'POST',
    path: '/imports/occurrences',
    summary: 'Import a table of occurrences',
    access: 'reviewer',
    answer: occurrenceImportSchema,
    upload: true,
    slow: true,
  },
  previewOccurrences: {
    method: 'POST',
    path: '/imports/uploads/:id/points',
    summary: 'Where the first rows of a table of occurrences fall',
    access: 'reviewer',
    params: idParams,
    body: occurrenceChoicesSchema,
    answer: occurrencePreviewSchema,
    slow: true,
  },
  applyOccurrences: {
    method: 'POST',
    path: '/imports/uploads/:id/occurrences',
    summary: 'Import a table of occurrences by the chosen columns and projection',
    access: 'reviewer',
    params: idParams,
    body: occurrenceChoicesSchema,
    answer: occurrenceImportSchema,
    slow: true,
  },
  listOccurrences: {
    method: 'GET',
    path: '/imports/occurrences',
    summary: 'Past imports',
    access: 'reviewer',
    answer: pageOf(occurrenceImportSchema),
  },
  undoOccurrences: {
    method: 'DELETE',
    path: '/imports/occurrences/:id',
    summary: 'Undo an import',
    access: 'reviewer',
    params: idParams,
    answer: doneSchema,
  },
});
