import {
  boundsOf,
  countVertices,
  type Geometry,
  type RangeKind,
  type SeasonKind,
} from '@field-guide/core';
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

export function FeatureTicks({
  title,
  searchLabel,
  names,
  chosen,
  onChange,
}: {
  title: string;
  searchLabel: string;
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
          {title}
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
        <SearchField label={searchLabel} value={query} onChange={setQuery} />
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
  rangeKind?: RangeKind;
  onUse: (shape: ImportedShape, season?: SeasonKind) => void;
  onClose: () => void;
}

/** The choice of a file's layer and features, with a preview of the shape that they make. */
export function ShapeSheet({ file, purpose, rangeKind, onUse, onClose }: Props) {
  const { t } = useTranslation();
  const work = useLongWork();
  const allOf = (layer: number) => ({
    layer,
    features: file.layers[layer]!.features.map((_, index) => index),
  });
  const layerOfKind = file.layers.findIndex((layer) => rangeKind && layer.season === rangeKind);
  const [choice, setChoice] = useState(() => allOf(Math.max(0, layerOfKind)));
  const { features: names, season, leftOut = [] } = file.layers[choice.layer]!;
  const leftOutParts = leftOut.map(({ reason, count }) =>
    t(`staff.ranges.reasons.${reason}`, { count }),
  );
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
  const layers = file.layers.map(({ name, form, season }, value) => ({
    value,
    label: season
      ? t(`staff.ranges.kinds.${season}`)
      : t('imports.shape.layerName', { name, form: t(`imports.shape.form.${form}`) }),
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
          onPress={() => shape.data && onUse(shape.data, season)}
        />
      }
    >
      <View className="gap-3 p-4">
        {(layers.length > 1 || season) && (
          <ChoiceField
            label={t(season ? 'staff.ranges.season' : 'imports.shape.layer')}
            options={layers}
            value={choice.layer}
            onChange={(layer) => setChoice(allOf(layer))}
          />
        )}
        {leftOut.length > 0 && (
          <Notice
            tone="warn"
            message={t('staff.ranges.leftOut', { parts: leftOutParts.join(', ') })}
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
            title={t('imports.shape.features', {
              chosen: choice.features.length,
              total: names.length,
            })}
            searchLabel={t('imports.shape.search')}
            names={names}
            chosen={choice.features}
            onChange={(features) => setChoice({ ...choice, features })}
          />
        )}
      </View>
    </Sheet>
  );
}
