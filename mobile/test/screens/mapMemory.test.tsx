import { layOutMap, openApp, screen, see } from '../support/app';
import { createWorld } from '../support/world';

// react-native-svg's GroupView.java, which its texts extend, draws any opacity but 1 through a
// bitmap as large as the canvas.
const DRAWN_AS_GROUPS = /^RNSVG(Group|Text|TSpan|TextPath)$/;

test('no group or text of a map has an opacity of its own', async () => {
  const world = createWorld();
  world.addArea();
  await world.phoneOf(world.student);
  await openApp('/areas');
  await see('Total: 1,200 acres');
  await layOutMap();

  const groups = screen.UNSAFE_root.findAll(({ type }) => DRAWN_AS_GROUPS.test(String(type)));
  expect(groups.map(({ type }) => type)).toContain('RNSVGText');
  expect(groups.map(({ props }) => props.opacity ?? 1)).toEqual(groups.map(() => 1));
});
