import type { Geometry, RangeKind, SeasonKind } from '@field-guide/core';
import { importsApi } from '@field-guide/core/api/imports';
import { IMPORT_LIMITS, type ShapePurpose } from '@field-guide/core/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '~/components/forms/Field';
import { Button } from '~/components/ui/Button';
import { useDevice } from '~/hooks/device';
import { useFileChoice } from '~/hooks/staff/useFileChoice';
import { useLongWork } from '~/hooks/staff/useLongWork';

import { ShapePreview, ShapeSheet, type SentShapeFile } from './ShapeSheet';
import { sendFiles } from './uploads';
import { WorkProgress } from './WorkProgress';

interface Props {
  label: string;
  purpose: ShapePurpose;
  /** Of a file with seasons, this one is offered first. */
  rangeKind?: RangeKind;
  value: Geometry | null;
  error?: string;
  onChange: (geometry: Geometry | null, labels: string[], season?: SeasonKind) => void;
}

export function ShapeField({ label, purpose, rangeKind, value, error, onChange }: Props) {
  const { t } = useTranslation();
  const device = useDevice();
  const work = useLongWork();
  const [file, setFile] = useState<SentShapeFile | null>(null);

  const { choose, busy, problem } = useFileChoice(
    { limitBytes: IMPORT_LIMITS.shapeBytes },
    async (files) => {
      const [{ name }] = files;
      const uploadId = await sendFiles({ api: work, newId: device.newId }, files);
      const { layers } = await work.call(importsApi.listLayers, {
        params: { id: uploadId },
        query: { purpose },
      });
      setFile({ name, uploadId, layers });
    },
  );

  const missing = error && !value ? t('imports.shape.needed') : error;
  return (
    <Field
      label={label}
      hint={t('imports.shape.hint', { megabytes: IMPORT_LIMITS.shapeBytes / 1_000_000 })}
      error={problem ?? missing}
    >
      {value && <ShapePreview geometry={value} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          pill
          icon="document-outline"
          label={t(value ? 'imports.shape.replace' : 'imports.shape.choose')}
          busy={busy}
          onPress={choose}
        />
        {value && purpose === 'range' && (
          <Button
            pill
            variant="danger"
            label={t('imports.shape.remove')}
            onPress={() => onChange(null, [])}
          />
        )}
      </View>
      <WorkProgress work={work} />
      {file && (
        <ShapeSheet
          file={file}
          purpose={purpose}
          rangeKind={rangeKind}
          onClose={() => setFile(null)}
          onUse={({ geometry, labels }, season) => {
            onChange(geometry, labels, season);
            setFile(null);
          }}
        />
      )}
    </Field>
  );
}
