import type { Refusal } from '@field-guide/core';

import type { Context } from '../../../context';
import { reportProgress } from '../../../workers/job';
import { saveContent } from '../../content/write';
import { registerMedia } from '../../media/uploads';
import { transact } from '../../sources/transaction';
import type { Report } from './report';
import type { Write } from './writes';

const ROLL_BACK = Symbol('roll back');

/** Makes every write, so that the guide's own rules judge them, and keeps all or none. */
export function makeWrites(context: Context, writes: Write[], report: Report, keep: boolean): void {
  try {
    transact(context, () => {
      for (const [done, { id, fields, media, place, change }] of writes.entries()) {
        reportProgress({ step: keep ? 'saving' : 'checking', done, total: writes.length });
        try {
          if (media) registerMedia(context, media);
          saveContent(context, change.kind, { id, fields });
        } catch (error) {
          const followsOtherFault =
            report.faults.length > 0 && /_missing$/.test((error as Refusal).code);
          if (!followsOtherFault) report.note(place, error);
        }
      }
      if (!keep || report.faults.length > 0) throw ROLL_BACK;
    });
  } catch (error) {
    if (error !== ROLL_BACK) throw error;
  }
}

export const faultsOf = (report: Report) => ({
  faults: report.listedFaults(),
  faultCount: report.faults.length,
});
