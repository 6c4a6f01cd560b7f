import * as z from 'zod';

import { calendarDate, choice, id } from './fields';

export const EXPORT_FORMATS = ['csv', 'geojson'] as const;
export const EXPORT_PRECISIONS = ['generalised', 'exact'] as const;

export const EXPORT_TYPES = { csv: 'text/csv', geojson: 'application/geo+json' } as const;

/** `GET /exports/sightings` */
export const exportRequestSchema = z
  .object({
    format: choice('Format', EXPORT_FORMATS).default('csv'),
    precision: choice('Precision', EXPORT_PRECISIONS).default('generalised'),
    from: calendarDate('The first date').optional(),
    to: calendarDate('The last date').optional(),
    speciesId: id('The species').optional(),
    areaId: id('The area').optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, 'The first date is after the last date.');
export type ExportRequest = z.infer<typeof exportRequestSchema>;

export const exportFileName = ({
  precision,
  format,
}: Pick<ExportRequest, 'precision' | 'format'>) => `sightings-${precision}.${format}`;

export const sheetFormatSchema = z.enum(['csv', 'xlsx']);
export type SheetFormat = z.infer<typeof sheetFormatSchema>;
