import { useTranslation } from 'react-i18next';

import { Journal } from '~/components/journal/Journal';
import { TabScreen } from '~/components/shell/TabScreen';

export default function JournalTab() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.journal')} scroll={false}>
      <Journal />
    </TabScreen>
  );
}
