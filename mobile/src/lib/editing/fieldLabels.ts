import type { ContentKind } from '@field-guide/core';
import { t } from 'i18next';

/** Fields in the editors' own words. A newer server may name one that this app does not know. */
export function fieldLabels(kind: ContentKind, fields: string[]): string {
  const labels: Record<string, string> = t('staff.editor.fields', { returnObjects: true })[kind];
  return fields.map((field) => labels[field] ?? t('staff.editor.unknownField')).join(', ');
}
