import type { SpeciesRange } from '@field-guide/core';
import type { ChangedValue } from '@field-guide/core/imports';

import type { Catalogue, Values } from './catalogue';
import { itemTexts } from './identificationCells';

const isEmpty = (value: unknown) => String(value ?? '') === '';

function pointsIn(coordinates: unknown[]): number {
  if (typeof coordinates[0] === 'number') return 1;
  return coordinates.reduce<number>((sum, part) => sum + pointsIn(part as unknown[]), 0);
}

const isShape = (value: unknown): value is { coordinates: unknown[] } =>
  typeof value === 'object' && value !== null && 'coordinates' in value;

function formOf(field: string, values: unknown[]): ChangedValue['form'] {
  if (field === 'url') return 'file';
  if (values.some(isShape)) return 'shape';
  return values.some((value) => typeof value === 'boolean') ? 'flag' : 'text';
}

export const spellRange = ({ kind, label }: SpeciesRange) =>
  [kind === 'yearRound' ? 'all year' : kind, label].filter(Boolean).join(': ');

/** The name of the species or area with this id. */
export function ownerName(catalogue: Catalogue, id: unknown): string {
  const species = catalogue.withId('species', String(id));
  return String(species?.commonName ?? catalogue.withId('areas', String(id))?.name ?? '');
}

/** A field's old and new value, as the plan shows them. */
export function changedValue(
  catalogue: Catalogue,
  field: string,
  stored: Values,
  fields: Values,
): ChangedValue {
  const shown = (value: unknown) => {
    if (isEmpty(value)) return '';
    if (isShape(value)) return String(pointsIn(value.coordinates));
    if (field === 'speciesId' || field === 'areaId') return ownerName(catalogue, value);
    return Array.isArray(value) ? itemTexts(field, value).join(' | ') : String(value);
  };
  const [before, after] = [stored[field], fields[field]];
  const form = formOf(field, [before, after]);
  return { field, form, before: shown(before), after: shown(after) };
}
