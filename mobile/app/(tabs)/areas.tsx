import { useTranslation } from 'react-i18next';

import { AreasPage } from '~/components/areas/AreasPage';
import { TabScreen } from '~/components/shell/TabScreen';

export default function AreasTab() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.areas')} width="twoColumns">
      <AreasPage />
    </TabScreen>
  );
}
