import { CONTENT, type ContentKind } from '@field-guide/core';
import type { UseFormReturn } from 'react-hook-form';
import { createStore } from 'zustand';

import type { Device } from '~/db/device';
import type { UnfinishedField } from '~/db/records/unfinishedForms';
import { toastError } from '~/stores/toasts';

import {
  changedFields,
  joinVersions,
  merge,
  pick,
  withFollowers,
  type Clash,
  type ClashChoice,
  type Values,
} from './merge';

type Saved = Values & { id: string; edits: string[] };

export type EditorNotice = 'restored' | 'typedSince' | 'merged' | 'notDeleted' | 'chosen';

interface WorkingState {
  /** The newest version that the server is known to have, or a new form's blank values. */
  saved: Values;
  clashes: Clash[];
  notice: EditorNotice | null;
  filesUnderWay: number;
}

interface Subject {
  kind: ContentKind;
  stored: Saved | undefined;
  blank: Values;
  path: string;
}

const NAME_LENGTH = 80;

/** A new form is known by what it starts with, such as its species. Its place in a list may move. */
function formKeyOf({ kind, stored, blank: { position: _position, ...start } }: Subject) {
  const parts = stored ? [stored.id] : ['new', ...Object.values(start).filter(Boolean)];
  return [kind, ...parts].join('_').replace(/[^\w-]/g, '');
}

function nameOf({ commonName, name, title, caption, body }: Values) {
  return String(commonName ?? name ?? title ?? caption ?? body ?? '').slice(0, NAME_LENGTH);
}

/** A form's unsaved changes: what they build on, what they clash with, and their copy in storage. */
export function openWorkingCopy(device: Device, form: UseFormReturn<Values>, subject: Subject) {
  const { kind, stored, blank, path } = subject;
  const fields = Object.keys(CONTENT[kind].fields.shape);
  const unfinished = device.unfinishedForms.open(formKeyOf(subject));
  const store = createStore<WorkingState>(() => ({
    saved: stored ?? blank,
    clashes: [],
    notice: null,
    filesUnderWay: 0,
  }));
  let id = stored?.id ?? device.newId();
  let edits = stored?.edits ?? [];
  let isClosed = false;
  let restoring: Promise<void> | undefined;

  /** What the changes began from. Until a clash is resolved, that is older than what is saved. */
  function base(): Values {
    const { saved, clashes } = store.getState();
    return { ...saved, ...Object.fromEntries(clashes.map(({ field, was }) => [field, was])) };
  }

  async function keep(touched = fields) {
    await restoring;
    if (isClosed) return;
    const mine = form.getValues();
    // A new form reopens blank, even if its first version has reached the server.
    const was = stored ? base() : blank;
    const changed = changedFields(was, mine, touched);
    const changes = new Map<string, UnfinishedField | null>(touched.map((field) => [field, null]));
    for (const field of changed) changes.set(field, { was: was[field], mine: mine[field] });
    const summary = { kind, path, name: nameOf(mine), isNew: !stored, id, edits };
    await unfinished.write(summary, changes).catch(toastError);
  }

  function show(values: Values, state: Partial<WorkingState>) {
    store.setState(state);
    form.reset(store.getState().saved);
    form.reset(values, { keepDefaultValues: true });
    void keep();
  }

  async function restore() {
    const found = await unfinished.read();
    if (!found) return;
    if (!stored) ({ id, edits } = found.form);
    const { saved } = store.getState();
    const was = { ...saved };
    const mine = { ...saved };
    for (const [field, change] of found.fields) {
      was[field] = change.was;
      mine[field] = change.mine;
    }
    const { values, clashes } = merge(was, mine, saved, fields);
    const typed = pick(form.getValues(), changedFields(saved, form.getValues(), fields));
    const isUnsaved = changedFields(saved, values, fields).length > 0;
    show({ ...values, ...typed }, { clashes, notice: isUnsaved ? 'restored' : null });
  }

  return {
    store,
    id: () => id,

    /** Brings back what was kept, and keeps each change until the result is called. */
    start() {
      restoring ??= restore().catch(toastError);
      return form.watch((_values, { name }) => name && void keep([name])).unsubscribe;
    },

    restored: () => restoring,

    /** Each try extends the last, so one after a lost reply is not taken for another's change. */
    async nextEdits() {
      edits = [...edits, device.newId()];
      await keep([]);
      return edits;
    },

    /** Takes the server's answer to a save, under whatever has been typed since `sent`. */
    acceptSave(saved: Saved, sent: Values) {
      edits = saved.edits;
      const now = form.getValues();
      show({ ...saved, ...pick(now, changedFields(sent, now, fields)) }, { saved });
    },

    acceptTheirs(theirs: Saved, notice: EditorNotice) {
      edits = theirs.edits;
      const { values, clashes } = merge(base(), form.getValues(), theirs, fields);
      show(values, { saved: theirs, clashes, notice });
    },

    resolveClash(field: string, choice: ClashChoice) {
      const { saved, clashes } = store.getState();
      const mine = form.getValues();
      const chosen = choice === 'theirs' ? pick(saved, withFollowers(field)) : {};
      if (choice === 'both') chosen[field] = joinVersions(saved[field], mine[field]);
      const others = clashes.filter((clash) => clash.field !== field);
      show({ ...mine, ...chosen }, { clashes: others, notice: 'chosen' });
    },

    async whileSendingFile(work: Promise<unknown>) {
      const count = (step: number) =>
        store.setState(({ filesUnderWay }) => ({ filesUnderWay: filesUnderWay + step }));
      count(1);
      await work.finally(() => count(-1));
    },

    hasUnsavedWork() {
      const { saved, filesUnderWay } = store.getState();
      return filesUnderWay > 0 || changedFields(saved, form.getValues(), fields).length > 0;
    },

    startOver() {
      if (!stored) {
        id = device.newId();
        edits = [];
      }
      const saved = stored ? store.getState().saved : blank;
      show(saved, { saved, clashes: [], notice: null });
    },

    /** For a form that is going away, with nothing left to keep. */
    async close() {
      isClosed = true;
      await unfinished.forget().catch(toastError);
    },
  };
}
