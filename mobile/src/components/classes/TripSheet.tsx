import { spellDate, type SchoolClass, type Trip } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AreaChoice } from '~/components/forms/AreaChoice';
import { DateTimeField } from '~/components/forms/DateTimeField';
import { AttemptButton } from '~/components/ui/AttemptButton';
import { Sheet } from '~/components/ui/Sheet';
import { useDevice, useGuide } from '~/hooks/device';
import { useToday } from '~/hooks/school/trips';
import { ask } from '~/stores/questions';

interface Props {
  schoolClass: SchoolClass;
  trips: Trip[];
  onClose: () => void;
}

/** Starts a trip today, or plans one for a later day. */
export function TripSheet({ schoolClass, trips, onClose }: Props) {
  const { t } = useTranslation();
  const { records, newId } = useDevice();
  const today = useToday();
  const [date, setDate] = useState(today);
  const areaById = useGuide((guide) => guide.areaById);
  const [chosenAreaId, setAreaId] = useState<string | null>();
  // A day's counts make one total, so a day has one trip: starting it again reopens it.
  const sameDay = trips.find((trip) => trip.date === date);
  const usualAreaId = sameDay ? sameDay.areaId : schoolClass.adoptedAreaId;
  const areaId = chosenAreaId === undefined ? usualAreaId : chosenAreaId;

  async function mayReplaceArea() {
    if (!sameDay?.areaId || sameDay.areaId === areaId) return true;
    const area = areaById.get(sameDay.areaId)?.name ?? t('classes.trips.otherArea');
    return ask({
      title: t('classes.trips.replaceTitle', { date: spellDate(date), area }),
      message: t('classes.trips.replaceMessage'),
      confirmLabel: t('classes.trips.replace'),
    });
  }

  async function save() {
    if (date < today) throw new Error(t('classes.trips.past'));
    if (!(await mayReplaceArea())) return;
    const id = sameDay?.id ?? newId();
    await records.save('trips', id, { classId: schoolClass.id, areaId, date, endedAt: null });
    onClose();
  }

  const label =
    date <= today ? t('classes.trips.start') : t('classes.trips.plan', { date: spellDate(date) });
  return (
    <Sheet
      title={t('classes.trips.new')}
      onClose={onClose}
      footer={<AttemptButton variant="primary" label={label} work={save} />}
    >
      <View className="gap-4 p-4">
        <DateTimeField
          label={t('classes.trips.date')}
          hint={t('classes.trips.dateHint')}
          value={date}
          onChange={setDate}
        />
        <AreaChoice label={t('classes.trips.area')} value={areaId} onChange={setAreaId} />
      </View>
    </Sheet>
  );
}
