import { overlaps, pictureIn, placeLabels, spotOn } from '~/lib/photos/markLayout';

const FRAME = { width: 360, height: 180 };

test('a mark keeps its place on a picture that is narrower than its frame', () => {
  expect(spotOn(pictureIn(FRAME, 4 / 3), { x: 0, y: 1 })).toEqual({ x: 60, y: 180 });
});

test.each([
  ['a corner', 0.02, 0.02],
  ['the middle', 0.45, 0.45],
  ['an edge', 0.9, 0.4],
])('labels of marks crowded at %s stay in the frame and off each other', (_where, x, y) => {
  const picture = pictureIn(FRAME, 4 / 3);
  const labels = [0, 0.03, 0.06, 0.09].map((step) => ({
    spot: spotOn(picture, { x: x + step, y: y + step }),
    size: { width: 130, height: 20 },
  }));
  const boxes = placeLabels(labels, FRAME, picture);
  for (const box of boxes) {
    expect(Math.abs(box.x - 180) + 65).toBeLessThanOrEqual(180);
    expect(Math.abs(box.y - 90) + 10).toBeLessThanOrEqual(90);
    expect(boxes.filter((other) => overlaps(box, other))).toEqual([box]);
  }
});
