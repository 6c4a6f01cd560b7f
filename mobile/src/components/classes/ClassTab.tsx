import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldReadiness } from '~/components/guide/FieldReadiness';
import { TabScreen } from '~/components/shell/TabScreen';
import { ServerData } from '~/components/staff/ServerData';
import { Row } from '~/components/ui/Row';
import { Section } from '~/components/ui/Section';
import { Segments } from '~/components/ui/Segments';
import { Text } from '~/components/ui/Text';
import { useCurrentClass } from '~/hooks/school/trips';

import { ActivityChoices, AdoptedArea } from './ClassChoices';
import { ClassFeed } from './ClassFeed';
import { ClassHeader } from './ClassHeader';
import { CountDays } from './CountDays';
import { JoinCode } from './JoinCode';
import { NewClassForm } from './NewClassForm';
import { Roster } from './Roster';
import { Trips } from './Trips';

const VIEWS = ['plan', 'roster', 'feed', 'counts'] as const;

function ClassPage() {
  const { t } = useTranslation();
  const schoolClass = useCurrentClass();
  const [view, setView] = useState<(typeof VIEWS)[number]>('plan');

  if (!schoolClass) {
    return (
      <Section title={t('classes.first')}>
        <Text color="body">{t('classes.firstHint')}</Text>
        <NewClassForm />
      </Section>
    );
  }
  return (
    <>
      <ClassHeader schoolClass={schoolClass} />
      <Row
        icon="stats-chart-outline"
        title={t('results.title')}
        detail={t('results.classHint')}
        onPress={() => router.push({ pathname: '/results', params: { classId: schoolClass.id } })}
      />
      <Segments
        label={t('classes.show')}
        options={VIEWS.map((value) => ({ value, label: t(`classes.views.${value}`) }))}
        value={view}
        onChange={setView}
        className="border-b border-line bg-surface px-4 py-1"
      />
      {view === 'plan' && (
        <>
          <JoinCode schoolClass={schoolClass} />
          <Section>
            <FieldReadiness />
          </Section>
          <Trips schoolClass={schoolClass} />
          <AdoptedArea schoolClass={schoolClass} />
          <ActivityChoices schoolClass={schoolClass} />
        </>
      )}
      {view === 'roster' && <Roster schoolClass={schoolClass} />}
      {view === 'counts' && <CountDays classId={schoolClass.id} />}
      {view === 'feed' && <ClassFeed classId={schoolClass.id} />}
    </>
  );
}

export function ClassTab() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.class')}>
      <ServerData>
        <ClassPage />
      </ServerData>
    </TabScreen>
  );
}
