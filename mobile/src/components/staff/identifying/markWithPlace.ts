import type { Mark } from '@field-guide/core';
import { t } from 'i18next';

export function markWithPlace({ label, x, y }: Mark): string {
  return t('staff.identifying.marks.place', {
    label,
    x: Math.round(x * 100),
    y: Math.round(y * 100),
  });
}
