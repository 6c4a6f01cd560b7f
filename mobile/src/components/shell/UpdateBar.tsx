import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Text } from '~/components/ui/Text';
import { useAppUpdate } from '~/hooks/useAppUpdate';

export function UpdateBar() {
  const { t } = useTranslation();
  const update = useAppUpdate();
  if (!update) return null;
  return (
    <View role="status" className="flex-row items-center bg-accent-soft pl-4">
      <Text size="sm" color="accent-ink" className="flex-1">
        {t('common.update.ready')}
      </Text>
      <Button pill variant="plain" label={t('common.update.start')} onPress={update} />
    </View>
  );
}
