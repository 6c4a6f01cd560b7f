import { Refusal, spellDateTime } from '@field-guide/core';
import { importsApi } from '@field-guide/core/api/imports';
import { IMPORT_LIMITS, type OccurrenceImport } from '@field-guide/core/imports';
import { UNCLEAR_TABLE } from '@field-guide/core/occurrenceChoices';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { PagedRows } from '~/components/ui/PagedRows';
import { Row } from '~/components/ui/Row';
import { ListHeading, Section } from '~/components/ui/Section';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { useDevice, useGuide } from '~/hooks/device';
import { useFileChoice } from '~/hooks/staff/useFileChoice';
import { useLongWork } from '~/hooks/staff/useLongWork';
import { usePages, useRefresh } from '~/hooks/useServerData';
import { askThen } from '~/stores/questions';
import { toast } from '~/stores/toasts';

import { OccurrenceTableSheet, type SentTable } from './OccurrenceTableSheet';
import { sendFiles } from './uploads';
import { WorkProgress } from './WorkProgress';

function Counts({
  title,
  rows,
}: {
  title: string;
  rows: { name: string; count: number; detail?: string }[];
}) {
  if (rows.length === 0) return null;
  return (
    <>
      <ListHeading title={title} />
      {rows.map(({ name, count, detail }, index) => (
        <Row
          key={index}
          title={name}
          detail={detail}
          trailing={<Text>{count.toLocaleString('en-US')}</Text>}
        />
      ))}
    </>
  );
}

function ReportSheet({
  imported: { id, fileName, report },
  onClose,
}: {
  imported: OccurrenceImport;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { api } = useDevice();
  const refresh = useRefresh();
  const { rows, used, withCoordinates, inServiceBox } = report;
  const undo = (importId: string) =>
    askThen(
      {
        title: t('imports.occurrences.undoTitle'),
        message: t('imports.occurrences.undoMessage', { name: fileName }),
        confirmLabel: t('imports.occurrences.undoConfirm'),
        destructive: true,
      },
      async () => {
        await api.call(importsApi.undoOccurrences, { params: { id: importId } });
        onClose();
        toast(t('imports.occurrences.undone'));
        await refresh();
      },
    );
  const skips = report.skipped.map(({ reason, count, firstRow }) => ({
    name: t(`imports.occurrences.reasons.${reason}`),
    detail: firstRow ? t('imports.occurrences.firstRow', { row: firstRow }) : undefined,
    count,
  }));
  const months = (['withoutMonth', 'monthsFilled'] as const)
    .filter((part) => report[part] > 0)
    .map((part) => ({ name: t(`imports.occurrences.${part}`), count: report[part] }));
  const unknown = report.unknownNames.map(({ name, count }) => ({
    name: name || t('imports.occurrences.noName'),
    count,
  }));
  return (
    <Sheet
      title={fileName}
      onClose={onClose}
      footer={
        id && (
          <Button variant="danger" label={t('imports.occurrences.undo')} onPress={() => undo(id)} />
        )
      }
    >
      <Section title={t('imports.occurrences.used', { used, rows })}>
        <Text color="body">
          {t('imports.occurrences.located', { withCoordinates, inServiceBox })}
        </Text>
      </Section>
      <Counts title={t('imports.occurrences.bySpecies')} rows={report.species} />
      <Counts title={t('imports.occurrences.months')} rows={months} />
      <Counts title={t('imports.occurrences.skipped')} rows={skips} />
      <Counts title={t('imports.occurrences.unknownNames')} rows={unknown} />
      {unknown.length > 0 && (
        <Notice className="m-4" message={t('imports.occurrences.unknownHint')} />
      )}
    </Sheet>
  );
}

export function Occurrences() {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const work = useLongWork();
  const refresh = useRefresh();
  const timeZone = useGuide((guide) => guide.settings.timeZone);
  const [open, setOpen] = useState<OccurrenceImport | null>(null);

  const [table, setTable] = useState<SentTable | null>(null);

  async function showReport(imported: OccurrenceImport) {
    setTable(null);
    setOpen(imported);
    await refresh();
  }

  async function askAbout(file: DocumentPickerAsset) {
    setTable({ name: file.name, uploadId: await sendFiles({ api: work, newId }, [file]) });
  }

  const asItIs = useFileChoice({ limitBytes: IMPORT_LIMITS.occurrenceBytes }, ([file]) =>
    work.call(importsApi.addOccurrences, { file }).then(showReport, (error: unknown) => {
      if (error instanceof Refusal && error.code === UNCLEAR_TABLE) return askAbout(file);
      throw error;
    }),
  );
  const byHand = useFileChoice({ limitBytes: IMPORT_LIMITS.guideBytes }, ([file]) =>
    askAbout(file),
  );
  const busy = asItIs.busy || byHand.busy;

  return (
    <>
      <Section title={t('imports.occurrences.title')}>
        <Text size="sm" color="body">
          {t(busy ? 'imports.occurrences.reading' : 'imports.occurrences.hint')}
        </Text>
        <Button
          icon="grid-outline"
          label={t('imports.occurrences.choose')}
          busy={asItIs.busy}
          onPress={asItIs.choose}
        />
        {asItIs.problem && <Notice tone="bad" message={asItIs.problem} />}
        <Button
          variant="plain"
          label={t('imports.table.choose')}
          busy={byHand.busy}
          onPress={byHand.choose}
        />
        <WorkProgress work={work} />
        {byHand.problem && <Notice tone="bad" message={byHand.problem} />}
      </Section>
      <PagedRows query={usePages(importsApi.listOccurrences, {})} empty={null}>
        {(imported) => (
          <Row
            key={imported.id}
            title={imported.fileName}
            detail={`${t('imports.occurrences.used', { used: imported.report.used, rows: imported.report.rows })} · ${spellDateTime(imported.importedAt, timeZone)}`}
            onPress={() => setOpen(imported)}
          />
        )}
      </PagedRows>
      {table && (
        <OccurrenceTableSheet file={table} onImported={showReport} onClose={() => setTable(null)} />
      )}
      {open && <ReportSheet imported={open} onClose={() => setOpen(null)} />}
    </>
  );
}
