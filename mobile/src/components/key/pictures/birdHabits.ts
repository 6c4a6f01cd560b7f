import { duck, heron, soaring, songbird, woodpecker } from './birds';
import { COLOURS, area, dots, line, oval, placed, waves } from './drawing';

const { blue, brown, green, grey, orange, red, slate, tan, water, white } = COLOURS;

const ground = area(tan, 'M0 56h64v8H0z');
const motion = (d: string) => line(blue, 2, d);
const smallBird = (x: number, y: number, degrees = 0) =>
  placed(songbird(brown), x, y, 0.65, degrees);

export const BIRD_HABIT_PICTURES = {
  'habit:tipping': [
    waves(36),
    area(brown, 'M20 38Q18 20 30 6q2 10 12 18 4 6 3 14z'),
    line(orange, 3, 'M42 30l9-5 3 3'),
    line(white, 1.8, 'M10 42q22 8 44 0'),
  ],
  'habit:under': [
    waves(12),
    ...placed(duck(brown), 6, 12, 0.8, 40),
    dots(white, 3.5, '12 24,8 32,16 19'),
  ],
  'habit:bobbing': [
    waves(54),
    oval(grey, 26, 55, 18, 9),
    ...smallBird(5, 11),
    motion('M55 12v30m-5-25l5-6 5 6m-10 20l5 6 5-6'),
  ],
  'habit:waiting': [waves(54), ...heron],
  'habit:running': [ground, ...smallBird(20, 20, 12), motion('M4 36h14M8 44h12M4 52h20')],
  'habit:grazing': [
    area(green, 'M0 54h64v10H0z'),
    line(slate, 2, 'M20 40v15M27 40v15'),
    area(brown, 'M2 26q18-6 36-2 6 20-16 19Q8 40 2 26z'),
    line(slate, 5, 'M37 28q14-6 15 19'),
    line(green, 2, 'M46 55l-2-7m14 7l2-8M8 55l-1-6'),
  ],
  'habit:circling': [
    motion('M56 22A26 26 0 1 0 58 36m-9-15l8 2 2-8'),
    ...placed(soaring, 11, 12, 0.65),
  ],
  'habit:hovering': [
    waves(56),
    ...placed(soaring, 10, -4, 0.7),
    motion('M6 4q-4 6 0 12M58 4q4 6 0 12'),
    dots(slate, 2.5, '32 35,32 42,32 49'),
  ],
  'habit:skimming': [
    area(water, 'M0 52h64v12H0z'),
    ...placed(soaring, 20, 12, 0.65, 90),
    motion('M2 20q6 18 22 16M2 34q4 9 16 9'),
  ],
  'habit:pecking': [...woodpecker, motion('M44 10l-4-5M44 23l-3 5')],
  'habit:flitting': [
    line(brown, 2.5, 'M0 56l26-6M64 36l-28 2'),
    dots(green, 7, '6 50,18 57,58 42'),
    ...smallBird(24, 1),
    motion('M10 44Q8 26 22 24'),
  ],
  'habit:hiding': [...smallBird(12, 8), dots(green, 22, '12 50,18 34,32 48,52 50,44 44')],
  'habit:singing': [
    line(green, 2.5, 'M22 64V46'),
    ...smallBird(0, 12, -20),
    line(slate, 1.8, 'M50 22V6l10-2v15'),
    dots(slate, 6, '48 22,58 19'),
  ],
  'habit:berries': [
    line(brown, 2.5, 'M4 50h40q10-10 12-40'),
    ...smallBird(4, 14),
    dots(red, 7, '49 28,58 30,54 37,60 21,50 17'),
  ],
};
