import { frog } from './amphibians';
import { duck, heron, soaring, songbird } from './birds';
import { COLOURS, area, dots, eye, line, oval, placed, waves } from './drawing';
import { dog, weasel } from './mammals';
import { turtle } from './reptiles';

const { black, blue, brown, green, grey, olive, red, slate, tan, water, white, yellow } = COLOURS;

const pine = [
  line(brown, 5, 'M32 46v14'),
  area(green, 'M32 4l13 20h-6l11 14h-7l10 12H11l10-12h-7l11-14h-6z'),
];
const soil = area(tan, 'M0 56h64v8H0z');

export const SCENE_PICTURES = {
  'place:stream': [
    area(olive, 'M0 14h64v50H0z'),
    area(water, 'M34 14C6 28 36 36 2 64h46c18-26-18-34-4-50z'),
    line(white, 1.8, 'M30 26q-2 5 2 9M38 42q1 7-4 13M26 46q-2 7-8 12'),
    oval(grey, 50, 46, 6, 4),
    oval(grey, 17, 36, 5, 3.5),
  ],
  'place:pond': [
    area(olive, 'M0 20h64v44H0z'),
    oval(water, 32, 41, 28, 15),
    area(green, 'M42 43l8-2c-4-7-18-2-15 3s15 4 15 0z'),
    line(white, 1.6, 'M14 38h12M18 45h9'),
    oval(yellow, 52, 10, 5),
  ],
  'place:shore': [
    waves(34),
    area(tan, 'M0 20q24 2 30 18t18 26H0z'),
    oval(grey, 12, 34, 7, 5),
    oval(slate, 24, 49, 6, 4),
    oval(grey, 9, 53, 4, 3),
    line(white, 2, 'M36 42q4 12 14 18'),
  ],
  'place:reeds': [
    waves(52),
    line(
      green,
      2.2,
      'M18 58V8M33 58V3M47 58V12M18 56Q14 36 6 30M33 56q2-18 8-26M47 56q4-18 12-22M33 56q-2-16-8-22',
    ),
    line(brown, 6, 'M18 15v11M33 10v11M47 19v11'),
  ],
  'place:trees': [soil, ...placed(pine, 22, 15, 0.72), ...placed(pine, -9, 0)],
  'place:ground': [
    area(tan, 'M0 40q32-8 64 0v24H0z'),
    line(green, 2.2, 'M14 42L8 28m6 14V24m0 18l6-13M50 42l-5-13m5 13l1-17m-1 17l7-12'),
    oval(grey, 32, 50, 8, 5),
    dots(brown, 2.5, '12 54,50 55,56 50'),
  ],
  'place:sky': [
    area(water, 'M0 0h64v64H0z'),
    oval(yellow, 49, 14, 8),
    dots(white, 15, '15 47,25 42,35 47,25 47'),
    line(black, 2, 'M10 20q6-5 10 2 4-7 10-2M40 33q5-4 8 2 3-6 8-2'),
  ],
  'doing:swimming': [
    ...placed(duck(brown), 6, 2, 0.9),
    waves(41),
    line(white, 2, 'M6 48h16M14 55h22'),
  ],
  'doing:diving': [
    waves(20),
    ...placed(duck(brown), 8, 9, 0.75, 105),
    dots(white, 3.5, '14 34,10 43,17 48'),
    line(blue, 2.5, 'M55 28v22l-4-5m4 5l4-5'),
  ],
  'doing:wading': [waves(50), ...heron, line(white, 1.5, 'M16 56q14 5 26 0')],
  'doing:flying': [
    ...placed(soaring, 2, 0, 0.92, 25),
    line(water, 2, 'M14 48l-4 9M23 53l-3 7M34 53l-3 7'),
  ],
  'doing:perching': [
    line(brown, 4, 'M0 54l62-3M46 52l10-9'),
    oval(green, 57, 40, 5, 3.5),
    ...placed(songbird(slate), 0, 1, 0.9),
  ],
  'doing:climbing': [
    area(tan, 'M36 0h22v64H36z'),
    ...placed([line(brown, 7, 'M14 32Q2 32-4 24'), ...weasel(brown)], -1, -1, 0.9, -90),
    line(blue, 2.5, 'M50 42V18l-4 5m4-5l4 5'),
  ],
  'doing:walking': [soil, ...placed(dog(brown), 8, 8, 0.86), dots(brown, 3, '5 60,14 60,23 60')],
  'doing:hopping': [
    soil,
    line(blue, 2, 'M3 54q6-22 13 0 2-14 10-20'),
    ...placed([line(green, 5, 'M16 48L2 54l-6 10'), ...frog(green)], 24, 0, 0.62),
  ],
  'doing:slithering': [
    line(tan, 2, 'M4 46q7-8 14 0t14 0 14 0M12 54q7-8 14 0t14 0'),
    line(olive, 6, 'M5 32q7-16 14-2t14 0 14-2l5-2'),
    oval(olive, 54, 25, 6, 4.5),
    line(red, 1.2, 'M60 25h3'),
    ...eye('55 24', 3),
  ],
  'doing:resting': [
    oval(grey, 30, 60, 29, 11),
    ...placed(turtle, 4, 12, 0.78),
    line(blue, 2, 'M38 14h7l-7 8h7M50 4h9l-9 10h9'),
  ],
};
