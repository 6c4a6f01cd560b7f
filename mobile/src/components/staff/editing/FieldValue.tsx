import {
  isImageKind,
  type ContentKind,
  type Geometry,
  type LookAlike,
  type Mark,
  type MediaKind,
} from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { ShapePreview } from '~/components/imports/ShapeSheet';
import { RecordPhoto } from '~/components/photos/RecordPhoto';
import { markWithPlace } from '~/components/staff/identifying/markWithPlace';
import { Text } from '~/components/ui/Text';
import type { Values } from '~/lib/editing/merge';
import { spellValue } from '~/lib/editing/spellValue';

import { PlayUploaded } from './PlayButtons';

const lookAlikeLine = ({ name, difference }: LookAlike) =>
  [name, difference].filter(Boolean).join(': ');

function textsOf(field: string, items: unknown[]): string[] {
  if (field === 'lookAlikes') return (items as LookAlike[]).map(lookAlikeLine);
  if (field === 'marks') return (items as Mark[]).map(markWithPlace);
  return items.map(String);
}

interface Props {
  kind: ContentKind;
  field: string;
  values: Values;
}

/** One field of a piece of content, whole and read-only. */
export function FieldValue({ kind, field, values }: Props) {
  const { t } = useTranslation();
  const value = values[field] ?? '';
  if (field === 'url' && value) {
    if (!isImageKind(values.kind as MediaKind)) return <PlayUploaded url={String(value)} />;
    return <RecordPhoto url={String(value)} number={1} className="h-40" />;
  }
  if (typeof value === 'boolean')
    return <Text>{t(`staff.editor.clash.${value ? 'on' : 'off'}`)}</Text>;
  if (typeof value === 'object' && !Array.isArray(value)) {
    return <ShapePreview geometry={value as Geometry} />;
  }
  const text = spellValue(kind, field, textsOf(field, [value].flat())).join('\n');
  if (!text) return <Text color="muted">{t('staff.editor.clash.empty')}</Text>;
  return <Text selectable>{text}</Text>;
}
