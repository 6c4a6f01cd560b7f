import type { Group } from '@field-guide/core';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

export type PicturedTrait = `${string}:${string}` | `group:${Group | 'track'}` | 'notSure';

interface Props {
  trait: PicturedTrait;
  size: number;
}

/** The picture of an answer. Screen readers skip it, so its button carries the words. */
export function TraitPicture({ size }: Props) {
  return (
    <View aria-hidden className="overflow-hidden rounded-lg bg-paper">
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Circle cx={32} cy={32} r={16} fill="#8A5A34" />
      </Svg>
    </View>
  );
}
