import {
  CHOOSABLE_COLUMNS,
  type ChoosableColumn,
  type OccurrenceChoices,
} from '@field-guide/core/occurrenceChoices';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '~/components/ui/Row';
import { Segments } from '~/components/ui/Segments';

interface Props {
  headings: string[];
  choices: OccurrenceChoices;
  onChoose: (choice: OccurrenceChoices) => void;
}

/** A row for each thing that a record needs, which opens to the table's headings. */
export function OccurrenceColumns({ headings, choices, onChoose }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<ChoosableColumn | null>(null);
  const none = t('imports.table.noColumn');
  const options = [...headings, null].map((value) => ({ value, label: value ?? none }));
  return CHOOSABLE_COLUMNS.map((column) => (
    <View key={column}>
      <Row
        title={t(`imports.table.columns.${column}`)}
        detail={choices[column] ?? none}
        onPress={() => setOpen(open === column ? null : column)}
      />
      {open === column && (
        <Segments
          className="px-4 py-2"
          label={t(`imports.table.columns.${column}`)}
          options={options}
          value={choices[column]}
          onChange={(heading) => {
            onChoose({ [column]: heading });
            setOpen(null);
          }}
        />
      )}
    </View>
  ));
}
