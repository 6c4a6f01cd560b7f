import { useTranslation } from 'react-i18next';

import { Row } from '~/components/ui/Row';

import { TraitPicture } from './TraitPicture';

/** The way into the key, at the top of a list of species. */
export function KeyEntry({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Row
      selected
      leading={<TraitPicture trait="notSure" size={56} />}
      title={t('key.title')}
      detail={t('key.invitation')}
      onPress={onPress}
    />
  );
}
