import { countAssumedAudiences, IMPORT_LIMITS, type GuidePlan } from '@field-guide/core/imports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/ui/Notice';
import { Row } from '~/components/ui/Row';
import { Section } from '~/components/ui/Section';
import { Tag } from '~/components/ui/Tag';
import { Text } from '~/components/ui/Text';

import { ChangeRow } from './ChangeRow';

type Change = GuidePlan['changes'][number];

const clearedBy = ({ values }: Change) => values.filter(({ after }) => after === '').length;

function LongList({ children }: { children: ReactNode[] }) {
  const { t } = useTranslation();
  const [length, setLength] = useState<number>(IMPORT_LIMITS.listed);
  return (
    <>
      {children.slice(0, length)}
      {children.length > length && (
        <Row
          key={length}
          title={t('imports.plan.showMore', { count: children.length - length })}
          onPress={() => setLength(length + IMPORT_LIMITS.listed)}
        />
      )}
    </>
  );
}

function Summary({ plan }: { plan: GuidePlan }) {
  const { t } = useTranslation();
  const { changes, occurrences, undoings, unchanged, ignored, unused, absentFiles } = plan;
  const changed = changes.filter(({ action }) => action === 'change').length;
  const added = changes.length - changed + occurrences.length;
  const cleared = changes.reduce((sum, change) => sum + clearedBy(change), 0);
  const assumed = countAssumedAudiences(plan);
  const nothing = unchanged > 0 ? 'imports.guide.nothing' : 'imports.plan.nothingUsable';
  return (
    <Section>
      <Text className="font-medium">
        {added + changed + undoings.length > 0
          ? t('imports.guide.summary', { added, changed, unchanged })
          : t(nothing)}
      </Text>
      {cleared > 0 && <Notice tone="bad" message={t('imports.plan.clears', { count: cleared })} />}
      {assumed > 0 && (
        <Notice tone="warn" message={t('imports.plan.assumedAudiences', { count: assumed })} />
      )}
      {unused.length > 0 && (
        <Notice tone="warn" message={t('imports.plan.unusedCount', { count: unused.length })} />
      )}
      {ignored.length > 0 && (
        <Notice tone="warn" message={t('imports.guide.ignored', { names: ignored.join('; ') })} />
      )}
      {absentFiles > 0 && (
        <Text size="sm" color="body">
          {t('imports.plan.absentFiles', { count: absentFiles })}
        </Text>
      )}
    </Section>
  );
}

/** What can lose someone's work comes first: clearing, then changing, then adding. */
function rankOf(change: Change): number {
  if (clearedBy(change) > 0) return 0;
  return change.action === 'change' ? 1 : 2;
}

export function PlanChanges({ plan }: { plan: GuidePlan }) {
  const { t } = useTranslation();
  const changes = [...plan.changes].sort((a, b) => rankOf(a) - rankOf(b));
  return (
    <>
      <Summary plan={plan} />
      <LongList>
        {changes.map((change, index) => (
          <ChangeRow key={index} change={change} />
        ))}
      </LongList>
      {plan.occurrences.map(({ name, records }, index) => (
        <Row
          key={index}
          title={name}
          detail={t('imports.plan.records', { count: records })}
          tags={<Tag tone="good" label={t('imports.guide.action.add')} />}
        />
      ))}
      <LongList>
        {plan.unused.map(({ file, reason }) => (
          <Row
            key={file}
            title={file}
            detail={t(`imports.plan.unused.${reason}`)}
            tags={<Tag label={t('imports.plan.unusedTag')} />}
          />
        ))}
      </LongList>
    </>
  );
}
