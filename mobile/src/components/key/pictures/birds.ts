import { COLOURED_PARTS, QUESTIONS, type Trait } from '@field-guide/core';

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

const { black, blue, brown, dull, grey, orange, red, slate, tan, water, white, yellow } = COLOURS;

export const duck = (colour: string) => [
  area(orange, 'M51 19l11 4q0 3-12 2z'),
  area(colour, 'M3 28q10 4 22 2h15l1-8h9l-1 9C60 50 14 58 3 28z'),
  oval(colour, 45, 20, 8),
  ...eye('47 18', 3),
];
export const heron = [
  line(slate, 1.8, 'M25 38v22h4M30 38l3 10-1 12h4'),
  area(slate, 'M10 44q8-22 26-20 4 16-26 20z'),
  line(slate, 4, 'M34 28c12-6-4-12 4-20h3'),
  area(orange, 'M42 5.5L59 10l-17 1z'),
  ...eye('40 8', 2.5),
];
export const songbird = (colour: string, marks: Drawing = []) => [
  line(black, 1.5, 'M31 45v10h4M37 45l2 10h4'),
  area(black, 'M52 18l9 4-9 3z'),
  area(colour, 'M4 44l16-10q8-6 14-12c2-14 20-12 19 2 0 24-20 27-32 18L7 49z'),
  ...marks,
  ...eye('47 20', 3.5),
];
export const soaring = mirrored([
  area(brown, 'M32.5 17q-4 0-4 8Q16 16 1 20l5 3-4 2 5 2-3 3 6 1q8 7 18 6l-4 11q4 3 8.5 3z'),
]);
export const woodpecker = [
  area(brown, 'M47 0h17v64H47z'),
  area(red, 'M20 6l15 3-12 9z'),
  line(slate, 2.2, 'M35 16l12 1M38 38l9-2M38 43l9 1'),
  area(black, 'M26 22c-8 18 6 26 20 39l-6-19q2-12-5-21z'),
  oval(black, 30, 17, 7),
  line(white, 2, 'M34 20q-7 2-4 10'),
  ...eye('32 15', 3),
];
const HEAD = 'M14 44C10 8 48 6 47 32q0 8-4 14-14 6-29-2z';
const head = (colour: string, marks: Drawing = []) => [
  area(dull, 'M14 42Q10 54 2 64h46q1-10-5-20z'),
  area(slate, 'M45 25l16 7-16 5z'),
  colour === white ? outlined(area(colour, HEAD)) : area(colour, HEAD),
  ...marks,
  ...eye('37 27', 6),
];
const breast = (colour: string) =>
  songbird(dull, [outlined(area(colour, 'M53 27q-2 19-21 19 2-17 21-19z'))]);
const back = (colour: string) =>
  songbird(dull, [outlined(area(colour, 'M12 40q12-9 24-17 8 2 7 9-8 12-31 8z'))]);
const billed = (d: string, colour = orange) => [
  outlined(area(colour, d)),
  area(dull, 'M0 16c20-8 32 6 29 20q-2 10-8 14l1 14H0z'),
  ...eye('18 26', 6),
];

const billIn = (colour: string) => billed('M26 23q22 3 32 12-12 7-32 8z', colour);

type ColouredPart = (typeof COLOURED_PARTS)[number];

function inEachColour<Part extends ColouredPart>(part: Part, draw: (colour: string) => Drawing) {
  const pictures = QUESTIONS[part].answers.map((name) => [`${part}:${name}`, draw(COLOURS[name])]);
  return Object.fromEntries(pictures) as Record<Extract<Trait, `${Part}:${string}`>, Drawing>;
}

