import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Text } from '~/components/ui/Text';
import { useNeedsNewerApp } from '~/hooks/device';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useAppUpdate } from '~/hooks/useAppUpdate';

export function UpdateBar() {
  const { t } = useTranslation();
  const update = useAppUpdate();
  const needsNewerApp = useNeedsNewerApp();
  const isShown = update || needsNewerApp;
  const message = t(needsNewerApp ? 'common.update.needed' : 'common.update.ready');
  useAnnouncement(isShown ? message : null);
  if (!isShown) return null;
  return (
    <View role="status" className="flex-row items-center bg-accent-soft pl-4">
      <Text size="sm" color="accent-ink" className="flex-1 py-2 pr-4">
        {message}
      </Text>
      {update && <Button pill variant="plain" label={t('common.update.start')} onPress={update} />}
    </View>
  );
}
