import path from 'node:path';

import {
  act,
  configure,
  fireEvent,
  getMockContext,
  render,
  screen,
  waitFor,
  within,
} from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { Modal } from 'react-native';

export { act, screen, waitFor };

configure({ asyncUtilTimeout: 15_000 });

/** Mounts the whole app on the device that was last launched. */
export async function openApp(initialUrl = '/') {
  // Not by renderRouter, which fakes the timers that the device runs on.
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  const app = render(
    <ExpoRoot context={getMockContext(path.join(__dirname, '../../app'))} location={initialUrl} />,
  );
  await act(async () => {});
  return app;
}

export const pathname = () => store.getRouteInfo().pathname;

function onTop() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return modal ? within(modal) : screen;
}

/** A `findBy` would print the whole app at each miss. */
function find<Found>(what: unknown, query: () => Found[]): Promise<Found> {
  return waitFor(
    () => {
      const found = query().at(-1);
      if (!found) throw new Error(`The screen does not show ${what}.`);
      return found;
    },
    { onTimeout: (error) => error },
  );
}

export const see = (text: string | RegExp) => find(text, () => screen.queryAllByText(text));
export const seeLabel = (label: string) => find(label, () => screen.queryAllByLabelText(label));

export async function press(name: string | RegExp, role = 'button') {
  const control = await find(name, () => onTop().queryAllByRole(role, { name }));
  await act(async () => void fireEvent.press(control));
}

export async function type(label: string, text: string) {
  const input = await find(label, () =>
    onTop()
      .queryAllByLabelText(label)
      .filter(({ props }) => props.onChangeText),
  );
  await act(async () => void fireEvent.changeText(input, text));
}

/** No native layout runs here, so the map is given its size. */
export async function layOutMap() {
  const map = await find('a map', () => screen.queryAllByTestId('map'));
  await act(async () =>
    fireEvent(map, 'layout', { nativeEvent: { layout: { width: 360, height: 288 } } }),
  );
}
