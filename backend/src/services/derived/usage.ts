import { MEASURES } from '@field-guide/core/quotas';

import type { Db } from '../../models/database';
import { usage, usageTotals } from '../../models/derived';
import { rowFinder } from '../../models/statements';

// Triggers keep usage in step, so that no writer of a record, a file or a person can be missed.
// They are temporary: each connection gets today's, and no stored database holds any.

/** The key of the total of all unconfirmed teachers and their students. */
export const ALL_UNCONFIRMED = '';

export const findUsage = rowFinder(usage, usage.userId);
export const findUsageTotal = rowFinder(usageTotals, usageTotals.teacherId);

/** A student counts with the teacher of their class, or of the last one if they are in none. */
const STANDINGS = `
  create temp view standings as
  select person.id as user_id, person.teacher_id, person.has_card,
    coalesce(teacher.role = 'reviewer' or (teacher.role = 'teacher' and teacher.confirmed), false)
      as confirmed
  from (
    select id, email is null as has_card, coalesce((
      select owner_id from records where users.role = 'student' and records.id = coalesce(
        users.class_id,
        (select class_id from memberships where user_id = users.id order by rowid desc limit 1))
    ), id) as teacher_id from users
  ) as person left join users as teacher on teacher.id = person.teacher_id`;

type Row = 'old' | 'new';
type Amounts = Record<(typeof MEASURES)[number], string>;

const amountsOfRecord = (row: string): Amounts => ({
  bytes: `octet_length(${row}.body)`,
  records: '1',
  classes: `(${row}.kind = 'classes' and not ${row}.deleted)`,
});
const amountsOfFile = (row: string): Amounts => ({
  bytes: `${row}.bytes`,
  records: '1',
  classes: '0',
});

function changeBy(row: Row, amounts: Amounts): string {
  const sign = row === 'new' ? '+' : '-';
  return MEASURES.map((name) => `${name} = ${name} ${sign} ${amounts[name]}`).join(', ');
}

const addToOwner = (amountsOf: (row: Row) => Amounts) => (row: Row) =>
  `update usage set ${changeBy(row, amountsOf(row))} where user_id = ${row}.owner_id;`;

function addToTotals(row: Row): string {
  const amounts = { bytes: `${row}.bytes`, records: `${row}.records`, classes: `${row}.classes` };
  const makeRow = (key: string) => `
    insert into usage_totals select ${key}, 0, 0, 0
    where not ${row}.confirmed and not exists (select 1 from usage_totals where teacher_id = ${key});`;
  const keys = [`${row}.teacher_id`, `'${ALL_UNCONFIRMED}'`];
  return `${row === 'new' ? keys.map(makeRow).join('') : ''}
    update usage_totals set ${changeBy(row, amounts)}
    where not ${row}.confirmed and teacher_id in (${keys.join(', ')});`;
}

const countRows = (table: string, add: (row: Row) => string) => `
  create temp trigger ${table}_added after insert on ${table} begin ${add('new')} end;
  create temp trigger ${table}_changed after update on ${table}
    begin ${add('old')} ${add('new')} end;
  create temp trigger ${table}_removed after delete on ${table} begin ${add('old')} end;`;

const updateStandings = (condition: string) => `
  update usage set (teacher_id, confirmed) =
    (select teacher_id, confirmed from standings where standings.user_id = usage.user_id)
  where ${condition};`;

/** A card holder counts as one record, since a teacher can make them with no address. */
const ADD_PEOPLE =
  'insert into usage select user_id, teacher_id, confirmed, 0, has_card, 0 from standings';

const FOLLOW_PEOPLE = `
  create temp trigger person_added after insert on users
    begin ${ADD_PEOPLE} where user_id = new.id; end;
  create temp trigger person_changed after update of role, class_id, confirmed on users
    begin ${updateStandings('user_id = new.id or teacher_id = new.id')} end;
  create temp trigger person_removed after delete on users begin
    delete from usage where user_id = old.id;
    ${updateStandings('teacher_id = old.id')}
  end;
  create temp trigger class_handed_over after update of owner_id on records
    when new.kind = 'classes' and new.owner_id <> old.owner_id
    begin ${updateStandings('teacher_id = old.owner_id')} end;`;

/** Called once for a connection, before it writes anything. */
export function followUsage(db: Db): void {
  db.$client.exec(`
    ${STANDINGS};
    ${countRows('records', addToOwner(amountsOfRecord))}
    ${countRows('media', addToOwner(amountsOfFile))}
    ${countRows('usage', addToTotals)}
    ${FOLLOW_PEOPLE}`);
}

function addRowsOf(table: string, amounts: Amounts): string {
  const sums = MEASURES.map((name) => `sum(${amounts[name]}) as ${name}`);
  const changes = MEASURES.map((name) => `${name} = usage.${name} + owned.${name}`);
  return `
    update usage set ${changes.join(', ')}
    from (select owner_id, ${sums.join(', ')} from ${table} group by owner_id) as owned
    where owned.owner_id = usage.user_id;`;
}

/** Both tables must be empty. */
export function rebuildUsage(db: Db): void {
  db.$client.exec(`
    ${ADD_PEOPLE};
    ${addRowsOf('records', amountsOfRecord('records'))}
    ${addRowsOf('media', amountsOfFile('media'))}`);
}
