import { useTranslation } from 'react-i18next';

import { ClimateOverview } from '~/components/climate/ClimateOverview';
import { Screen } from '~/components/ui/Screen';

export default function ClimateScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('species.climate.title')} width="twoColumns">
      <ClimateOverview />
    </Screen>
  );
}
