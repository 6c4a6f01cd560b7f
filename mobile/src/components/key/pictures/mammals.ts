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
  ring,
  type Drawing,
} from './drawing';

const { black, brown, dull, orange, pink, rust, skin, tan, white } = COLOURS;

const deer = (colour: string) => [
  line(colour, 3, 'M15 38l-3 10 1 11M20 38l-1 10 2 11M36 38v21M40 38l3 21M11 30l-3 4'),
  area(colour, 'M10 34q0-8 12-7h14l7-12-4-7 8 4q5 0 13 8-2 4-10 2l-6 16q-10 6-28 3z'),
  dots(black, 2, '51 17'),
];
const bear = (colour: string) => [
  area(
    colour,
    'M4 36q0-18 20-17 14-2 22 4 8-1 11 7l6 4q-1 6-15 6l-3 11 3 4H36l-2-11H22l-4 7 3 4H7z',
  ),
  oval(colour, 48, 22, 3.5),
  dots(white, 2, '54 30'),
];
export const dog = (colour: string) => [
  area(colour, 'M16 28Q2 30 2 48q11-3 14-15z'),
  line(colour, 3.5, 'M18 36l-3 10v9h2M23 36l-1 10 2 9h2M38 36v19h2M42 36l3 19h2'),
  area(colour, 'M14 32q0-7 10-6h14l6-7 1-10 6 8q4 1 5 4l7 3q-2 5-12 5l-6 11-29-1z'),
  dots(white, 2, '52 21'),
];
export const weasel = (colour: string) => [
  line(colour, 9, 'M21 38q8-10 19-2 7 2 10-7'),
  line(colour, 4, 'M20 38l-1 9h3M42 38l1 9h3M20 36Q12 42 3 35'),
  area(colour, 'M46 26q8-7 17 2-4 6-15 5z'),
  oval(colour, 50, 23, 2.5),
  dots(white, 2, '56 27'),
];
const round = (colour: string) => [
  area(colour, 'M8 48C4 16 40 14 48 28q9 0 13 11-3 5-13 5l1 4 4 3H12z'),
  oval(colour, 47, 27, 3),
  dots(white, 2.4, '53 34'),
];
const rump = [line(dull, 7, 'M48 36l-2 20h5'), oval(dull, 58, 30, 20, 16)];
const face = (ears: Drawing) =>
  mirrored([
    ...ears,
    area(dull, 'M32.5 20Q12 20 12 38q6 12 20.5 19z'),
    ...eye('23 35', 5),
    oval(black, 32, 48, 3.5, 2.5),
  ]);
const plainFace = face([oval(dull, 17, 21, 6, 8)]);
const ANTLER = 'M27 28Q12 22 10 5M20 24l2-13M14 17L4 15M12 12l5-7';

