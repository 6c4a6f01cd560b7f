import { useTranslation } from 'react-i18next';

import { TabScreen } from '~/components/shell/TabScreen';
import { MySightings } from '~/components/sightings/MySightings';

export default function SightingsTab() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.sightings')} scroll={false}>
      <MySightings />
    </TabScreen>
  );
}
