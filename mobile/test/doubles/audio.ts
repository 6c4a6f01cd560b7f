// expo-audio. As in the real one, a status has no field for an error.
import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

import { File, Paths } from './fileSystem';

class Player {
  isLoaded = true;
  playing = false;
  private listener = (_status: object) => {};

  constructor(readonly uri: string) {}

  addListener(_event: string, listener: (status: object) => void) {
    this.listener = listener;
    // An event that was already on its way still arrives.
    return { remove() {} };
  }

  play = () => void (this.playing = true);
  pause = () => void (this.playing = false);
  remove() {}
  release() {}
  finish = () => this.listener({ didJustFinish: true, currentTime: 1, duration: 1 });
}

export const players: Player[] = [];

export const microphone = {
  isAllowed: true,
  timesAsked: 0,
  isOn: false,
  modeAllowsRecording: false,
  /** The length after which the system would end the take. */
  forDuration: 0,

  reset() {
    Object.assign(this, { isAllowed: true, timesAsked: 0, isOn: false, forDuration: 0 });
  },
};

// A mode replaces the last one whole.
export const setAudioModeAsync = jest.fn(async ({ allowsRecording = false }) => {
  microphone.modeAllowsRecording = allowsRecording;
});

export async function requestRecordingPermissionsAsync() {
  microphone.timesAsked++;
  return { granted: microphone.isAllowed };
}

export const { RecordingPresets } = jest.requireActual('expo-audio/build/RecordingConstants');

class AudioRecorder {
  uri = '';

  constructor(private readonly options) {}

  async prepareToRecordAsync() {
    const folder = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
    const name = `recording-${randomUUID()}${this.options.extension}`;
    this.uri = new File(Paths.cache, `${folder}/${name}`).uri;
  }

  record({ forDuration }) {
    if (Platform.OS === 'ios' && !microphone.modeAllowsRecording) throw new Error('Disabled');
    Object.assign(microphone, { isOn: Boolean(this.uri), forDuration });
  }

  async stop() {
    const file = new File(this.uri);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    if (microphone.isOn) file.write(`sound as ${this.options.outputFormat}`);
    microphone.isOn = false;
  }

  release = () => void (microphone.isOn = false);
}

export const AudioModule = { AudioRecorder };

export function createAudioPlayer({ uri }) {
  players.push(new Player(uri));
  return players.at(-1);
}