export const MAMMAL_PICTURES = {
  'mammalShape:deer': [line(tan, 2, 'M48 12l-1-9m1 6l6-5'), ...deer(brown)],
  'mammalShape:bear': bear(black),
  'mammalShape:dog': dog(rust),
  'mammalShape:cat': [
    line(skin, 4, 'M22 54Q4 56 8 36'),
    area(skin, 'M18 57q-3-20 14-29h15q3 12 0 25l3 4z'),
    oval(skin, 40, 21, 12, 10),
    area(skin, 'M28 19l1-14 9 7h4l9-7 1 14z'),
    dots(black, 2.8, '35 20,45 20,40 25'),
    line(black, 0.9, 'M34 25l-11-1m11 3l-10 3m22-5l11-1m-11 3l10 3M39 44v12'),
  ],
  'mammalShape:weasel': weasel(brown),
  'mammalShape:round': round(brown),
  'mammalShape:squirrel': [
    area(rust, 'M27 55C4 54 16 30 4 24 0 4 30 2 28 26q-3 12 3 22z'),
    oval(brown, 36, 43, 11, 12),
    area(brown, 'M31 36l9-12V12l6 7q8 1 12 9-3 5-10 5l-2 12z'),
    line(brown, 3.5, 'M34 55h15M44 38l9 1'),
    dots(white, 2.4, '49 24'),
  ],
  'tail:flat': [
    ...rump,
    area(black, 'M41 30l-11 2C14 20 0 34 3 44c6 10 24 6 29-6l10-2z'),
    line(dull, 0.9, 'M9 35l9 11m-2-15l9 12M8 43l14-11m-6 14l11-10'),
  ],
  'tail:thin': [...rump, line(black, 2.2, 'M39 30C22 24 24 50 4 42')],
  'tail:thick': [...rump, area(brown, 'M44 19Q26 34 2 50q28 0 43-11z')],
  'tail:bushy': [
    ...rump,
    area(rust, 'M41 27Q32 12 18 18l2 2-9 3 2 2-8 6h3L3 42l3-1-2 11 10-4v3l10-6v3q12-6 17-15z'),
  ],
  'tail:ringed': [
    ...rump,
    line(tan, 14, 'M35 29L11 43'),
    area(black, 'M31 23l7 12-4 3-7-13zM22 28l7 13-4 2-7-12zM13 34l7 12-6 3C5 53 0 42 8 37z'),
  ],
  'tail:short': [...rump, line(brown, 7, 'M39 26l-5-3'), ring(35, 24, 12)],
  'mammalMark:antlers': [
    ...mirrored([line(brown, 3.5, ANTLER)]),
    ...placed(face([area(dull, 'M18 32L-2 24q2 14 18 14z')]), 9.6, 15, 0.7),
  ],
  'mammalMark:bigEars': placed(
    face([area(rust, 'M26 24Q24-4 2-8q-6 26 14 38z'), area(pink, 'M20 21Q18 4 6-1q-1 15 11 25z')]),
    6.4,
    12,
    0.8,
  ),
  'mammalMark:mask': [
    ...plainFace,
    ...mirrored([area(black, 'M32.5 32q-14-8-21 6l6 6q8-1 15-6z'), ...eye('23 35', 5)]),
  ],
  'mammalMark:hump': [...bear(dull), area(rust, 'M24 20C30 5 42 7 46 23q-11 4-22-3z')],
  'mammalMark:quills': [
    ...round(dull),
    line(
      black,
      1.6,
      'M14 44L2 42m13-4L2 32m15 1L5 22m16 8L11 14m15 14L20 9m11 19L29 8m7 20l2-18m3 20l4-15M24 40l-9-8m15 6l-6-10m12 10l-2-11',
    ),
  ],
  'mammalMark:paleRump': [...deer(brown), outlined(oval(white, 15, 33, 7, 8), brown)],
  'mammalMark:whiteTail': [
    ...deer(brown),
    outlined(area(white, 'M14 33C0 30 1 16 7 8c9 7 12 16 7 25z'), brown),
  ],
  'mammalMark:blackTailTip': [
    ...rump,
    line(dull, 10, 'M40 28L16 39'),
    area(black, 'M19 32l5 10Q12 50 2 46q4-10 17-14z'),
  ],
  'mammalMark:whiteChin': [
    oval(brown, 32, 58, 17, 24),
    dots(brown, 9, '15 15,49 15'),
    oval(brown, 32, 26, 21, 16),
    ...eye('23 22,41 22', 5),
    area(white, 'M17 34q8 4 15 0 7 4 15 0-4 16-15 20-11-4-15-20z'),
    oval(black, 32, 30, 4, 3),
    line(black, 1, 'M32 32v2q-4 4-9 2m9-2q4 4 9 2M18 31L4 29m42 2l14-2'),
  ],
  'mammalMark:orangeTeeth': [
    dots(dull, 11, '14 14,50 14'),
    oval(dull, 32, 32, 24, 22),
    ...eye('22 24,42 24', 5),
    outlined(area(orange, 'M25 40h7v16h-7zM32 40h7v16h-7z'), brown),
    dots(tan, 12, '26 38,38 38'),
    oval(black, 32, 32, 5, 3.5),
  ],
};
