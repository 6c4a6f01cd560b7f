import { useTranslation } from 'react-i18next';

import { Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';

import { BaseLayerSheet } from './BaseLayerSheet';
import { ContentRows } from './editing/ContentRows';
import { GuideScreen } from './GuideScreen';

export function BaseLayers() {
  const { t } = useTranslation();
  return (
    <GuideScreen title={t('staff.layers.title')}>
      {({ layers }) => (
        <>
          <Section>
            <Text color="body">{t('staff.layers.hint')}</Text>
            <Text size="sm" color="muted">
              {t('staff.layers.sources')}
            </Text>
          </Section>
          <ContentRows
            kind="map-layers"
            rows={layers.map(({ id, name, kind }) => ({
              id,
              title: name,
              detail: t(`staff.layers.kinds.${kind}`),
            }))}
            addLabel={t('staff.layers.add')}
            editor={(stored, close) => <BaseLayerSheet stored={stored} onClose={close} />}
          />
        </>
      )}
    </GuideScreen>
  );
}
