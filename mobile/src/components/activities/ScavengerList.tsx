import type { GuideActivity } from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { ToggleField } from '~/components/forms/ToggleField';
import { Button } from '~/components/ui/Button';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { Section } from '~/components/ui/Section';
import { useRecords } from '~/hooks/device';
import { useTapRecord } from '~/hooks/school/useTapRecord';
import { askThen } from '~/stores/questions';

export function ScavengerList({
  activity: { id: activityId, items },
}: {
  activity: GuideActivity;
}) {
  const { t } = useTranslation();
  const isIts = (list: { activityId: string }) => list.activityId === activityId;
  const ticks =
    useRecords('scavenger-lists').find(({ record }) => isIts(record))?.record.found ?? [];
  const save = useTapRecord('scavenger-lists', isIts);
  const found = items.filter((item) => ticks.includes(item)).length;
  const title = t('activities.scavenger.progress', { found, total: items.length });

  const tick = (item: string, isFound: boolean) =>
    save((stored) => {
      // This device's guide may lack a thing that was ticked on another.
      const others = (stored?.found ?? []).filter((each) => each !== item);
      return { activityId, found: isFound ? [...others, item] : others };
    });
  const clear = () =>
    askThen(
      {
        title: t('activities.scavenger.clearTitle'),
        confirmLabel: t('activities.scavenger.clear'),
      },
      () => save(() => ({ activityId, found: [] })),
    );

  return (
    <Section title={title}>
      <ProgressBar label={title} share={found / items.length} />
      {items.map((item, index) => (
        <ToggleField
          key={index}
          role="checkbox"
          label={item}
          value={ticks.includes(item)}
          onChange={(isFound) => tick(item, isFound)}
        />
      ))}
      {found > 0 && <Button label={t('activities.scavenger.clear')} onPress={clear} />}
    </Section>
  );
}
