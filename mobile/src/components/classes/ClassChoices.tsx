import type { SchoolClass } from '@field-guide/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ToggleField } from '~/components/forms/ToggleField';
import { Row } from '~/components/ui/Row';
import { ListHeading, Section } from '~/components/ui/Section';
import { useDevice, useGuide } from '~/hooks/device';
import { toastError } from '~/stores/toasts';

export function AdoptedArea({ schoolClass }: { schoolClass: SchoolClass }) {
  const { t } = useTranslation();
  const area = useGuide((guide) => guide.areaById.get(schoolClass.adoptedAreaId ?? ''));
  return (
    <>
      <ListHeading title={t('classes.adopted.title')} />
      <Row
        icon="leaf-outline"
        title={area?.name ?? t('classes.adopted.none')}
        detail={area ? undefined : t('classes.adopted.hint')}
        onPress={() => router.navigate(area ? `/area/${area.id}` : '/areas')}
      />
    </>
  );
}

export function ActivityChoices({ schoolClass }: { schoolClass: SchoolClass }) {
  const { t } = useTranslation();
  const { records } = useDevice();
  const activities = useGuide((guide) => guide.activities);
  const chosen = schoolClass.activityIds ?? activities.map(({ id }) => id);

  function choose(activityId: string, on: boolean) {
    const others = chosen.filter((id) => id !== activityId);
    const activityIds = on ? [...others, activityId] : others;
    records.save('classes', schoolClass.id, { ...schoolClass, activityIds }).catch(toastError);
  }

  return (
    <Section folded title={t('classes.activities')}>
      {activities.map(({ id, title, gradeBand }) => (
        <ToggleField
          key={id}
          label={title}
          hint={gradeBand}
          value={chosen.includes(id)}
          onChange={(on) => choose(id, on)}
        />
      ))}
    </Section>
  );
}
