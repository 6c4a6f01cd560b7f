import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Pressable } from '~/components/ui/Pressable';
import { usePhotoSource } from '~/hooks/device';

import { PhotoViewer } from './PhotoViewer';
import { Picture } from './Picture';

/** A student's photo, which opens full screen. */
export function RecordPhoto({
  url,
  number,
  className,
}: {
  url: string;
  number: number;
  className: string;
}) {
  const { t } = useTranslation();
  const source = usePhotoSource(url);
  const [zoomed, setZoomed] = useState(false);
  const title = t('sightings.photos.numbered', { number });
  return (
    <>
      <Pressable
        role="button"
        aria-label={title}
        onPress={() => setZoomed(true)}
        className={`overflow-hidden rounded-xl bg-sunken active:opacity-80 ${className}`}
      >
        <Picture source={source} />
      </Pressable>
      {zoomed && (
        <PhotoViewer title={title} onClose={() => setZoomed(false)}>
          <Picture source={source} />
        </PhotoViewer>
      )}
    </>
  );
}
