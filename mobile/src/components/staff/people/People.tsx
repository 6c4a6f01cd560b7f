import { type User } from '@field-guide/core';
import { peopleApi } from '@field-guide/core/api/people';
import { personalNumber } from '@field-guide/core/namesakes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/ui/EmptyState';
import { PagedRows } from '~/components/ui/PagedRows';
import { Row } from '~/components/ui/Row';
import { Screen } from '~/components/ui/Screen';
import { SearchField } from '~/components/ui/SearchField';
import { Tag } from '~/components/ui/Tag';
import { usePages } from '~/hooks/useServerData';

import { AppointSheet } from './AppointSheet';
import { ConfirmationTag } from './Confirmation';
import { PersonSheet } from './PersonSheet';

export function People() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [open, setOpen] = useState<User | null>(null);
  const [appointing, setAppointing] = useState(false);
  const people = usePages(peopleApi.list, { query: { q: text.trim() || undefined } });

  return (
    <Screen
      title={t('staff.people.title')}
      footer={<SearchField label={t('staff.people.search')} value={text} onChange={setText} />}
    >
      <Row
        icon="person-add-outline"
        title={t('staff.people.appoint')}
        onPress={() => setAppointing(true)}
      />
      <PagedRows
        query={people}
        empty={<EmptyState icon="people-outline" title={t('staff.people.none')} />}
      >
        {(person) => (
          <Row
            key={person.id}
            title={person.displayName || t('common.noName')}
            detail={person.email ?? `${t('accounts.card.holder')} · ${personalNumber(person.id)}`}
            tags={
              <>
                <Tag label={t(`common.role.${person.role}`)} />
                <ConfirmationTag person={person} />
              </>
            }
            onPress={() => setOpen(person)}
          />
        )}
      </PagedRows>
      {open && <PersonSheet person={open} onClose={() => setOpen(null)} />}
      {appointing && <AppointSheet onClose={() => setAppointing(false)} />}
    </Screen>
  );
}
