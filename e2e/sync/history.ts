import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect } from 'vitest';

import { ApiError, timedOut } from '~/lib/api/ApiError';

import { checkSyncedClaim, editionOf, type News } from './syncedClaim';
import { Tablet, type Link } from './tablet';
import { UNLISTED, type World } from './world';

const WEIGHTS = {
  report: 6,
  edit: 8,
  remove: 2,
  review: 3,
  sync: 8,
  mend: 2,
  switchUser: 2,
  toggleNetwork: 2,
  spoil: 4,
  deliverLate: 2,
  killDuringSync: 2,
  restartServer: 1,
  planTrip: 2,
  editGuide: 2,
  toggleReading: 3,
  regroup: 2,
};
const FAULTS = ['lostReply', 'late', 'serverError'] as const;
const FAILING_READS = ['/guide', '/guide', '/sync', null, null];

export const step = fc.record({
  act: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) })),
  ),
  tablet: fc.nat(1),
  pick: fc.nat(999),
});

/** Each save's own details, which must reach the server together with its note. */
export const detailsOf = (note: string) => ({
  note,
  guess: note,
  waterTempC: parseInt(note.slice(0, 8), 16) / 2 ** 27,
});
const EVIDENCE_LISTS = [[], ['seen', 'young'], ['nest'], ['heard', 'eggs'], ['dead']];

/** Student A has two tablets, and shares the first with student B. Every save has a note of its own. */
export class History {
  tablets: Tablet[];
  names = ['a', 'b'].map((letter) => `${letter}${randomUUID().slice(0, 8)}`);
  saves = new Map<string, { id: string; photos: number; userId: string; evidence: string[] }>();
  /** Notes that their author saw and then chose to replace, delete or discard. */
  givenUp = new Set<string>();
  deleted = new Set<string>();
  /** Saved again after a delete, which took with it any photo that this device never held. */
  rescued = new Set<string>();
  approved = new Map<string, string>();
  late: (() => Promise<unknown>)[] = [];
  hasRestarted = false;
  tripIds: string[] = [];
  failingRead = new Map<Tablet, string | null>();
  news = new Map<Tablet, News>();
  claimsChecked = 0;

  constructor(readonly world: World) {
    this.tablets = [new Tablet(world.server), new Tablet(world.server)];
  }

  /** Passes all but the path that is failing for this tablet. */
  linkOf(tablet: Tablet): Link {
    return async (request, send) => {
      if (request.path !== this.failingRead.get(tablet)) return send();
      throw new ApiError(500, 'internal', 'Something went wrong.');
    };
  }

  /** Syncs, after which "Synced" has to cover all that the server held before. */
  async hearNews(tablet: Tablet) {
    const news = {
      species: this.world.species,
      tripIds: [...this.tripIds],
      sightings: await this.world.classSightings(),
    };
    await tablet.syncIfDue();
    this.news.set(tablet, news);
  }

  checkBadges() {
    for (const [tablet, news] of this.news) {
      this.claimsChecked += Number(checkSyncedClaim(tablet, news));
    }
  }

  async begin() {
    const { joinCode } = this.world.school.schoolClass;
    for (const [tablet, name] of [
      [0, 1],
      [0, 0],
      [1, 0],
    ]) {
      if (!this.tablets[tablet].device) await this.tablets[tablet].start();
      await this.tablets[tablet].signIn(`${this.names[name]}@example.org`, { joinCode });
    }
    for (const tablet of this.tablets) {
      tablet.link = this.linkOf(tablet);
      this.news.set(tablet, { species: this.world.species, tripIds: [], sightings: [] });
    }
  }

  note(tablet: Tablet, id: string, photos: number, evidence: string[]) {
    const note = randomUUID();
    this.saves.set(note, { id, photos, evidence, userId: tablet.session.user!.id });
    return note;
  }

  spoil(tablet: Tablet, pick: number) {
    const fault = FAULTS[pick % FAULTS.length];
    tablet.link = async (request, send) => {
      if (request.method === 'GET') return this.linkOf(tablet)(request, send);
      tablet.link = this.linkOf(tablet);
      if (fault === 'serverError') throw new ApiError(503, 'busy', 'The server is busy.');
      if (fault === 'late') this.late.push(send);
      else await send().catch(() => {});
      throw timedOut();
    };
  }

  async review(pick: number) {
    const ids = [...[...this.saves.values()].map(({ id }) => id), ...this.rescued];
    const { body: seen } = await this.world.school.reviewer.get(
      `/sightings/${ids[pick % ids.length]}`,
    );
    if (seen.state !== 'submitted') return;
    if (pick % 5 === 0)
      await this.world.school.reviewer.review(seen, 'correct', { taxonName: UNLISTED });
    const { body } = await this.world.school.reviewer.review(
      seen,
      pick % 3 ? 'reject' : 'approve',
      {
        reason: 'Look again.',
        note: `About ${seen.note}`,
        ...(pick % 2 === 0 && { taxonName: UNLISTED }),
      },
    );
    if (body.state === 'approved') this.approved.set(seen.id, seen.note);
  }

