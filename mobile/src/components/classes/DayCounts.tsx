import { spellDate } from '@field-guide/core';
import { sheetsApi, type SheetWithAuthor } from '@field-guide/core/api/sheets';
import { nameAmong } from '@field-guide/core/namesakes';
import { totalCounts } from '@field-guide/core/rules/trips';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/ui/EmptyState';
import { FetchedList } from '~/components/ui/FetchedList';
import { Row } from '~/components/ui/Row';
import { ListHeading } from '~/components/ui/Section';
import { Sheet } from '~/components/ui/Sheet';
import { useDevice } from '~/hooks/device';
import { useServerQuery } from '~/hooks/useServerData';
import { useSpeciesName } from '~/hooks/useSpeciesName';

import { StudentSheetRow } from './StudentSheetRow';

/** Counts join a trip by class and date, so a device need never have heard of the trip. */
function useSheets(id: string, tripDate: string) {
  const { api } = useDevice();
  return useServerQuery([sheetsApi.list.path, id, tripDate], async () => {
    const sheets: SheetWithAuthor[] = [];
    let after: string | undefined;
    do {
      const page = await api.call(sheetsApi.list, { params: { id }, query: { tripDate, after } });
      sheets.push(...page.items);
      after = page.next ?? undefined;
    } while (after);
    return sheets.sort((a, b) => a.author.displayName.localeCompare(b.author.displayName));
  });
}

function Totals({ sheets }: { sheets: SheetWithAuthor[] }) {
  const { t } = useTranslation();
  const nameOf = useSpeciesName();
  if (sheets.length === 0) {
    return (
      <EmptyState
        icon="calculator-outline"
        title={t('classes.totals.none')}
        hint={t('classes.totals.noneHint')}
      />
    );
  }
  const authors = sheets.map(({ author }) => author);
  const counted = sheets.filter(({ setAside }) => !setAside);
  return (
    <>
      <ListHeading title={t('classes.totals.sheets', { count: counted.length })} />
      {totalCounts(counted).map(({ speciesId, total, highest }) => (
        <Row
          key={speciesId}
          title={nameOf(speciesId)}
          detail={t('classes.totals.line', { total, highest })}
        />
      ))}
      <ListHeading title={t('classes.totals.byStudent')} />
      {sheets.map((sheet) => (
        <StudentSheetRow key={sheet.id} sheet={sheet} name={nameAmong(authors, sheet.author)} />
      ))}
    </>
  );
}

interface Props {
  classId: string;
  date: string;
  onClose: () => void;
}

export function DayCounts({ classId, date, onClose }: Props) {
  const { t } = useTranslation();
  const query = useSheets(classId, date);
  return (
    <Sheet title={t('classes.totals.title', { date: spellDate(date) })} onClose={onClose}>
      <FetchedList query={query}>{(sheets) => <Totals sheets={sheets} />}</FetchedList>
    </Sheet>
  );
}
