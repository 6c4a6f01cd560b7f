import { CLIMATE_LEVELS, type ClimateLevel } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';

const INKS = {
  low: { fill: 'bg-good-ink', color: 'good-ink' },
  moderate: { fill: 'bg-warn-ink', color: 'warn-ink' },
  high: { fill: 'bg-bad-ink', color: 'bad-ink' },
} as const;

/** One, two or three rising bars, so that the level never rests on colour alone. */
export function ClimateMeter({ level, large }: { level: ClimateLevel; large?: boolean }) {
  const { t } = useTranslation();
  const unit = large ? 8 : 4;
  return (
    <View
      role="img"
      aria-label={t('species.climate.level', { level: t(`common.climate.${level}`) })}
      className="flex-row items-end gap-0.5"
    >
      <Icon name="thermometer-outline" size={3.5 * unit} color={INKS[level].color} />
      {CLIMATE_LEVELS.map((step, index) => (
        <View
          key={step}
          className={`rounded-sm ${index <= CLIMATE_LEVELS.indexOf(level) ? INKS[level].fill : 'bg-pressed'}`}
          style={{ width: unit, height: unit * (index + 1.3) }}
        />
      ))}
    </View>
  );
}
