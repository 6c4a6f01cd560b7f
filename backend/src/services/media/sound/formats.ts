/** The extension that a recording is kept under, by the type that its bytes show. */
export const RECORDING_EXTENSIONS = {
  mp3: 'mp3',
  wav: 'wav',
  m4a: 'm4a',
  mp4: 'm4a',
  // Android's recorders write this into files that they name .m4a.
  '3gp': 'm4a',
  aac: 'aac',
  flac: 'flac',
  ogg: 'ogg',
  oga: 'ogg',
  opus: 'opus',
  webm: 'webm',
  aif: 'aif',
  amr: 'amr',
} as const;

export type RecordingExtension = (typeof RECORDING_EXTENSIONS)[keyof typeof RECORDING_EXTENSIONS];

export const recordingExtensionOf = (type: string): RecordingExtension | undefined =>
  RECORDING_EXTENSIONS[type as keyof typeof RECORDING_EXTENSIONS];
