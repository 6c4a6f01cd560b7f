import { namingApi } from '@field-guide/core/api/naming';
import { useTranslation } from 'react-i18next';

import { useDevice } from '~/hooks/device';
import { useRefresh } from '~/hooks/useServerData';
import { toast } from '~/stores/toasts';

export const newSpeciesPathFor = (taxonName: string) =>
  `/staff/species/new?unlisted=${encodeURIComponent(taxonName)}` as const;

/** Gives an unlisted animal's sightings to a species. */
export function useAdoption() {
  const { t } = useTranslation();
  const { api } = useDevice();
  const refresh = useRefresh();
  return async (taxonName: string, id: string) => {
    const { moved } = await api.call(namingApi.adoptUnlisted, {
      params: { id },
      body: { taxonName },
    });
    toast(t('naming.unlisted.moved', { count: moved }));
    await refresh();
  };
}
