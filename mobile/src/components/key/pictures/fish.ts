import { COLOURS, area, dots, eye, line, outlined, oval, placed } from './drawing';

const { black, brown, dull, grey, olive, orange, pink, red, rust, slate, tan, water, white } =
  COLOURS;

const BODY = 'M12 32C22 18 47 17 62 32C51 46 24 45 12 32z';
const TAIL = 'M17 32L2 21q5 11 0 22z';
const LOWER_FINS = 'M31 39l-3 11 10-9zM20 36l-4 11 10-8zM43 39l-3 11 10-11z';

const fish = (colour: string) => [
  area(colour, `M28 24l4-10 11 9zM18 27l1-5 5 3z${TAIL}`),
  area(colour, LOWER_FINS),
  area(colour, BODY),
  line(slate, 1, 'M48 26q-4 6 0 12'),
  ...eye('54 30'),
];
const plain = fish(dull);
const SPOTS = '20 31,26 27,27 35,33 31,35 24,35 38,41 28,41 35';
const head = [
  area(dull, 'M0 12C26 8 48 17 59 32C48 48 24 54 0 51z'),
  line(slate, 1.5, 'M24 17q-11 15 0 29'),
  ...eye('40 25', 8),
];

export const trout = [
  ...fish(olive),
  line(pink, 3, 'M17 32h27'),
  dots(black, 1.8, '23 28,29 26,35 27,40 25,26 36,34 37,8 29,8 35'),
];

export const FISH_PICTURES = {
  'fishShape:trout': trout,
  'fishShape:long': [
    area(olive, 'M8 32Q24 24 48 28l15 4-7 1 6 2Q26 40 8 32z'),
    area(olive, 'M11 32L1 25l2 7-2 7zM14 31l1-9 8 7zM14 33l1 9 8-7zM34 35l-2 6 7-6z'),
    ...eye('51 31', 3),
  ],
  'fishShape:deep': [
    area(olive, 'M17 26q0-18 27-10zM18 38q0 15 15 11zM17 32L4 22q4 10 0 20z'),
    area(olive, 'M13 32C24 8 50 9 60 32C50 56 24 55 13 32z'),
    line(black, 1, 'M46 24q-5 8 0 16'),
    ...eye('51 28', 5),
  ],
  'fishShape:minnow': [
    ...placed(fish(slate), 4, 2, 0.45),
    ...placed(fish(slate), 32, 17, 0.45),
    ...placed(fish(slate), 8, 33, 0.45),
  ],
  'fishShape:sucker': [
    area(brown, `M27 26l4-9 10 8z${TAIL}`),
    area(brown, LOWER_FINS),
    area(brown, 'M12 32C24 22 52 18 61 36Q34 47 12 32z'),
    oval(pink, 56, 39, 4, 2.5),
    ...eye('52 30'),
    dots(grey, 7, '55 46,61 50,48 53,38 56,14 55'),
  ],
  'fishShape:bigHead': [
    area(tan, 'M13 32q2-12 18-7 4-12 12-3z'),
    oval(brown, 7, 35, 5, 7),
    area(brown, 'M9 33L42 21q19-2 20 15-4 10-22 8L9 37z'),
    outlined(area(tan, 'M43 37L26 39q1 13 14 13z'), brown),
    line(black, 1.4, 'M61 36l-9 2'),
    ...eye('51 25', 6),
  ],
  'fishMark:darkSpots': [...plain, dots(black, 4, SPOTS)],
  'fishMark:paleSpots': [...fish(slate), dots(white, 4, SPOTS)],
  'fishMark:redSlash': [
    ...head,
    line(slate, 1.5, 'M58 33l-17 2'),
    line(red, 5, 'M48 41q-9 6-20 6'),
  ],
  'fishMark:sideStripe': [...plain, line(red, 5.5, 'M15 32h30')],
  'fishMark:whiteFinEdges': [
    area(water, 'M0 0h64v64H0z'),
    ...fish(slate),
    line(white, 3, 'M38 42l-9 8M26 41l-9 7M50 40l-9 10'),
  ],
  'fishMark:orangeFins': [
    ...plain,
    outlined(area(orange, 'M29 40l-3 14 12-12zM18 37l-4 14 12-11zM42 40l-2 14 11-14z'), rust),
  ],
  'fishMark:spinyFin': [
    area(red, 'M20 28l-4-16 7 7-1-13 7 11 1-13 5 12 4-11 2 12 5-7-1 15z'),
    ...plain.slice(1),
    area(dull, TAIL),
  ],
  'fishMark:bigScales': [
    ...plain,
    line(
      black,
      1.4,
      'M26 26q-7 3 0 6-7 3 0 6M34 23q-8 3 0 6-8 3 0 6-8 3 0 6M42 23q-8 3 0 6-8 3 0 6-8 3 0 6',
    ),
  ],
  'fishMark:bigMouth': [
    area(red, 'M28 34l28-16q-6 15 1 31z'),
    area(dull, 'M0 14Q30 5 59 16L31 35l29 15Q30 58 0 50z'),
    line(slate, 2.5, 'M59 16L31 35l29 15'),
    ...eye('30 20', 8),
  ],
  'fishMark:mouthBelow': [
    ...head,
    outlined(oval(pink, 44, 46, 9, 6), red),
    oval(black, 44, 48, 4.5, 2.2),
  ],
};
