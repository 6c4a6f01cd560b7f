import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DownloadStatus } from '~/components/guide/DownloadStatus';
import { FieldReadiness } from '~/components/guide/FieldReadiness';
import { AccountRows } from '~/components/settings/AccountRows';
import { Appearance } from '~/components/settings/Appearance';
import { ErrorLogRow } from '~/components/settings/ErrorLogRow';
import { Leaving } from '~/components/settings/Leaving';
import { Row } from '~/components/ui/Row';
import { Screen } from '~/components/ui/Screen';
import { Section } from '~/components/ui/Section';
import { useUser } from '~/hooks/device';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen title={t('settings.title')}>
      {user && <AccountRows user={user} />}
      <Appearance />
      <Section title={t('settings.guide')}>
        <DownloadStatus />
        <FieldReadiness />
      </Section>
      <Row
        icon="ribbon-outline"
        title={t('settings.credits.title')}
        onPress={() => router.push('/credits')}
      />
      <ErrorLogRow />
      <Leaving />
    </Screen>
  );
}
