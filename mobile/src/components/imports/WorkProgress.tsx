import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { Text } from '~/components/ui/Text';
import type { LongWork } from '~/hooks/staff/useLongWork';

export function WorkProgress({ work: { running, cancel } }: { work: LongWork }) {
  const { t } = useTranslation();
  if (!running) return null;
  const { step, done, total } = running.progress;
  const isCancelling = running.isCancelling && step !== 'saving';
  const doing = t(isCancelling ? 'work.cancelling' : `work.${step}`);
  const share = total > 0 ? done / total : null;
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-2">
        <Text size="sm" color="body">
          {share === null ? doing : t('work.share', { doing, percent: Math.floor(share * 100) })}
        </Text>
        {share !== null && <ProgressBar label={doing} share={share} />}
      </View>
      <Button
        pill
        label={t('common.cancel')}
        disabled={isCancelling || step === 'saving'}
        onPress={cancel}
      />
    </View>
  );
}
