import {
  datasetFieldsOf,
  LICENCES,
  type DatasetField,
  type ExportRequest,
} from '@field-guide/core/schemas/exports';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '~/components/forms/ChoiceField';
import { TextField } from '~/components/forms/TextField';
import { Section } from '~/components/ui/Section';

export type Dataset = Pick<ExportRequest, DatasetField>;

interface Props {
  request: ExportRequest;
  errorOf: (field: DatasetField) => string | undefined;
  onChange: (changes: Dataset) => void;
}

/** What a Darwin Core Archive says of itself. */
export function DatasetFields({ request, errorOf, onChange }: Props) {
  const { t } = useTranslation();
  const textOf = (field: Exclude<DatasetField, 'licence'>) => ({
    label: t(`staff.export.dataset.${field}`),
    value: request[field] ?? '',
    error: errorOf(field),
    onChangeText: (text: string) => onChange({ [field]: text || undefined }),
  });
  return (
    <Section title={t('staff.export.dataset.heading')}>
      <TextField {...textOf('title')} />
      <TextField {...textOf('publisher')} hint={t('staff.export.dataset.publisherHint')} />
      <TextField
        {...textOf('contactEmail')}
        hint={t('staff.export.dataset.contactEmailHint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {datasetFieldsOf(request).includes('licence') && (
        <ChoiceField
          label={t('staff.export.dataset.licence')}
          hint={t('staff.export.dataset.licenceHint')}
          error={errorOf('licence')}
          options={LICENCES.map((value) => ({ value, label: t(`staff.export.licences.${value}`) }))}
          value={request.licence}
          onChange={(licence) => onChange({ licence })}
        />
      )}
    </Section>
  );
}
