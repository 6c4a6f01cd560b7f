import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { Text } from '~/components/ui/Text';
import { useDevice, useGuideDownload } from '~/hooks/device';

const megabytes = (bytes: number) => (bytes / 1_000_000).toFixed(1);

export function DownloadStatus() {
  const { t } = useTranslation();
  const { guide } = useDevice();
  const { state, bytesDone, bytesTotal, problem } = useGuideDownload();
  const sizes = { done: megabytes(bytesDone), total: megabytes(bytesTotal) };
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-1.5 py-1">
        <Text size="sm" color={problem ? 'bad-ink' : 'body'}>
          {problem ?? t(`species.download.${state}`, sizes)}
        </Text>
        {state !== 'complete' && (
          <ProgressBar label={t('species.download.progress')} share={bytesDone / bytesTotal} />
        )}
      </View>
      {state === 'downloading' && (
        <Button pill variant="plain" label={t('species.download.pause')} onPress={guide.pause} />
      )}
      {state !== 'downloading' && state !== 'complete' && (
        <Button pill variant="plain" label={t('species.download.resume')} onPress={guide.resume} />
      )}
    </View>
  );
}

/** Over the species list, while any of the guide is still to come. */
export function DownloadBanner() {
  const { state, filesDone, filesTotal } = useGuideDownload();
  if (filesDone === filesTotal && state !== 'failed') return null;
  return (
    <View className="border-b border-line bg-surface py-1 pl-4 pr-1">
      <DownloadStatus />
    </View>
  );
}
