import { canDeleteSighting, canEditSighting, type Sighting } from '@field-guide/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Action } from '~/components/ui/Button';
import { useDevice } from '~/hooks/device';
import { forgetForm } from '~/hooks/useAutosavedForm';
import { askThen } from '~/stores/questions';

/** What its author may still do to a sighting. */
export function useSightingActions({ id, state }: Sighting, onDeleted?: () => void) {
  const { t } = useTranslation();
  const device = useDevice();
  const href = `/sighting/${id}/edit` as const;
  const question = {
    title: t('sightings.deleteTitle'),
    message: t('sightings.deleteMessage'),
    confirmLabel: t('common.delete'),
    destructive: true,
  };
  const remove = () =>
    askThen(question, async () => {
      await device.records.remove('sightings', id);
      await forgetForm(device, href);
      onDeleted?.();
    });

  const actions: (Action & { destructive?: boolean })[] = [];
  if (canEditSighting(state))
    actions.push({
      label: t('common.edit'),
      icon: 'create-outline',
      onPress: () => router.push(href),
    });
  if (canDeleteSighting(state))
    actions.push({
      label: t('common.delete'),
      icon: 'trash-outline',
      destructive: true,
      onPress: remove,
    });
  return actions;
}
