import { cardsApi, type Card } from '@field-guide/core/api/cards';
import { useTranslation } from 'react-i18next';

import { useDevice } from '~/hooks/device';
import { askThen } from '~/stores/questions';

/** Asks, under the given title, before it ends anyone's card. */
export function useCardReplacement(onMade: (cards: Card[]) => void) {
  const { t } = useTranslation();
  const { api } = useDevice();
  return (title: string, userIds: string[]) =>
    askThen(
      { title, message: t('cards.replace.message'), confirmLabel: t('cards.replace.label') },
      async () => onMade((await api.call(cardsApi.replace, { body: { userIds } })).items),
    );
}
