import { boundsOf, type Box } from '@field-guide/core';
import { importsApi } from '@field-guide/core/api/imports';
import type { OccurrenceImport } from '@field-guide/core/imports';
import {
  DATUMS,
  PROJECTIONS,
  type OccurrenceChoices,
  type OccurrencePreview,
} from '@field-guide/core/occurrenceChoices';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField } from '~/components/forms/ChoiceField';
import { ToggleField } from '~/components/forms/ToggleField';
import { FieldMap } from '~/components/map/FieldMap';
import { Button } from '~/components/ui/Button';
import { Fetched } from '~/components/ui/Fetched';
import { Notice } from '~/components/ui/Notice';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { useDevice, useGuide } from '~/hooks/device';
import { useLongWork } from '~/hooks/staff/useLongWork';
import { useAttempt } from '~/hooks/useAttempt';

import { OccurrenceColumns } from './OccurrenceColumns';
import { WorkProgress } from './WorkProgress';

export interface SentTable {
  name: string;
  uploadId: string;
}

const ZONE_DEGREES = 6;

/** The UTM zone of the service box's west edge, the one before it, and the two after. */
function zonesAround([west]: Box): number[] {
  const zone = Math.floor((west + 180) / ZONE_DEGREES) + 1;
  return [zone - 1, zone, zone + 1, zone + 2];
}

function PointsMap({
  preview: { points, rows, inServiceBox, named },
}: {
  preview: OccurrencePreview;
}) {
  const { t } = useTranslation();
  const [west, south, east, north] = useGuide((guide) => guide.settings.serviceBox);
  // The service box stays in view, so that points in the wrong place look wrong.
  const coordinates = [[west, south], [east, north], ...points.map(({ lng, lat }) => [lng, lat])];
  const summary = t('imports.table.summary', { rows, placed: points.length, inServiceBox, named });
  return (
    <FieldMap
      title={t('imports.table.preview')}
      summary={summary}
      fit={boundsOf({ type: 'MultiPoint', coordinates })}
      points={points.map((point, index) => ({ ...point, id: String(index) }))}
      legend={
        <Text size="sm" color="body">
          {summary}
        </Text>
      }
    />
  );
}

interface GridProps {
  choices: OccurrenceChoices;
  hasZones: boolean;
  onChoose: (choice: OccurrenceChoices) => void;
}

function GridFields({ choices, hasZones, onChoose }: GridProps) {
  const { t } = useTranslation();
  const serviceBox = useGuide((guide) => guide.settings.serviceBox);
  const asWritten = { value: undefined, label: t('imports.table.asWritten') };
  const zones = zonesAround(serviceBox).map((value) => ({ value, label: String(value) }));
  const datums = DATUMS.map((value) => ({ value, label: t(`imports.table.datums.${value}`) }));
  return (
    <View className="gap-3 p-4">
      <ChoiceField
        label={t('imports.table.projection')}
        options={PROJECTIONS.map((value) => ({
          value,
          label: t(`imports.table.projections.${value}`),
        }))}
        value={choices.projection}
        onChange={(projection) => onChoose({ projection })}
      />
      {choices.projection === 'utm' && (
        <ChoiceField<OccurrenceChoices['zone']>
          label={t('imports.table.zone')}
          options={hasZones ? [asWritten, ...zones] : zones}
          value={choices.zone}
          onChange={(zone) => onChoose({ zone })}
        />
      )}
      {choices.projection === 'degrees' && (
        <ToggleField
          label={t('imports.table.west')}
          hint={t('imports.table.westHint')}
          value={choices.west ?? false}
          onChange={(isWest) => onChoose({ west: isWest || undefined })}
        />
      )}
      <ChoiceField<OccurrenceChoices['datum']>
        label={t('imports.table.datum')}
        hint={t('imports.table.datumHint')}
        options={[asWritten, ...datums]}
        value={choices.datum}
        onChange={(datum) => onChoose({ datum })}
      />
    </View>
  );
}

interface Props {
  file: SentTable;
  onImported: (imported: OccurrenceImport) => Promise<void>;
  onClose: () => void;
}

/** The choice of a table's columns and projection, over a map of where its first rows fall. */
export function OccurrenceTableSheet({ file, onImported, onClose }: Props) {
  const { t } = useTranslation();
  const { api } = useDevice();
  const work = useLongWork();
  const { attempt, busy, problem } = useAttempt();
  const [chosen, setChosen] = useState<OccurrenceChoices>({});
  const request = { params: { id: file.uploadId }, body: chosen };
  const preview = useQuery({
    queryKey: [file.uploadId, chosen],
    queryFn: () => api.call(importsApi.previewOccurrences, request),
    placeholderData: keepPreviousData,
    staleTime: 'static',
  });
  const choose = (choice: OccurrenceChoices) => setChosen({ ...chosen, ...choice });
  const submit = async () => onImported(await work.call(importsApi.applyOccurrences, request));
  const obstacle = preview.data?.problem ?? problem;
  return (
    <Sheet
      title={file.name}
      onClose={onClose}
      footer={
        <>
          <WorkProgress work={work} />
          {obstacle && <Notice tone="bad" message={obstacle} />}
          <Button
            variant="primary"
            label={t('imports.table.apply')}
            busy={busy}
            disabled={preview.isPlaceholderData || preview.data?.problem !== null}
            onPress={() => attempt(submit)}
          />
        </>
      }
    >
      <Fetched query={preview}>
        {(read) => {
          const choices = { ...read.choices, ...chosen };
          return (
            <>
              <View className="p-4">
                <PointsMap preview={read} />
              </View>
              <OccurrenceColumns headings={read.headings} choices={choices} onChoose={choose} />
              <GridFields choices={choices} hasZones={read.hasZones} onChoose={choose} />
            </>
          );
        }}
      </Fetched>
    </Sheet>
  );
}
