import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/ui/Screen';
import { Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { useGuide } from '~/hooks/device';

export default function CreditsScreen() {
  const { t } = useTranslation();
  const layers = useGuide((guide) => guide.layers);
  const layerCredits = new Set(layers.map((layer) => layer.credit).filter(Boolean));
  return (
    <Screen title={t('settings.credits.title')}>
      <Section title={t('settings.credits.guide')}>
        <Text color="body">{t('settings.credits.guideText')}</Text>
      </Section>
      <Section title={t('settings.credits.maps')}>
        {[t('settings.credits.mapsText'), ...layerCredits].map((credit) => (
          <Text key={credit} color="body">
            {credit}
          </Text>
        ))}
      </Section>
      <Section title={t('settings.credits.type')}>
        <Text color="body">{t('settings.credits.typeText')}</Text>
      </Section>
      <Text size="sm" color="muted" className="p-4 text-center">
        {t('settings.credits.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
