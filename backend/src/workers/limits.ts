export const WORKER_LIMITS = {
  /** For jobs, and as many again for other requests. */
  processes: 2,
  /** Of one process, with what its native libraries hold. */
  memoryMb: 1500,
  /** The app stops waiting at 30 minutes. */
  minutes: 25,
};
