import type { ContentKind, ContentOf } from '@field-guide/core';
import { usePathname } from 'expo-router';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '~/components/ui/Row';
import { Sheet } from '~/components/ui/Sheet';
import { Tag } from '~/components/ui/Tag';
import { useUnfinishedForms } from '~/hooks/staff/useUnfinishedForms';

import { NEW, Stored } from './Stored';

interface Props<Kind extends ContentKind> {
  kind: Kind;
  rows: (ComponentProps<typeof Row> & { id: string })[];
  /** Left out, nothing can be added. */
  addLabel?: string;
  /** Where a screen has several lists of one kind: a value that this one's new forms start with. */
  slot?: string | null;
  editor: (stored: ContentOf<Kind> | undefined, close: () => void) => ReactNode;
}

/** A list of small pieces of content, each edited in a sheet. */
export function ContentRows<Kind extends ContentKind>(props: Props<Kind>) {
  const { kind, rows, addLabel, slot, editor } = props;
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string | null>(null);
  const close = () => setOpenId(null);
  const path = usePathname();
  const forms = useUnfinishedForms().filter((form) => form.kind === kind && form.path === path);
  const isNewUnfinished = forms.some(({ isNew, formKey }) => isNew && formKey.includes(slot ?? ''));
  const isUnfinished = (id: string) => forms.some((form) => form.id === id);
  const unfinished = <Tag tone="warn" label={t('staff.editor.unfinished')} />;
  return (
    <>
      {rows.map(({ id, ...row }) => (
        <Row
          key={id}
          {...row}
          tags={isUnfinished(id) ? unfinished : row.tags}
          onPress={() => setOpenId(id)}
        />
      ))}
      {addLabel && (
        <Row
          icon="add-circle-outline"
          title={addLabel}
          tags={isNewUnfinished ? unfinished : undefined}
          onPress={() => setOpenId(NEW)}
        />
      )}
      {openId && (
        <Stored
          kind={kind}
          id={openId}
          frame={(state) => (
            <Sheet title={t('common.edit')} onClose={close}>
              {state}
            </Sheet>
          )}
        >
          {(stored) => editor(stored, close)}
        </Stored>
      )}
    </>
  );
}
