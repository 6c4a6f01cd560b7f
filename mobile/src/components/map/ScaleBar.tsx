import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/ui/Text';
import { metresAPoint, type Camera, type Size } from '~/lib/map/camera';
import type { Patch } from '~/lib/map/labels';

const LONGEST = 90;
const METRES = { feet: 0.3048, miles: 1609.344 };

export const scaleBarPatch = ({ height }: Size): Patch => ({
  left: 0,
  top: height - 36,
  right: LONGEST + 20,
  bottom: height,
});

/** The largest of 1, 2, 5, 10, 20… that is no more than the amount. */
function roundDown(amount: number): number {
  const power = 10 ** Math.floor(Math.log10(amount));
  return power * ([5, 2].find((step) => step * power <= amount) ?? 1);
}

export function ScaleBar({ camera }: { camera: Camera }) {
  const { t } = useTranslation();
  const metres = metresAPoint(camera);
  const unit = LONGEST * metres >= METRES.miles ? 'miles' : 'feet';
  const length = roundDown((LONGEST * metres) / METRES[unit]);
  return (
    <View className="pointer-events-none absolute bottom-2 left-2 rounded bg-surface px-1.5 pb-1">
      <Text size="xs" color="body">
        {t(`map.${unit}`, { length })}
      </Text>
      <View
        className="h-1 border border-t-0 border-body"
        style={{ width: (length * METRES[unit]) / metres }}
      />
    </View>
  );
}
