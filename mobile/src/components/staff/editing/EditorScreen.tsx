import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { Columns } from '~/components/ui/Columns';
import { Screen } from '~/components/ui/Screen';
import { Section } from '~/components/ui/Section';
import { FileWork } from '~/hooks/staff/fileWork';
import type { ContentFormState } from '~/hooks/staff/useContentForm';
import { useLeaveGuard } from '~/hooks/useLeaveGuard';
import { goBack } from '~/lib/navigation';

import { SaveBar } from './SaveBar';

interface Props {
  title: string;
  state: ContentFormState;
  actions?: ReactNode;
  /** Opens the new record's own page, where its media can be added. */
  onCreated: (id: string) => void;
  /** The two columns of a wide screen. */
  first: ReactNode;
  second: ReactNode;
}

export function EditorScreen({ title, state, actions, onCreated, first, second }: Props) {
  const { t } = useTranslation();
  const allowLeaving = useLeaveGuard(state.isDirty, state.discard);

  function onSaved(id: string) {
    if (!state.isNew) return;
    allowLeaving();
    onCreated(id);
  }

  function onRemoved() {
    allowLeaving();
    goBack();
  }

  const removal = !state.isNew && (
    <Section>
      <Button
        variant="danger"
        label={t('staff.editor.delete', { name: title })}
        onPress={() => state.remove(title, onRemoved)}
      />
    </Section>
  );
  return (
    <Screen
      title={title}
      width="twoColumns"
      actions={actions}
      footer={<SaveBar state={state} onSaved={onSaved} />}
    >
      <FileWork value={state.whileSendingFile}>
        <Columns
          first={first}
          second={
            <>
              {second}
              {removal}
            </>
          }
        />
      </FileWork>
    </Screen>
  );
}
