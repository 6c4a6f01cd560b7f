import {
  CONTENT,
  Refusal,
  withUnknownFields,
  type ContentFields,
  type ContentInput,
  type ContentKind,
  type ContentOf,
} from '@field-guide/core';
import { contentApi } from '@field-guide/core/api/resources';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, type DefaultValues, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { readToEdit } from '~/db/needsNewerApp';
import { useDevice } from '~/hooks/device';
import { useAttempt } from '~/hooks/useAttempt';
import { useEditChain } from '~/hooks/useEditChain';
import { useRefresh } from '~/hooks/useServerData';
import { askThen } from '~/stores/questions';
import { toast } from '~/stores/toasts';

type Values = Record<string, unknown>;

/** What both reviewers changed: the one case in which saving again replaces the other's work. */
export interface Clash {
  field: string;
  theirs: unknown;
}

export interface ContentFormState {
  isNew: boolean;
  isDirty: boolean;
  busy: boolean;
  problem: string | undefined;
  /** Set once another reviewer's save has been merged into the form. */
  clashes: Clash[] | null;
  save: (onSaved: (id: string) => void) => Promise<void>;
  remove: (name: string, onRemoved: () => void) => Promise<void>;
}

const same = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** Takes their value for each field that I left alone, and keeps mine for the rest. */
function merge(opened: Values, mine: Values, theirs: Values, fields: string[]) {
  const changedByMe = fields.filter((field) => !same(mine[field], opened[field]));
  const clashes = changedByMe
    .filter((field) => !same(theirs[field], opened[field]) && !same(theirs[field], mine[field]))
    .map((field) => ({ field, theirs: theirs[field] }));
  const myChanges = Object.fromEntries(changedByMe.map((field) => [field, mine[field]]));
  return { values: { ...theirs, ...myChanges }, clashes };
}

/** The form behind every editor of guide content, checked by the schema that the server uses. */
export function useContentForm<Kind extends ContentKind>(
  kind: Kind,
  stored: ContentOf<Kind> | undefined,
  blank: Partial<ContentInput<Kind>>,
) {
  type Input = ContentInput<Kind>;
  const { t } = useTranslation();
  const { api, newId } = useDevice();
  const refresh = useRefresh();
  const { attempt, busy, problem } = useAttempt();
  const [id] = useState(() => stored?.id ?? newId());
  const chain = useEditChain(stored?.edits ?? []);
  const [clashes, setClashes] = useState<Clash[] | null>(null);
  const [opened, setOpened] = useState<Values>(stored ?? blank);
  const schema = CONTENT[kind].fields;
  const form = useForm<Input, unknown, ContentFields<Kind>>({
    resolver: zodResolver(schema) as unknown as Resolver<Input, unknown, ContentFields<Kind>>,
    defaultValues: opened as DefaultValues<Input>,
  });
  const { isDirty } = useFormState({ control: form.control });
  const routes = contentApi<ContentKind>(kind);
  const params = { id };

  function adopt(record: ContentOf<Kind>) {
    chain.rebase(record.edits);
    setOpened(record);
    form.reset(record as Input);
  }

  function mergeConflict(error: unknown): null {
    if (!(error instanceof Refusal) || error.code !== 'conflict') throw error;
    const theirs = readToEdit(kind, error.current);
    const merged = merge(opened, form.getValues(), theirs, Object.keys(schema.shape));
    adopt(theirs);
    form.reset(merged.values as Input, { keepDefaultValues: true });
    setClashes(merged.clashes);
    return null;
  }

  async function send(fields: ContentFields<Kind>, onSaved: (id: string) => void) {
    setClashes(null);
    const whole = withUnknownFields(CONTENT[kind].record, fields, opened);
    const saved = await api
      .callUnchecked(routes.save, { params, body: { ...whole, edits: chain.extend() } })
      .catch(mergeConflict);
    if (!saved) return;
    adopt(readToEdit(kind, saved));
    await refresh();
    toast(t('common.saved'));
    onSaved(id);
  }

  const save: ContentFormState['save'] = (onSaved) =>
    attempt(async () => {
      let isValid = true;
      await form.handleSubmit(
        (fields) => send(fields, onSaved),
        () => (isValid = false),
      )();
      if (!isValid) throw new Error(t('staff.editor.mend'));
    });

  const remove: ContentFormState['remove'] = (name, onRemoved) =>
    askThen(
      {
        title: t('staff.editor.deleteTitle', { name }),
        message: t('staff.editor.deleteMessage'),
        confirmLabel: t('common.delete'),
        destructive: true,
      },
      async () => {
        await api.call(routes.remove, { params, query: { edits: chain.extend().join(',') } });
        onRemoved();
        await refresh();
      },
    );

  const state: ContentFormState = { isNew: !stored, isDirty, busy, problem, clashes, save, remove };
  return { form, control: form.control, state };
}
