export type Values = Record<string, unknown>;

/** A field that two reviewers changed in different ways. */
export interface Clash {
  field: string;
  was: unknown;
}

export type ClashChoice = 'theirs' | 'mine' | 'both';

/** A field that means nothing apart from another: a layer's labels name its shape's points. */
const LEADERS: Record<string, string> = { labels: 'geometry' };

const isBlank = (value: unknown) => value === undefined || value === null || value === '';

export const isSame = (a: unknown, b: unknown) =>
  a === b || (isBlank(a) && isBlank(b)) || JSON.stringify(a) === JSON.stringify(b);

export const pick = (values: Values, fields: string[]): Values =>
  Object.fromEntries(fields.map((field) => [field, values[field]]));

export const withFollowers = (field: string) => [
  field,
  ...Object.keys(LEADERS).filter((follower) => LEADERS[follower] === field),
];

export function changedFields(before: Values, after: Values, fields: string[]): string[] {
  const changed = fields.filter((field) => !isSame(before[field], after[field]));
  return [...new Set(changed.flatMap(withFollowers))];
}

/** Takes their value for each field that I left alone, and keeps mine for the rest. */
export function merge(was: Values, mine: Values, theirs: Values, fields: string[]) {
  const changedByMe = changedFields(was, mine, fields);
  const clashes: Clash[] = changedByMe
    .filter((field) => !(field in LEADERS))
    .filter((field) => !isSame(theirs[field], was[field]) && !isSame(theirs[field], mine[field]))
    .map((field) => ({ field, was: was[field] }));
  return { values: { ...theirs, ...pick(mine, changedByMe) }, clashes };
}

export function joinVersions(theirs: unknown, mine: unknown): unknown {
  if (Array.isArray(theirs) && Array.isArray(mine)) return [...new Set([...theirs, ...mine])];
  return `${String(theirs)}\n\n${String(mine)}`;
}
