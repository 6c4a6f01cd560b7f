import { cardsApi, type CardHolder } from '@field-guide/core/api/cards';
import { nameAmong } from '@field-guide/core/namesakes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ToggleField } from '~/components/forms/ToggleField';
import { AttemptButton } from '~/components/ui/AttemptButton';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { useDevice } from '~/hooks/device';
import { useUnfinishedForms } from '~/hooks/useAutosavedForm';
import { ask } from '~/stores/questions';

export function TabletSheet({ holders, onClose }: { holders: CardHolder[]; onClose: () => void }) {
  const { t } = useTranslation();
  const { api, setUpTablet } = useDevice();
  const hasUnfinishedForm = useUnfinishedForms('').length > 0;
  const [userIds, setUserIds] = useState<string[]>([]);
  // Those who still need a tablet come first, and no row moves while the sheet is open.
  const [listed] = useState(() =>
    [...holders].sort((a, b) => Math.sign(a.devices) - Math.sign(b.devices)),
  );

  const tick = (id: string, isTicked: boolean) =>
    setUserIds((ids) => (isTicked ? [...ids, id] : ids.filter((other) => other !== id)));

  async function handOver() {
    const question = {
      title: t('cards.tablet.unfinished'),
      message: t('cards.tablet.unfinishedMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    };
    if (hasUnfinishedForm && !(await ask(question))) return;
    await setUpTablet(() => api.call(cardsApi.signInTablet, { body: { userIds } }));
  }

  return (
    <Sheet
      title={t('cards.tablet.title')}
      onClose={onClose}
      footer={
        <AttemptButton
          variant="primary"
          disabled={userIds.length === 0}
          label={t('cards.tablet.handOver')}
          work={handOver}
        />
      }
    >
      <View className="gap-2 p-4">
        <Text color="body">{t('cards.tablet.about')}</Text>
        {listed.map((holder) => (
          <ToggleField
            key={holder.id}
            role="checkbox"
            label={nameAmong(holders, holder)}
            hint={holder.devices > 0 ? t('cards.tablet.elsewhere') : undefined}
            value={userIds.includes(holder.id)}
            onChange={(isTicked) => tick(holder.id, isTicked)}
          />
        ))}
      </View>
    </Sheet>
  );
}
