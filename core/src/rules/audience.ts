import type { Sharing } from '../schemas/audience';
import type { MediaKind } from '../vocabulary';
import { MONTHS } from './months';

const NAME_KINDS: MediaKind[] = ['nameSalish', 'nameKootenai', 'placeName'];

export const isNameRecording = (kind: MediaKind) => NAME_KINDS.includes(kind);

/** Whether it is kept from anybody, in any month. */
export const isRestricted = ({ audience, months }: Sharing) =>
  audience !== 'everyone' || months.length > 0;

/** What a save leaves out stays as it was. For something new, that is everyone, all year. */
export function sharingAfterSave(
  fields: Partial<Sharing>,
  stored: Partial<Sharing> | undefined,
): Sharing {
  const months = fields.months ?? stored?.months ?? [];
  return {
    audience: fields.audience ?? stored?.audience ?? 'everyone',
    months: months.length === MONTHS.length ? [] : months,
  };
}
