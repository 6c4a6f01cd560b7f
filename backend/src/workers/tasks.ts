/**
 * What `runTask` can run. A worker loads only the modules that it is asked for. Arguments and
 * results are copied between processes, so they hold data and Buffers, never functions or classes.
 */
export const TASKS = {
  loadImporters: async () => {
    await import('../services/imports/guide/prepare');
    return () => undefined;
  },
  planGuide: async () => (await import('../services/imports/guide/prepare')).planInWorker,
  prepareGuide: async () => (await import('../services/imports/guide/prepare')).prepareInWorker,
  backUp: async () => (await import('../services/backup/beforeImport')).backUpInWorker,
  countOccurrences: async () =>
    (await import('../services/imports/occurrences/store')).countInWorker,
  holdsOccurrences: async () =>
    (await import('../services/imports/occurrences/store')).holdsInWorker,
  previewOccurrences: async () =>
    (await import('../services/imports/occurrences/preview')).previewOccurrences,
  listLayers: async () => (await import('../services/imports/shapes/preview')).listLayers,
  previewShape: async () => (await import('../services/imports/shapes/preview')).previewShape,
  convertRecording: async () => (await import('../services/media/sound/convert')).convertRecording,
  reEncodeImage: async () => (await import('../services/media/reEncode')).reEncodeImage,
  reEncodeHeic: async () => (await import('../services/media/reEncode')).reEncodeHeic,
};

export type TaskName = keyof typeof TASKS;
type Task<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;
export type TaskInput<Name extends TaskName> = Parameters<Task<Name>>;
export type TaskResult<Name extends TaskName> = Awaited<ReturnType<Task<Name>>>;
