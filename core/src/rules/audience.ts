import { AUDIENCES, type Audience, type Sharing } from '../schemas/audience';
import type { ContentKind } from '../schemas/content';
import type { User } from '../schemas/people';
import { localDate } from '../time';
import type { MediaKind } from '../vocabulary';
import { mayBeHereIn, MONTHS } from './months';

const NAME_KINDS: MediaKind[] = ['nameSalish', 'nameKootenai', 'placeName'];

export const isNameRecording = (kind: MediaKind) => NAME_KINDS.includes(kind);

/** Whether a reviewer decides who has this piece of content. */
export const takesAudience = (kind: ContentKind, fields: object) =>
  kind === 'cultural-notes' ||
  (kind === 'media-assets' && 'kind' in fields && isNameRecording(fields.kind as MediaKind));

const FOR_ALL: Sharing = { audience: 'everyone', months: [] };

/** Of any content. A species' own `months` say when it is here, and hide nothing. */
export function sharingOf(content: object): Sharing {
  const { audience, months = [] } = content as Partial<Sharing>;
  return audience ? { audience, months } : FOR_ALL;
}

/** Whether it is kept from anybody, in any month. */
export function isRestricted(content: object): boolean {
  const { audience, months } = sharingOf(content);
  return audience !== 'everyone' || months.length > 0;
}

/** A spelling that is not for everyone is its recording's caption, and so has the same audience. */
export const spellingOf = (written: string, recording: { caption: string } | undefined) =>
  written || (recording && isRestricted(recording) ? recording.caption : '');

type Standing = Pick<User, 'role' | 'confirmed'>;

const isVouchedFor = ({ role, confirmed }: Standing) =>
  role === 'reviewer' || (role === 'teacher' && confirmed);

/** The narrowest audience that someone is in. `teacher` has a student's present class. */
export function audienceOf(user: Standing, teacher: Standing | undefined): Audience {
  if (user.role === 'reviewer') return 'draft';
  const adult = user.role === 'student' ? teacher : user;
  return adult && isVouchedFor(adult) ? 'confirmed' : 'everyone';
}

const isWider = (audience: Audience, than: Audience) =>
  AUDIENCES.indexOf(audience) > AUDIENCES.indexOf(than);

export const monthAt = (instant: Date | number, timeZone: string) =>
  Number(localDate(instant, timeZone).split('-')[1]);

export const isInSeason = (content: object, month: number) =>
  mayBeHereIn(sharingOf(content).months, month);

/** Who is asking, and in which month. */
export interface Reader {
  audience: Audience;
  month: number;
}

export const mayHave = ({ audience, month }: Reader, content: object) =>
  !isWider(audience, sharingOf(content).audience) && isInSeason(content, month);

/** The fields by which `after` reaches someone, or a month, that `before` does not. */
export function widenedFields(before: object, after: object): (keyof Sharing)[] {
  const fields: (keyof Sharing)[] = [];
  if (isWider(sharingOf(after).audience, sharingOf(before).audience)) fields.push('audience');
  if (MONTHS.some((month) => isInSeason(after, month) && !isInSeason(before, month))) {
    fields.push('months');
  }
  return fields;
}

/** What a save leaves out stays as it was. For something new, that is everyone, all year. */
export function sharingAfterSave(
  fields: Partial<Sharing>,
  stored: Partial<Sharing> | undefined,
): Sharing {
  const months = fields.months ?? stored?.months ?? [];
  return {
    audience: fields.audience ?? stored?.audience ?? FOR_ALL.audience,
    months: months.length === MONTHS.length ? [] : months,
  };
}
