import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StaffAnswer, StaffQuestion } from '~/components/mine/StaffAnswer';
import { SpeciesThumbnail } from '~/components/species/SpeciesThumbnail';
import { SyncProblem } from '~/components/sync/SyncProblem';
import { Button } from '~/components/ui/Button';
import { Row } from '~/components/ui/Row';
import { Screen } from '~/components/ui/Screen';
import { ListHeading, Section } from '~/components/ui/Section';
import { useDevice, type RecordView } from '~/hooks/device';
import { useReadingAnswer } from '~/hooks/sightings/useNews';
import { useSightingActions } from '~/hooks/sightings/useSightingActions';
import { useSpeciesName } from '~/hooks/useSpeciesName';
import { goBack } from '~/lib/navigation';

import { SightingFacts } from './SightingFacts';
import { StateTags } from './SightingRow';

export function OwnSighting({ view }: { view: RecordView<'sightings'> }) {
  const { t } = useTranslation();
  const { record, unsentVersion } = view;
  const { records } = useDevice();
  const nameOf = useSpeciesName();
  const actions = useSightingActions(record, goBack);
  useReadingAnswer(record);
  const animalOf = ({ speciesId, taxonName }: typeof record) => taxonName ?? nameOf(speciesId);
  const headingOf = (sighting: typeof record) =>
    t('sightings.heading', { name: animalOf(sighting), n: sighting.count });

  let standing: 'private' | 'shown' | 'takenDown' | 'waiting' =
    record.state === 'approved' ? 'shown' : 'waiting';
  if (!record.publicConsent) standing = 'private';
  else if (record.offPage) standing = 'private';
  else if (record.withdrawnAt) standing = 'takenDown';

  function followRecord(newId: string | void) {
    if (newId) router.replace(`/sighting/${newId}`);
    else if (!records.get('sightings', record.id)) goBack();
  }

  const footer = actions.length > 0 && (
    <View className="flex-row-reverse gap-2">
      {actions.map(({ destructive, ...action }) => (
        <Button
          key={action.label}
          className={destructive ? '' : 'grow'}
          variant={destructive ? 'danger' : 'primary'}
          {...action}
        />
      ))}
    </View>
  );
  return (
    <Screen title={t('sightings.one')} footer={footer}>
      <StaffQuestion sighting={record} />
      <Row
        leading={<SpeciesThumbnail speciesId={record.speciesId} />}
        title={headingOf(record)}
        detail={t(`sightings.public.${standing}`)}
        tags={<StateTags view={view} />}
      />
      {view.sync === 'failed' && (
        <Section>
          <SyncProblem view={view} onDone={followRecord} />
        </Section>
      )}
      <StaffAnswer sighting={record} name={animalOf(record)} />
      <SightingFacts sighting={record} />
      {unsentVersion && (
        <>
          <ListHeading title={t('sightings.unsent', { heading: headingOf(unsentVersion) })} />
          <SightingFacts sighting={unsentVersion} />
        </>
      )}
    </Screen>
  );
}
