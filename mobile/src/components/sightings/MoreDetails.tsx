import {
  EVIDENCE,
  evidenceFor,
  GROUPS,
  isBreedingSite,
  LIMITS,
  type Evidence,
} from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField } from '~/components/forms/ChoiceField';
import { Field } from '~/components/forms/Field';
import { TextField } from '~/components/forms/TextField';
import { Chip } from '~/components/ui/Chip';
import { Notice } from '~/components/ui/Notice';
import { Section } from '~/components/ui/Section';
import { useGuide } from '~/hooks/device';
import type { SightingValues } from '~/hooks/sightings/values';
import { waterReadingOf } from '~/hooks/sightings/water';
import type { FormAutosave } from '~/hooks/useAutosavedForm';

import { spellEvidence } from './spellEvidence';
import { WaterField } from './WaterField';

interface Props {
  autosave: FormAutosave<SightingValues>;
  values: SightingValues;
}

/** All that a report can do without, folded away until it holds something. */
export function MoreDetails({ autosave, values }: Props) {
  const { t } = useTranslation();
  const species = useGuide((guide) => guide.speciesById).get(values.speciesId ?? '');
  const { evidence, guess } = values;
  const group = species?.group ?? values.group;
  const water = values.waterReading ?? waterReadingOf(values.waterTempC);
  const holdsSomething = evidence.length > 0 || Boolean(values.group || guess || water.degrees);

  const toggle = (tapped: Evidence) =>
    autosave.change({
      evidence: EVIDENCE.filter((kind) => evidence.includes(kind) !== (kind === tapped)),
    });

  return (
    <Section folded startsOpen={holdsSomething} title={t('report.more')}>
      {!values.speciesId && (
        <>
          <ChoiceField
            label={t('report.group')}
            options={[
              ...GROUPS.map((value) => ({ value, label: t(`common.group.${value}`) })),
              { value: null, label: t('report.notSure') },
            ]}
            value={values.group}
            onChange={(chosen) => autosave.change({ group: chosen })}
          />
          <TextField
            label={t('report.guess')}
            maxLength={LIMITS.guessLength}
            value={guess}
            onChangeText={(text) => autosave.change({ guess: text })}
          />
        </>
      )}
      <Field label={t('report.found')}>
        <View role="group" aria-label={t('report.found')} className="flex-row flex-wrap gap-x-2">
          {evidenceFor(group, evidence).map((kind) => (
            <Chip
              key={kind}
              label={spellEvidence(kind, group)}
              selected={evidence.includes(kind)}
              onPress={() => toggle(kind)}
            />
          ))}
        </View>
      </Field>
      {isBreedingSite(values) && <Notice icon="lock-closed-outline" message={t('report.secret')} />}
      {evidence.includes('dead') && <Notice tone="warn" message={t('report.leaveDead')} />}
      <WaterField reading={water} onChange={(waterReading) => autosave.change({ waterReading })} />
    </Section>
  );
}
