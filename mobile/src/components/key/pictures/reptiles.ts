import { COLOURS, area, dots, eye, line, outlined, oval, ring, type Drawing } from './drawing';

const { black, blue, brown, dull, olive, orange, red, rust, slate, tan, white, yellow } = COLOURS;

const WINDING = 'M20 54C32 56 54 56 52 44S12 40 12 26S32 14 46 15';

export const snake = (colour: string, marks: Drawing = []) => [
  line(colour, 9, WINDING),
  area(colour, 'M20 49.5Q10 49 2 44q4 13 18 14.5z'),
  line(red, 1.2, 'M56 16h4l3-2m-3 2l3 2'),
  oval(colour, 49, 15, 8, 6),
  ...marks,
  ...eye('52 13', 3.5),
];
const lizard = (colour: string, tail = colour) => [
  line(tail, 4, 'M25 40Q4 46 10 55q6 6 22 3'),
  line(
    colour,
    3,
    'M41 25l-8-7 1-7m0 3l-4-3M41 25l7 8 7-1m-3 0l3 4M28 37l-9-6-5 2m2-1l-3-3M28 37l8 7-1 6m0-2l4 3',
  ),
  line(colour, 9, 'M27 38l14-13'),
  area(colour, 'M39 22q3-12 18-13 0 14-13 18z'),
  ...eye('50 15', 3.5),
];
export const turtle = [
  line(olive, 6, 'M18 40l-3 8M40 40l3 8M44 38l9-6'),
  oval(olive, 55, 31, 7, 5),
  area(olive, 'M10 36l-9 6 11-1z'),
  area(brown, 'M7 41C8 9 48 9 49 41z'),
  line(tan, 1.4, 'M8 37h40M22 24h12l4 7-4 6H22l-4-6zM22 24l-2-4m14 4l2-4M18 31h-7m27 0h7'),
  ...eye('57 30', 3),
];
const SIDE = 'M0 44C16 44 18 26 40 26';
const flank = (marks: Drawing) => [
  line(dull, 18, SIDE),
  oval(dull, 48, 26, 14, 10),
  ...marks,
  ...eye('53 23', 5),
];

export const REPTILE_PICTURES = {
  'reptileShape:snake': snake(olive),
  'reptileShape:lizard': lizard(brown),
  'reptileShape:turtle': turtle,
  'reptileMark:rattle': [
    line(dull, 13, 'M0 54q32 6 32-14'),
    ...[36, 29, 22, 15, 9].map((y, index) => outlined(oval(orange, 32, y, 9 - index, 4), brown)),
    line(black, 2, 'M18 10q-5 8 0 16M46 10q5 8 0 16M11 8q-6 10 0 20M53 8q6 10 0 20'),
  ],
  'reptileMark:wideHead': [
    line(dull, 10, 'M32 38q0 14-10 26'),
    line(red, 1.5, 'M32 12V6l-3-4m3 4l3-4'),
    area(rust, 'M26 12q6-4 12 0l12 22q2 9-18 9T14 34z'),
    ...eye('25 23,39 23', 5),
  ],
  'reptileMark:blotches': snake(tan, [
    dots(brown, 7, '18 54,29 55,40 54,50 49,43 38,31 36,19 33,13 23,23 16,35 14'),
  ]),
  'reptileMark:backStripe': snake(slate, [line(yellow, 3, WINDING)]),
  'reptileMark:redSides': flank([line(red, 4, 'M4 41v8M12 37l2 8M20 31l3 8M28 26l2 8M37 24v8')]),
  'reptileMark:yellowBelly': flank([
    outlined(area(yellow, 'M0 46c19 0 20-18 40-18h21q-4 8-21 8C24 35 22 54 0 54z'), brown),
  ]),
  'reptileMark:bluntTail': [
    line(dull, 14, 'M0 14C36 8 4 46 36 44'),
    line(brown, 14, 'M36 44h10'),
    ring(45, 44, 15),
  ],
  'reptileMark:blueTail': [line(blue, 6, 'M25 40Q4 46 10 55q6 6 22 3'), ...lizard(dull, blue)],
  'reptileMark:shiny': snake(slate, [
    line(white, 2, 'M12 24q2-7 12-9M28 34l12 2M24 53h12'),
    outlined(
      area(yellow, 'M53 22l2 7 7 2-7 2-2 7-2-7-7-2 7-2zM9 2l2 5 5 2-5 2-2 5-2-5-5-2 5-2z'),
      orange,
    ),
  ]),
};
