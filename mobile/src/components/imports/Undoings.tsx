import type { GuidePlan } from '@field-guide/core/imports';
import { useTranslation } from 'react-i18next';

import { ToggleField } from '~/components/forms/ToggleField';
import { Notice } from '~/components/ui/Notice';
import { Section } from '~/components/ui/Section';

interface Props {
  undoings: GuidePlan['undoings'];
  onAllow: (rows: string[]) => void;
}

export function Undoings({ undoings, onAllow }: Props) {
  const { t } = useTranslation();
  if (undoings.length === 0) return null;
  const allowedRows = undoings.filter(({ allowed }) => allowed).map(({ row }) => row);
  return (
    <Section>
      <Notice tone="warn" message={t('imports.guide.undoings')} />
      {undoings.map(({ row, name, undoes, allowed }) => (
        <ToggleField
          key={row}
          role="checkbox"
          label={`${name}: ${undoes.map((each) => t(`imports.guide.undo.${each}`)).join(', ')}`}
          hint={row}
          value={allowed}
          onChange={(allow) =>
            onAllow(allow ? [...allowedRows, row] : allowedRows.filter((each) => each !== row))
          }
        />
      ))}
    </Section>
  );
}
