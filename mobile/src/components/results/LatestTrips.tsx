import { spellDate } from '@field-guide/core';
import type { Results } from '@field-guide/core/schemas/results';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '~/components/ui/Row';
import { ListHeading, Section } from '~/components/ui/Section';
import { Sheet } from '~/components/ui/Sheet';

import { Hint } from './Hint';
import { joined } from './Seasons';

type Trip = Results['latestTrips'][number];

const titleOf = ({ date, className }: Trip) => joined([spellDate(date), className]);

export function LatestTrips({ latestTrips }: Pick<Results, 'latestTrips'>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Trip | null>(null);
  if (latestTrips.length === 0) return null;
  return (
    <View>
      <ListHeading title={t('results.latestTrips.title')} />
      {latestTrips.map((trip, index) => (
        <Row
          key={index}
          title={titleOf(trip)}
          detail={joined([
            trip.area,
            t('results.reports', { count: trip.reports }),
            t('results.latestTrips.sheets', { count: trip.sheets }),
          ])}
          onPress={trip.tallies.length > 0 ? () => setOpen(trip) : undefined}
        />
      ))}
      {open && (
        <Sheet title={titleOf(open)} onClose={() => setOpen(null)}>
          {open.tallies.map((tally, index) => (
            <Row key={index} title={tally.name} detail={t('results.latestTrips.tally', tally)} />
          ))}
          <Section>
            <Hint>{t('results.latestTrips.hint')}</Hint>
          </Section>
        </Sheet>
      )}
    </View>
  );
}
