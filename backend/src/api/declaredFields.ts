import type * as z from 'zod';

type Schema = z.core.$ZodType;
type Fields = Record<string, unknown>;
/** Copies what a schema declares of a value. It checks nothing, which is what keeps it cheap. */
type Picker = (value: unknown) => unknown;

const whole: Picker = (value) => value;
const definitionOf = (schema: Schema) => (schema as z.core.$ZodTypes)._zod.def;
const isObject = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

function objectPicker(shape: z.core.$ZodShape): Picker {
  const fields = Object.entries(shape).map(([name, field]) => ({ name, pick: pickerOf(field) }));
  return (value) => {
    if (!isObject(value)) return value;
    const picked: Fields = {};
    for (const { name, pick } of fields) {
      const field = value[name];
      if (field !== undefined) picked[name] = pick === whole ? field : pick(field);
    }
    return picked;
  };
}

function listPicker(pickItem: (item: unknown, index: number) => unknown): Picker {
  return (value) => (Array.isArray(value) ? value.map(pickItem) : value);
}

function recordPicker(keySchema: Schema, pick: Picker): Picker {
  const keys = keySchema._zod.values;
  if (!keys && pick === whole) return whole;
  return (value) => {
    if (!isObject(value)) return value;
    const declared = Object.entries(value).filter(([key]) => !keys || keys.has(key));
    return Object.fromEntries(declared.map(([key, field]) => [key, pick(field)]));
  };
}

/** The fields of an object's schema that have fixed values, such as `deleted: true`. */
function tagsOf(schema: Schema) {
  const definition = definitionOf(schema);
  return Object.entries(definition.type === 'object' ? definition.shape : {})
    .filter(([, field]) => definitionOf(field).type === 'literal')
    .map(([name, field]) => ({ name, values: field._zod.values as Set<unknown> }));
}

/** An object is taken as the first option whose tags it has. */
function unionPicker(schemas: readonly Schema[]): Picker {
  const options = schemas
    .map((schema) => ({ tags: tagsOf(schema), pick: pickerOf(schema) }))
    .filter(({ pick }) => pick !== whole);
  if (options.length === 0) return whole;
  if (options.slice(0, -1).some(({ tags }) => tags.length === 0)) {
    throw new Error("In an answer's union, each object but the last needs a literal field.");
  }
  return (value) => {
    if (!isObject(value)) return value;
    const option = options.find(({ tags }) =>
      tags.every(({ name, values }) => values.has(value[name])),
    );
    if (!option) throw new Error('The answer is none of the shapes that its route declares.');
    return option.pick(value);
  };
}

function pickerOf(schema: Schema): Picker {
  const definition = definitionOf(schema);
  switch (definition.type) {
    case 'object':
      return objectPicker(definition.shape);
    case 'array': {
      const pick = pickerOf(definition.element);
      return pick === whole ? whole : listPicker(pick);
    }
    case 'tuple': {
      const picks = definition.items.map(pickerOf);
      return listPicker((item, index) => picks[index]?.(item));
    }
    case 'record':
      return recordPicker(definition.keyType, pickerOf(definition.valueType));
    case 'union':
      return unionPicker(definition.options);
    case 'optional':
    case 'nonoptional':
    case 'nullable':
    case 'default':
    case 'prefault':
    case 'catch':
    case 'readonly':
      return pickerOf(definition.innerType);
    case 'pipe':
      return pickerOf(definition.out);
    case 'string':
    case 'number':
    case 'boolean':
    case 'enum':
    case 'literal':
    case 'null':
    case 'undefined':
    // A shape's coordinates, which are checked as they are stored.
    case 'custom':
      return whole;
    default:
      throw new Error(
        `An answer's schema must name its fields, which "${definition.type}" does not.`,
      );
  }
}

/**
 * Writes as JSON only the fields that the schema declares. The schema is read once, here, as
 * parsing each answer with it would more than double the answer's cost.
 */
export function serializerOf(schema: Schema): (answer: unknown) => string {
  const pick = pickerOf(schema);
  return (answer) => JSON.stringify(pick(answer));
}
