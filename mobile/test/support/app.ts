import path from 'node:path';

import {
  act,
  configure,
  fireEvent,
  renderRouter,
  screen,
  waitFor,
} from 'expo-router/testing-library';

export { act, screen, waitFor };

configure({ asyncUtilTimeout: 15_000 });

/** Mounts the whole app on the device that was last launched. */
export async function openApp(initialUrl = '/') {
  const app = renderRouter(path.join(__dirname, '../../app'), { initialUrl });
  // The router's helper fakes the timers, which would stop the device's.
  jest.useRealTimers();
  await act(async () => {});
  return app;
}

/** The last match, as sheets come last. A `findBy` would print the whole app at each miss. */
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
  const control = await find(name, () => screen.queryAllByRole(role, { name }));
  await act(async () => void fireEvent.press(control));
}

export async function type(label: string, text: string) {
  const input = await find(label, () =>
    screen.queryAllByLabelText(label).filter(({ props }) => props.onChangeText),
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
