import { MOST_MARKS, type ContentFields, type ContentInput, type Mark } from '@field-guide/core';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '~/components/forms/Field';
import { TextField } from '~/components/forms/TextField';
import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { Text } from '~/components/ui/Text';

import { MarkBoard, nudged, NUDGES, type Spot } from './MarkBoard';
import { useListField } from './useListField';

type Input = ContentInput<'media-assets'>;
type Fields = ContentFields<'media-assets'>;
export type MediaControl = Control<Input, unknown, Fields>;

const DIRECTIONS = Object.keys(NUDGES) as (keyof typeof NUDGES)[];

export function MarksInput({ control, url }: { control: MediaControl; url: string }) {
  const { t } = useTranslation();
  const list = useListField<Mark, Input, Fields>(control, 'marks');
  const [pickedUp, setPickedUp] = useState<number | null>(null);
  // Starting over, or taking another reviewer's marks, can remove the one that was picked up.
  const moving = pickedUp !== null && pickedUp < list.items.length ? pickedUp : null;
  const hasRoom = list.items.length < MOST_MARKS;

  function tap(spot: Spot) {
    if (moving !== null) list.change(moving, spot);
    else if (hasRoom) list.add({ label: '', ...spot });
    setPickedUp(null);
  }

  function addInMiddle() {
    setPickedUp(list.items.length);
    list.add({ label: '', x: 0.5, y: 0.5 });
  }

  function remove(index: number) {
    setPickedUp(null);
    list.remove(index);
  }

  const restingHint = hasRoom
    ? t('staff.identifying.marks.hint')
    : t('staff.identifying.marks.fullHint', { most: MOST_MARKS });
  return (
    <Field label={t('staff.identifying.marks.title')} error={list.error}>
      <MarkBoard
        key={url}
        url={url}
        marks={list.items}
        moving={moving}
        onTap={tap}
        onPickUp={setPickedUp}
        onMove={list.change}
      />
      <Text size="xs" color="muted" aria-live="polite">
        {moving === null
          ? restingHint
          : t('staff.identifying.marks.movingHint', { number: moving + 1 })}
      </Text>
      {moving !== null && (
        <View className="flex-row flex-wrap items-center justify-center gap-2">
          {DIRECTIONS.map((direction) => (
            <IconButton
              key={direction}
              icon={NUDGES[direction].icon}
              color="accent-ink"
              className="bg-accent-soft"
              label={t(`staff.identifying.marks.${direction}`)}
              onPress={() => list.change(moving, nudged(list.items[moving]!, NUDGES[direction]))}
            />
          ))}
          <Button
            pill
            variant="plain"
            label={t('staff.identifying.marks.done')}
            onPress={() => setPickedUp(null)}
          />
        </View>
      )}
      {list.items.map(({ label }, index) => (
        <View key={index} className="flex-row items-start gap-1">
          <View className="flex-1">
            <TextField
              label={t('staff.identifying.marks.label', { number: index + 1 })}
              value={label}
              onChangeText={(text) => list.change(index, { label: text })}
              error={list.errorAt(index, 'label')}
            />
          </View>
          <IconButton
            icon="trash-outline"
            className="mt-7"
            label={t('staff.identifying.marks.remove', { number: index + 1 })}
            onPress={() => remove(index)}
          />
        </View>
      ))}
      {hasRoom && (
        <Button icon="add" label={t('staff.identifying.marks.add')} onPress={addInMiddle} />
      )}
    </Field>
  );
}
