import { shadeOf } from '@field-guide/core/results/model';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spellMonth } from '~/components/species/spellFacts';
import { Text } from '~/components/ui/Text';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
const SHADES = [
  { fill: 'bg-sunken', ink: 'muted' },
  { fill: 'bg-accent-soft', ink: 'accent-ink' },
  { fill: 'bg-accent', ink: 'on-fill' },
] as const;

export interface MonthRow {
  key: string;
  title: string;
  detail: string;
  months: number[];
}

function Strip({ months, most }: { months: number[]; most: number }) {
  const { t } = useTranslation();
  const label = months
    .flatMap((count, index) =>
      count > 0 ? t('records.month', { month: spellMonth(index + 1, 'MMMM'), count }) : [],
    )
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={label || t('results.reports', { count: 0 })}
      className="flex-row gap-0.5"
    >
      {months.map((count, index) => {
        const { fill, ink } = SHADES[shadeOf(count, most, SHADES.length - 1)]!;
        const short =
          count < 1000 ? count : t('results.thousands', { count: Math.round(count / 1000) });
        return (
          <View key={index} className={`min-h-6 flex-1 justify-center rounded ${fill}`}>
            <Text size="xs" color={ink} className="text-center font-medium">
              {count > 0 && short}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

/** Each row's busiest months are the darkest, or with `oneScale`, the busiest of all rows. */
export function MonthRows({ rows, oneScale }: { rows: MonthRow[]; oneScale?: boolean }) {
  const mostOfAll = Math.max(...rows.map(({ months }) => Math.max(...months)));
  return (
    <View className="gap-2.5">
      <View aria-hidden className="flex-row gap-0.5 border-b border-line pb-1">
        {MONTHS.map((month) => (
          <Text key={month} size="xs" color="muted" className="flex-1 text-center">
            {spellMonth(month, 'MMM')[0]}
          </Text>
        ))}
      </View>
      {rows.map(({ key, title, detail, months }) => (
        <View key={key} className="gap-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text size="sm" className="shrink font-medium">
              {title}
            </Text>
            <Text size="xs" color="muted" className="shrink">
              {detail}
            </Text>
          </View>
          <Strip months={months} most={oneScale ? mostOfAll : Math.max(...months)} />
        </View>
      ))}
    </View>
  );
}
