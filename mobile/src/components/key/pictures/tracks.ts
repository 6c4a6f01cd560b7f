import { COLOURS, area, line, mirrored, outlined, oval, placed, ring } from './drawing';
import { LOOK_PICTURES } from './looks';

const { blue, grey, orange, red, silver, slate } = COLOURS;

const PAD = 'M32 33c8 0 19 17 11 22q-11-3-22 0c-8-5 3-22 11-22z';
const paw = [
  area(slate, PAD),
  ...mirrored([oval(slate, 25, 21, 5.5, 8), oval(slate, 13, 33, 5, 7.5)]),
];
const toes = mirrored([area(slate, 'M32.5 59q-6 0-6-8Q10 36 7 19q12 8 22 25-4-22 3.5-37z')]);

export const TRACK_PICTURES = {
  'group:track': [...placed(paw, 1, 25, 0.58, 20), ...placed(paw, 27, 1, 0.58, 20)],
  'toes:hoof': mirrored([area(slate, 'M27 7C14 20 8 54 21 56q9 0 9-9-2-20-3-40z')]),
  'toes:four': paw,
  'toes:five': [
    area(slate, PAD),
    oval(slate, 32, 17, 4.5, 7),
    ...mirrored([oval(slate, 20, 22, 4.5, 7), oval(slate, 10, 34, 4.5, 6.5)]),
  ],
  'claws:yes': [...paw, ...mirrored([area(red, 'M22 12l2-11 4 11zM9 25L8 13l7 11z')])],
  'claws:no': paw,
  'webbing:yes': [area(orange, 'M32 55L9 21q15 3 23-11 8 14 23 11z'), ...toes],
  'webbing:no': toes,
  'trackLength:coin': [
    outlined(oval(silver, 32, 32, 17)),
    outlined(oval(silver, 32, 32, 13.5), grey),
    area(grey, 'M25 41l3-6c-6-12 9-16 9-7l2 3-2 1v4l-3 1 2 4z'),
  ],
  'trackLength:finger': LOOK_PICTURES['size:finger'],
  'trackLength:palm': [
    ...LOOK_PICTURES['size:hand'],
    line(blue, 2, 'M57 32v20M54 32h6M54 52h6'),
    ring(33, 42, 9),
  ],
  'trackLength:hand': [...LOOK_PICTURES['size:hand'], line(blue, 2, 'M59 4v48M56 4h6M56 52h6')],
  'trackLength:shoe': LOOK_PICTURES['size:shoe'],
};
