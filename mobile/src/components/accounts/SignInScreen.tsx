import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';

import { OneFieldForm } from '~/components/forms/OneFieldForm';
import { Button } from '~/components/ui/Button';
import { Row } from '~/components/ui/Row';
import { Screen } from '~/components/ui/Screen';
import { Section } from '~/components/ui/Section';
import { Heading, Text } from '~/components/ui/Text';
import { useDevice, useServer, useUser } from '~/hooks/device';
import { toastError } from '~/stores/toasts';

import { CardSignIn } from './CardSignIn';
import { DemoSignIn } from './DemoSignIn';
import { EmailSignIn } from './EmailSignIn';
import { SwitchableStudents } from './SwitchableStudents';
import { useFirstNameField } from './useFirstNameField';

function Welcome() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-4 border-b border-line px-4 py-6">
      <Image
        source={require('../../../assets/mark.png')}
        accessibilityLabel=""
        style={{ width: 72, height: 72, borderRadius: 16 }}
      />
      <View className="flex-1 gap-0.5">
        <Heading size="xl">{t('common.appName')}</Heading>
        <Text size="sm" color="body">
          {t('accounts.tagline')}
        </Text>
      </View>
    </View>
  );
}

function NameStep() {
  const { t } = useTranslation();
  const { accounts } = useDevice();
  const nameField = useFirstNameField();
  return (
    <Section>
      <OneFieldForm autoFocus {...nameField} submitLabel={t('accounts.start')} />
      <Button
        variant="plain"
        label={t('settings.signOut')}
        onPress={() => accounts.signOut().catch(toastError)}
      />
    </Section>
  );
}

function Steps() {
  const { t } = useTranslation();
  const device = useDevice();
  const { url, isFixed, health } = useServer();
  const [changingServer, setChangingServer] = useState(false);

  if (!url || changingServer) {
    return (
      <Section>
        <OneFieldForm
          label={t('accounts.server.label')}
          hint={t('accounts.server.hint')}
          inputMode="url"
          autoCapitalize="none"
          schema={z.string()}
          initial={url ?? ''}
          submitLabel={t('accounts.server.connect')}
          onSubmit={(address) =>
            device.server.connect(address).then(() => setChangingServer(false))
          }
        />
        {url && (
          <Button
            variant="plain"
            label={t('common.cancel')}
            onPress={() => setChangingServer(false)}
          />
        )}
      </Section>
    );
  }
  return (
    <>
      <SwitchableStudents />
      {health?.demo && <DemoSignIn />}
      <CardSignIn />
      <EmailSignIn />
      {!isFixed && (
        <Row
          icon="server-outline"
          title={t('accounts.server.change')}
          detail={url}
          onPress={() => setChangingServer(true)}
        />
      )}
    </>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen title={t('accounts.signIn')} back={false}>
      <View className="w-full max-w-lg self-center">
        <Welcome />
        {user ? <NameStep /> : <Steps />}
      </View>
    </Screen>
  );
}
