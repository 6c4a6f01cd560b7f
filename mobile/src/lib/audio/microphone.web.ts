import type * as Native from './microphone';

/** A browser's filters for calls would take a frog, a bird or a soft consonant for noise. */
const UNFILTERED = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
  channelCount: 1,
};

/** As on a phone. A browser's own choice may be meant for calls too. */
const BITS_PER_SECOND = 128_000;

async function openMicrophone(): Promise<MediaStream | 'denied'> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: UNFILTERED });
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return 'denied';
    throw error;
  }
}

export const startRecording: typeof Native.startRecording = async () => {
  const stream = await openMicrophone();
  if (stream === 'denied') return stream;
  const freeMicrophone = () => stream.getTracks().forEach((track) => track.stop());

  try {
    const recorder = new MediaRecorder(stream, { audioBitsPerSecond: BITS_PER_SECOND });
    // It comes once, as the recorder stops, which it also does when the microphone is unplugged.
    const recorded = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data);
    });
    recorder.start();
    return async () => {
      recorder.stop();
      freeMicrophone();
      const sound = await recorded;
      if (sound.size === 0) throw new Error('The recorder gave no sound.');
      const uri = URL.createObjectURL(sound);
      const extension = sound.type.includes('mp4') ? 'm4a' : 'webm';
      return { uri, extension, release: () => URL.revokeObjectURL(uri) };
    };
  } catch (error) {
    freeMicrophone();
    throw error;
  }
};
