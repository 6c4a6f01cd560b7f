import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import type { ContentFormState } from '~/hooks/staff/useContentForm';
import { askToDiscard } from '~/hooks/useLeaveGuard';
import { fieldLabels } from '~/lib/editing/fieldLabels';

import { ClashSheet } from './ClashSheet';

function ClashBar({ state }: { state: ContentFormState }) {
  const { t } = useTranslation();
  const [isComparing, setComparing] = useState(false);
  const names = fieldLabels(state.kind, state.clashes);
  return (
    <>
      <Notice tone="warn" message={t('staff.editor.clash.notice', { names })} />
      <Button
        variant="primary"
        label={t('staff.editor.clash.compare')}
        onPress={() => setComparing(true)}
      />
      {isComparing && <ClashSheet state={state} onClose={() => setComparing(false)} />}
    </>
  );
}

function FormNotice({ state: { notice, startOver } }: { state: ContentFormState }) {
  const { t } = useTranslation();
  if (!notice) return null;
  const message = t(`staff.editor.notices.${notice}`);
  if (notice !== 'restored') return <Notice tone="warn" message={message} />;
  const onPress = async () => (await askToDiscard()) && startOver();
  return <Notice message={message} action={{ label: t('common.startOver'), onPress }} />;
}

interface Props {
  state: ContentFormState;
  onSaved: (id: string) => void;
}

export function SaveBar({ state, onSaved }: Props) {
  const { t } = useTranslation();
  if (state.clashes.length > 0) {
    return (
      <>
        {state.notice === 'notDeleted' && <FormNotice state={state} />}
        <ClashBar state={state} />
      </>
    );
  }
  return (
    <>
      <FormNotice state={state} />
      {state.isSendingFile && <Notice message={t('staff.editor.waitForFile')} />}
      {state.problem && <Notice tone="bad" message={state.problem} />}
      <Button
        variant="primary"
        label={t('common.save')}
        busy={state.busy}
        disabled={state.isSendingFile}
        onPress={() => state.save(onSaved)}
      />
    </>
  );
}
