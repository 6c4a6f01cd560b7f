import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/ui/Screen';

import { GuideExport, GuideImport } from './GuideFiles';
import { Occurrences } from './Occurrences';
import { StarterOffer } from './StarterOffer';

export function ImportScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('imports.title')}>
      <GuideImport />
      <StarterOffer />
      <GuideExport />
      <Occurrences />
    </Screen>
  );
}
