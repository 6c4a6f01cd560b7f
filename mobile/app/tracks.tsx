import { useTranslation } from 'react-i18next';

import { AllTracks } from '~/components/species/AllTracks';
import { Screen } from '~/components/ui/Screen';

export default function TracksScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('species.tracks.all')}>
      <AllTracks />
    </Screen>
  );
}
