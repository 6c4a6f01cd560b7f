import { playableUrlOf } from '@field-guide/core';
import { contentApi } from '@field-guide/core/api/resources';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListenButton } from '~/components/audio/ListenButton';
import { RecordTile } from '~/components/audio/RecordTile';
import { Notice } from '~/components/ui/Notice';
import { Text } from '~/components/ui/Text';
import type { Recorder } from '~/hooks/useRecorder';
import { useFetch } from '~/hooks/useServerData';
import type { progressOf } from '~/lib/names/sitting';

import { ProgressTag } from './ProgressTag';

/** A take that has been sent is no longer on the device. */
function ListenToSent({ id }: { id: string }) {
  const { data } = useFetch(contentApi('media-assets').read, { params: { id } });
  return data ? <ListenButton file={playableUrlOf(data.url)} /> : null;
}

type Props = ReturnType<typeof progressOf> & { recorder: Recorder; credit: string };

export function TakeControls({ recorder, credit, progress, take, keptId }: Props) {
  const { t } = useTranslation();
  const isOpen = progress === 'open';
  const isShown = !isOpen && recorder.phase === 'idle';
  const refusal = t('takes.refused', { message: take?.problem?.message });
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className={isShown ? 'shrink' : 'flex-1'}>
          <RecordTile
            label={t(isOpen ? 'names.record' : 'names.recordAgain')}
            recorder={recorder}
          />
        </View>
        {isShown && (
          <View className="flex-1 items-start gap-2">
            {take && <ListenButton key={take.file} file={take.file} />}
            {!take && keptId && <ListenToSent id={keptId} />}
            <ProgressTag progress={progress} />
          </View>
        )}
      </View>
      {recorder.problem && <Notice tone="bad" message={recorder.problem} />}
      {progress === 'refused' && <Notice tone="bad" message={refusal} />}
      {take && take.speaker.credit !== credit && (
        <Notice message={t('names.takeBy', { credit: take.speaker.credit })} />
      )}
      {progress === 'kept' && (
        <Text size="xs" color="muted">
          {t('names.keptHint')}
        </Text>
      )}
    </>
  );
}
