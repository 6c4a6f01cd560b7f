import { playableUrlOf, type FileRef } from '@field-guide/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { Notice } from '~/components/ui/Notice';
import { useDevice } from '~/hooks/device';
import { useClips } from '~/hooks/useClips';
import { toastError } from '~/stores/toasts';

/** Plays a saved clip from its row. */
export function PlaySaved({ file, name }: { file: FileRef; name: string }) {
  const { t } = useTranslation();
  const { guide } = useDevice();
  const { isPlaying, hasFailed, toggle } = useClips([file], guide.open, useIsFocused());
  useEffect(() => {
    if (hasFailed) toastError(new Error(t('recordings.unplayable')));
  }, [hasFailed, t]);
  return (
    <IconButton
      icon={isPlaying ? 'stop-circle-outline' : 'play-circle-outline'}
      label={t(isPlaying ? 'recordings.stopNamed' : 'recordings.playNamed', { name })}
      onPress={toggle}
    />
  );
}

/** Plays the file that a form holds, saved or not. */
export function PlayUploaded({ url }: { url: string }) {
  const { t } = useTranslation();
  const { photos } = useDevice();
  const { isPlaying, hasFailed, toggle } = useClips([playableUrlOf(url)], photos.open);
  return (
    <>
      <Button
        icon={isPlaying ? 'stop-circle-outline' : 'play-circle-outline'}
        label={t(isPlaying ? 'recordings.stop' : 'recordings.play')}
        onPress={toggle}
      />
      {hasFailed && <Notice tone="warn" message={t('recordings.unplayable')} />}
    </>
  );
}
