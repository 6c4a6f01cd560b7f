import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FullScreen } from '~/components/ui/FullScreen';
import { IconButton } from '~/components/ui/IconButton';
import type { Camera } from '~/lib/map/camera';

import { BaseLegend } from './BaseLegend';
import { MAP_BUTTON, MapView, type MapProps } from './MapView';
import { useStaffLayers } from './useStaffLayers';

interface Props extends MapProps {
  title: string;
  /** Changing it goes back to `fit`. Left out, a change of `fit` does. */
  viewKey?: string | number;
  /** Shown under the map, on the page and in full screen. */
  legend?: ReactNode;
  /** A tap that gives true has led elsewhere, so full screen closes. */
  onTap?: (...tap: Parameters<NonNullable<MapProps['onTap']>>) => boolean | void;
}

/** The app's one map: in the page, and full screen on request. */
export function FieldMap({ title, viewKey, legend, onTap, ...map }: Props) {
  const { t } = useTranslation();
  const layers = useStaffLayers();
  const key = viewKey ?? String(map.fit);
  const [moved, setMoved] = useState<{ key: typeof key; camera: Camera } | null>(null);
  const [isFull, setFull] = useState(false);
  const shared = {
    ...map,
    layers,
    camera: moved?.key === key ? moved.camera : null,
    onCamera: (camera: Camera) => setMoved({ key, camera }),
    onTap: (...tap: Parameters<NonNullable<typeof onTap>>) => onTap?.(...tap) && setFull(false),
  };
  const footer = (
    <>
      {legend}
      <BaseLegend layers={layers} hasAreas={Boolean(map.areas?.length)} />
    </>
  );
  const expand = (
    <IconButton
      icon="expand-outline"
      label={t('map.fullScreen')}
      className={MAP_BUTTON}
      onPress={() => setFull(true)}
    />
  );

  return (
    <View className="gap-2">
      <View className="h-72 overflow-hidden rounded-xl border border-line">
        <MapView {...shared} inPage corner={expand} />
      </View>
      {footer}
      {isFull && (
        <FullScreen title={title} footer={footer} onClose={() => setFull(false)}>
          <MapView {...shared} />
        </FullScreen>
      )}
    </View>
  );
}
