import { useTranslation } from 'react-i18next';

import { BaseLayerSheet } from '~/components/staff/BaseLayerSheet';
import { ContentRows } from '~/components/staff/editing/ContentRows';
import { GuideScreen } from '~/components/staff/GuideScreen';

export default function StaffLayersScreen() {
  const { t } = useTranslation();
  return (
    <GuideScreen title={t('staff.layers.title')}>
      {(guide) => (
        <ContentRows
          kind="map-layers"
          rows={guide['map-layers'].map(({ id, name, kind }) => ({
            id,
            title: name,
            detail: t(`staff.layers.kinds.${kind}`),
          }))}
          addLabel={t('staff.layers.add')}
          editor={(stored, close) => <BaseLayerSheet stored={stored} onClose={close} />}
        />
      )}
    </GuideScreen>
  );
}
