import { emailSchema, type User } from '@field-guide/core';
import { peopleApi } from '@field-guide/core/api/people';
import type { TaughtClass } from '@field-guide/core/schemas/taughtClasses';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { classSize } from '~/components/accounts/classWords';
import { EMAIL_INPUT } from '~/components/accounts/fields';
import { OneFieldForm } from '~/components/forms/OneFieldForm';
import { Row } from '~/components/ui/Row';
import { ListHeading } from '~/components/ui/Section';
import { useDevice } from '~/hooks/device';
import { useFetch, useRefresh } from '~/hooks/useServerData';
import { toast } from '~/stores/toasts';

/** A person's classes, each of which can be handed to another teacher. */
export function TaughtClasses({ person }: { person: User }) {
  const { t } = useTranslation();
  const { api } = useDevice();
  const refresh = useRefresh();
  const [openId, setOpenId] = useState<string | null>(null);
  const classes = useFetch(peopleApi.classes, { params: { id: person.id } }).data?.items;
  if (!classes?.length) return null;

  async function handOver({ id, name }: TaughtClass, email: string) {
    await api.call(peopleApi.handOverClass, { params: { id }, body: { email } });
    toast(t('accounts.classes.handed', { name, email }));
    await refresh();
  }

  return (
    <>
      <ListHeading title={t('accounts.classes.title')} />
      {classes.map((each) => (
        <View key={each.id}>
          <Row
            icon="people-outline"
            title={each.name}
            detail={classSize(t, each)}
            selected={each.id === openId}
            onPress={() => setOpenId(each.id === openId ? null : each.id)}
          />
          {each.id === openId && (
            <View className="border-b border-line p-4">
              <OneFieldForm
                autoFocus
                label={t('accounts.classes.newTeacher')}
                hint={t('accounts.classes.handHint')}
                schema={emailSchema}
                submitLabel={t('accounts.classes.hand')}
                onSubmit={(email) => handOver(each, email)}
                {...EMAIL_INPUT}
              />
            </View>
          )}
        </View>
      ))}
    </>
  );
}
