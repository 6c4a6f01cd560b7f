import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { IconButton } from '~/components/ui/IconButton';
import { Notice } from '~/components/ui/Notice';
import { Pressable } from '~/components/ui/Pressable';
import { Text } from '~/components/ui/Text';
import { useDevice } from '~/hooks/device';
import { useClips } from '~/hooks/useClips';

import { SOUND_TILE } from './RecordTile';

/** Plays a report's sound, from this device if it is here. */
export function ReportSound({ url, onRemove }: { url: string; onRemove?: () => void }) {
  const { t } = useTranslation();
  const { photos } = useDevice();
  const { isPlaying, hasFailed, toggle } = useClips([url], photos.open, useIsFocused());
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Pressable
          role="button"
          onPress={toggle}
          className={`${SOUND_TILE} bg-sunken active:bg-pressed`}
        >
          <Icon name={isPlaying ? 'stop' : 'play'} size={26} color="accent-ink" />
          <Text size="xs" color="accent-ink" className="text-center font-medium">
            {t(isPlaying ? 'recordings.sound.stop' : 'recordings.sound.play')}
          </Text>
        </Pressable>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            label={t('recordings.sound.remove')}
            onPress={onRemove}
          />
        )}
      </View>
      {hasFailed && <Notice tone="warn" message={t('recordings.sound.unplayable')} />}
    </>
  );
}
