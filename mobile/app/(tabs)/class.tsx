import { useTranslation } from 'react-i18next';

import { ClassPage } from '~/components/classes/ClassPage';
import { ServerData } from '~/components/shell/ServerData';
import { TabScreen } from '~/components/shell/TabScreen';

export default function ClassTab() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.class')}>
      <ServerData>
        <ClassPage />
      </ServerData>
    </TabScreen>
  );
}
