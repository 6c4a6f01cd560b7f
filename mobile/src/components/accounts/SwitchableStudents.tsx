import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '~/components/ui/Row';
import { ListHeading } from '~/components/ui/Section';
import { useAccounts, type SwitchableStudent } from '~/hooks/device';

import { TurnSheet } from './TurnSheet';

/** The students who share this device, each of whom can take a turn with no signal. */
export function SwitchableStudents() {
  const { t } = useTranslation();
  const { switchable } = useAccounts();
  const [chosen, setChosen] = useState<SwitchableStudent | null>(null);
  if (switchable.length === 0) return null;

  return (
    <>
      <ListHeading title={t('accounts.switchable.title')} />
      {switchable.map((student) => (
        <Row
          key={student.key}
          icon="person-circle-outline"
          title={student.displayName}
          detail={
            student.pending ? t('accounts.switchable.pending', { count: student.pending }) : ''
          }
          onPress={() => setChosen(student)}
        />
      ))}
      {chosen && <TurnSheet student={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
