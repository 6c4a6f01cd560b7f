import { AUDIENCES, isRestricted, LIMITS, localDate, sharingFields } from '@field-guide/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';

import { FormChoice, FormText } from '~/components/forms/bound';
import { ToggleField } from '~/components/forms/ToggleField';
import { SharingFields } from '~/components/staff/editing/SharingFields';
import { SyncBadge } from '~/components/sync/SyncBadge';
import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { Screen } from '~/components/ui/Screen';
import { Section } from '~/components/ui/Section';
import type { Speaker } from '~/db/names/take';
import { useGuide, useNameTakes } from '~/hooks/device';
import type { NameList } from '~/hooks/staff/names/useNameList';
import { messageOf } from '~/lib/messageOf';
import { namesLacking, TARGETS, type Target } from '~/lib/names/sitting';

/** The stored consent repeats the credit, and has to fit its own field. */
const CREDIT_LENGTH = LIMITS.shortTextLength / 2;

const schemaOf = (t: TFunction) =>
  z.object({
    target: z.enum(TARGETS, t('names.start.whatNeeded')),
    credit: z
      .string()
      .trim()
      .min(1, t('names.start.creditNeeded'))
      .max(CREDIT_LENGTH, t('names.start.creditTooLong', { most: CREDIT_LENGTH })),
    audience: z.enum(AUDIENCES, t('staff.audience.needed')),
    months: sharingFields.months,
    agrees: z.boolean().refine(Boolean, t('names.start.consentNeeded')),
  });

function ListNotice({ list: { source, isCopied, copyError } }: { list: NameList }) {
  const { t } = useTranslation();
  if (source !== 'server') return <Notice tone="warn" message={t(`names.start.${source}`)} />;
  if (copyError) {
    const message = t('names.start.notCopied', { reason: messageOf(copyError) });
    return <Notice tone="warn" message={message} />;
  }
  if (isCopied) return <Notice tone="good" message={t('names.start.ready')} />;
  return <Notice message={t('names.start.copying')} />;
}

interface Props {
  list: NameList;
  target: Target | undefined;
  onStart: (target: Target, speaker: Speaker) => void;
  /** Goes back to the sitting that is under way. */
  onCancel?: () => void;
}

/** What to record, who speaks, and who may hear it. Every speaker is asked afresh. */
export function SittingStart({ list, target: firstTarget, onStart, onCancel }: Props) {
  const { t } = useTranslation();
  const takes = useNameTakes();
  const timeZone = useGuide((guide) => guide.settings.timeZone);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schemaOf(t)),
    defaultValues: { target: firstTarget, credit: '', months: [], agrees: false },
  });
  const [target, audience, months = []] = useWatch({
    control,
    name: ['target', 'audience', 'months'],
  });
  const consent = useController({ control, name: 'agrees' });
  // The speaker agreed to one audience, and to no other.
  useEffect(() => setValue('agrees', false), [audience, setValue]);

  // A take that has just been sent is on neither the device nor the list.
  const { refetch } = list;
  useEffect(() => void refetch({ cancelRefetch: false }), [takes.length, refetch]);

  const start = handleSubmit(({ target, credit, audience, months = [] }) => {
    const date = localDate(new Date().toISOString(), timeZone);
    const consent = t('names.start.consentGiven', { credit, date, audience });
    onStart(target, { credit, consent, audience, months });
  });

  const lacking = target && namesLacking(list.names, target, takes).length;
  const consentError = consent.fieldState.error?.message;
  return (
    <Screen
      title={t('names.title')}
      back={onCancel}
      actions={
        <>
          <SyncBadge />
          <View className="w-2" />
        </>
      }
      footer={
        <>
          {consentError && <Notice tone="bad" message={consentError} />}
          <Button variant="primary" label={t('names.start.begin')} onPress={start} />
        </>
      }
    >
      <Section>
        <ListNotice list={list} />
        <FormChoice
          control={control}
          name="target"
          label={t('names.start.what')}
          hint={target && t('names.start.lacking', { count: lacking })}
          options={TARGETS.map((value) => ({ value, label: t(`names.start.targets.${value}`) }))}
        />
        <FormText
          control={control}
          name="credit"
          autoCorrect={false}
          label={t('names.start.credit')}
          hint={t('names.start.creditHint')}
        />
        <SharingFields control={control} />
        {audience && (
          <Notice
            message={t(
              isRestricted({ audience, months })
                ? 'names.start.spellingsWait'
                : 'names.start.spellingsGo',
            )}
          />
        )}
        <ToggleField
          role="checkbox"
          label={t('names.start.consent')}
          hint={t('names.start.consentHint')}
          value={consent.field.value}
          onChange={consent.field.onChange}
        />
      </Section>
    </Screen>
  );
}
