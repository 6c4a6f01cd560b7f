import type { User } from '@field-guide/core';
import type { Card } from '@field-guide/core/api/cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';

import { CardSheet } from './CardSheet';
import { useCardReplacement } from './useCardReplacement';

/** For a reviewer, who looks after the card holders who are in no class. */
export function NewCardButton({ holder }: { holder: User }) {
  const { t } = useTranslation();
  const [cards, setCards] = useState<Card[] | null>(null);
  const replace = useCardReplacement(setCards);
  const title = t('cards.replace.name', { name: holder.displayName });
  return (
    <>
      <Button label={t('cards.replace.label')} onPress={() => replace(title, [holder.id])} />
      {cards && <CardSheet cards={cards} onClose={() => setCards(null)} />}
    </>
  );
}
