import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '~/components/ui/Text';

import { PET_PAGE, type PetPrint } from './petPrints';
import { spellTrackSize, TrackBar } from './TrackPicture';

/** The ink of the guide's own prints, on paper that is light in both themes. */
const INK = '#3B2618';

export function PetFigure({ print, side }: { print: PetPrint; side: number }) {
  const { t } = useTranslation();
  return (
    <View className="items-center">
      <View className="flex-row items-center gap-1.5">
        <View aria-hidden className="overflow-hidden rounded-lg bg-paper">
          <Svg width={side} height={side} viewBox={`0 0 ${PET_PAGE} ${PET_PAGE}`}>
            {print.paths.map((path) => (
              <Path key={path} d={path} fill={INK} />
            ))}
          </Svg>
        </View>
        <TrackBar side={side} />
      </View>
      <Text size="sm" className="mt-2 text-center font-semibold">
        {t(`speciesPage.pets.${print.pet}.name`)}
      </Text>
      <Text size="xs" color="body">
        {t('speciesPage.pets.compare')}
      </Text>
      <Text size="xs" color="muted">
        {spellTrackSize(print.trackSizeMm)}
      </Text>
    </View>
  );
}