export const BIRD_PICTURES = {
  'birdShape:duck': [...duck(brown), line(water, 5, 'M4 48h56')],
  'birdShape:goose': [
    line(black, 2, 'M26 48v11h5M33 48l2 11h4'),
    area(brown, 'M4 34q20-6 38-4 12 22-16 21Q12 48 4 34z'),
    line(black, 5.5, 'M42 34q4-8 1-22 2-5 7-2'),
    area(black, 'M50 7l10 6H49z'),
    line(white, 2.5, 'M46 10l1 3'),
  ],
  'birdShape:diver': [
    line(slate, 2.2, 'M50 20l12 1'),
    area(slate, 'M2 42q18-10 40-5l6 8H6z'),
    line(slate, 6, 'M43 42q4-10-1-18 0-6 7-4'),
    ...eye('46 19.5', 2.5),
    line(water, 7, 'M4 46h56'),
  ],
  'birdShape:swan': [
    outlined(
      area(
        white,
        'M3 32q16 6 22 0 10 0 16 6 4-10 0-22c-2-14 14-14 13-2l-7 1q8 14 4 28Q42 56 14 50z',
      ),
    ),
    area(black, 'M52 9l10 7-10-1z'),
    line(water, 5, 'M4 52h56'),
  ],
  'birdShape:pelican': [
    outlined(area(white, 'M2 36q14-8 28-2-4-12-2-20c4-10 15-6 12 3l-3 5q8 12 5 24-18 10-34 2z')),
    area(orange, 'M38 11l25 22Q42 38 36 19z'),
    dots(black, 2.4, '35 13'),
    line(water, 5, 'M4 51h56'),
  ],
  'birdShape:heron': heron,
  'birdShape:shorebird': [
    line(orange, 1.8, 'M25 38l-3 18h4M31 38l5 9-1 9h4'),
    line(black, 1.8, 'M47 20l15 6'),
    area(brown, 'M5 27l30-4 11-2c0 24-28 24-41 6z'),
    oval(brown, 42, 19, 6.5),
    ...eye('44 18', 3),
    line(tan, 3, 'M6 59h52'),
  ],
  'birdShape:gull': [
    line(orange, 2, 'M30 44v12h4M36 44l2 12h4'),
    area(orange, 'M51 15l11 2v4l-11-1z'),
    outlined(area(white, 'M8 36l29-10c-2-20 18-18 15-4 4 26-24 28-44 14z')),
    area(grey, 'M10 34q22-12 32-5-4 16-32 5z'),
    area(black, 'M1 33l14-2v6z'),
    dots(black, 2.4, '47 16'),
  ],
  'birdShape:hawk': [
    line(slate, 3, 'M12 52h42'),
    line(orange, 2.5, 'M33 44v7h3M39 43v8h3'),
    area(orange, 'M44 10q11 1 8 11l-3-4h-5z'),
    area(brown, 'M14 61l6-19q0-15 10-23c0-16 18-14 17-7l-2 7q8 18-15 29l-7 14z'),
    line(tan, 1.2, 'M36 24q2 14-12 20'),
    ...eye('41 12', 3.5),
  ],
  'birdShape:owl': [
    line(slate, 3, 'M10 57h44'),
    ...mirrored([
      area(brown, 'M32.5 11h-9L15 4l1 16c-6 20 0 34 16.5 36z'),
      dots(tan, 15, '24 23'),
      dots(yellow, 9, '24 23'),
      dots(black, 5, '24 23'),
      line(tan, 1.3, 'M20 36q0 9 5 14'),
    ]),
    area(black, 'M29 28h6l-3 7z'),
  ],
  'birdShape:crow': [
    ...songbird(black),
    area(black, 'M50 16q9 1 13 7l-12 3zM2 45l20-10 2 8L5 53z'),
  ],
  'birdShape:woodpecker': woodpecker,
  'birdShape:chicken': [
    line(black, 2, 'M28 48v10h4M35 48l2 10h4'),
    area(tan, 'M20 38L2 32q0-16 16-19z'),
    area(brown, 'M39 28l3-14 4-6 2 4q5 1 5 6l-2 16z'),
    oval(brown, 33, 37, 19, 14),
    area(black, 'M52 15l6 3-6 2z'),
    line(tan, 1.4, 'M38 32q0 12-16 7'),
    ...eye('48 16', 3),
  ],
  'birdShape:kingfisher': [
    line(brown, 3, 'M8 52h44'),
    area(black, 'M42 19l21 5-21 4z'),
    area(slate, 'M10 60l8-20q0-8 4-12l-9-6 7-2-5-7 8 1-1-7q20 0 22 16-2 8-5 10 2 16-14 19z'),
    line(white, 3, 'M23 31q8 4 16 1'),
    ...eye('36 20', 3.5),
  ],
  'birdShape:swallow': mirrored([
    area(slate, 'M32.5 10q-4 1-4 9Q10 16 1 40q14-12 28-9l-1 10-5 19 9.5-13z'),
  ]),
  'birdShape:robin': [
    line(black, 1.5, 'M32 42l-2 16h4M37 42l3 16h4'),
    area(black, 'M50 10l10 2-10 3z'),
    area(slate, 'M2 54l18-18q8-14 18-20c0-12 15-12 14-1 2 22-12 31-28 27L6 58z'),
    ...eye('46 12', 3),
  ],
  'birdShape:round': [
    line(black, 1.4, 'M30 46v8h3M35 46l1 8h3'),
    area(black, 'M46 29l7 2-7 2z'),
    line(brown, 4, 'M22 34l-7-11'),
    oval(brown, 32, 37, 13, 11),
    oval(brown, 39, 30, 8),
    ...eye('42 29', 3),
  ],
  'birdShape:songbird': placed(songbird(brown, [oval(tan, 42, 36, 7)]), 6, 6, 0.8),
  'bill:flat': billed('M26 26q12 8 30 8 8 4 0 7H26z'),
  'bill:hooked': billed('M26 23c20-4 30 10 22 25q-1-9-7-9l-15 2z'),
  'bill:spear': billed('M26 26l37 8-37 6z'),
  'bill:thin': billed('M27 31l27 3-27 1.5z'),
  'bill:short': billed('M26 25l15 9-15 8z'),
  ...inEachColour('billColour', billIn),
  ...inEachColour('head', head),
  ...inEachColour('breast', breast),
  ...inEachColour('back', back),
  'birdMark:crest': head(dull, [area(blue, 'M42 20Q36 4 20 1l4 7L9 5l8 8-12 1 11 9q12-7 26-3z')]),
  'birdMark:mask': head(dull, [area(black, 'M46 23q-14-5-30 9 16 7 31 0z')]),
  'birdMark:facePatch': head(slate, [oval(white, 32, 38, 9, 6)]),
  'birdMark:neckRing': head(dull, [
    outlined(area(white, 'M14 42q15 7 30 2l3 8q-18 6-37-2z'), black),
  ]),
  'birdMark:wingPatch': songbird(dull, [
    area(slate, 'M16 39q14-16 26-10-2 16-26 10z'),
    oval(red, 34, 33, 6.5, 5),
  ]),
  'birdMark:longTail': [
    area(blue, 'M40 25L1 52l5 6 37-29z'),
    ...placed(songbird(dull), 25, 2, 0.62),
  ],
};
