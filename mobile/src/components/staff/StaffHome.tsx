import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FetchedList } from '~/components/ui/FetchedList';
import { Row } from '~/components/ui/Row';
import { Screen } from '~/components/ui/Screen';
import { ListHeading } from '~/components/ui/Section';
import type { Guide } from '~/hooks/device';
import { useDraftGuide } from '~/hooks/staff/useDraftGuide';

import { UnfinishedForms } from './editing/UnfinishedForms';
import { FirstDay } from './FirstDay';

function RecordNamesRow() {
  const { t } = useTranslation();
  return (
    <Row
      icon="mic-outline"
      title={t('names.title')}
      detail={t('names.hint')}
      onPress={() => router.push('/staff/names')}
    />
  );
}

function Tools({ guide }: { guide: Guide }) {
  const { t } = useTranslation();
  const counted = (all: { published: boolean }[]) =>
    t('staff.hub.counted', {
      published: all.filter(({ published }) => published).length,
      total: all.length,
    });
  const tool = (name: 'layers' | 'activities' | 'export' | 'people') => ({
    title: t(`staff.${name}.title`),
    detail: t(`staff.${name}.hint`),
    onPress: () => router.push(`/staff/${name}`),
  });
  return (
    <>
      <UnfinishedForms />
      <FirstDay guide={guide} />
      <ListHeading title={t('staff.hub.guide')} />
      <Row
        icon="paw-outline"
        title={t('staff.hub.species')}
        detail={counted(guide.species)}
        onPress={() => router.push('/staff/species')}
      />
      <Row
        icon="map-outline"
        title={t('staff.areas.title')}
        detail={counted(guide.areas)}
        onPress={() => router.push('/staff/areas')}
      />
      <RecordNamesRow />
      <Row icon="layers-outline" {...tool('layers')} />
      <Row icon="compass-outline" {...tool('activities')} />
      <ListHeading title={t('staff.hub.data')} />
      <Row
        icon="cloud-upload-outline"
        title={t('imports.title')}
        detail={t('staff.hub.importHint')}
        onPress={() => router.push('/staff/import')}
      />
      <Row icon="download-outline" {...tool('export')} />
      <Row icon="people-outline" {...tool('people')} />
    </>
  );
}

export function StaffHome() {
  const { t } = useTranslation();
  const draft = useDraftGuide();
  return (
    <Screen title={t('staff.title')}>
      {/* The one tool that works with no signal. */}
      {!draft.data && draft.error && <RecordNamesRow />}
      <FetchedList query={draft}>{(guide) => <Tools guide={guide} />}</FetchedList>
    </Screen>
  );
}
