import * as z from 'zod';

import { flag, listOf, number, oneOf, text, type CellReader } from './cells';

/** A column that names a file or a record, which `readRow` looks up. */
export const REFERENCE = null;
/** The field is left out: it is worked out, or its column is placed by hand. */
export const NO_COLUMN = 'noColumn';

/** In the order that exports write them. */
export type Columns = Record<string, CellReader | typeof REFERENCE>;

type Column = CellReader | typeof REFERENCE | typeof NO_COLUMN;

type Scalar = z.ZodString | z.ZodNumber | z.ZodBoolean | z.ZodEnum;
type Bare<Schema> = Schema extends
  z.ZodDefault<infer Inner> | z.ZodOptional<infer Inner> | z.ZodNullable<infer Inner>
  ? Bare<Inner>
  : Schema;

/** The fields that `readerFor` cannot read. */
type UnusualField<Shape> = {
  [Field in keyof Shape]: Bare<Shape[Field]> extends Scalar | z.ZodArray<Scalar> ? never : Field;
}[keyof Shape];

function readerFor(schema: z.core.$ZodType): CellReader {
  const isWrapped =
    schema instanceof z.ZodDefault ||
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodNullable;
  if (isWrapped) return readerFor(schema.unwrap());
  if (schema instanceof z.ZodArray) return listOf(readerFor(schema.element));
  if (schema instanceof z.ZodEnum) return oneOf(schema.options.map(String));
  if (schema instanceof z.ZodBoolean) return flag;
  if (schema instanceof z.ZodNumber) return number;
  return text;
}

/**
 * A column for each field, in the schema's order. A text, number, flag, choice or list of these
 * is read as its schema says. Any other field does not compile until it is in `stated`.
 */
export function columnsOf<Shape extends z.ZodRawShape>(
  schema: z.ZodObject<Shape>,
  stated: NoInfer<Record<UnusualField<Shape>, Column> & Partial<Record<keyof Shape, Column>>>,
): Columns {
  const statedColumns: Partial<Record<string, Column>> = stated;
  const columns: Columns = {};
  for (const [field, fieldSchema] of Object.entries(schema.shape)) {
    const column = statedColumns[field];
    if (column === undefined) columns[field] = readerFor(fieldSchema);
    else if (column !== NO_COLUMN) columns[field] = column;
  }
  return columns;
}
