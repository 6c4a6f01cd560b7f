import type { Group, Trait } from '@field-guide/core';

import { AMPHIBIAN_PICTURES } from './amphibians';
import { BIRD_HABIT_PICTURES } from './birdHabits';
import { BIRD_PICTURES, songbird } from './birds';
import { COLOURS, dots, line, type Drawing } from './drawing';
import { FISH_PICTURES, trout } from './fish';
import { LOOK_PICTURES } from './looks';
import { MAMMAL_PICTURES } from './mammals';
import { REPTILE_PICTURES, snake } from './reptiles';
import { SCENE_PICTURES } from './scenes';
import { TRACK_PICTURES } from './tracks';

const { blue, brown, slate } = COLOURS;

export type PicturedTrait = Trait | `group:${Group}` | keyof typeof TRACK_PICTURES | 'notSure';

export const PICTURES: Record<PicturedTrait, Drawing> = {
  ...LOOK_PICTURES,
  ...SCENE_PICTURES,
  ...FISH_PICTURES,
  ...REPTILE_PICTURES,
  ...AMPHIBIAN_PICTURES,
  ...MAMMAL_PICTURES,
  ...BIRD_PICTURES,
  ...BIRD_HABIT_PICTURES,
  ...TRACK_PICTURES,
  'group:fish': trout,
  'group:reptile': snake(brown),
  'group:amphibian': AMPHIBIAN_PICTURES['amphibianShape:frog'],
  'group:mammal': MAMMAL_PICTURES['mammalShape:dog'],
  'group:bird': songbird(blue),
  notSure: [line(slate, 6, 'M21 22c0-15 23-15 23-1 0 9-12 8-12 18'), dots(slate, 8, '32 52')],
};
