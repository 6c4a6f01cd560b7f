import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import type { OpenFile } from '~/db/ports';
import { logAs } from '~/lib/errors/errorLog';
import { discardCopy } from '~/lib/platform/cache';

/** A finished recording, in a temporary file. */
export interface Take extends OpenFile {
  extension: 'm4a' | 'webm';
}

/** Ends the recording and frees the microphone. Call it once. */
export type StopRecording = () => Promise<Take>;

/** Asks for the microphone, and records AAC. */
export async function startRecording(mostSeconds: number): Promise<StopRecording | 'denied'> {
  if (!(await requestRecordingPermissionsAsync()).granted) return 'denied';

  const { ios, android, web: _web, ...common } = RecordingPresets.HIGH_QUALITY;
  // The native class takes its own platform's options laid over the common ones.
  const options = { ...common, numberOfChannels: 1, ...(Platform.OS === 'ios' ? ios : android) };
  const recorder = new AudioModule.AudioRecorder(options);

  async function freeMicrophone() {
    recorder.release();
    await setAudioModeAsync({ playsInSilentMode: true }).catch(logAs('audio.record'));
  }

  try {
    await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: true });
    await recorder.prepareToRecordAsync();
    // The system ends it in time even if the app's own timer is late.
    recorder.record({ forDuration: mostSeconds });
  } catch (error) {
    await freeMicrophone();
    throw error;
  }

  return async () => {
    try {
      await recorder.stop();
      const { uri } = recorder;
      if (!uri) throw new Error('The recorder gave no file.');
      return { uri, extension: 'm4a', release: () => discardCopy(uri) };
    } finally {
      await freeMicrophone();
    }
  };
}
