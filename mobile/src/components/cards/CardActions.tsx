import type { Pupil } from '@field-guide/core';
import type { Card, CardHolder } from '@field-guide/core/api/cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '~/components/ui/Row';

import { AddStudentsSheet } from './AddStudentsSheet';
import { TabletSheet } from './TabletSheet';
import { useCardReplacement } from './useCardReplacement';

interface Props {
  classId: string;
  classmates: Pupil[];
  holders: CardHolder[];
  onMade: (cards: Card[]) => void;
}

/** What a teacher does for several card holders at once. */
export function CardActions({ classId, classmates, holders, onMade }: Props) {
  const { t } = useTranslation();
  const replace = useCardReplacement(onMade);
  const [open, setOpen] = useState<'add' | 'tablet' | null>(null);
  const close = () => setOpen(null);
  const unusedIds = holders
    .filter(({ hasSignedIn, cardWorks, devices }) => !hasSignedIn || (!cardWorks && devices === 0))
    .map(({ id }) => id);
  const unusedTitle = t('cards.replace.unused', { count: unusedIds.length });

  return (
    <>
      {holders.length > 0 && (
        <Row
          icon="tablet-portrait-outline"
          title={t('cards.tablet.title')}
          detail={t('cards.tablet.hint')}
          onPress={() => setOpen('tablet')}
        />
      )}
      <Row
        icon="person-add-outline"
        title={t('cards.add.title')}
        detail={t('cards.add.hint')}
        onPress={() => setOpen('add')}
      />
      {unusedIds.length > 0 && (
        <Row
          icon="print-outline"
          title={unusedTitle}
          detail={t('cards.replace.unusedHint')}
          onPress={() => replace(unusedTitle, unusedIds)}
        />
      )}
      {open === 'add' && (
        <AddStudentsSheet
          classId={classId}
          classmates={classmates}
          onMade={onMade}
          onClose={close}
        />
      )}
      {open === 'tablet' && <TabletSheet holders={holders} onClose={close} />}
    </>
  );
}
