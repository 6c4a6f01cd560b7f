import type { Sharing } from '@field-guide/core';
import {
  countAssumedAudiences,
  type ChangedValue,
  type GuidePlan,
  type UnusedReason,
} from '@field-guide/core/imports';

const UNUSED: Record<UnusedReason, string> = {
  notNamed: 'no row names it',
  noSpecies: 'it names no species of the guide',
  severalSpecies: 'its name fits more than one species',
  unclearLanguage: 'put either Salish or Kootenai in its name',
  unclearRecording: 'put one of song, call, sound, Salish or Kootenai in its name',
  unsuitedKind: 'the guide has no such photo or recording for this group of animals',
  repeat: 'it is a copy of another of these files',
};

function lineOf({ field, form, before, after }: ChangedValue): string {
  if (form === 'file') return 'file: replaced';
  const shown = (value: string) => {
    if (form === 'flag') return value === 'true' ? 'yes' : 'no';
    if (value === '') return '(empty)';
    return form === 'shape' ? `a shape of ${value} points` : JSON.stringify(value);
  };
  return `${field}: ${shown(before)} -> ${after === '' ? 'CLEARED' : shown(after)}`;
}

const sharingLine = ({ audience, months }: Sharing) =>
  `audience: ${audience}, months: ${months.join(' | ') || 'all year'}`;

export function printChanges(plan: GuidePlan): void {
  const { changes, occurrences, unused, absentFiles } = plan;
  for (const { file, reason } of unused) console.log(`Not used: ${file}: ${UNUSED[reason]}.`);
  if (absentFiles > 0) {
    console.log(
      `Exported files that did not come with the sheet, and change nothing: ${absentFiles}.`,
    );
  }
  for (const { action, kind, name, fields, values, media, sharing } of changes) {
    const owner = media ? ` as ${media.kind} of ${media.owner}` : '';
    const touched = fields.length > 0 ? ` (${fields.join(', ')})` : '';
    console.log(`${action} ${kind}: ${name}${owner}${touched}`);
    for (const value of values) console.log(`  ${lineOf(value)}`);
    if (sharing) console.log(`  ${sharingLine(sharing)}`);
  }
  const assumed = countAssumedAudiences(plan);
  if (assumed > 0) {
    console.log(
      `New name recordings and notes that name no audience, and so are for everyone who signs in: ${assumed}.`,
    );
  }
  for (const { name, records } of occurrences) {
    console.log(`add occurrence records: ${name} (${records})`);
  }
}
