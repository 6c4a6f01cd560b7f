import { useTranslation } from 'react-i18next';

import { ActivityCards } from '~/components/activities/ActivityCards';
import { TabScreen } from '~/components/shell/TabScreen';

export default function ActivitiesTab() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.activities')}>
      <ActivityCards />
    </TabScreen>
  );
}
