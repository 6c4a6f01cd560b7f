import { ignore } from '@field-guide/core/tasks';

import packed from '../../../assets/basemap.json';

/** The bundled base map. Read it only once `usePackedBase` has data. */
export const packedBase = () => packed;

export function usePackedBase(): { data: unknown; error: unknown; refetch: () => unknown } {
  return { data: packed, error: undefined, refetch: ignore };
}

/** Resolves once a map can be drawn. */
export const loadBaseMap = () => Promise.resolve();

/** Makes sure that a map can be drawn later, with no connection. */
export const keepBaseMap: () => void = ignore;
