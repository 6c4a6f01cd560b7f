import type { Paint } from '~/lib/map/range/picture';
import { useTheme } from '~/theme/theme';

/** Each is a path in a square tile, in tenths of a point. */
export const TILE = 80;
export const TEXTURES = {
  stripes: 'M-10 10L10-10M0 80L80 0M70 90L90 70',
  dots: 'M16 20a4 4 0 1 0 8 0a4 4 0 1 0-8 0M56 60a4 4 0 1 0 8 0a4 4 0 1 0-8 0',
  dashes: 'M40 15v40',
  waves: 'M0 40q20-22 40 0t40 0',
  crosses: 'M22 22l36 36M58 22l-36 36',
  pluses: 'M40 18v44M18 40h44',
};

export interface Look {
  fill: string;
  /** Of the edge, the texture and a line. */
  ink: string;
  texture?: keyof typeof TEXTURES;
  /** Of a line: the lengths of a dash and a gap, in points. */
  dash?: number[];
}

type Pair = [fill: string, ink: string];
const HUES: Record<string, { light: Pair; dark: Pair }> = {
  teal: { light: ['#A9D9CF', '#00696B'], dark: ['#17504F', '#5EDADB'] },
  amber: { light: ['#FBE3A6', '#A8690A'], dark: ['#4A3C17', '#D9A93F'] },
  blue: { light: ['#D6DDF7', '#4A5BB5'], dark: ['#2A3163', '#9AA8F5'] },
  grey: { light: ['#E3E0D5', '#77715F'], dark: ['#343B45', '#9AA1AC'] },
  red: { light: ['#F9D8D2', '#B92B1C'], dark: ['#4F2426', '#F98F84'] },
};

const PAINTS: Record<Paint, Pick<Look, 'texture' | 'dash'> & { hue: string }> = {
  overall: { hue: 'teal' },
  yearRound: { hue: 'teal' },
  summer: { hue: 'amber', texture: 'stripes' },
  winter: { hue: 'blue', texture: 'dots' },
  migration: { hue: 'grey', texture: 'dashes' },
  basin: { hue: 'teal', texture: 'waves' },
  edge: { hue: 'grey', dash: [8, 6] },
  local: { hue: 'teal' },
  future: { hue: 'teal' },
  kept: { hue: 'teal' },
  lost: { hue: 'red', texture: 'crosses', dash: [4, 6] },
  gained: { hue: 'blue', texture: 'pluses', dash: [0.1, 5] },
};

export function useLooks(): (paint: Paint) => Look {
  const { dark } = useTheme();
  return (paint) => {
    const { hue, ...marks } = PAINTS[paint];
    const [fill, ink] = HUES[hue]![dark ? 'dark' : 'light'];
    return { fill, ink, ...marks };
  };
}
