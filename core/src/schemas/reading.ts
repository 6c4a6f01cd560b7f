import * as z from 'zod';

// An app and its server are seldom of one release. These read a value that another release wrote.

type Fields = Record<string, unknown>;

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** The schema inside any `.default()`, `.nullable()` and `.optional()`. */
function unwrapped(schema: z.core.$ZodType): z.core.$ZodType {
  const { def } = schema._zod;
  return 'innerType' in def ? unwrapped(def.innerType as z.core.$ZodType) : schema;
}

const isWhole = (value: unknown) =>
  value === null || (value !== undefined && typeof value !== 'object');

function filled(schema: z.core.$ZodType, value: unknown): unknown {
  if (isWhole(value)) return value;
  if (value === undefined) return z.safeParse(schema, undefined).data;
  const inner = unwrapped(schema);
  if (inner instanceof z.ZodArray && Array.isArray(value)) {
    return value.map((item) => filled(inner.element, item));
  }
  if (!(inner instanceof z.ZodObject) || !isFields(value)) return value;
  const result = { ...value };
  const { shape } = inner;
  // A start does this for each queued record, so fields that lack nothing are passed over cheaply.
  for (const name in shape) {
    if (isWhole(value[name])) continue;
    const fieldValue = filled(shape[name], value[name]);
    if (fieldValue !== undefined) result[name] = fieldValue;
  }
  return result;
}

/** Gives each missing field its default. It checks nothing and drops nothing. */
export function withDefaults<Value>(schema: z.ZodType, value: Value): Value {
  return filled(schema, value) as Value;
}

/** The value with its defaults and its unknown fields, or null if it holds an unknown value. */
export function readKnown<Value>(schema: z.ZodType<Value>, value: unknown): Value | null {
  const whole = withDefaults(schema, value);
  return schema.safeParse(whole).success ? (whole as Value) : null;
}

/**
 * Adds the fields of `original` that the schema does not know. A PUT replaces the whole record, so
 * leaving them out would reset them.
 */
export function withUnknownFields<Written extends object>(
  schema: z.ZodObject,
  written: Written,
  original: object | undefined,
): Written {
  const result = { ...written } as Fields;
  for (const [name, value] of Object.entries(original ?? {})) {
    const field: z.ZodType | undefined = schema.shape[name];
    const inner = field && unwrapped(field);
    const mine = result[name];
    if (!inner) result[name] = value;
    else if (inner instanceof z.ZodObject && isFields(mine) && isFields(value)) {
      result[name] = withUnknownFields(inner, mine, value);
    }
  }
  return result as Written;
}

/** A text that changes with any field, choice, default or limit of the schemas. */
export function describeSchemas(schemas: z.ZodType[]): string {
  return JSON.stringify(schemas, (_key, value: unknown) => {
    if (value instanceof RegExp) return value.source;
    const isZod = value instanceof z.core.$ZodType || value instanceof z.core.$ZodCheck;
    return isZod ? value._zod.def : value;
  });
}
