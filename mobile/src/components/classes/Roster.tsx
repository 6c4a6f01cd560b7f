import type { Pupil, SchoolClass } from '@field-guide/core';
import { cardsApi, type Card } from '@field-guide/core/api/cards';
import { classesApi } from '@field-guide/core/api/classes';
import { nameAmong } from '@field-guide/core/namesakes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardActions } from '~/components/cards/CardActions';
import { CardSheet } from '~/components/cards/CardSheet';
import { EmptyState } from '~/components/ui/EmptyState';
import { Fetched } from '~/components/ui/Fetched';
import { PagedRows } from '~/components/ui/PagedRows';
import { useFetch, usePages, useRefresh } from '~/hooks/useServerData';

import { RosterRow } from './RosterRow';

const byName = (a: Pupil, b: Pupil) => a.displayName.localeCompare(b.displayName);

export function Roster({ schoolClass }: { schoolClass: SchoolClass }) {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const params = { id: schoolClass.id };
  const pupils = usePages(classesApi.roster, { params }, byName);
  const holders = useFetch(cardsApi.holders, { params });
  const [cards, setCards] = useState<Card[] | null>(null);
  const classmates = pupils.data ?? [];

  function showCards(made: Card[]) {
    setCards(made);
    void refresh();
  }

  return (
    <>
      <Fetched query={holders}>
        {({ items }) => (
          <>
            <CardActions
              classId={schoolClass.id}
              classmates={classmates}
              holders={items}
              onMade={showCards}
            />
            <PagedRows
              query={pupils}
              empty={
                <EmptyState
                  icon="people-outline"
                  title={t('classes.roster.none')}
                  hint={t('classes.roster.noneHint')}
                />
              }
            >
              {(pupil) => (
                <RosterRow
                  key={pupil.id}
                  classId={schoolClass.id}
                  userId={pupil.id}
                  name={pupil.displayName ? nameAmong(classmates, pupil) : t('common.noName')}
                  holder={items.find(({ id }) => id === pupil.id)}
                  onMade={showCards}
                />
              )}
            </PagedRows>
          </>
        )}
      </Fetched>
      {cards && (
        <CardSheet
          cards={cards}
          className={schoolClass.name}
          classmates={classmates}
          onClose={() => setCards(null)}
        />
      )}
    </>
  );
}