  async mend(tablet: Tablet, pick: number) {
    const { records } = tablet.device;
    const view: any = tablet.session.waiting.find(({ sync }) => sync === 'failed');
    if (!view) return;
    const { id, note, state } = view.record;
    const mine = view.unsentVersion ?? view.record;
    if (pick % 2 && view.problem.code === 'conflict' && !view.deleting && state !== 'approved') {
      await records.keepMine('sightings', id);
      this.givenUp.add(note);
    } else if (pick % 2 && view.problem.code === 'deleted') {
      this.rescued.add(await records.saveAsNew('sightings', id));
    } else {
      await records.discard('sightings', id);
      if (view.deleting) this.deleted.delete(id);
      else this.givenUp.add(mine.note);
    }
  }

  async take({ act, tablet: index, pick }) {
    const tablet = this.tablets[index];
    const open = tablet.device.records
      .list('sightings')
      .filter(({ record, sync }) => record.state !== 'approved' && sync !== 'failed');
    const record = open[pick % open.length]?.record;
    // A sync that lands first can make the device refuse at once, which loses nothing.
    const unlessRefused = (work: Promise<unknown>) =>
      work.then(
        () => true,
        (error) => (error.status ? false : Promise.reject(error)),
      );

    if (act === 'report') {
      const id = randomUUID();
      const speciesId = this.world.frogIds.at(-1 - (pick % 4)) ?? null;
      const evidence = EVIDENCE_LISTS[pick % EVIDENCE_LISTS.length];
      const note = this.note(tablet, id, pick % 3, evidence);
      await tablet.report({ ...detailsOf(note), evidence, speciesId, group: 'bird' }, pick % 3, id);
    } else if (act === 'edit' && record) {
      const note = this.note(tablet, record.id, record.photoUrls.length, record.evidence);
      this.givenUp.add(
        (await unlessRefused(tablet.edit(record.id, detailsOf(note)))) ? record.note : note,
      );
    } else if (act === 'remove' && record) {
      await tablet.syncIfDue();
      const seen = tablet.view(record.id);
      if (
        seen?.sync !== 'failed' &&
        seen &&
        (await unlessRefused(tablet.device.records.remove('sightings', record.id)))
      ) {
        this.givenUp.add(seen.record.note);
        this.deleted.add(record.id);
      }
    } else if (act === 'review') await this.review(pick);
    else if (act === 'regroup') await this.world.regroup();
    else if (act === 'sync') await this.hearNews(tablet).then(() => tablet.wait(600_000));
    else if (act === 'mend') await tablet.syncIfDue().then(() => this.mend(tablet, pick));
    else if (act === 'switchUser') await this.tablets[0].switchTo(this.names[pick % 2]);
    else if (act === 'toggleNetwork') tablet.setOnline(pick % 2 === 0);
    else if (act === 'spoil') this.spoil(tablet, pick);
    else if (act === 'toggleReading')
      this.failingRead.set(tablet, FAILING_READS[pick % FAILING_READS.length]);
    else if (act === 'planTrip') {
      const date = `2027-05-${String(this.tripIds.length + 1).padStart(2, '0')}`;
      const trip = await this.world.school.teacher.save('trips', {
        classId: this.world.school.schoolClass.id,
        date,
      });
      this.tripIds.push(trip.id);
    } else if (act === 'editGuide') {
      const description = `Edition ${editionOf(this.world.species) + 1}`;
      this.world.species = await this.world.school.reviewer.save('species', {
        ...this.world.species,
        description,
      });
    } else if (act === 'deliverLate')
      await this.late
        .shift()?.()
        .catch(() => {});
    else if (act === 'killDuringSync') {
      tablet.stepsToLive = 1 + (pick % 12);
      await Promise.race([tablet.killed, tablet.sync()]);
      await tablet.start();
    } else if (act === 'restartServer' && !this.hasRestarted && pick % 2) {
      this.hasRestarted = true;
      await this.world.server.restart();
    }
  }

  /** Lets every device finish, and gives what each user sees on each. */
  async end() {
    for (const send of this.late) await send().catch(() => {});
    const turns = [
      [0, 0],
      [0, 1],
      [1, 0],
    ];
    const seen: any[] = [];
    for (const isLast of [false, true]) {
      for (const [index, name] of turns) {
        const tablet = this.tablets[index];
        tablet.link = (_request, send) => send();
        await tablet.switchTo(this.names[name]);
        await tablet.reconnect();
        if (!isLast) continue;
        await this.hearNews(tablet);
        this.checkBadges();
        expect(['synced', 'failed']).toContain(tablet.status.badge);
        seen.push(tablet.session);
      }
    }
    for (const { device } of this.tablets) device.stop();
    return seen;
  }
}
