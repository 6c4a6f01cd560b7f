import type { Pupil } from '@field-guide/core';
import { classesApi } from '@field-guide/core/api/classes';
import { nameAmong } from '@field-guide/core/namesakes';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/ui/EmptyState';
import { IconButton } from '~/components/ui/IconButton';
import { PagedRows } from '~/components/ui/PagedRows';
import { Row } from '~/components/ui/Row';
import { useDevice } from '~/hooks/device';
import { usePages, useRefresh } from '~/hooks/useServerData';
import { askThen } from '~/stores/questions';

const byName = (a: Pupil, b: Pupil) => a.displayName.localeCompare(b.displayName);

export function Roster({ classId }: { classId: string }) {
  const { t } = useTranslation();
  const { api } = useDevice();
  const refresh = useRefresh();
  const pupils = usePages(classesApi.roster, { params: { id: classId } }, byName);

  const remove = (id: string, name: string) =>
    askThen(
      {
        title: t('classes.roster.removeTitle', { name }),
        message: t('classes.roster.removeMessage'),
        confirmLabel: t('classes.roster.remove'),
        destructive: true,
      },
      () =>
        api.call(classesApi.removeStudent, { params: { id: classId, userId: id } }).then(refresh),
    );

  return (
    <PagedRows
      query={pupils}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('classes.roster.none')}
          hint={t('classes.code.hint')}
        />
      }
    >
      {({ id, displayName }) => {
        const name = displayName
          ? nameAmong(pupils.data ?? [], { id, displayName })
          : t('common.noName');
        return (
          <Row
            key={id}
            icon="person-outline"
            title={name}
            actions={
              <IconButton
                icon="person-remove-outline"
                color="muted"
                label={t('common.remove', { name })}
                onPress={() => remove(id, name)}
              />
            }
          />
        );
      }}
    </PagedRows>
  );
}
