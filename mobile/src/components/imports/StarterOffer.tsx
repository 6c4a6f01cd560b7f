import { importsApi } from '@field-guide/core/api/imports';
import type { GuidePlan } from '@field-guide/core/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttemptButton } from '~/components/ui/AttemptButton';
import { Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { useLongWork } from '~/hooks/staff/useLongWork';
import { useRefresh } from '~/hooks/useServerData';
import { toast } from '~/stores/toasts';

import { PlanSheet } from './PlanSheet';
import { WorkProgress } from './WorkProgress';

export function StarterOffer({ isFirstStep = false }: { isFirstStep?: boolean }) {
  const { t } = useTranslation();
  const work = useLongWork();
  const refresh = useRefresh();
  const [plan, setPlan] = useState<GuidePlan | null>(null);

  async function apply({ fingerprint }: GuidePlan) {
    const outcome = await work.call(importsApi.loadStarter, { query: { fingerprint } });
    if (outcome.faultCount > 0) return setPlan(outcome);
    setPlan(null);
    toast(t(outcome.alreadyImported ? 'imports.plan.alreadyImported' : 'imports.guide.applied'));
    await refresh();
  }

  return (
    <Section title={isFirstStep ? undefined : t('imports.starter.title')}>
      <Text size="sm" color="body">
        {t('imports.starter.hint')}
      </Text>
      {!isFirstStep && (
        <Text size="sm" color="body">
          {t('imports.starter.topUpHint')}
        </Text>
      )}
      <AttemptButton
        variant={isFirstStep ? 'primary' : undefined}
        label={t('imports.starter.load')}
        work={() => work.call(importsApi.planStarter, {}).then(setPlan)}
      />
      {!plan && <WorkProgress work={work} />}
      {plan && (
        <PlanSheet
          plan={plan}
          work={work}
          onApply={() => apply(plan)}
          onClose={() => setPlan(null)}
        />
      )}
    </Section>
  );
}
