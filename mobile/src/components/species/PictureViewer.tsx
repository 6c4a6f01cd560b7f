import type { GuideMedia } from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { PhotoViewer } from '~/components/photos/PhotoViewer';
import { IconButton } from '~/components/ui/IconButton';
import { useDevice, usePreferences } from '~/hooks/device';
import { toastError } from '~/stores/toasts';

import { MarkedPicture } from './MarkedPicture';

/** Hides or shows the labels on every picture. */
export function MarksButton({ picture }: { picture: GuideMedia }) {
  const { t } = useTranslation();
  const { preferences } = useDevice();
  const { marksShown } = usePreferences();
  if (picture.marks.length === 0) return null;
  return (
    <IconButton
      icon={marksShown ? 'pricetags' : 'pricetags-outline'}
      color={marksShown ? 'accent-ink' : 'body'}
      label={t(marksShown ? 'speciesPage.marks.hide' : 'speciesPage.marks.show')}
      onPress={() => preferences.set({ marksShown: !marksShown }).catch(toastError)}
    />
  );
}

interface Props {
  title: string;
  picture: GuideMedia;
  onClose: () => void;
}

export function PictureViewer({ title, picture, onClose }: Props) {
  const { marksShown } = usePreferences();
  return (
    <PhotoViewer
      title={title}
      caption={[picture.caption, picture.credit].filter(Boolean).join('\n')}
      controls={<MarksButton picture={picture} />}
      onClose={onClose}
    >
      <MarkedPicture picture={picture} marked={marksShown} />
    </PhotoViewer>
  );
}
