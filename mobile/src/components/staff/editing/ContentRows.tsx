import type { ContentKind, ContentOf } from '@field-guide/core';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '~/components/ui/Row';
import { Sheet } from '~/components/ui/Sheet';

import { NEW, Stored } from './Stored';

interface Props<Kind extends ContentKind> {
  kind: Kind;
  rows: (ComponentProps<typeof Row> & { id: string })[];
  /** Left out, nothing can be added. */
  addLabel?: string;
  editor: (stored: ContentOf<Kind> | undefined, close: () => void) => ReactNode;
}

/** A list of small pieces of content, each edited in a sheet. */
export function ContentRows<Kind extends ContentKind>(props: Props<Kind>) {
  const { kind, rows, addLabel, editor } = props;
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string | null>(null);
  const close = () => setOpenId(null);
  return (
    <>
      {rows.map(({ id, ...row }) => (
        <Row key={id} {...row} onPress={() => setOpenId(id)} />
      ))}
      {addLabel && (
        <Row icon="add-circle-outline" title={addLabel} onPress={() => setOpenId(NEW)} />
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
