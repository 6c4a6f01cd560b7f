export type PlatformGap = 'secureOrigin' | 'cachedApp' | 'persistentStorage';

/** What the platform still lacks for a day with no signal. An installed app lacks nothing. */
export function usePlatformGaps(): { gaps: PlatformGap[]; mend?: () => Promise<void> } {
  return { gaps: [] };
}
