import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadBanner } from '~/components/guide/DownloadStatus';
import { Row } from '~/components/ui/Row';
import { ListHeading } from '~/components/ui/Section';
import { useAccounts, type SwitchableStudent } from '~/hooks/device';

import { CardPinSheet } from './CardPinSheet';
import { TurnSheet } from './TurnSheet';

/** The students who share this device, each of whom can take a turn with no signal. */
export function SwitchableStudents() {
  const { t } = useTranslation();
  const { switchable } = useAccounts();
  const [chosen, setChosen] = useState<SwitchableStudent | null>(null);
  const [isChoosingPin, setIsChoosingPin] = useState(false);
  const close = () => setChosen(null);
  if (switchable.length === 0) return null;

  function choose(student: SwitchableStudent) {
    setChosen(student);
    setIsChoosingPin(!student.hasPin);
  }

  function detailOf({ hasPin, pending }: SwitchableStudent) {
    if (!hasPin) return t('accounts.card.pin.first');
    return pending ? t('accounts.switchable.pending', { count: pending }) : '';
  }

  return (
    <>
      <DownloadBanner />
      <ListHeading title={t('accounts.switchable.title')} />
      {switchable.map((student) => (
        <Row
          key={student.key}
          icon="person-circle-outline"
          title={student.displayName}
          detail={detailOf(student)}
          onPress={() => choose(student)}
        />
      ))}
      {chosen && isChoosingPin && <CardPinSheet student={chosen} onClose={close} />}
      {chosen && !isChoosingPin && (
        <TurnSheet student={chosen} onForgot={() => setIsChoosingPin(true)} onClose={close} />
      )}
    </>
  );
}
