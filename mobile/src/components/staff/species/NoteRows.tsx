import { NATIONS, type CulturalNote, type GuideNote } from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { FormChoice, FormText } from '~/components/forms/bound';
import { ContentRows } from '~/components/staff/editing/ContentRows';
import { EditorSheet } from '~/components/staff/editing/EditorSheet';
import { SharingFields } from '~/components/staff/editing/SharingFields';
import { SharingLine } from '~/components/staff/editing/SharingLine';
import { useContentForm } from '~/hooks/staff/useContentForm';

interface SheetProps {
  speciesId: string;
  stored: CulturalNote | undefined;
  onClose: () => void;
}

function NoteSheet({ speciesId, stored, onClose }: SheetProps) {
  const { t } = useTranslation();
  const blank = { speciesId, body: '', approvedBy: '' };
  const { control, state } = useContentForm('cultural-notes', stored, blank);
  return (
    <EditorSheet
      title={t('staff.notes.one')}
      state={state}
      deleteName={t('staff.notes.thisNote')}
      onClose={onClose}
    >
      <FormChoice
        control={control}
        name="nation"
        label={t('staff.notes.nation')}
        options={NATIONS.map((value) => ({ value, label: t(`common.nation.${value}`) }))}
      />
      <FormText
        control={control}
        name="body"
        multiline
        autoCorrect={false}
        label={t('staff.notes.body')}
      />
      <FormText control={control} name="approvedBy" label={t('staff.notes.approvedBy')} />
      <SharingFields control={control} />
    </EditorSheet>
  );
}

export function NoteRows({ speciesId, notes }: { speciesId: string; notes: GuideNote[] }) {
  const { t } = useTranslation();
  return (
    <ContentRows
      kind="cultural-notes"
      rows={notes.map(({ id, nation, body, audience, months }) => ({
        id,
        title: t(`common.nation.${nation}`),
        detail: body,
        children: <SharingLine sharing={{ audience, months }} />,
      }))}
      addLabel={t('staff.notes.add')}
      editor={(stored, close) => (
        <NoteSheet speciesId={speciesId} stored={stored} onClose={close} />
      )}
    />
  );
}
