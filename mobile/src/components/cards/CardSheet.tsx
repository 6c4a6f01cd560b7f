import type { Pupil } from '@field-guide/core';
import type { Card } from '@field-guide/core/api/cards';
import { nameAmong, personalNumber } from '@field-guide/core/namesakes';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { ChoiceField } from '~/components/forms/ChoiceField';
import { AttemptButton } from '~/components/ui/AttemptButton';
import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { Row } from '~/components/ui/Row';
import { Sheet } from '~/components/ui/Sheet';
import { useServer } from '~/hooks/device';
import { useLeaveGuard } from '~/hooks/useLeaveGuard';
import { cardLinkOf, type CardTarget } from '~/lib/cards/link';
import { forgetPrintedPage, printPage } from '~/lib/cards/printPage';
import { sheetPageOf } from '~/lib/cards/sheetPage';
import { askThen } from '~/stores/questions';

const TARGETS: CardTarget[] = ['web', 'phone'];
const IS_WEB = Platform.OS === 'web';

interface Props {
  cards: Card[];
  className?: string;
  classmates?: Pupil[];
  onClose: () => void;
}

/** The one showing of new cards' codes. */
export function CardSheet({ cards, className = '', classmates = [], onClose }: Props) {
  const { t } = useTranslation();
  const server = useServer().url!;
  const [target, setTarget] = useState<CardTarget>(IS_WEB ? 'web' : 'phone');
  const [wasOffered, setWasOffered] = useState(false);
  useLeaveGuard(true);
  useEffect(() => forgetPrintedPage, []);

  const everyone = [...classmates, ...cards.map(({ user }) => user)];
  const printed = cards.map(({ user, cardCode }) => ({
    name: nameAmong(everyone, user),
    details: [className, t('accounts.number', { number: personalNumber(user.id) })],
    code: cardCode,
    link: cardLinkOf(target, server, cardCode),
  }));

  async function print() {
    const page = sheetPageOf(t('cards.sheet.title'), t('cards.sheet.steps', { server }), printed);
    await printPage('sign-in-cards.html', page);
    setWasOffered(true);
  }

  const askToClose = () =>
    askThen(
      {
        title: t('cards.sheet.leave'),
        message: t('cards.sheet.leaveMessage'),
        confirmLabel: t('common.close'),
        destructive: true,
      },
      async () => onClose(),
    );

  return (
    <Sheet
      title={t('cards.sheet.title')}
      onClose={askToClose}
      footer={
        <>
          <AttemptButton
            variant={wasOffered ? 'secondary' : 'primary'}
            icon="print-outline"
            label={t(IS_WEB ? 'cards.sheet.print' : 'cards.sheet.share')}
            work={print}
          />
          {wasOffered && (
            <Button variant="primary" label={t('cards.sheet.done')} onPress={onClose} />
          )}
        </>
      }
    >
      <View className="gap-3 border-b border-line p-4">
        <Notice tone="warn" message={t('cards.sheet.once')} />
        <ChoiceField
          label={t('cards.sheet.opens')}
          options={TARGETS.map((value) => ({ value, label: t(`cards.sheet.${value}`) }))}
          value={target}
          onChange={setTarget}
        />
      </View>
      {printed.map(({ name, code }) => (
        <Row key={code} title={name} detail={code} />
      ))}
    </Sheet>
  );
}
