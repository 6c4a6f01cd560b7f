import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Loading } from '~/components/ui/EmptyState';
import { Screen } from '~/components/ui/Screen';
import type { NameSlot, Speaker } from '~/db/names/take';
import { useNameTakes } from '~/hooks/device';
import { useNameList } from '~/hooks/staff/names/useNameList';
import { useSitting } from '~/hooks/staff/names/useSitting';
import { keyOf, namesLacking, TARGET_OF, type Sitting, type Target } from '~/lib/names/sitting';

import { JumpSheet } from './JumpSheet';
import { NameStep } from './NameStep';
import { SittingEnd } from './SittingEnd';
import { SittingStart } from './SittingStart';

/** Steps through the names that lack a recording. A link can name the one to open at. */
export function NameRecorder() {
  const { t } = useTranslation();
  const { subject, slot } = useLocalSearchParams<{ subject?: string; slot?: NameSlot }>();
  const linked = subject && slot ? keyOf({ subjectId: subject, slot }) : undefined;
  const list = useNameList();
  const takes = useNameTakes();
  const { sitting, begin, change, end } = useSitting();
  const [open, setOpen] = useState<'speaker' | 'jump'>();

  if (!list) {
    return (
      <Screen title={t('names.title')}>
        <Loading />
      </Screen>
    );
  }
  const { names } = list;
  const isLinkedElsewhere = linked !== undefined && !sitting?.steps.includes(linked);

  function leaveLink() {
    setOpen(undefined);
    if (linked) router.setParams({ subject: undefined, slot: undefined });
  }

  function start(target: Target, speaker: Speaker) {
    const steps = namesLacking(names, target, takes).map(keyOf);
    const at = linked && steps.includes(linked) ? linked : (steps[0] ?? null);
    const goesOn = sitting?.target === target && !isLinkedElsewhere;
    begin(goesOn ? { ...sitting, speaker } : { target, speaker, steps, at, kept: {} });
    leaveLink();
  }

  function move(changes: Partial<Sitting>) {
    change(changes);
    leaveLink();
  }

  function finish() {
    end();
    leaveLink();
  }

  if (!sitting || open === 'speaker' || isLinkedElsewhere) {
    return (
      <SittingStart
        list={list}
        target={linked && slot ? TARGET_OF[slot] : sitting?.target}
        onStart={start}
        onCancel={open === 'speaker' ? leaveLink : undefined}
      />
    );
  }

  // A species that has been deleted since the start is left out.
  const inSitting = new Set(sitting.steps);
  const steps = names.filter((name) => inSitting.has(keyOf(name)));
  const index = steps.findIndex((name) => keyOf(name) === (linked ?? sitting.at));
  const name = steps[index];
  const keyAt = (place: number) => (steps[place] ? keyOf(steps[place]) : null);
  const before = keyAt((name ? index : steps.length) - 1);
  const common = {
    sitting,
    onPrevious: before ? () => move({ at: before }) : undefined,
    onJump: () => setOpen('jump'),
  };

  return (
    <>
      {name ? (
        <NameStep
          key={keyOf(name)}
          {...common}
          name={name}
          count={t('names.count', { n: index + 1, total: steps.length })}
          onNext={() => move({ at: keyAt(index + 1) })}
          onKept={(id) =>
            move({ at: keyAt(index + 1), kept: { ...sitting.kept, [keyOf(name)]: id } })
          }
          onNewSpeaker={() => setOpen('speaker')}
          onEnd={() => move({ at: null })}
        />
      ) : (
        <SittingEnd {...common} steps={steps} onEnd={finish} />
      )}
      {open === 'jump' && (
        <JumpSheet
          sitting={sitting}
          steps={steps}
          onChoose={(at) => move({ at })}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
