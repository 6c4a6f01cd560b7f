import { LIMITS } from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { RecordTile } from '~/components/audio/RecordTile';
import { ReportSound } from '~/components/audio/ReportSound';
import { Field } from '~/components/forms/Field';
import { useDevice } from '~/hooks/device';
import type { SightingValues } from '~/hooks/sightings/values';
import type { FormAutosave } from '~/hooks/useAutosavedForm';
import { useRecorder, type Recorder } from '~/hooks/useRecorder';

/** Records a form's sound into the account's storage. */
export function useSoundRecorder(autosave: FormAutosave<SightingValues>) {
  const { photos } = useDevice();
  return useRecorder(LIMITS.soundSeconds, async ({ uri, extension }) =>
    autosave.change({ soundUrl: await photos.add(uri, extension) }),
  );
}

interface Props {
  url: string | null;
  recorder: Recorder;
  onRemove: () => void;
}

export function SoundField({ url, recorder, onRemove }: Props) {
  const { t } = useTranslation();
  return (
    <Field
      label={t('recordings.sound.label', { most: recorder.mostSeconds })}
      hint={t('recordings.sound.hint')}
      error={recorder.problem}
    >
      {url ? (
        <ReportSound url={url} onRemove={onRemove} />
      ) : (
        <RecordTile label={t('recordings.sound.record')} recorder={recorder} />
      )}
    </Field>
  );
}
