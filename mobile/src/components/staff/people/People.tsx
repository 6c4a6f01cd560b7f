import { emailSchema, type User } from '@field-guide/core';
import { peopleApi } from '@field-guide/core/api/people';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EMAIL_INPUT } from '~/components/accounts/fields';
import { OneFieldSheet } from '~/components/forms/OneFieldForm';
import { EmptyState } from '~/components/ui/EmptyState';
import { PagedRows } from '~/components/ui/PagedRows';
import { Row } from '~/components/ui/Row';
import { Screen } from '~/components/ui/Screen';
import { SearchField } from '~/components/ui/SearchField';
import { Tag } from '~/components/ui/Tag';
import { useDevice } from '~/hooks/device';
import { usePages, useRefresh } from '~/hooks/useServerData';

import { PersonSheet } from './PersonSheet';

export function People() {
  const { t } = useTranslation();
  const { api } = useDevice();
  const refresh = useRefresh();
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
            detail={person.email}
            tags={<Tag label={t(`common.role.${person.role}`)} />}
            onPress={() => setOpen(person)}
          />
        )}
      </PagedRows>
      {open && <PersonSheet person={open} onClose={() => setOpen(null)} />}
      {appointing && (
        <OneFieldSheet
          title={t('staff.people.appoint')}
          label={t('accounts.email')}
          hint={t('staff.people.appointHint')}
          schema={emailSchema}
          submitLabel={t('staff.people.reviewer.label')}
          onSubmit={(email) =>
            api.call(peopleApi.appointReviewer, { body: { email } }).then(refresh)
          }
          onClose={() => setAppointing(false)}
          {...EMAIL_INPUT}
        />
      )}
    </Screen>
  );
}
