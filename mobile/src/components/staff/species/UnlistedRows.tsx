import { namingApi } from '@field-guide/core/api/naming';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeciesPicker, type SpeciesChoices } from '~/components/species/SpeciesPicker';
import { Button } from '~/components/ui/Button';
import { Row } from '~/components/ui/Row';
import { ListHeading } from '~/components/ui/Section';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { newSpeciesPathFor, useAdoption } from '~/hooks/staff/useAdoption';
import { useFetch } from '~/hooks/useServerData';
import { askThen } from '~/stores/questions';

/** The animals that reviewers have named in the queue, each a tap from becoming a species. */
export function UnlistedRows({ guide }: { guide: SpeciesChoices }) {
  const { t } = useTranslation();
  const adopt = useAdoption();
  const animals = useFetch(namingApi.listUnlisted).data?.items ?? [];
  const [open, setOpen] = useState<{ name: string; isPicking: boolean } | null>(null);
  const close = () => setOpen(null);
  if (animals.length === 0) return null;

  function makeSpecies(name: string) {
    close();
    router.push(newSpeciesPathFor(name));
  }

  function moveTo(from: string, speciesId: string | null) {
    const species = guide.speciesById.get(speciesId ?? '');
    if (!species) return;
    const question = {
      title: t('naming.unlisted.confirm', { from, name: species.commonName }),
      confirmLabel: t('naming.unlisted.move'),
    };
    void askThen(question, () => adopt(from, species.id));
  }

  return (
    <>
      <ListHeading title={t('naming.unlisted.title')} />
      {animals.map(({ name, sightings }) => (
        <Row
          key={name}
          title={name}
          detail={t('naming.sightings', { count: sightings })}
          onPress={() => setOpen({ name, isPicking: false })}
        />
      ))}
      <ListHeading title={t('naming.unlisted.listed')} />
      {open && !open.isPicking && (
        <Sheet title={open.name} onClose={close}>
          <View className="gap-3 p-4">
            <Text>{t('naming.unlisted.explain')}</Text>
            <Button
              variant="primary"
              label={t('naming.unlisted.makeSpecies')}
              onPress={() => makeSpecies(open.name)}
            />
            <Button
              label={t('naming.unlisted.chooseSpecies')}
              onPress={() => setOpen({ ...open, isPicking: true })}
            />
          </View>
        </Sheet>
      )}
      {open?.isPicking && (
        <SpeciesPicker guide={guide} onPick={(id) => moveTo(open.name, id)} onClose={close} />
      )}
    </>
  );
}
