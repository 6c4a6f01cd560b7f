const MEGABYTE = 1_000_000;

/** Every stated limit, shared by the forms, the server and the messages that name them. */
export const LIMITS = {
  countMin: 1,
  countMax: 999,
  tallyMax: 9999,
  noteLength: 500,
  guessLength: 80,
  waterMinC: -2,
  waterMaxC: 45,
  photosPerSighting: 3,
  photoPixels: 1600,
  photoBytes: MEGABYTE,
  /** A report's sound. The bytes allow for a WAV in stereo. */
  soundSeconds: 30,
  soundBytes: 6 * MEGABYTE,
  recordingSeconds: 20 * 60,
  uploadBytes: 25 * MEGABYTE,
  reasonMin: 5,
  reasonLength: 500,
  displayNameLength: 40,
  classNameLength: 60,
  joinCodeLength: 6,
  /** Of sign-in cards. A class takes no more card holders once it has this many students. */
  namesAtOnce: 60,
  studentsPerClass: 200,
  journalTitleLength: 80,
  journalBodyLength: 5000,
  nameLength: 120,
  aliases: 30,
  shortTextLength: 1000,
  longTextLength: 10_000,
  editsPerRecord: 2000,
  rangeVertices: 50_000,
  areaVertices: 5000,
  layerVertices: 100_000,
  /** A GPS fix worse than this gets a warning. */
  accuracyWarningM: 100,
  /** School tablets' clocks drift, and "now" on a fast one is still now. */
  clockSkewMinutes: 15,
  quizChoices: 4,
} as const;

export const MITIGATION_ACRES = 4456;
