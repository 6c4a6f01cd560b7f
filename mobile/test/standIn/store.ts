import { createHash, randomUUID } from 'node:crypto';

import {
  applyReview,
  audienceOf,
  canRead,
  classAsSeenBy,
  CONTENT,
  contentAfterSave,
  DEFAULT_SETTINGS,
  editsSchema,
  firstNameOf,
  lineToAgree,
  isDeletion,
  isSensitiveReport,
  mayHave,
  mediaMissing,
  monthAt,
  ownerOf,
  attachmentsOf,
  RECORDS,
  Refusal,
  requireDeletable,
  recordAfterSave,
  shouldApply,
} from '@field-guide/core';
import { withPermission } from '@field-guide/core/rules/cardHolders';

import { validate } from '~/db/validate';

import { contentContextOf } from './contentContext';

export const sha256 = (content) => createHash('sha256').update(content).digest('hex');
export const notFound = () => new Refusal(404, 'not_found', 'That was not found.');

/** The stand-in's records. Like the server, it leaves every decision to core's rules. */
export class Store {
  users = new Map<string, any>();
  memberships = new Set<string>();
  rows = new Map<string, { kind: string; ownerId: string | null; seq: number; body: any }>();
  files = new Map<string, { ownerId: string | null; bytes: Uint8Array }>();
  seq = 0;

  live(kind: string): any[] {
    const rows = [...this.rows.values()].filter((row) => row.kind === kind);
    return rows.map(({ body }) => body).filter((body) => !isDeletion(body));
  }

  find = (kind: string, id: string | null) => this.live(kind).find((body) => body.id === id);

  put(kind: string, ownerId: string | null, body: any) {
    this.rows.set(body.id, { kind, ownerId, seq: ++this.seq, body });
    return body;
  }

  addFile(ownerId: string | null, bytes: Uint8Array, extension = 'jpg') {
    const url = `/media/${sha256(ownerId + sha256(bytes)).slice(0, 32)}.${extension}`;
    this.files.set(url, { ownerId, bytes });
    return { url, sha256: sha256(bytes), bytes: bytes.length };
  }

  taughtBy = (user): string[] =>
    this.live('classes').flatMap(({ id, teacherId }) => (teacherId === user.id ? id : []));

  teaches = (user) => (classId: string) => this.taughtBy(user).includes(classId);

  readable(kind: any, user): any[] {
    if (kind in CONTENT)
      return this.live(kind).filter(
        (body) => user.role === 'reviewer' || (this.isPublished(body) && this.mayHave(user, body)),
      );
    return this.live(kind)
      .filter((body) => canRead(kind, body, { user, taughtClassIds: this.taughtBy(user) }))
      .map((body) => (kind === 'classes' ? classAsSeenBy(body, user) : body));
  }

  mayHave(user, body): boolean {
    const teacher = this.users.get(this.find('classes', user.classId)?.teacherId);
    const month = monthAt(Date.now(), DEFAULT_SETTINGS.timeZone);
    return mayHave({ audience: audienceOf(user, teacher), month }, body);
  }

  isPublished(body): boolean {
    const parent = this.find('species', body.speciesId) ?? this.find('areas', body.areaId);
    return (parent ?? body).published !== false;
  }

  private ownRow(kind: string, id: string, user) {
    const stored = this.rows.get(id)?.body;
    const isOthers =
      stored && !isDeletion(stored) && kind in RECORDS && ownerOf(stored) !== user.id;
    if (kind in CONTENT ? user.role !== 'reviewer' : isOthers) {
      throw new Refusal(403, 'forbidden', 'You may not change this.');
    }
    return stored;
  }

