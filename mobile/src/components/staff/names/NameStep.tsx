import { areaFields, isRestricted, speciesFields } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ToggleField } from '~/components/forms/ToggleField';
import { SyncBadge } from '~/components/sync/SyncBadge';
import { Button } from '~/components/ui/Button';
import { Columns } from '~/components/ui/Columns';
import { IconButton } from '~/components/ui/IconButton';
import { Notice } from '~/components/ui/Notice';
import { Screen } from '~/components/ui/Screen';
import { Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import type { ListedName } from '~/db/names/nameList';
import { SLOTS, type NameSlot } from '~/db/names/take';
import { useDevice, useNameTakes } from '~/hooks/device';
import { useTypedSpelling } from '~/hooks/staff/names/useSitting';
import { useAttempt } from '~/hooks/useAttempt';
import { useRecorder } from '~/hooks/useRecorder';
import { keyOf, progressOf, type Sitting } from '~/lib/names/sitting';

import { NameCard } from './NameCard';
import { SpellingField } from './SpellingField';
import { TakeControls } from './TakeControls';

const MOST_SECONDS = 30;

function ruleOf(slot: NameSlot) {
  const place = SLOTS[slot];
  return place.owner === 'areas' ? areaFields.shape[place.field] : speciesFields.shape[place.field];
}

interface Props {
  name: ListedName;
  sitting: Sitting;
  /** Such as "3 of 40". */
  count: string;
  onPrevious: (() => void) | undefined;
  onNext: () => void;
  onKept: (takeId: string) => void;
  onJump: () => void;
  onNewSpeaker: () => void;
  onEnd: () => void;
}

export function NameStep({ name, sitting, count, ...actions }: Props) {
  const { t } = useTranslation();
  const [{ takes }] = useState(useDevice().names);
  const { speaker } = sitting;
  const state = progressOf(name, sitting, useNameTakes());
  const recorder = useRecorder(MOST_SECONDS, (sound) => takes.store(name, speaker, sound));
  const { attempt, busy, problem } = useAttempt();

  const { typed, change } = useTypedSpelling(keyOf(name), name.spelling);
  const spelled = ruleOf(name.slot).safeParse(typed.text);
  const unkept = state.progress === 'unkept' ? state.take : undefined;
  const goesOnPage = typed.goesOnPage ?? !isRestricted(unkept?.speaker ?? speaker);
  const onPage = goesOnPage ? 'on' : 'off';

  async function keep(id: string, text: string) {
    await takes.keep(id, text ? { text, was: typed.was, goesOnPage } : null);
    if (text && goesOnPage) change({ was: text });
    actions.onKept(id);
  }

  const isIdle = recorder.phase === 'idle';
  const footer = (
    <>
      {problem && <Notice tone="bad" message={problem} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="plain"
          label={t('names.previous')}
          disabled={!actions.onPrevious || busy}
          onPress={() => actions.onPrevious?.()}
        />
        <Button
          variant="plain"
          label={t(state.progress === 'kept' ? 'names.next' : 'names.skip')}
          disabled={busy}
          onPress={actions.onNext}
        />
        <Button
          variant="primary"
          className="grow"
          label={t('names.keep')}
          busy={busy}
          disabled={!unkept || !isIdle || !spelled.success}
          onPress={() => unkept && attempt(() => keep(unkept.id, spelled.data ?? ''))}
        />
      </View>
    </>
  );

  const shown = (
    <Section>
      <NameCard name={name} />
      <TakeControls {...state} recorder={recorder} credit={speaker.credit} />
    </Section>
  );
  const written = (
    <>
      <Section>
        <SpellingField
          value={typed.text}
          hint={t(`names.spellingHint.${onPage}`)}
          error={spelled.error?.issues[0]?.message}
          hasKeys={name.slot !== 'english'}
          onChange={(text) => change({ text })}
        />
        <ToggleField
          label={t('names.onPage')}
          hint={t(`names.onPageHint.${onPage}.${SLOTS[name.slot].owner}`)}
          value={goesOnPage}
          onChange={(value) => change({ goesOnPage: value })}
        />
      </Section>
      <Section>
        <Text size="sm" color="body">
          {t('names.speaker', {
            credit: speaker.credit,
            audience: t(`staff.audience.who.${speaker.audience}`),
          })}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          <Button pill label={t('names.newSpeaker')} onPress={actions.onNewSpeaker} />
          <Button pill label={t('names.stopHere')} onPress={actions.onEnd} />
        </View>
      </Section>
    </>
  );

  return (
    <Screen
      title={count}
      width="twoColumns"
      footer={footer}
      actions={
        <>
          <SyncBadge />
          <IconButton icon="list-outline" label={t('names.jump')} onPress={actions.onJump} />
        </>
      }
    >
      <Columns first={shown} second={written} />
    </Screen>
  );
}
