import { useTranslation } from 'react-i18next';

import { GuideExport, GuideImport } from '~/components/imports/GuideFiles';
import { Occurrences } from '~/components/imports/Occurrences';
import { Screen } from '~/components/ui/Screen';

export default function ImportScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('imports.title')}>
      <GuideImport />
      <GuideExport />
      <Occurrences />
    </Screen>
  );
}