  save(kind: any, id: string, user, body) {
    const fields = validate((RECORDS[kind] ?? CONTENT[kind]).fields, body) as any;
    const edits = validate(editsSchema, body.edits);
    const stored = this.ownRow(kind, id, user);
    if (!shouldApply('put', edits, stored)) return stored;

    if (kind in CONTENT) {
      const write = { id, edits, fields, authorId: user.id };
      return this.put(kind, null, contentAfterSave(kind, write, stored, contentContextOf(this)));
    }
    const record = recordAfterSave(kind, { id, edits, fields }, stored, {
      author: user,
      now: new Date(),
      serviceBox: DEFAULT_SETTINGS.serviceBox,
      areas: () => this.live('areas'),
      hasSpecies: (speciesId) => Boolean(this.find('species', speciesId)),
      belongedTo: (classId) =>
        this.memberships.has(user.id + classId) || this.teaches(user)(classId),
      teaches: this.teaches(user),
      lineToAgree: (sighting) =>
        lineToAgree({
          sighting,
          species: this.find('species', sighting.speciesId) ?? null,
          area: this.find('areas', sighting.areaId) ?? null,
          byline: this.withByline(sighting).byline,
        }),
      newJoinCode: () => randomUUID().slice(0, 6).toUpperCase(),
    });
    if (attachmentsOf(record).some((url) => this.files.get(url)?.ownerId !== user.id)) {
      throw mediaMissing();
    }
    return this.put(kind, user.id, record);
  }

  remove(kind: any, id: string, user, edits: string[]) {
    const stored = this.ownRow(kind, id, user);
    if (!shouldApply('delete', edits, stored)) return stored;
    if (kind in CONTENT) {
      requireDeletable(kind, id, contentContextOf(this));
      this.removeAttachments(id, user);
    }
    for (const url of stored ? attachmentsOf(stored) : []) this.files.delete(url);
    return this.put(kind, kind in CONTENT ? null : user.id, { id, edits, deleted: true });
  }

  private removeAttachments(parentId: string, user) {
    for (const { kind, body } of this.rows.values()) {
      if (kind in CONTENT && (body.speciesId ?? body.areaId) === parentId) {
        this.remove(kind, body.id, user, [...body.edits, randomUUID()]);
      }
    }
  }

  withByline(sighting) {
    const firstName = firstNameOf(this.users.get(sighting.userId).displayName);
    return {
      ...sighting,
      sensitive: isSensitiveReport({
        sighting,
        species: this.find('species', sighting.speciesId) ?? null,
      }),
      byline: withPermission(
        { firstName, className: this.find('classes', sighting.classId)?.name ?? null },
        this.users.get(sighting.userId),
      ),
    };
  }

  review(id: string, reviewer, request) {
    const sighting = this.readable('sightings', reviewer).find((each) => each.id === id);
    if (!sighting) throw notFound();
    const {
      byline: _byline,
      sensitive: _sensitive,
      ...reviewed
    } = applyReview(this.withByline(sighting), request, reviewer.id, new Date()) as any;
    return this.withByline(this.put('sightings', sighting.userId, reviewed));
  }

  join(user, joinCode: string) {
    const found = this.live('classes').find((each) => each.joinCode === joinCode);
    if (!found) throw new Refusal(404, 'class_not_found', 'Class not found');
    this.memberships.add(user.id + found.id);
    return Object.assign(user, { classId: found.id });
  }

  sync(user, after = '') {
    const [seq, classId] = after.split('.');
    const since = classId === String(user.classId) ? Number(seq) : 0;
    const isShared = ({ kind, body }) =>
      (kind === 'classes' && body.id === user.classId) ||
      (kind === 'trips' && body.classId === user.classId);
    const items = [...this.rows.values()]
      .filter((row) => row.seq > since && (row.ownerId === user.id || isShared(row)))
      .map(({ kind, body }) => ({
        kind,
        record: kind === 'classes' && !isDeletion(body) ? classAsSeenBy(body, user) : body,
      }));
    return { epoch: 'stand-in', user, items, cursor: `${this.seq}.${user.classId}`, next: null };
  }
}
