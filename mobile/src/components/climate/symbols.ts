import type { ClimateCause, ClimateOutlook } from '@field-guide/core';
import type { WaterFit } from '@field-guide/core/rules/waterFit';

import type { IconName } from '~/components/ui/Icon';
import type { Tone } from '~/components/ui/tones';

interface Look {
  icon: IconName;
  tone: Tone;
}

export const CAUSE_ICONS: Record<ClimateCause, IconName> = {
  warmWater: 'thermometer-outline',
  lowFlow: 'water-outline',
  lessSnow: 'snow-outline',
  floods: 'rainy-outline',
  dryingPonds: 'sunny-outline',
  fire: 'flame-outline',
  diseaseInvaders: 'bug-outline',
};

/** A gain is not green, since it may be an invader's. */
export const OUTLOOK_LOOKS: Record<ClimateOutlook, Look> = {
  lose: { icon: 'trending-down', tone: 'warn' },
  gain: { icon: 'trending-up', tone: 'neutral' },
  mixed: { icon: 'swap-vertical', tone: 'neutral' },
};

export const FIT_LOOKS: Record<WaterFit, Look> = {
  over: { icon: 'warning', tone: 'bad' },
  near: { icon: 'alert-circle', tone: 'warn' },
  under: { icon: 'checkmark-circle', tone: 'good' },
};
