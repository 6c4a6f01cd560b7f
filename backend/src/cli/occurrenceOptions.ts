import {
  DATUMS,
  occurrenceChoicesSchema,
  PROJECTIONS,
  type OccurrenceChoices,
} from '@field-guide/core/occurrenceChoices';
import { Option } from 'commander';

import { SetupError } from '../settings';

export const OCCURRENCE_OPTIONS = [
  new Option('--name <heading>', "the column of species' names"),
  new Option('--lat <heading>', 'the column of latitudes or northings'),
  new Option('--lng <heading>', 'the column of longitudes or eastings'),
  new Option('--uncertainty <heading>', 'the column that says how far off a point may be'),
  new Option('--date <heading>', 'the column of dates'),
  new Option('--projection <name>', 'what the coordinates are in').choices(PROJECTIONS),
  new Option('--zone <number>', 'the UTM zone').argParser(Number),
  new Option('--datum <name>', 'wgs84 serves for NAD83 too').choices(DATUMS),
  new Option('--west', 'longitudes with no sign are west'),
  new Option('--no-west', 'longitudes with no sign are truly east'),
].map((option) => option.helpGroup('For occurrence records:'));

export function choicesAmong(options: object): OccurrenceChoices {
  const { data, error } = occurrenceChoicesSchema.safeParse(options);
  if (error) throw new SetupError(error.issues[0]!.message);
  return data;
}
