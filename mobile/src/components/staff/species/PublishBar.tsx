import { publishingApi } from '@field-guide/core/api/publishing';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { useDevice } from '~/hooks/device';
import { useRefresh } from '~/hooks/useServerData';
import { askThen } from '~/stores/questions';
import { toast } from '~/stores/toasts';

export function PublishBar({ ids, onDone }: { ids: string[]; onDone: () => void }) {
  const { t } = useTranslation();
  const { api } = useDevice();
  const refresh = useRefresh();
  const count = ids.length;

  function set(published: boolean) {
    const verb = published ? 'publish' : 'unpublish';
    const label = t(`staff.desk.${verb}`, { count });
    const message = published ? t('staff.openButForAudiences') : t('staff.desk.unpublishMessage');
    return askThen({ title: label, message, confirmLabel: label }, async () => {
      await api.call(publishingApi.publishSpecies, { body: { ids, published } });
      await refresh();
      toast(t('common.saved'));
      onDone();
    });
  }

  return (
    <View className="flex-row flex-wrap justify-end gap-2">
      <Button
        label={t('staff.desk.unpublish', { count })}
        disabled={!count}
        onPress={() => set(false)}
      />
      <Button
        variant="primary"
        label={t('staff.desk.publish', { count })}
        disabled={!count}
        onPress={() => set(true)}
      />
    </View>
  );
}
