import * as z from 'zod';

export const CHOOSABLE_COLUMNS = ['name', 'lat', 'lng', 'uncertainty', 'date'] as const;
export type ChoosableColumn = (typeof CHOOSABLE_COLUMNS)[number];

export const PROJECTIONS = ['degrees', 'utm', 'montana-metres', 'montana-feet'] as const;
export type Projection = (typeof PROJECTIONS)[number];

export const DATUMS = ['wgs84', 'nad27'] as const;
export type Datum = (typeof DATUMS)[number];

export const UTM_ZONES = 60;
const ZONE_RULE = `A UTM zone is a number from 1 to ${UTM_ZONES}.`;

/** The code of a refusal that choices can mend. */
export const UNCLEAR_TABLE = 'unclear_table';

/** A column's heading, or null for none. */
const heading = z.string().max(500).nullable().optional();

/** How to read a table of occurrences. Whatever is left out is taken from the table itself. */
export const occurrenceChoicesSchema = z.object({
  name: heading,
  lat: heading,
  lng: heading,
  uncertainty: heading,
  date: heading,
  projection: z.enum(PROJECTIONS).optional(),
  zone: z.int(ZONE_RULE).min(1, ZONE_RULE).max(UTM_ZONES, ZONE_RULE).optional(),
  datum: z.enum(DATUMS).optional(),
  /** Whether a longitude with no sign lies west of Greenwich. */
  west: z.boolean().optional(),
});
export type OccurrenceChoices = z.infer<typeof occurrenceChoicesSchema>;

/** Where the first rows of a table fall when it is read with some choices. */
export const occurrencePreviewSchema = z.object({
  headings: z.array(z.string()),
  /** The choices, filled in from the table. */
  choices: occurrenceChoicesSchema,
  /** Whether the rows name their own UTM zone. */
  hasZones: z.boolean(),
  /** Why the table cannot be imported with these choices. */
  problem: z.string().nullable(),
  rows: z.number(),
  /** How many of the rows name a species of the guide. */
  named: z.number(),
  inServiceBox: z.number(),
  points: z.array(z.object({ lat: z.number(), lng: z.number() })),
});
export type OccurrencePreview = z.infer<typeof occurrencePreviewSchema>;
