import { useTranslation } from 'react-i18next';

import { ChoiceField } from '~/components/forms/ChoiceField';
import { Section } from '~/components/ui/Section';
import { useDevice, usePreferences } from '~/hooks/device';
import { toastError } from '~/stores/toasts';

const THEMES = ['system', 'light', 'dark'] as const;
const TEXT_SIZES = ['normal', 'large', 'largest'] as const;

export function Appearance() {
  const { t } = useTranslation();
  const { preferences } = useDevice();
  const chosen = usePreferences();
  return (
    <Section title={t('settings.appearance')}>
      <ChoiceField
        label={t('settings.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={chosen.theme}
        onChange={(theme) => preferences.set({ theme }).catch(toastError)}
      />
      <ChoiceField
        label={t('settings.textSize')}
        options={TEXT_SIZES.map((value) => ({ value, label: t(`settings.textSizes.${value}`) }))}
        value={chosen.textSize}
        onChange={(textSize) => preferences.set({ textSize }).catch(toastError)}
      />
    </Section>
  );
}
