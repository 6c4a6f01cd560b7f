import type { User } from '@field-guide/core';
import { peopleApi } from '@field-guide/core/api/people';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { Tag } from '~/components/ui/Tag';
import { useDevice } from '~/hooks/device';
import { useRefresh } from '~/hooks/useServerData';
import { askThen } from '~/stores/questions';

export function ConfirmationTag({ person: { role, confirmed } }: { person: User }) {
  const { t } = useTranslation();
  if (role !== 'teacher') return null;
  const label = t(confirmed ? 'confirming.teacher.yes' : 'confirming.teacher.no');
  return <Tag tone={confirmed ? 'good' : 'warn'} label={label} />;
}

export function ConfirmationButton({ person, onDone }: { person: User; onDone: () => void }) {
  const { t } = useTranslation();
  const { api } = useDevice();
  const refresh = useRefresh();
  if (person.role !== 'teacher') return null;

  const confirmed = !person.confirmed;
  const action = confirmed ? 'confirm' : 'undo';
  const label = t(`confirming.${action}.label`);
  const message = t(`confirming.${action}.message`, { email: person.email });
  const ask = () =>
    askThen({ title: label, message, confirmLabel: label }, async () => {
      await api.call(peopleApi.confirm, { params: { id: person.id }, body: { confirmed } });
      onDone();
      await refresh();
    });
  return <Button variant={confirmed ? 'primary' : undefined} label={label} onPress={ask} />;
}
