import {
  COLOURS,
  area,
  dots,
  eye,
  line,
  mirrored,
  outlined,
  oval,
  placed,
  type Drawing,
} from './drawing';

const {
  black,
  blue,
  brown,
  dull,
  green,
  orange,
  pink,
  red,
  rust,
  silver,
  slate,
  tan,
  water,
  white,
  yellow,
} = COLOURS;

export const frog = (colour: string) => [
  area(colour, 'M10 46C12 28 28 20 40 17q14 0 20 11-4 7-12 11Q38 54 16 52z'),
  oval(colour, 44, 18, 6),
  line(colour, 4, 'M42 40l2 13h8M12 53h20'),
  oval(colour, 18, 45, 12, 8),
  line(black, 1, 'M59 28q-7 3-14 1M16 38q15 0 13 10'),
  ...eye('45 18', 7),
];
const fromAbove = (colour: string) =>
  mirrored([
    line(colour, 4.5, 'M25 25l-9 3-4-8M27 44L12 40l7 14-9 4'),
    area(colour, 'M32.5 5C18 8 17 42 28 50h4.5z'),
    ...eye('25 13', 6),
  ]);
const toad = (colour: string) =>
  mirrored([
    oval(colour, 12, 45, 8, 9),
    area(colour, 'M32.5 17C8 16 5 50 20 52h12.5z'),
    oval(colour, 22, 19, 6),
    line(colour, 4, 'M5 55h8M22 48v8l-4 2m4-2l4 2'),
    line(black, 1.2, 'M19 30q5 3 13 3M17 42l2 10'),
    ...eye('22 19', 7),
  ]);
const salamander = (colour: string) => [
  line(colour, 3.5, 'M43 30l-3-11 4-3M43 32l2 10 5 1M26 30l-4-9 3-4M26 32l-3 10 4 3'),
  area(colour, 'M50 26C24 22 2 28 4 44q2 10 16 12C4 44 12 35 50 36z'),
  oval(colour, 53, 31, 9, 7),
  ...eye('56 27,56 35', 3.5),
];
const tadpole = (colour: string) => [
  area(silver, 'M38 24C22 18 16 32 2 26c8 20 22 10 36 14z'),
  area(colour, 'M38 28C22 24 18 38 2 26c14 16 22 6 36 10z'),
  oval(colour, 45, 32, 15, 12),
  ...eye('52 28', 5),
];
const eggs = (centres: string, width: number) => [
  dots(blue, width + 1.5, centres),
  dots(white, width, centres),
  dots(black, width * 0.4, centres),
];
const STRINGS = 'M5 16q13-12 27 0t27 0M5 32q13-12 27 0t27 0M5 48q13-12 27 0t27 0';
const beads = dots(black, 3.2, '6 15,12 11.5,19 10,26 12,32 16,38 20,45 22,52 20.5,58 17');
const RINGED = '21 31,31 26,33 37,42 31,18 45';
const plain = frog(dull);

const largeTadpole = (marks: Drawing, colour = slate) => [
  area(colour, 'M28 26Q14 22 2 34q12 6 26 4z'),
  oval(colour, 42, 32, 18, 13),
  ...marks,
  ...eye('52 27', 4),
];

export const AMPHIBIAN_PICTURES = {
  'amphibianShape:frog': frog(green),
  'amphibianShape:toad': [
    ...toad(brown),
    dots(tan, 2.6, '16 35,48 35,26 40,38 40,32 45,32 23,10 44,54 44,28 27,37 27'),
  ],
  'amphibianShape:salamander': [
    ...salamander(slate),
    dots(yellow, 3, '42 30,34 30,26 31,18 32,11 36'),
  ],
  'amphibianShape:tadpole': tadpole(slate),
  'amphibianShape:eggs': [
    area(water, 'M0 0h64v64H0z'),
    line(green, 3, 'M26 64Q38 34 30 2M32 18l12-10M32 18L20 10'),
    ...eggs('26 27,38 27,20 37,32 37,44 37,26 47,38 47,50 47,14 27', 11),
  ],
  'amphibianMark:warts': [
    ...plain,
    dots(rust, 5, '13 35,19 28,26 23,34 20,27 32,35 29,35 39,14 45,22 45'),
  ],
  'amphibianMark:backStripe': [...fromAbove(slate), line(yellow, 4, 'M32 8v40')],
  'amphibianMark:eyeStripe': [...plain, line(black, 6, 'M55 22q-10-7-24 7'), ...eye('45 19', 7)],
  'amphibianMark:toePads': [
    line(dull, 10, 'M32 64V44'),
    line(dull, 5, 'M32 44L11 32M32 44L23 15M32 44l10-29M32 44l21-12'),
    dots(orange, 12, '11 32,23 14,42 14,53 32'),
  ],
  'amphibianMark:ringedSpots': [...plain, dots(tan, 10, RINGED), dots(brown, 6.5, RINGED)],
  'amphibianMark:redBelly': [...toad(dull), oval(red, 32, 44, 12, 8)],
  'amphibianMark:bigEardrum': [
    ...plain,
    dots(black, 13, '35 28'),
    dots(orange, 10, '35 28'),
    dots(brown, 3, '35 28'),
  ],
  'amphibianMark:gills': [
    ...salamander(dull),
    line(red, 3, 'M48 25l-9-7m9 7l-3-12m3 12l4-11M48 37l-9 7m9-7l-3 12m3-12l4 11'),
  ],
  'amphibianMark:suckerMouth': [
    ...tadpole(dull),
    oval(slate, 46, 58, 18, 10),
    outlined(oval(pink, 49, 44, 10, 6), red),
    oval(black, 49, 45, 5, 2.4),
  ],
  'amphibianMark:sideEyes': [
    line(dull, 5, 'M32 36q-5 12 2 24'),
    oval(dull, 32, 22, 14, 18),
    ...eye('17 16', 9),
    ...eye('47 16', 9),
  ],
  'amphibianMark:goldFlecks': largeTadpole([
    dots(yellow, 3.5, '30 29,36 24,37 33,43 38,44 30,32 37,52 36,20 32'),
  ]),
  'amphibianMark:whiteBelly': largeTadpole([outlined(area(white, 'M26 36h32c-5 12-27 12-32 0z'))]),
  'amphibianMark:blackDots': largeTadpole(
    [dots(black, 2.2, '30 29,36 24,37 33,43 38,44 30,32 37,52 36,20 32,12 31,48 23')],
    tan,
  ),
  'amphibianMark:swarm': [0, 15, 30, 45].flatMap((y) =>
    [0, 20, 40].flatMap((x) => placed(tadpole(black), x + (y % 2) * 3, y - 2, 0.34)),
  ),
  'amphibianMark:eggClump': eggs(
    '32 32,21 32,43 32,26 22,38 22,26 42,38 42,15 22,49 22,15 42,49 42,32 12,21 13,43 13,32 52,21 51,43 51,10 32,54 32',
    11,
  ),
  'amphibianMark:eggStrings': [
    line(blue, 8.5, STRINGS),
    line(white, 7, STRINGS),
    beads,
    ...placed([beads], 0, 16),
    ...placed([beads], 0, 32),
  ],
};
