import { boundsOf, countVertices, type Geometry } from '@field-guide/core';
import { importsApi } from '@field-guide/core/api/imports';
import type { ImportedShape, ShapeFile, ShapePurpose } from '@field-guide/core/imports';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField } from '~/components/forms/ChoiceField';
import { ToggleField } from '~/components/forms/ToggleField';
import { FieldMap } from '~/components/map/FieldMap';
import { Button } from '~/components/ui/Button';
import { Fetched } from '~/components/ui/Fetched';
import { Notice } from '~/components/ui/Notice';
import { SearchField } from '~/components/ui/SearchField';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { useLongWork } from '~/hooks/staff/useLongWork';

import { WorkProgress } from './WorkProgress';

const FEATURES_LISTED = 60;

export interface SentShapeFile extends ShapeFile {
  name: string;
  uploadId: string;
}

export function ShapePreview({
  geometry,
  sourceVertices = 0,
}: {
  geometry: Geometry;
  sourceVertices?: number;
}) {
  const { t } = useTranslation();
  const count = countVertices(geometry);
  const size =
    sourceVertices > count
      ? t('imports.shape.simplified', { from: sourceVertices, to: count })
      : t('imports.shape.points', { count });
  return (
    <FieldMap
      title={t('imports.shape.preview')}
      summary={t('imports.shape.preview')}
      fit={boundsOf(geometry)}
      shape={geometry}
      legend={
        <Text size="xs" color="muted">
          {size}
        </Text>
      }
    />
  );
}

function FeatureTicks({
  names,
  chosen,
  onChange,
}: {
  names: string[];
  chosen: number[];
  onChange: (chosen: number[]) => void;
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const listed = names
    .map((name, index) => ({
      index,
      label: name || t('imports.shape.unnamed', { number: index + 1 }),
    }))
    .filter(({ label }) => label.toLowerCase().includes(query.trim().toLowerCase()));
  return (
    <View>
      <View className="flex-row items-center">
        <Text size="sm" className="flex-1 font-medium">
          {t('imports.shape.features', { chosen: chosen.length, total: names.length })}
        </Text>
        <Button
          pill
          variant="plain"
          label={t('imports.shape.all')}
          onPress={() => onChange(listed.map(({ index }) => index))}
        />
        <Button pill variant="plain" label={t('imports.shape.none')} onPress={() => onChange([])} />
      </View>
      {names.length > FEATURES_LISTED && (
        <SearchField label={t('imports.shape.search')} value={query} onChange={setQuery} />
      )}
      {listed.slice(0, FEATURES_LISTED).map(({ index, label }) => (
        <ToggleField
          key={index}
          role="checkbox"
          label={label}
          value={chosen.includes(index)}
          onChange={(isOn) =>
            onChange(isOn ? [...chosen, index] : chosen.filter((each) => each !== index))
          }
        />
      ))}
    </View>
  );
}

interface Props {
  file: SentShapeFile;
  purpose: ShapePurpose;
  onUse: (shape: ImportedShape) => void;
  onClose: () => void;
}

/** The choice of a file's layer and features, with a preview of the shape that they make. */
export function ShapeSheet({ file, purpose, onUse, onClose }: Props) {
  const { t } = useTranslation();
  const work = useLongWork();
  const allOf = (layer: number) => ({
    layer,
    features: file.layers[layer]!.features.map((_, index) => index),
  });
  const [choice, setChoice] = useState(() => allOf(0));
  const names = file.layers[choice.layer]!.features;
  const isChosen = choice.features.length > 0;
  const shape = useQuery({
    queryKey: [file.uploadId, choice],
    // Another choice, or closing the sheet, cancels the work on this one.
    queryFn: ({ signal }) =>
      work.call(
        importsApi.chooseShape,
        {
          params: { id: file.uploadId },
          query: { purpose },
          body: choice,
        },
        signal,
      ),
    enabled: isChosen,
    staleTime: 'static',
  });
  const layers = file.layers.map(({ name, form }, value) => ({
    value,
    label: t('imports.shape.layerName', { name, form: t(`imports.shape.form.${form}`) }),
  }));
  return (
    <Sheet
      title={file.name}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={t('imports.shape.use')}
          disabled={!shape.data}
          onPress={() => shape.data && onUse(shape.data)}
        />
      }
    >
      <View className="gap-3 p-4">
        {layers.length > 1 && (
          <ChoiceField
            label={t('imports.shape.layer')}
            options={layers}
            value={choice.layer}
            onChange={(layer) => setChoice(allOf(layer))}
          />
        )}
        <WorkProgress work={work} />
        <View className="min-h-80">
          {isChosen ? (
            <Fetched query={shape}>{(made) => <ShapePreview {...made} />}</Fetched>
          ) : (
            <Notice message={t('imports.shape.chooseOne')} />
          )}
        </View>
        {names.length > 1 && (
          <FeatureTicks
            names={names}
            chosen={choice.features}
            onChange={(features) => setChoice({ ...choice, features })}
          />
        )}
      </View>
    </Sheet>
  );
}
