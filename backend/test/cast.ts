import type { Client, TestServer } from './harness';

// The people who try each route, and the form of a rule about them.

export const ACTORS = [
  'nobody',
  'owner',
  'classmate',
  'teacher',
  'otherTeacher',
  'reviewer',
] as const;
export type Actor = (typeof ACTORS)[number];
export type Cast = Record<Actor, Client> & { server: TestServer; schoolClass: any };

export async function makeCast(server: TestServer): Promise<Cast> {
  const { student: owner, ...school } = await server.school();
  const classmate = await server.signIn('student', { joinCode: school.schoolClass.joinCode });
  const otherTeacher = await server.signIn('teacher');
  await otherTeacher.addClass();
  return { ...school, server, nobody: server.nobody, owner, classmate, otherTeacher };
}

export interface Call {
  url: string;
  body?: any;
  /** The id that a list shows to those in `sees`, and to nobody else. */
  id?: string;
}

export interface Rule {
  may: readonly Actor[];
  sees?: readonly Actor[];
  /** The status for those who may, if it is not 200. */
  status?: number;
  call: (cast: Cast) => Call | Promise<Call>;
}

export const SIGNED_IN = ACTORS.filter((actor) => actor !== 'nobody');
export const CLASS: Actor[] = ['owner', 'classmate', 'teacher'];
export const REVIEWER: Actor[] = ['reviewer'];
export const STAFF: Actor[] = ['teacher', 'otherTeacher', 'reviewer'];
