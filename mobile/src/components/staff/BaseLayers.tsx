import { useTranslation } from 'react-i18next';

import { BaseLayerSheet } from './BaseLayerSheet';
import { ContentRows } from './editing/ContentRows';
import { GuideScreen } from './GuideScreen';

export function BaseLayers() {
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
