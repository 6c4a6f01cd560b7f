import { LIMITS, mediaMissing, photosOf, soundOf, type User } from '@field-guide/core';

import type { Db } from '../../models/database';
import { isReportSound } from '../media/reportSounds';
import { findMedia } from '../media/uses';
import { invalid } from '../refusals';

/** A record names only its author's own uploads, each as what it is. */
export function checkAttachments(db: Db, record: object, author: User): void {
  function ownFile(url: string) {
    const file = findMedia(db, url);
    if (file?.ownerId !== author.id) throw mediaMissing();
    return file;
  }

  for (const url of photosOf(record)) {
    if (ownFile(url).durationSec !== null) throw invalid('A recording cannot be used as a photo.');
  }
  const sound = soundOf(record);
  if (sound && !isReportSound(ownFile(sound))) {
    throw invalid(
      `The sound must be one of up to ${LIMITS.soundSeconds} seconds that was uploaded for a report.`,
    );
  }
}
