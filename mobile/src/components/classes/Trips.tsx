import { spellDate, type SchoolClass, type Trip } from '@field-guide/core';
import { isRunning } from '@field-guide/core/rules/trips';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { Row } from '~/components/ui/Row';
import { ListHeading } from '~/components/ui/Section';
import { useDevice, useGuide, useRecords } from '~/hooks/device';
import { useToday } from '~/hooks/school/trips';
import { askThen } from '~/stores/questions';
import { toastError } from '~/stores/toasts';

import { DayCounts } from './DayCounts';
import { TripSheet } from './TripSheet';

function TripRow({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { records } = useDevice();
  const today = useToday();
  const area = useGuide((guide) => guide.areaById.get(trip.areaId ?? ''));
  const [open, setOpen] = useState(false);
  const date = spellDate(trip.date);
  const stage = isRunning(trip, today) ? 'running' : trip.date > today ? 'planned' : 'ended';

  const end = () =>
    records
      .save('trips', trip.id, { ...trip, endedAt: new Date().toISOString() })
      .catch(toastError);
  const cancelLabel = t('classes.trips.callOff', { date });
  const callOff = () =>
    askThen({ title: cancelLabel, confirmLabel: t('common.delete'), destructive: true }, () =>
      records.remove('trips', trip.id),
    );
  const actions = {
    running: <Button pill className="mr-2" label={t('classes.trips.end')} onPress={end} />,
    planned: <IconButton icon="trash-outline" label={cancelLabel} onPress={callOff} />,
    ended: undefined,
  };

  return (
    <>
      <Row
        icon={stage === 'running' ? 'walk-outline' : 'calendar-outline'}
        title={date}
        detail={[t(`classes.trips.${stage}`), area?.name].filter(Boolean).join(' · ')}
        actions={actions[stage]}
        onPress={() => setOpen(true)}
      />
      {open && <DayCounts classId={trip.classId} date={trip.date} onClose={() => setOpen(false)} />}
    </>
  );
}

export function Trips({ schoolClass }: { schoolClass: SchoolClass }) {
  const { t } = useTranslation();
  const [planning, setPlanning] = useState(false);
  const trips = useRecords('trips')
    .map(({ record }) => record)
    .filter((trip) => trip.classId === schoolClass.id)
    .sort((a, b) => b.date.localeCompare(a.date));
  return (
    <>
      <ListHeading title={t('classes.trips.title')} />
      {trips.map((trip) => (
        <TripRow key={trip.id} trip={trip} />
      ))}
      <Row
        icon="add-circle-outline"
        title={t('classes.trips.new')}
        onPress={() => setPlanning(true)}
      />
      {planning && (
        <TripSheet schoolClass={schoolClass} trips={trips} onClose={() => setPlanning(false)} />
      )}
    </>
  );
}
