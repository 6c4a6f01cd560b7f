import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { useDevice } from '~/hooks/device';
import { useClips } from '~/hooks/useClips';
import { toastError } from '~/stores/toasts';

/** Plays a take that is on this device, or a recording by its URL. */
export function ListenButton({ file, pill }: { file: string; pill?: boolean }) {
  const { t } = useTranslation();
  const { photos } = useDevice();
  const { isPlaying, hasFailed, toggle } = useClips([file], photos.open, useIsFocused());
  useEffect(() => {
    if (hasFailed) toastError(new Error(t('recordings.sound.unplayable')));
  }, [hasFailed, t]);
  return (
    <Button
      pill={pill}
      icon={isPlaying ? 'stop-circle-outline' : 'play-circle-outline'}
      label={t(isPlaying ? 'recordings.stop' : 'takes.listen')}
      onPress={toggle}
    />
  );
}
