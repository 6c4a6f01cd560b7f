import * as z from 'zod';

import { calendarDate, choice, id, requiredText } from './fields';
import { emailSchema } from './people';

export const EXPORT_FORMATS = ['csv', 'geojson', 'dwca'] as const;
export const EXPORT_PRECISIONS = ['generalised', 'exact'] as const;

export const EXPORT_TYPES = {
  csv: 'text/csv',
  geojson: 'application/geo+json',
  dwca: 'application/zip',
} as const;

/** The three that GBIF accepts. */
export const LICENCES = ['cc0', 'cc-by', 'cc-by-nc'] as const;
export type Licence = (typeof LICENCES)[number];

/** XML cannot hold a control character. */
const lineOfText = (label: string) =>
  requiredText(label, 200).regex(/^\P{Cc}*$/u, `${label} must be one line of plain text.`);

/** What an archive says of itself. Only a reviewer can know these, so none has a default. */
const datasetFields = z.object({
  title: lineOfText('The title'),
  publisher: lineOfText('The organization'),
  contactEmail: emailSchema,
  licence: choice('The license', LICENCES),
});
export type DatasetField = keyof typeof datasetFields.shape;

const MISSING: Record<DatasetField, string> = {
  title: 'An archive needs a title.',
  publisher: 'An archive needs the organization that publishes it.',
  contactEmail: 'An archive needs a contact address.',
  licence: 'An archive for sharing needs a license.',
};

/** An exact archive is not for publishing, so it has no licence. */
export function datasetFieldsOf(request: { format: string; precision: string }): DatasetField[] {
  if (request.format !== 'dwca') return [];
  const always: DatasetField[] = ['title', 'publisher', 'contactEmail'];
  return request.precision === 'exact' ? always : [...always, 'licence'];
}

/** `GET /exports/sightings` */
export const exportRequestSchema = z
  .object({
    format: choice('Format', EXPORT_FORMATS).default('csv'),
    precision: choice('Precision', EXPORT_PRECISIONS).default('generalised'),
    from: calendarDate('The first date').optional(),
    to: calendarDate('The last date').optional(),
    speciesId: id('The species').optional(),
    areaId: id('The area').optional(),
    ...datasetFields.partial().shape,
  })
  .refine(({ from, to }) => !from || !to || from <= to, 'The first date is after the last date.')
  .superRefine((request, context) => {
    for (const field of datasetFieldsOf(request)) {
      if (request[field] !== undefined) continue;
      context.addIssue({ code: 'custom', path: [field], message: MISSING[field] });
    }
  });
export type ExportRequest = z.infer<typeof exportRequestSchema>;

export const exportFileName = ({
  precision,
  format,
}: Pick<ExportRequest, 'precision' | 'format'>) =>
  `sightings-${precision}.${format === 'dwca' ? 'zip' : format}`;

export const sheetFormatSchema = z.enum(['csv', 'xlsx']);
export type SheetFormat = z.infer<typeof sheetFormatSchema>;
