import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WaterSuits } from '~/components/climate/WaterSuits';
import { TextField } from '~/components/forms/TextField';
import { Segments } from '~/components/ui/Segments';
import { celsiusOf, WATER_UNITS, waterProblem, type WaterReading } from '~/hooks/sightings/water';

interface Props {
  reading: WaterReading;
  onChange: (reading: WaterReading) => void;
}

export function WaterField({ reading, onChange }: Props) {
  const { t } = useTranslation();
  const [isTyping, setTyping] = useState(false);
  const celsius = celsiusOf(reading);
  const problem = waterProblem(reading);
  return (
    <View className="gap-1.5">
      <TextField
        label={t('report.water.label')}
        inputMode="decimal"
        maxLength={6}
        value={reading.degrees}
        // The 5 of 55 is not yet a mistake.
        error={isTyping && reading.degrees.length < 2 ? undefined : problem}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        onChangeText={(degrees) => onChange({ ...reading, degrees })}
      />
      <Segments
        label={t('report.water.unit')}
        options={WATER_UNITS.map((value) => ({ value, label: t(`climate.water.units.${value}`) }))}
        value={reading.unit}
        onChange={(unit) => onChange({ ...reading, unit })}
      />
      {celsius !== null && !problem && <WaterSuits celsius={celsius} />}
    </View>
  );
}
