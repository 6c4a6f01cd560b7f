import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PICTURES, type PicturedTrait } from './pictures';

export type { PicturedTrait };

interface Props {
  trait: PicturedTrait;
  size: number;
}

/** The picture of an answer. Screen readers skip it, so its button carries the words. */
export function TraitPicture({ trait, size }: Props) {
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-lg bg-paper"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox="0 0 64 64">
        {PICTURES[trait].map((shape, index) => (
          <Path key={index} {...shape} strokeLinecap="round" strokeLinejoin="round" />
        ))}
      </Svg>
    </View>
  );
}
