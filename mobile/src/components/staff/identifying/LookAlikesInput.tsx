import {
  findLookAlike,
  isSameName,
  MOST_LOOK_ALIKES,
  type ContentFields,
  type ContentInput,
  type LookAlike,
} from '@field-guide/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '~/components/forms/Field';
import { TextField } from '~/components/forms/TextField';
import { SpeciesPicker } from '~/components/species/SpeciesPicker';
import type { InputProps } from '~/components/staff/species/SpeciesInputs';
import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { Text } from '~/components/ui/Text';
import { useGuide } from '~/hooks/device';
import { useDraftGuide } from '~/hooks/staff/useDraftGuide';

import { useListField } from './useListField';

export function LookAlikesInput({ control, name, ...words }: InputProps<'lookAlikes'>) {
  const { t } = useTranslation();
  const list = useListField<LookAlike, ContentInput<'species'>, ContentFields<'species'>>(
    control,
    name,
  );
  const ownName = useWatch({ control, name: 'scientificName' }) ?? '';
  const published = useGuide((guide) => guide);
  const drafts = useDraftGuide().data;
  const guide = drafts ?? published;
  const [picking, setPicking] = useState(false);

  const taken = [
    ownName,
    ...list.items.map(
      (item) => findLookAlike(guide.species, item.name)?.scientificName ?? item.name,
    ),
  ];
  const offered = guide.species.filter(
    ({ scientificName }) => !taken.some((other) => isSameName(other, scientificName)),
  );

  function add(speciesId: string | null) {
    const species = guide.speciesById.get(speciesId ?? '');
    list.add({ name: species?.scientificName ?? '', difference: '', notInGuide: !species });
  }

  function card(lookAlike: LookAlike, index: number) {
    const number = index + 1;
    const species = findLookAlike(guide.species, lookAlike.name);
    const shownName =
      species?.commonName ??
      (lookAlike.name || t('staff.identifying.lookAlikes.unnamed', { number }));
    return (
      <View key={index} className="gap-2 rounded-xl border border-line p-3 pt-1">
        <View className="-mr-2 flex-row items-center">
          <Text className="flex-1 font-semibold">
            {lookAlike.notInGuide ? t('staff.identifying.lookAlikes.notInGuide') : shownName}
          </Text>
          <IconButton
            icon="trash-outline"
            label={t('staff.identifying.lookAlikes.remove', { name: shownName })}
            onPress={() => list.remove(index)}
          />
        </View>
        {drafts && !species && !lookAlike.notInGuide && (
          <Text size="sm" color="warn-ink">
            {t('staff.identifying.lookAlikes.unknown')}
          </Text>
        )}
        {lookAlike.notInGuide && (
          <TextField
            label={t('staff.identifying.lookAlikes.name', { number })}
            value={lookAlike.name}
            onChangeText={(text) => list.change(index, { name: text })}
            error={list.errorAt(index, 'name')}
          />
        )}
        <TextField
          multiline
          label={t('staff.identifying.lookAlikes.difference', { name: shownName })}
          value={lookAlike.difference}
          onChangeText={(difference) => list.change(index, { difference })}
          error={list.errorAt(index, 'difference')}
        />
      </View>
    );
  }

  return (
    <Field {...words} error={list.error}>
      {list.items.map(card)}
      {list.items.length < MOST_LOOK_ALIKES && (
        <Button
          icon="add"
          label={t('staff.identifying.lookAlikes.add')}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <SpeciesPicker
          guide={{ species: offered, speciesById: new Map(offered.map((each) => [each.id, each])) }}
          noneLabel={t('staff.identifying.lookAlikes.outside')}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
