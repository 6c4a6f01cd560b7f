import {
  mayBeLines,
  RANGE_KINDS,
  type GuideRange,
  type GuideSpecies,
  type SpeciesRange,
} from '@field-guide/core';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoice, FormText } from '~/components/forms/bound';
import { ShapeField } from '~/components/imports/ShapeField';
import { ContentRows } from '~/components/staff/editing/ContentRows';
import { EditorSheet } from '~/components/staff/editing/EditorSheet';
import { Notice } from '~/components/ui/Notice';
import { useContentForm } from '~/hooks/staff/useContentForm';

import { StreamPicker } from './StreamPicker';

interface SheetProps {
  species: GuideSpecies;
  stored: SpeciesRange | undefined;
  onClose: () => void;
}

function RangeSheet({ species, stored, onClose }: SheetProps) {
  const { t } = useTranslation();
  const blank = { speciesId: species.id, label: '', credit: '' };
  const { form, control, state } = useContentForm('ranges', stored, blank);
  const { field, fieldState } = useController({ control, name: 'geometry' });
  const kind = useWatch({ control, name: 'kind' });
  const isFuture = kind === 'future';
  const shape = field.value ?? null;
  return (
    <EditorSheet
      title={t('staff.ranges.one')}
      state={state}
      deleteName={t('staff.ranges.thisRange')}
      onClose={onClose}
    >
      <FormChoice
        control={control}
        name="kind"
        label={t('staff.ranges.kind')}
        options={RANGE_KINDS.map((value) => ({ value, label: t(`staff.ranges.kinds.${value}`) }))}
      />
      {species.sensitiveLocation ? (
        <Notice tone="warn" message={t('staff.ranges.sensitive')} />
      ) : (
        <Notice message={t('staff.openToAll')} />
      )}
      <ShapeField
        label={t('staff.shape')}
        purpose="rangePart"
        rangeKind={kind}
        value={shape}
        onChange={(geometry, _labels, season) => {
          field.onChange(geometry);
          if (season && !mayBeLines(kind)) {
            form.setValue('kind', season, { shouldDirty: true, shouldValidate: true });
          }
        }}
        error={fieldState.error?.message}
      />
      {mayBeLines(kind) && <StreamPicker value={shape} onChange={field.onChange} />}
      <FormText
        control={control}
        name="label"
        label={t('staff.ranges.label')}
        hint={t(isFuture ? 'staff.ranges.futureLabelHint' : 'staff.ranges.labelHint')}
      />
      <FormText
        control={control}
        name="credit"
        label={t('staff.ranges.source')}
        hint={t(isFuture ? 'staff.ranges.futureSourceHint' : 'staff.ranges.sourceHint')}
      />
    </EditorSheet>
  );
}

export function RangeRows({ species, ranges }: { species: GuideSpecies; ranges: GuideRange[] }) {
  const { t } = useTranslation();
  return (
    <ContentRows
      kind="ranges"
      rows={ranges.map(({ id, kind, label, credit }) => ({
        id,
        title: t(`staff.ranges.kinds.${kind}`),
        detail: [label, credit].filter(Boolean).join(' · '),
      }))}
      addLabel={t('staff.ranges.add')}
      editor={(stored, close) => <RangeSheet species={species} stored={stored} onClose={close} />}
    />
  );
}
