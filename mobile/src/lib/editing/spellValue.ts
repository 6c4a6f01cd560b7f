import type { ContentKind, Trait } from '@field-guide/core';
import { t } from 'i18next';

import { spellByQuestion } from '~/components/key/words';
import { spellMonths } from '~/components/species/spellFacts';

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
  'cultural-notes.audience': 'staff.audience.who',
  'media-assets.audience': 'staff.audience.who',
  'media-assets.kind': 'staff.media.kinds',
  'media-assets.language': 'recordings.languages',
  'ranges.kind': 'staff.ranges.kinds',
  'map-layers.kind': 'staff.layers.kinds',
};

/** A field's value, or each item of its list, in the editor's words and not the code's. */
export function spellValue(kind: ContentKind, field: string, items: string[]): string[] {
  if (field === 'traits') return spellByQuestion(items as Trait[]);
  if (field === 'months' && items.length > 0) return [spellMonths(items.map(Number), 'MMM')];
  const words = CHOICE_WORDS[`${kind}.${field}`];
  return items.map((item) =>
    words && item ? t(`${words}.${item}`, { defaultValue: item }) : item,
  );
}
