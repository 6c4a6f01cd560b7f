import { exportsApi } from '@field-guide/core/api/exports';
import {
  EXPORT_FORMATS,
  EXPORT_PRECISIONS,
  EXPORT_TYPES,
  exportFileName,
  exportRequestSchema,
  type ExportRequest,
} from '@field-guide/core/schemas/exports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '~/components/forms/ChoiceField';
import { DateRangeFields } from '~/components/review/DateRangeFields';
import { SightingFilterFields } from '~/components/review/SightingFilterFields';
import { AttemptButton } from '~/components/ui/AttemptButton';
import { Screen } from '~/components/ui/Screen';
import { Section } from '~/components/ui/Section';
import { useDevice } from '~/hooks/device';
import { saveFile } from '~/lib/saveFile';

import { DatasetFields, type Dataset } from './DatasetFields';

export function ExportForm() {
  const { t } = useTranslation();
  const { api } = useDevice();
  const [request, setRequest] = useState<ExportRequest>({
    format: 'csv',
    precision: 'generalised',
  });
  const change = (changes: Partial<ExportRequest>) => setRequest({ ...request, ...changes });
  const { format, precision } = request;
  const [dataset, setDataset] = useState<Dataset>({});
  const [wasTried, setWasTried] = useState(false);
  const query = format === 'dwca' ? { ...request, ...dataset } : request;
  const faults = exportRequestSchema.safeParse(query).error?.issues ?? [];
  const errorOf = (field: string) =>
    wasTried ? faults.find(({ path }) => path[0] === field)?.message : undefined;

  async function save() {
    setWasTried(faults.length > 0);
    if (faults[0]) throw new Error(faults[0].message);
    const { empty } = await api.call(exportsApi.check, { query });
    if (empty) throw new Error(t('staff.export.empty'));
    const file = await api.download(exportsApi.sightings, { query });
    await saveFile(exportFileName(request), EXPORT_TYPES[format], file);
  }

  const footer = (
    <AttemptButton
      variant="primary"
      icon="download-outline"
      label={t('staff.export.save')}
      work={save}
    />
  );
  return (
    <Screen title={t('staff.export.title')} footer={footer}>
      <Section>
        <ChoiceField
          label={t('staff.export.precision')}
          hint={t(`staff.export.${precision}Hint`)}
          options={EXPORT_PRECISIONS.map((value) => ({ value, label: t(`staff.export.${value}`) }))}
          value={precision}
          onChange={(value) => change({ precision: value })}
        />
        <ChoiceField
          label={t('staff.export.format')}
          options={EXPORT_FORMATS.map((value) => ({ value, label: t(`staff.export.${value}`) }))}
          value={format}
          onChange={(value) => change({ format: value })}
        />
      </Section>
      {format === 'dwca' && (
        <DatasetFields
          request={query}
          errorOf={errorOf}
          onChange={(changes) => setDataset({ ...dataset, ...changes })}
        />
      )}
      <Section>
        <SightingFilterFields filters={request} onChange={change} />
        <DateRangeFields dates={request} onChange={change} />
      </Section>
    </Screen>
  );
}
