import type { SchoolClass } from '@field-guide/core';
import { classesApi } from '@field-guide/core/api/classes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { useDevice } from '~/hooks/device';
import { askThen } from '~/stores/questions';

export function JoinCode({ schoolClass }: { schoolClass: SchoolClass }) {
  const { t } = useTranslation();
  const { api, sync } = useDevice();

  const renew = () =>
    askThen(
      {
        title: t('classes.code.renewTitle'),
        message: t('classes.code.renewMessage'),
        confirmLabel: t('classes.code.renew'),
      },
      () => api.call(classesApi.renewJoinCode, { params: { id: schoolClass.id } }).then(sync.now),
    );

  return (
    <Section title={t('classes.code.title')}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text selectable testID="join-code" size="2xl" className="font-semibold tracking-[4px]">
          {schoolClass.joinCode}
        </Text>
        <Button pill icon="refresh-outline" label={t('classes.code.renew')} onPress={renew} />
      </View>
      <Text size="sm" color="muted">
        {t('classes.code.hint')}
      </Text>
    </Section>
  );
}
