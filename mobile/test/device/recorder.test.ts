import { File } from 'expo-file-system';
import { AppState } from 'react-native';

import '~/i18n';
import { createRecorder } from '~/lib/audio/recorder';

import { microphone } from '../doubles/audio';

let kept: { uri: string; text: string }[];
const keep = async ({ uri }) => kept.push({ uri, text: await new File(uri).text() });

beforeEach(() => {
  kept = [];
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('a take ends itself within its longest length, is kept once, and leaves nothing behind', async () => {
  const recorder = createRecorder(10);
  expect(microphone.timesAsked).toBe(0);
  await Promise.all([recorder.start(keep), recorder.start(keep)]);
  await jest.advanceTimersByTimeAsync(9000);
  expect(microphone).toMatchObject({ timesAsked: 1, isOn: true, forDuration: 9.5 });
  expect(recorder.store.getState()).toMatchObject({ phase: 'recording', seconds: 9 });

  await jest.advanceTimersByTimeAsync(600);
  expect(kept).toEqual([{ uri: expect.any(String), text: expect.stringMatching(/aac|mpeg4/) }]);
  expect(microphone).toMatchObject({ isOn: false, modeAllowsRecording: false });
  expect(new File(kept[0].uri).exists).toBe(false);
  expect(await recorder.finish()).toBe(true);
  expect(kept).toHaveLength(1);
});

test('leaving the app ends a take and keeps it', async () => {
  const listening = jest.spyOn(AppState, 'addEventListener');
  await createRecorder(30).start(keep);
  await jest.advanceTimersByTimeAsync(2000);
  listening.mock.lastCall![1]('background');
  await jest.advanceTimersByTimeAsync(0);
  expect([microphone.isOn, kept.length]).toEqual([false, 1]);
});

test('a refusal, a take that is too short and one that cannot be stored each say so', async () => {
  const { store, start, finish } = createRecorder(30);
  microphone.isAllowed = false;
  await start(keep);
  expect(store.getState()).toMatchObject({ phase: 'idle', isDenied: true });

  microphone.isAllowed = true;
  await start(keep);
  expect(await finish()).toBe(false);
  expect(store.getState()).toMatchObject({
    isDenied: false,
    problem: expect.stringMatching(/short/),
  });

  await start(() => Promise.reject(new Error('The disk failed.')));
  await jest.advanceTimersByTimeAsync(2000);
  expect(await finish()).toBe(false);
  expect(store.getState().problem).toMatch(/Nothing could be recorded/);
  expect([microphone.isOn, kept]).toEqual([false, []]);
});

test('the microphone does not stay on for a screen that went while the system was asking', async () => {
  const { start, finish } = createRecorder(30);
  await Promise.all([start(keep), finish()]);
  expect([microphone.isOn, kept]).toEqual([false, []]);
});
