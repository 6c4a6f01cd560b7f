import type { ContentKind } from '@field-guide/core';

import type { AccountList } from '../accounts/accountList';
import type { Context } from '../context';
import type { DataByAccount } from './dataByAccount';

export const KEPT_FORM_PREFIX = 'editor/';

/** What the screen state holds of an editor's unsaved form. */
export interface UnfinishedForm {
  kind: ContentKind;
  /** The screen that opens it. */
  path: string;
  name: string;
  isNew: boolean;
  id: string;
  edits: string[];
  fields: string[];
}

export interface UnfinishedField {
  /** The saved value from which the change began. */
  was: unknown;
  mine: unknown;
}

/**
 * Each changed field is a file: a shape can be more than Android allows a stored value, and typing
 * a letter should not write the shape again.
 */
export function createUnfinishedForms(
  { storage, files, lock }: Context,
  accountList: AccountList,
  dataByAccount: DataByAccount,
) {
  /** It stays its author's, whoever has the device by the time of a write. */
  function open(formKey: string) {
    const data = dataByAccount.of(accountList.requireActive().key);
    const key = KEPT_FORM_PREFIX + formKey;
    const fileOf = (field: string) => `${data.formFolder}/${formKey}.${field}.json`;
    const summary = () => data.store.getState().screenState.get(key) as UnfinishedForm | undefined;
    const inTurn = <Result>(task: () => Promise<Result>) => lock(fileOf(''), task);

    async function read() {
      const form = summary();
      if (!form) return null;
      const fields = new Map<string, UnfinishedField>();
      for (const field of form.fields) {
        const unfinished = await storage.readFile<UnfinishedField>(fileOf(field), (value) => value);
        if (unfinished) fields.set(field, unfinished);
      }
      return { form, fields };
    }

    /** Null drops a field. With its last field, the form goes too. */
    async function write(
      form: Omit<UnfinishedForm, 'fields'>,
      changes: Map<string, UnfinishedField | null>,
    ) {
      const before = summary()?.fields ?? [];
      const fields = new Set(before);
      for (const [field, unfinished] of changes) {
        if (unfinished) {
          await storage.writeFile(fileOf(field), unfinished);
          fields.add(field);
        } else {
          fields.delete(field);
        }
      }
      await data.setScreenState(
        key,
        fields.size > 0 ? { ...form, fields: [...fields] } : undefined,
      );
      for (const field of before) if (!fields.has(field)) await files.remove(fileOf(field));
    }

    async function forget() {
      const form = summary();
      if (form) await write(form, new Map(form.fields.map((field) => [field, null])));
    }

    return {
      read: () => inTurn(read),
      write: (...change: Parameters<typeof write>) => inTurn(() => write(...change)),
      forget: () => inTurn(forget),
    };
  }

  return { open };
}
