import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SpeciesPage } from '~/components/species/SpeciesPage';
import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { NotFound } from '~/components/ui/NotFound';
import { Screen } from '~/components/ui/Screen';
import { useGuide, useUser } from '~/hooks/device';

export default function SpeciesScreen() {
  const { t } = useTranslation();
  const { id, picture } = useLocalSearchParams<{ id: string; picture?: string }>();
  const { speciesById, mediaBySpecies, notesBySpecies, rangesBySpecies } = useGuide(
    (guide) => guide,
  );
  const isReviewer = useUser()?.role === 'reviewer';
  const species = speciesById.get(id);
  if (!species) return <NotFound />;

  const edit = () => router.push(`/staff/species/${id}`);
  const report = () => router.push(`/sighting/new?speciesId=${id}`);
  return (
    <Screen
      title={species.commonName}
      width="whole"
      scroll={false}
      actions={
        isReviewer && <IconButton icon="create-outline" label={t('common.edit')} onPress={edit} />
      }
      footer={
        <Button variant="primary" icon="add" label={t('sightings.report')} onPress={report} />
      }
    >
      <SpeciesPage
        species={species}
        pictureId={picture}
        media={mediaBySpecies.get(id)}
        notes={notesBySpecies.get(id)}
        ranges={rangesBySpecies.get(id)}
      />
    </Screen>
  );
}
