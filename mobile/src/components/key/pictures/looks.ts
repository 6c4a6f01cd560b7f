import { COLOURS, area, dots, line, outlined, oval, placed, type Drawing } from './drawing';

const {
  black,
  blue,
  brown,
  green,
  grey,
  orange,
  pink,
  red,
  rust,
  silver,
  skin,
  slate,
  tan,
  white,
  yellow,
} = COLOURS;

const blot = (colour: string) => [
  outlined(area(colour, 'M32 8c10-4 24 4 22 16 8 12-2 30-16 30C24 62 6 50 10 36 2 22 16 6 32 8z')),
];
const coat = (marks: Drawing) => [outlined(oval(tan, 32, 32, 28, 20), brown), ...marks];

// Patterns lie on a creature with a head and a tail, to tell "along" from "across".
const creature = (marks: Drawing) => [
  line(brown, 2.5, 'M10 32q-5 0-8 6M20 44l-2 9M40 44l2 9'),
  outlined(oval(tan, 55, 28, 8, 7), brown),
  dots(black, 2.4, '58 26'),
  ...placed(coat(marks), 3, 6, 0.82),
];

export const LOOK_PICTURES = {
  'size:finger': [
    outlined(
      area(skin, 'M22 60V44q-8-6-4-12l8 4V10c0-7 9-7 9 0v20q4-3 6 1 5-2 6 2 5-1 5 4 0 12-5 23z'),
      brown,
    ),
    oval(pink, 30.5, 11, 2.4, 3.2),
    line(blue, 2, 'M12 5v24M9 5h6M9 29h6'),
  ],
  'size:hand': [
    line(skin, 6.5, 'M24 34L20 12M31 32V7M38 33l3-23M43 37l7-18M23 46L11 34'),
    area(skin, 'M21 31h25q2 14-4 21v8H26v-8q-7-6-5-21z'),
  ],
  'size:shoe': [
    area(red, 'M6 20q9 6 17-2l12 11q24 3 24 14H5z'),
    outlined(area(white, 'M4 42h56v6H4z')),
    line(white, 2, 'M26 24l-4 4m9 0l-4 4m10-1l-4 4'),
  ],
  'size:arm': [
    line(skin, 9, 'M12 20l13 22 22-8'),
    line(skin, 3, 'M48 32l3-8M49 32l11-5M50 34l11-2M50 36l10 1'),
    area(blue, 'M0 12q10-8 18 4l5 10-13 8L0 22z'),
  ],
  'size:desk': [
    line(slate, 3, 'M11 28v27M53 28v27M11 45h42'),
    area(tan, 'M10 25h44v9H10z'),
    line(brown, 5, 'M6 24h52'),
    area(blue, 'M16 17h18v4H16z'),
    oval(red, 45, 17, 4),
  ],
  'size:grownUp': [
    oval(skin, 32, 8, 5),
    line(slate, 5, 'M29 36l-1 24M35 36l1 24'),
    line(skin, 3, 'M25 18l-4 18M39 18l4 18'),
    area(blue, 'M24 15h16l2 8h-4v14H26V23h-4z'),
  ],
  'size:horse': [
    line(black, 4, 'M11 27q-7 2-7 19M46 8q-8 5-11 16'),
    line(brown, 4, 'M15 36l-3 11 1 12M20 38l-1 9 2 12M37 38v21M41 36l4 11-1 12'),
    area(brown, 'M9 31q1-9 13-6h13q4-12 12-16l1-6 3 6 11 13q-2 6-7 2l-6-4-4 16q-6 8-30 4z'),
    dots(white, 2, '52 14'),
  ],
  'colour:brown': blot(brown),
  'colour:tan': blot(tan),
  'colour:rust': blot(rust),
  'colour:grey': blot(grey),
  'colour:black': blot(black),
  'colour:white': blot(white),
  'colour:silver': [...blot(silver), line(white, 4, 'M18 36l18-18M27 42l17-17')],
  'colour:green': blot(green),
  'colour:blue': blot(blue),
  'colour:yellow': blot(yellow),
  'colour:orange': blot(orange),
  'colour:red': blot(red),
  'colour:pink': blot(pink),
  'pattern:plain': creature([]),
  'pattern:spots': creature([
    dots(black, 7, '13 31,23 21,26 33,21 42,37 20,39 32,35 44,50 26,49 39'),
  ]),
  'pattern:stripes': creature([line(black, 4.5, 'M14 22q18-4 36 0M7 32h50M14 42q18 4 36 0')]),
  'pattern:bands': creature([line(black, 5.5, 'M14 20v24M26 15v34M38 15v34M50 20v24')]),
  'pattern:mottled': creature([
    line(
      brown,
      3.5,
      'M10 30l4-4 2 3M22 18l4 3 4-3M22 29l3 5 5-2M14 38l5 1v4M28 43l5 3 2-4M37 19l5 4M36 29l4 4-1 4M47 23l2 6 5 1M44 43l5-5',
    ),
    dots(black, 2.2, '20 24,31 26,19 34,25 40,34 37,44 30,53 35,40 47,35 16'),
  ]),
  'pattern:patches': creature([
    area(
      black,
      'M32 12C12 12 2 26 5 37q12 4 15-6 16-2 12-19zM60 32q-2 18-26 20-4-14 8-16 4-12 18-4z',
    ),
    oval(white, 42, 22, 8, 6),
    oval(white, 23, 42, 7, 6),
  ]),
};
