import { randomInt, randomUUID } from 'node:crypto';

import {
  codeRequestSchema,
  CONTENT,
  joinRequestSchema,
  profileSchema,
  RECORDS,
  Refusal,
  reviewRequestSchema,
  verifyRequestSchema,
} from '@field-guide/core';

import { validate } from '~/db/validate';
import { ApiError, noConnection, timedOut } from '~/lib/api/ApiError';
import type { ApiClient, ApiRequest, PickedFile } from '~/lib/api/types';

import { createCards } from './cards';
import { readGuide, restrictedVersion } from './guide';
import { notFound, Store } from './store';

const TROUBLES = {
  unreachable: noConnection,
  timeout: timedOut,
  fail: () => new ApiError(500, 'server_error', 'Something went wrong on the server. Try again.'),
  refuse: () => new ApiError(400, 'invalid', 'The server refused this.'),
};

const page = (items: unknown[]) => ({ items, next: null });
const DONE = { ok: true };
const bytesOfBlob = async ({ file }: PickedFile) => new Uint8Array(await file!.arrayBuffer());

/** An API client that keeps its records in memory, and can be set to fail, time out or refuse. */
export function createStandIn(
  readUpload: (file: PickedFile) => Promise<Uint8Array> | Uint8Array = bytesOfBlob,
) {
  const store = new Store();
  const codes = new Map<string, string>();
  const tokens = new Map<string, string>();
  const cards = createCards(store, tokens);
  let trouble: { kind: keyof typeof TROUBLES; when: (request: ApiRequest) => boolean } | null =
    null;

  const userAt = (email: string) => [...store.users.values()].find((user) => user.email === email);
  const blankUser = (email: string, role: string, displayName = '') => {
    return {
      id: randomUUID(),
      email,
      displayName,
      role,
      classId: null,
      createdAt: new Date().toISOString(),
    };
  };
  const keep = (user) => store.users.set(user.id, user).get(user.id);
  const appoint = (email: string) =>
    keep({ ...(userAt(email) ?? blankUser(email, '')), role: 'reviewer' });

  function verify(body: unknown) {
    const { email, code, role, displayName, joinCode } = validate(verifyRequestSchema, body);
    if (codes.get(email) !== code) throw new Refusal(400, 'code_wrong', 'That code is not right.');
    const known = userAt(email);
    if (!known && role === 'reviewer')
      throw new Refusal(403, 'not_appointed', 'This address is not a reviewer yet.');
    if (!known && role === 'student' && !joinCode)
      throw new Refusal(400, 'join_code_needed', 'Type the class code.');
    const user = known ?? blankUser(email, role);
    user.displayName ||= displayName ?? '';
    if (joinCode && user.role === 'student') store.join(user, joinCode);
    codes.delete(email);
    const token = randomUUID();
    tokens.set(token, keep(user).id);
    return { token, user, role: user.role };
  }

  function asReviewer<Answer>(user, answer: () => Answer) {
    if (user.role !== 'reviewer')
      throw new Refusal(403, 'forbidden', 'Only a reviewer can do that.');
    return answer();
  }

  async function answer({ method, path, query = {}, body, upload }: ApiRequest, token = '') {
    const [, kind = '', id = '', action = ''] = path.split('/');
    const route = [
      method,
      kind,
      id && (kind in RECORDS || kind in CONTENT || kind === 'media' ? ':id' : id),
      action,
    ];
    const key = route.filter(Boolean).join(' ');
    if (key === 'GET health') return { ok: true, version: '0', demo: false };
    if (key === 'POST auth verify') return verify(body);
    if (key === 'POST auth card') return cards.signIn(body);
    if (key === 'POST auth code') {
      codes.set(validate(codeRequestSchema, body).email, String(randomInt(100_000, 1_000_000)));
      return DONE;
    }

    const user = store.users.get(tokens.get(token) ?? '');
    if (!user) throw new Refusal(401, 'signed_out', 'Sign in to go on.');
    const matching = (items: any[]) =>
      items.filter((item) =>
        Object.entries(query).every(
          ([name, value]) => !value || !(name in item) || String(item[name]) === value,
        ),
      );
    const routes = {
      ...cards.routes(id, body),
      'POST auth sign-out': () => tokens.delete(token) && DONE,
      'GET me': () => user,
      'PATCH me': () => Object.assign(user, validate(profileSchema, body)),
      'DELETE me': () => store.users.delete(user.id) && DONE,
      'POST me class': () => store.join(user, validate(joinRequestSchema, body).joinCode),
      'GET users': () => asReviewer(user, () => page([...store.users.values()])),
      'POST users': () => asReviewer(user, () => appoint(validate(codeRequestSchema, body).email)),
      'GET student-page': () => asReviewer(user, () => ({ paused: false })),
      'GET imports occurrences': () => asReviewer(user, () => page([])),
      'GET unlisted-animals': () =>
        asReviewer(user, () => {
          const names = store.readable('sightings', user).flatMap((each) => each.taxonName ?? []);
          const counted = (name: string) => names.filter((each) => each === name).length;
          return { items: [...new Set(names)].map((name) => ({ name, sightings: counted(name) })) };
        }),
      'GET sync': () => ({
        ...store.sync(user, query.after as string),
        restrictedVersion: restrictedVersion(store, user),
      }),
      'GET guide': () =>
        query.drafts
          ? asReviewer(user, () => readGuide(store, user, query))
          : readGuide(store, user, query),
      'POST media': async () => {
        const extension = upload!.name.split('.').at(-1);
        return { url: store.addFile(user.id, await readUpload(upload!), extension).url };
      },
      'GET media :id': () => store.files.get(path)?.bytes ?? Promise.reject(notFound()),
      'GET sightings': () =>
        page(matching(store.readable('sightings', user).map((each) => store.withByline(each)))),
      'POST sightings :id review': () =>
        asReviewer(user, () => store.review(id, user, validate(reviewRequestSchema, body))),
      'GET classes :id sheets': () =>
        page(
          matching(store.readable('counts', user))
            .filter(({ classId }) => classId === id)
            .map((sheet) => ({ ...sheet, author: store.users.get(sheet.userId) })),
        ),
      'GET classes :id roster': () =>
        page(
          [...store.users.values()]
            .filter(({ classId }) => classId === id)
            .map((pupil) => ({ id: pupil.id, displayName: pupil.displayName })),
        ),
    };
    const ofAnyKind = (kind in RECORDS || kind in CONTENT) && {
      [`GET ${kind}`]: () => page(matching(store.readable(kind, user))),
      [`GET ${kind} :id`]: () =>
        store.readable(kind, user).find((each) => each.id === id) ?? Promise.reject(notFound()),
      [`PUT ${kind} :id`]: () => store.save(kind, id, user, body),
      [`DELETE ${kind} :id`]: () => store.remove(kind, id, user, String(query.edits).split(',')),
    };
    const handler = { ...ofAnyKind, ...routes }[key];
    if (!handler) throw notFound();
    return handler();
  }

  const asJson = (value: unknown) =>
    value === undefined ? value : JSON.parse(JSON.stringify(value));
  const api: ApiClient = async ({ token }, request) => {
    if (trouble?.when(request)) throw TROUBLES[trouble.kind]();
    const result = await answer({ ...request, body: asJson(request.body) }, token).catch(
      (error) => {
        throw error instanceof Refusal
          ? new ApiError(error.status, error.code, error.message, asJson(error.current))
          : error;
      },
    );
    return request.wantsBytes ? result : asJson(result);
  };

  return {
    api,
    store,
    appoint,
    cards,
    codeFor: (email: string) => codes.get(email)!,
    revokeTokens: () => tokens.clear(),
    /** Null puts it right again. */
    setTrouble(kind: keyof typeof TROUBLES | null, when = (_request: ApiRequest) => true) {
      trouble = kind && { kind, when };
    },
  };
}

export type StandIn = ReturnType<typeof createStandIn>;
