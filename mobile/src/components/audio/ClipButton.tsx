import type { FileRef } from '@field-guide/core';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Pressable } from '~/components/ui/Pressable';
import { Text } from '~/components/ui/Text';
import { useDevice } from '~/hooks/device';
import { useClips } from '~/hooks/useClips';

interface Props {
  label: string;
  /** Played in order. With none, the button says that there is no recording. */
  files: FileRef[];
  children?: ReactNode;
  className?: string;
}

export function ClipButton({ label, files, children, className = '' }: Props) {
  const { t } = useTranslation();
  const { guide } = useDevice();
  const { isPlaying, hasFailed, share, toggle } = useClips(files, guide.open, useIsFocused());
  const isEmpty = files.length === 0;
  const isUnavailable = isEmpty || hasFailed;
  const shape = isEmpty ? 'min-h-11 gap-1.5 px-2 py-1' : 'min-h-14 gap-2.5 px-3 py-2';

  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={toggle}
      className={`flex-row items-center overflow-hidden rounded-xl active:bg-pressed ${shape} ${isUnavailable ? 'bg-sunken' : 'bg-accent-soft'} ${className}`}
    >
      <Icon
        name={isUnavailable ? 'volume-mute-outline' : isPlaying ? 'stop-circle' : 'play-circle'}
        size={isEmpty ? 14 : 34}
        color={isUnavailable ? 'muted' : 'accent-ink'}
      />
      <View className="flex-1">
        <Text size="sm" className="font-semibold">
          {isPlaying ? t('species.playing', { label }) : label}
        </Text>
        {children}
        {isUnavailable && (
          <Text size="xs" color="muted">
            {t('species.unavailable')}
          </Text>
        )}
      </View>
      {isPlaying && (
        <View
          className="absolute bottom-0 left-0 h-1 bg-accent-ink"
          style={{ width: `${share * 100}%` }}
        />
      )}
    </Pressable>
  );
}
