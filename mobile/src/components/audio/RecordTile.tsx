import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';

import { Loading } from '~/components/ui/EmptyState';
import { Icon } from '~/components/ui/Icon';
import { Notice } from '~/components/ui/Notice';
import { Pressable } from '~/components/ui/Pressable';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { Text } from '~/components/ui/Text';
import type { Recorder } from '~/hooks/useRecorder';

export const SOUND_TILE = 'min-h-24 w-24 items-center justify-center gap-1 rounded-xl p-1';

function Denied() {
  const { t } = useTranslation();
  if (Platform.OS === 'web') {
    return <Notice tone="warn" message={t('recordings.recorder.deniedInBrowser')} />;
  }
  const settings = { label: t('common.openSettings'), onPress: Linking.openSettings };
  return <Notice tone="warn" message={t('recordings.recorder.denied')} action={settings} />;
}

/** Starts and stops a recording. The recorder's `problem` is for the field around it to show. */
export function RecordTile({ label, recorder }: { label: string; recorder: Recorder }) {
  const { t } = useTranslation();
  const { phase, seconds, mostSeconds } = recorder;
  const isRecording = phase === 'recording';
  const color = isRecording ? 'bad-ink' : 'accent-ink';
  const elapsed = t('recordings.recorder.elapsed', { seconds, most: mostSeconds });
  const text = isRecording ? t('recordings.recorder.stop') : label;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Pressable
          role="button"
          aria-label={text}
          onPress={() => (isRecording ? recorder.finish() : recorder.start())}
          className={`${SOUND_TILE} border active:bg-pressed ${isRecording ? 'border-bad-ink' : 'border-dashed border-edge'}`}
        >
          {isRecording || phase === 'idle' ? (
            <>
              <Icon name={isRecording ? 'stop' : 'mic-outline'} size={26} color={color} />
              <Text size="xs" color={color} className="text-center font-medium">
                {text}
              </Text>
            </>
          ) : (
            <Loading />
          )}
        </Pressable>
        {isRecording && (
          <View className="flex-1 gap-1.5">
            <Text className="font-medium">{t('recordings.recorder.listening')}</Text>
            <ProgressBar label={elapsed} share={seconds / mostSeconds} />
            <Text size="sm" color="muted">
              {elapsed}
            </Text>
          </View>
        )}
      </View>
      {recorder.isDenied && <Denied />}
    </>
  );
}
