import {
  isImageKind,
  type ContentKind,
  type Geometry,
  type LookAlike,
  type Mark,
  type MediaKind,
  type Trait,
} from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { ShapePreview } from '~/components/imports/ShapeSheet';
import { spellByQuestion } from '~/components/key/words';
import { RecordPhoto } from '~/components/photos/RecordPhoto';
import { spellMonths } from '~/components/species/spellFacts';
import { markWithPlace } from '~/components/staff/identifying/markWithPlace';
import { Text } from '~/components/ui/Text';
import type { Values } from '~/lib/editing/merge';

import { PlayUploaded } from './PlayButtons';

/** Where the words for each choice are. */
const CHOICE_WORDS: Record<string, string> = {
  'species.group': 'common.group',
  'species.conservationStatus': 'common.status',
  'species.climateSensitivity': 'common.climate',
  'species.climateCauses': 'climate.causes',
  'species.climateOutlook': 'staff.identifying.choices.climateOutlook',
  'species.waterLimitMeasure': 'staff.identifying.choices.waterLimitMeasure',
  'species.abundance': 'staff.identifying.choices.abundance',
  'species.origin': 'staff.identifying.choices.origin',
  'species.localStatus': 'staff.identifying.choices.localStatus',
  'media-assets.trackPart': 'staff.identifying.choices.trackPart',
  'cultural-notes.nation': 'common.nation',
  'media-assets.kind': 'staff.media.kinds',
  'media-assets.language': 'recordings.languages',
  'ranges.kind': 'staff.ranges.kinds',
  'map-layers.kind': 'staff.layers.kinds',
};

const lookAlikeLine = ({ name, difference }: LookAlike) =>
  [name, difference].filter(Boolean).join(': ');

function linesOf(field: string, items: unknown[]): unknown[] {
  if (field === 'traits') return spellByQuestion(items as Trait[]);
  if (field === 'months' && items.length > 0) return [spellMonths(items as number[], 'MMM')];
  if (field === 'lookAlikes') return (items as LookAlike[]).map(lookAlikeLine);
  if (field === 'marks') return (items as Mark[]).map(markWithPlace);
  return items;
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
  const words = CHOICE_WORDS[`${kind}.${field}`];
  const text = (Array.isArray(value) ? linesOf(field, value) : [value])
    .map(String)
    .map((line) => (words && line ? t(`${words}.${line}`, { defaultValue: line }) : line))
    .join('\n');
  if (!text) return <Text color="muted">{t('staff.editor.clash.empty')}</Text>;
  return <Text selectable>{text}</Text>;
}
