import { cardCodeSchema } from '@field-guide/core/schemas/cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OneFieldSheet } from '~/components/forms/OneFieldForm';
import { Row } from '~/components/ui/Row';
import { useDevice } from '~/hooks/device';

import { JOIN_CODE_INPUT } from './fields';

export function CardSignIn() {
  const { t } = useTranslation();
  const { accounts } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon="id-card-outline"
        title={t('accounts.card.signIn')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OneFieldSheet
          title={t('accounts.card.signIn')}
          label={t('accounts.card.code')}
          hint={t('accounts.card.codeHint')}
          schema={cardCodeSchema}
          submitLabel={t('accounts.signIn')}
          onSubmit={accounts.signInByCard}
          onClose={() => setIsOpen(false)}
          {...JOIN_CODE_INPUT}
        />
      )}
    </>
  );
}
