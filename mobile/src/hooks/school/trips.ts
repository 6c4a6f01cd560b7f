import { localDate, type SchoolClass, type Trip } from '@field-guide/core';
import { isRunning } from '@field-guide/core/rules/trips';
import { useEffect, useState } from 'react';

import { useGuide, useScreenState, useRecords, useUser } from '~/hooks/device';

export const CHOSEN_CLASS = 'chosenClass';

/** The date on the reservation, kept true while the app stays open past midnight. */
export function useToday(): string {
  const timeZone = useGuide((guide) => guide.settings.timeZone);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 60_000);
    return () => clearInterval(timer);
  }, []);
  return localDate(now, timeZone);
}

/** A student's class, or the one that a teacher last chose. */
export function useCurrentClass(): SchoolClass | undefined {
  const user = useUser();
  const chosenId = useScreenState<string>(CHOSEN_CLASS);
  const classes = useRecords('classes').map(({ record }) => record);
  if (user?.role !== 'teacher') return classes.find(({ id }) => id === user?.classId);
  return classes.find(({ id }) => id === chosenId) ?? classes[0];
}

/** Today's trip: the current class's, or else that of another class that the user teaches. */
export function useRunningTrip(): Trip | undefined {
  const today = useToday();
  const classId = useCurrentClass()?.id;
  const running = useRecords('trips')
    .map(({ record }) => record)
    .filter((trip) => isRunning(trip, today));
  return running.find((trip) => trip.classId === classId) ?? running[0];
}
