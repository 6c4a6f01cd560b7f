import type { ClimateCause, ClimateOutlook } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Tag } from '~/components/ui/Tag';

import { CAUSE_ICONS, OUTLOOK_LOOKS } from './symbols';

export function CauseIcon({ cause }: { cause: ClimateCause }) {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-full bg-accent-soft">
      <Icon name={CAUSE_ICONS[cause]} size={22} color="accent-ink" />
    </View>
  );
}

export function OutlookTag({ outlook }: { outlook: ClimateOutlook | null }) {
  const { t } = useTranslation();
  if (!outlook) return null;
  return (
    <View className="mt-1 flex-row">
      <Tag {...OUTLOOK_LOOKS[outlook]} label={t(`climate.outlooks.${outlook}`)} />
    </View>
  );
}
