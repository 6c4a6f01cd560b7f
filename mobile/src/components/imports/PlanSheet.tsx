import { IMPORT_LIMITS, placeOfFault, type GuidePlan } from '@field-guide/core/imports';
import { useTranslation } from 'react-i18next';

import { AttemptButton } from '~/components/ui/AttemptButton';
import { Notice } from '~/components/ui/Notice';
import { Row } from '~/components/ui/Row';
import { Section } from '~/components/ui/Section';
import { Sheet } from '~/components/ui/Sheet';
import { Tag } from '~/components/ui/Tag';
import { Text } from '~/components/ui/Text';
import { fieldLabels } from '~/lib/editing/fieldLabels';

import { Undoings } from './Undoings';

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

function Changes({ plan: { changes, undoings, unchanged, ignored } }: { plan: GuidePlan }) {
  const { t } = useTranslation();
  // Changes come first, as they are what can overwrite someone's work.
  const changed = changes.filter(({ action }) => action === 'change');
  const added = changes.filter(({ action }) => action === 'add');
  const listed = [...changed, ...added].slice(0, IMPORT_LIMITS.listed);
  return (
    <>
      <Section>
        <Text className="font-medium">
          {changes.length + undoings.length > 0
            ? t('imports.guide.summary', {
                added: added.length,
                changed: changed.length,
                unchanged,
              })
            : t('imports.guide.nothing')}
        </Text>
        {ignored.length > 0 && (
          <Notice tone="warn" message={t('imports.guide.ignored', { names: ignored.join('; ') })} />
        )}
      </Section>
      {listed.map(({ kind, action, name, fields }, index) => (
        <Row
          key={index}
          title={name}
          detail={[t(`imports.guide.kinds.${kind}`), fieldLabels(kind, fields)]
            .filter(Boolean)
            .join(': ')}
          tags={
            <Tag
              tone={action === 'add' ? 'good' : 'warn'}
              label={t(`imports.guide.action.${action}`)}
            />
          }
        />
      ))}
      {changes.length > listed.length && (
        <Row title={t('imports.guide.more', { count: changes.length - listed.length })} />
      )}
    </>
  );
}

interface Props {
  plan: GuidePlan;
  onApply: () => Promise<unknown>;
  onAllow: (rows: string[]) => void;
  /** True while the plan is being made again. */
  isChecking: boolean;
  onClose: () => void;
}

export function PlanSheet({ plan, onApply, onAllow, isChecking, onClose }: Props) {
  const { t } = useTranslation();
  const isSound = plan.faultCount === 0;
  const footer = isSound && !isChecking && plan.changes.length > 0 && (
    <AttemptButton variant="primary" label={t('imports.guide.apply')} work={onApply} />
  );
  return (
    <Sheet
      title={t(isSound ? 'imports.guide.planTitle' : 'imports.guide.faultsTitle')}
      footer={footer}
      onClose={onClose}
    >
      {isSound && <Undoings undoings={plan.undoings} onAllow={onAllow} />}
      {isSound ? <Changes plan={plan} /> : <Faults plan={plan} />}
    </Sheet>
  );
}
