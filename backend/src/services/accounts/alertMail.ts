import { and, eq, inArray, notInArray, sql, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import { users } from '../../models/accounts';
import { mailedAlerts } from '../../models/alerts';
import type { Db } from '../../models/database';
import { sightings } from '../../models/derived';
import { isAmong } from '../../models/statements';
import { STANDINGS } from '../review/alerts';
import { findSpeciesFacts, flaggedSpecies } from '../sources/content';
import { isStaying } from '../sources/departing';
import { readState, writeState } from '../sources/serverState';
import { transact } from '../sources/transaction';
import { openTransport } from './mail';

const MINUTE_MS = 60_000;
const RETRY_MS = 2 * MINUTE_MS;
const REPORTS_A_MAIL = 5000;

/** Each has a limit and a subject of its own, so a stranger can neither delay nor mimic the first. */
const LANES = [
  {
    standing: 'confirmed',
    dueKey: 'confirmedAlertMailDue',
    pauseMs: 10 * MINUTE_MS,
    subject: 'Field guide alert: a report needs a look',
  },
  {
    standing: 'unconfirmed',
    dueKey: 'unconfirmedAlertMailDue',
    pauseMs: 360 * MINUTE_MS,
    subject: 'Field guide: a report from an unconfirmed class',
  },
] as const;

function unmailedReports(db: Db, isInLane: SQL) {
  const mailed = db.select({ id: mailedAlerts.sightingId }).from(mailedAlerts);
  const isAlert = isAmong(sightings.speciesId, flaggedSpecies(db).alertIds);
  const isWaiting = and(eq(sightings.state, 'submitted'), isStaying(db, sightings.userId));
  return db
    .select({ id: sightings.id, speciesId: sightings.speciesId })
    .from(sightings)
    .where(and(isAlert, isInLane, isWaiting, notInArray(sightings.id, mailed)))
    .limit(REPORTS_A_MAIL)
    .all();
}

/** A report may have been deleted while the e-mail was on its way. */
function markMailed(db: Db, ids: string[]): void {
  const remaining = sql`select id from ${sightings} where ${inArray(sightings.id, ids)}`;
  db.run(sql`insert or ignore into ${mailedAlerts} ${remaining}`);
}

/** Tells whether any reviewer was reached. One bad address must not repeat it to the others. */
async function tellReviewers(context: Context, subject: string, animals: string) {
  const { db, settings, print } = context;
  const { mail } = settings;
  if (!mail) {
    print(`${subject} (${animals})`);
    return true;
  }
  const text = [
    `Reported, and not yet checked: ${animals}.`,
    'Open Review in the field guide. Alerts are at the head of the queue.',
  ].join('\n\n');
  const transport = await openTransport(mail);
  const reviewers = db.select().from(users).where(eq(users.role, 'reviewer')).all();
  const results = await Promise.allSettled(
    reviewers.map(({ email }) =>
      transport.sendMail({ from: mail.from, to: email!, subject, text }),
    ),
  );
  for (const result of results) {
    if (result.status === 'rejected') print(`An alert could not be sent: ${String(result.reason)}`);
  }
  return results.some(({ status }) => status === 'fulfilled');
}

/**
 * Mails the waiting alerts that nobody has been told of. It runs apart from every request, and the
 * e-mail holds only the guide's names for the animals: nothing that a report's author wrote.
 */
export async function mailAlerts(context: Context): Promise<void> {
  const { db } = context;
  for (const { standing, dueKey, pauseMs, subject } of LANES) {
    const now = context.now().getTime();
    if (now < Number(readState(db, dueKey))) continue;
    const reports = unmailedReports(db, STANDINGS[standing]);
    if (reports.length === 0) continue;

    writeState(db, dueKey, String(now + RETRY_MS));
    const names = reports.map(({ speciesId }) => findSpeciesFacts(db, speciesId)?.commonName);
    if (!(await tellReviewers(context, subject, [...new Set(names)].sort().join(', ')))) continue;
    const ids = reports.map(({ id }) => id);
    transact(context, () => {
      markMailed(db, ids);
      writeState(db, dueKey, String(now + pauseMs));
    });
  }
}
