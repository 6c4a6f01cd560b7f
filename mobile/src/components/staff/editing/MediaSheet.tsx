import {
  isImageKind,
  isNameRecording,
  isRestricted,
  LIMITS,
  PLACE_NAME_LANGUAGES,
  type MediaAsset,
  type MediaKind,
} from '@field-guide/core';
import { mediaApi } from '@field-guide/core/api/media';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { FormChoice, FormNumber, FormText } from '~/components/forms/bound';
import { Field } from '~/components/forms/Field';
import { RecordPhoto } from '~/components/photos/RecordPhoto';
import { PictureFields } from '~/components/staff/identifying/PictureFields';
import { Button } from '~/components/ui/Button';
import { useDevice } from '~/hooks/device';
import { useContentForm } from '~/hooks/staff/useContentForm';
import { useFileChoice } from '~/hooks/staff/useFileChoice';

import { EditorSheet } from './EditorSheet';
import { PlayUploaded } from './PlayButtons';
import { SharingFields } from './SharingFields';

const MEGABYTES = LIMITS.uploadBytes / 1_000_000;
// A browser matches by extension too, and only so offers a HEIC on Windows.
const IMAGE_TYPES = Platform.OS === 'web' ? ['image/*', '.heic', '.heif'] : ['image/*'];
// Systems take what browsers and some recorders save for video.
const RECORDING_TYPES = ['audio/*', 'video/webm', 'video/3gpp', 'video/mp4', 'application/ogg'];

interface FileFieldProps {
  isImage: boolean;
  url: string | undefined;
  error: string | undefined;
  onChange: (url: string) => void;
}

function FileField({ isImage, url, error, onChange }: FileFieldProps) {
  const { t } = useTranslation();
  const { api } = useDevice();
  const [name, setName] = useState<string>();

  const { choose, busy, problem } = useFileChoice(
    { type: isImage ? IMAGE_TYPES : RECORDING_TYPES, limitBytes: LIMITS.uploadBytes },
    async ([file]) => {
      onChange((await api.call(mediaApi.upload, { file })).url);
      setName(file.name);
    },
  );

  const formats = t(isImage ? 'staff.media.images' : 'staff.media.audio', { limit: MEGABYTES });
  return (
    <Field
      label={t('staff.media.file')}
      hint={name ? t('staff.media.uploaded', { name }) : formats}
      error={problem ?? error}
    >
      {isImage && url && <RecordPhoto url={url} number={1} className="h-40" />}
      {!isImage && url && <PlayUploaded key={url} url={url} />}
      <Button
        icon="cloud-upload-outline"
        label={url ? t('staff.media.replace') : t('staff.media.choose')}
        busy={busy}
        onPress={choose}
      />
    </Field>
  );
}

interface Props {
  stored: MediaAsset | undefined;
  /** Whose it is and where it goes in the order, for a new one. */
  placing: Partial<Pick<MediaAsset, 'speciesId' | 'areaId' | 'language' | 'position'>>;
  kinds: MediaKind[];
  onClose: () => void;
}

export function MediaSheet({ stored, placing, kinds, onClose }: Props) {
  const { t } = useTranslation();
  const blank = { ...placing, kind: kinds[0], caption: '', credit: '' };
  const { control, state } = useContentForm('media-assets', stored, blank);
  const kind = useWatch({ control, name: 'kind' });
  const { field, fieldState } = useController({ control, name: 'url' });
  const isImage = isImageKind(kind);
  const [audience, months] = useWatch({ control, name: ['audience', 'months'] });
  // A change of kind must not lift a restriction unseen.
  const showsSharing = isNameRecording(kind) || isRestricted({ audience, months });
  return (
    <EditorSheet
      title={t(`staff.media.kinds.${kind}`)}
      state={state}
      deleteName={t('staff.media.thisFile')}
      onClose={onClose}
    >
      {kinds.length > 1 && (
        <FormChoice
          control={control}
          name="kind"
          label={t('staff.media.kind')}
          options={kinds.map((value) => ({ value, label: t(`staff.media.kinds.${value}`) }))}
        />
      )}
      {kind === 'placeName' && (
        <FormChoice
          control={control}
          name="language"
          label={t('recordings.language')}
          options={PLACE_NAME_LANGUAGES.map((value) => ({
            value,
            label: t(`recordings.languages.${value}`),
          }))}
        />
      )}
      <FileField
        isImage={isImage}
        url={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {showsSharing && <SharingFields control={control} />}
      <FormText
        control={control}
        name="caption"
        multiline={isImage}
        label={t('staff.media.caption')}
        hint={isImage ? t('staff.media.captionHint') : undefined}
      />
      <FormText
        control={control}
        name="credit"
        label={t('staff.credit')}
        hint={t('staff.media.creditHint')}
      />
      {isNameRecording(kind) && (
        <FormText
          control={control}
          name="consent"
          multiline
          label={t('names.consent')}
          hint={t('names.consentHint')}
        />
      )}
      {kind === 'track' && (
        <>
          <FormNumber
            control={control}
            name="trackSizeMm"
            label={t('staff.media.size')}
            hint={t('staff.media.sizeHint')}
          />
          <FormText control={control} name="gaitNote" multiline label={t('staff.media.gait')} />
        </>
      )}
      {placing.speciesId && <PictureFields control={control} speciesId={placing.speciesId} />}
    </EditorSheet>
  );
}
