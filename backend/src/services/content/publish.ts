import { isDeletion } from '@field-guide/core';

import type { Context } from '../../context';
import { notFound } from '../refusals';
import { readContent } from '../sources/content';
import { transact } from '../sources/transaction';
import { saveContent } from './write';

/** All or nothing. Tells how many species changed. */
export function publishSpecies(context: Context, ids: string[], published: boolean): number {
  return transact(context, () => {
    let changed = 0;
    for (const id of ids) {
      const species = readContent(context.db, 'species', id);
      if (!species || isDeletion(species)) throw notFound('One of those species');
      if (species.published === published) continue;
      saveContent(context, 'species', { id, fields: { ...species, published } });
      changed++;
    }
    return changed;
  });
}
