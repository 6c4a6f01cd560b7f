import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Sheet } from '~/components/ui/Sheet';
import { FileWork } from '~/hooks/staff/fileWork';
import type { ContentFormState } from '~/hooks/staff/useContentForm';
import { askToDiscard } from '~/hooks/useLeaveGuard';

import { SaveBar } from './SaveBar';

interface Props {
  title: string;
  state: ContentFormState;
  /** What to call it when asking to delete it. Left out, it cannot be deleted. */
  deleteName?: string;
  onClose: () => void;
  children: ReactNode;
}

export function EditorSheet({ title, state, deleteName, onClose, children }: Props) {
  const { t } = useTranslation();

  async function close() {
    if (state.isDirty && !(await askToDiscard())) return;
    if (state.isDirty) await state.discard();
    onClose();
  }

  return (
    <Sheet title={title} onClose={close} footer={<SaveBar state={state} onSaved={onClose} />}>
      <View className="gap-4 p-4">
        <FileWork value={state.whileSendingFile}>{children}</FileWork>
        {deleteName && !state.isNew && (
          <Button
            variant="danger"
            label={t('staff.editor.delete', { name: deleteName })}
            onPress={() => state.remove(deleteName, onClose)}
          />
        )}
      </View>
    </Sheet>
  );
}
