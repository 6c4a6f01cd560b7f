import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/ui/Text';
import type { Camera, Size } from '~/lib/map/camera';
import type { Patch } from '~/lib/map/labels';
import { groundInView, type Paint, type RangePicture } from '~/lib/map/range/picture';

import { isCloseUp } from './RangeShapes';

const WIDEST = 240;

export const CAPTION_PATCH: Patch = { left: 0, top: 0, right: WIDEST + 8, bottom: 32 };

/** The paint to say in words, if any. Local lines speak for themselves. */
export function captionOf(range: RangePicture, camera: Camera, size: Size): Paint | null {
  if (range.closeUp === 'edge' && isCloseUp(range, camera)) return null;
  return groundInView(range, camera, size).filling;
}

export function RangeCaption({ paint }: { paint: Paint }) {
  const { t } = useTranslation();
  return (
    <View className="pointer-events-none absolute left-2 right-14 top-2 items-start">
      <View className="rounded-md bg-accent-soft px-2 py-1">
        <Text size="xs" color="accent-ink" className="font-semibold">
          {t(`ranges.filling.${paint}`)}
        </Text>
      </View>
    </View>
  );
}
