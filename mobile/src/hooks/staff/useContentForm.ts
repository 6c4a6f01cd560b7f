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
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { readToEdit } from '~/db/needsNewerApp';
import { useDevice } from '~/hooks/device';
import { useAttempt } from '~/hooks/useAttempt';
import { useRefresh } from '~/hooks/useServerData';
import { editorSchema } from '~/lib/editing/editorSchema';
import type { ClashChoice, Values } from '~/lib/editing/merge';
import { openWorkingCopy, type EditorNotice } from '~/lib/editing/workingCopy';
import { askThen } from '~/stores/questions';
import { toast } from '~/stores/toasts';

export interface ContentFormState {
  kind: ContentKind;
  isNew: boolean;
  isDirty: boolean;
  busy: boolean;
  isSendingFile: boolean;
  problem: string | undefined;
  notice: EditorNotice | null;
  /** The fields that another reviewer changed too. Nothing is saved until each is resolved. */
  clashes: string[];
  versions: () => { mine: Values; theirs: Values };
  resolveClash: (field: string, choice: ClashChoice) => void;
  whileSendingFile: (work: Promise<unknown>) => Promise<unknown>;
  startOver: () => void;
  /** Forgets the unsaved changes of a form that is about to close. */
  discard: () => Promise<void>;
  /** `onSaved` is called only when the server has all that the form shows. */
  save: (onSaved: (id: string) => void) => Promise<void>;
  remove: (name: string, onRemoved: () => void) => Promise<void>;
}

/** The form behind every editor of guide content, checked by the schema that the server uses. */
export function useContentForm<Kind extends ContentKind>(
  kind: Kind,
  stored: ContentOf<Kind> | undefined,
  blank: Partial<ContentInput<Kind>>,
  /** Where an unfinished form opens again, if the screen's path alone would lose `blank`. */
  reopenAt?: string,
) {
  type Input = ContentInput<Kind>;
  const { t } = useTranslation();
  const device = useDevice();
  const path = usePathname();
  const refresh = useRefresh();
  const { attempt, busy, problem } = useAttempt();
  const schema = editorSchema(kind);
  const form = useForm<Input, unknown, ContentFields<Kind>>({
    resolver: zodResolver(schema) as unknown as Resolver<Input, unknown, ContentFields<Kind>>,
    defaultValues: (stored ?? blank) as DefaultValues<Input>,
  });
  const { isDirty } = useFormState({ control: form.control });
  const [copy] = useState(() =>
    openWorkingCopy(device, form as unknown as UseFormReturn<Values>, {
      kind,
      stored,
      blank,
      path: reopenAt ?? path,
    }),
  );
  const { saved, clashes, notice, filesUnderWay } = useStore(copy.store);
  const routes = contentApi<ContentKind>(kind);

  useEffect(() => copy.start(), [copy]);

  const mergeConflict = (outcome: EditorNotice) => (error: unknown) => {
    if (!(error instanceof Refusal) || error.code !== 'conflict') throw error;
    copy.acceptTheirs(readToEdit(kind, error.current), outcome);
    return null;
  };

  async function send(fields: ContentFields<Kind>, sent: Values, onSaved: (id: string) => void) {
    const params = { id: copy.id() };
    const whole = withUnknownFields(CONTENT[kind].record, fields, copy.store.getState().saved);
    const body = { ...whole, edits: await copy.nextEdits() };
    const answer = await device.api
      .callUnchecked(routes.save, { params, body })
      .catch(mergeConflict('merged'));
    if (!answer) return;
    copy.acceptSave(readToEdit(kind, answer), sent);
    await refresh();
    if (copy.hasUnsavedWork()) return copy.store.setState({ notice: 'typedSince' });
    if (!stored) void copy.close();
    toast(t('common.saved'));
    onSaved(params.id);
  }

  const save: ContentFormState['save'] = (onSaved) =>
    attempt(async () => {
      await copy.restored();
      if (copy.store.getState().clashes.length > 0) return;
      copy.store.setState({ notice: null });
      const sent = { ...form.getValues() };
      let isValid = true;
      await form.handleSubmit(
        (fields) => send(fields, sent, onSaved),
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
        const query = { edits: (await copy.nextEdits()).join(',') };
        const answer = await device.api
          .call(routes.remove, { params: { id: copy.id() }, query })
          .catch(mergeConflict('notDeleted'));
        if (answer) {
          await copy.close();
          onRemoved();
        }
        await refresh();
      },
    );

  const state: ContentFormState = {
    kind,
    isNew: !stored,
    isDirty: isDirty || filesUnderWay > 0,
    busy,
    isSendingFile: filesUnderWay > 0,
    problem,
    notice,
    clashes: clashes.map(({ field }) => field),
    versions: () => ({ mine: form.getValues(), theirs: saved }),
    resolveClash: copy.resolveClash,
    whileSendingFile: copy.whileSendingFile,
    startOver: copy.startOver,
    discard: copy.close,
    save,
    remove,
  };
  return { form, control: form.control, state };
}
