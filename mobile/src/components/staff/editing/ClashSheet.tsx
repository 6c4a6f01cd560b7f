import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Field } from '~/components/forms/Field';
import { Section } from '~/components/ui/Section';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import type { ContentFormState } from '~/hooks/staff/useContentForm';
import { fieldLabels } from '~/lib/editing/fieldLabels';
import type { ClashChoice } from '~/lib/editing/merge';

import { FieldValue } from './FieldValue';

/** Paragraphs and lists, where one version can follow the other. */
const JOINABLE = [
  'description',
  'danger',
  'localStatusNote',
  'climateNote',
  'climateCauses',
  'climateHelp',
  'body',
  'instructions',
  'gaitNote',
  'aliases',
  'items',
  'traits',
  'months',
];

function Comparison({ state, field }: { state: ContentFormState; field: string }) {
  const { t } = useTranslation();
  const versions = state.versions();
  const canJoin = JOINABLE.includes(field) && versions.theirs[field] && versions.mine[field];
  const choices: ClashChoice[] = canJoin ? ['theirs', 'mine', 'both'] : ['theirs', 'mine'];
  const label = fieldLabels(state.kind, [field]);
  return (
    <Section title={label}>
      {(['theirs', 'mine'] as const).map((whose) => (
        <Field key={whose} label={t(`staff.editor.clash.${whose}`)}>
          <View className="rounded-xl border border-line bg-page p-3">
            <FieldValue kind={state.kind} field={field} values={versions[whose]} />
          </View>
        </Field>
      ))}
      <View className="flex-row flex-wrap gap-2">
        {choices.map((choice) => (
          <Button
            key={choice}
            pill
            label={t(`staff.editor.clash.choices.${choice}`)}
            name={`${t(`staff.editor.clash.choices.${choice}`)}: ${label}`}
            onPress={() => state.resolveClash(field, choice)}
          />
        ))}
      </View>
      {choices.includes('both') && (
        <Text size="xs" color="muted">
          {t('staff.editor.clash.bothHint')}
        </Text>
      )}
    </Section>
  );
}

/** Both versions, in full, of each field that two reviewers changed: one field at a time. */
export function ClashSheet({ state, onClose }: { state: ContentFormState; onClose: () => void }) {
  const { t } = useTranslation();
  const [field] = state.clashes;
  return (
    <Sheet title={t('staff.editor.clash.title')} onClose={onClose}>
      {field && <Comparison key={field} state={state} field={field} />}
    </Sheet>
  );
}
