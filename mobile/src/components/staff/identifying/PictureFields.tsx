import { isImageKind, questionsForMedia } from '@field-guide/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '~/components/forms/bound';
import { useDraftGuide } from '~/hooks/staff/useDraftGuide';

import { FormTraits } from './FormTraits';
import { MarksInput, type MediaControl } from './MarksInput';
import { OptionalChoice } from './OptionalChoice';

/** What a species' picture shows: its form or part, its traits and its marks. */
export function PictureFields({
  control,
  speciesId,
}: {
  control: MediaControl;
  speciesId: string;
}) {
  const { t } = useTranslation();
  const [kind, url] = useWatch({ control, name: ['kind', 'url'] });
  const group = useDraftGuide().data?.speciesById.get(speciesId)?.group;
  const isTrack = kind === 'track';
  return (
    <>
      {isTrack && (
        <OptionalChoice
          control={control}
          name="trackPart"
          label={t('staff.identifying.picture.trackPart')}
        />
      )}
      {kind === 'photo' && (
        <FormText
          control={control}
          name="form"
          label={t('staff.identifying.picture.form')}
          hint={t('staff.identifying.picture.formHint')}
        />
      )}
      {group && (
        <FormTraits
          control={control}
          name="traits"
          questions={questionsForMedia(kind, group)}
          label={t(`staff.identifying.picture.${isTrack ? 'trackTraits' : 'formTraits'}`)}
          hint={isTrack ? undefined : t('staff.identifying.picture.formTraitsHint')}
        />
      )}
      {isImageKind(kind) && url ? <MarksInput control={control} url={url} /> : null}
    </>
  );
}
