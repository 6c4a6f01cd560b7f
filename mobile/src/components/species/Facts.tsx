import type { GuideSpecies } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useJumpTo } from '~/components/ui/JumpScroll';
import { Pressable } from '~/components/ui/Pressable';
import { Text, type TextColor } from '~/components/ui/Text';
import { useTheme } from '~/theme/theme';

import { isInTrouble } from './LocalTags';
import { spellLength, spellMonths } from './spellFacts';

interface FactProps {
  label: string;
  value: string;
  section: 'about' | 'months' | 'status' | 'climate';
  needsAttention?: boolean;
}

function Fact({ label, value, section, needsAttention }: FactProps) {
  const jumpTo = useJumpTo();
  const ink: TextColor = needsAttention ? 'warn-ink' : 'accent-ink';
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}`}
      onPress={() => jumpTo(section)}
      className={`min-h-11 shrink grow justify-center rounded-lg px-2.5 py-1 active:bg-pressed ${needsAttention ? 'bg-warn-soft' : 'bg-sunken'}`}
    >
      <Text size="xs" color="muted">
        {label}
      </Text>
      <Text size="sm" color={ink} className="font-semibold">
        {value}
      </Text>
    </Pressable>
  );
}

/** The animal at a glance. Each fact leads to its section. */
export function Facts({ species }: { species: GuideSpecies }) {
  const { t } = useTranslation();
  const { origin, localStatus, conservationStatus, climateSensitivity } = species;
  const line = `flex-row gap-1 ${useTheme().cramped ? 'flex-wrap' : ''}`;
  return (
    <View className="gap-1 bg-surface px-4 pt-2">
      <View className={line}>
        <Fact section="about" label={t('speciesPage.length.label')} value={spellLength(species)} />
        <Fact
          section="months"
          label={t('speciesPage.months.title')}
          value={spellMonths(species.months, 'MMM')}
        />
      </View>
      <View className={line}>
        {origin && (
          <Fact
            section="status"
            label={t('speciesPage.origin.label')}
            value={t(`speciesPage.origin.${origin}`)}
            needsAttention={origin === 'invasive'}
          />
        )}
        <Fact
          section="status"
          label={t(localStatus ? 'speciesPage.local.label' : 'speciesPage.local.worldwide')}
          value={t(
            localStatus
              ? `speciesPage.local.${localStatus}`
              : `common.status.${conservationStatus}`,
          )}
          needsAttention={isInTrouble(species)}
        />
        <Fact
          section="climate"
          label={t('speciesPage.climateRisk')}
          value={t(`common.climate.${climateSensitivity}`)}
          needsAttention={climateSensitivity === 'high'}
        />
      </View>
    </View>
  );
}
