import { hasWork, placeOfFault, type GuidePlan } from '@field-guide/core/imports';
import { useTranslation } from 'react-i18next';

import { AttemptButton } from '~/components/ui/AttemptButton';
import { Notice } from '~/components/ui/Notice';
import { Row } from '~/components/ui/Row';
import { Section } from '~/components/ui/Section';
import { Sheet } from '~/components/ui/Sheet';
import type { LongWork } from '~/hooks/staff/useLongWork';

import { PlanChanges } from './PlanChanges';
import { Undoings } from './Undoings';
import { WorkProgress } from './WorkProgress';

function Faults({ plan: { faults, faultCount } }: { plan: GuidePlan }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="bad"
        className="m-4"
        message={t('imports.guide.faults', { count: faultCount })}
      />
      {faults.map((fault, index) => (
        <Row key={index} title={placeOfFault(fault)} detail={fault.message} />
      ))}
      {faultCount > faults.length && (
        <Row title={t('imports.guide.more', { count: faultCount - faults.length })} />
      )}
    </>
  );
}

interface Props {
  plan: GuidePlan;
  onApply: () => Promise<unknown>;
  onAllow?: (rows: string[]) => void;
  /** True while the plan is being made again. */
  isChecking?: boolean;
  work: LongWork;
  onClose: () => void;
}

export function PlanSheet({ plan, onApply, onAllow, isChecking, work, onClose }: Props) {
  const { t } = useTranslation();
  const isSound = plan.faultCount === 0;
  const footer = isSound && !isChecking && hasWork(plan) && (
    <AttemptButton variant="primary" label={t('imports.guide.apply')} work={onApply} />
  );
  return (
    <Sheet
      title={t(isSound ? 'imports.guide.planTitle' : 'imports.guide.faultsTitle')}
      footer={footer}
      onClose={onClose}
    >
      {work.running && (
        <Section>
          <WorkProgress work={work} />
        </Section>
      )}
      {isSound && onAllow && <Undoings undoings={plan.undoings} onAllow={onAllow} />}
      {isSound ? <PlanChanges plan={plan} /> : <Faults plan={plan} />}
    </Sheet>
  );
}
