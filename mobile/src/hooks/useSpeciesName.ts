import { useTranslation } from 'react-i18next';

import { useGuide } from '~/hooks/device';

/** Names the species of a record, which may since have been unpublished. */
export function useSpeciesName() {
  const { t } = useTranslation();
  const speciesById = useGuide((guide) => guide.speciesById);
  return (speciesId: string | null) =>
    speciesId
      ? (speciesById.get(speciesId)?.commonName ?? t('common.withdrawnSpecies'))
      : t('common.unknownSpecies');
}
