import type { ColorName } from '~/theme/theme';

/** Emerald is in progress or done, amber needs attention, red destroys or failed. */
export type Tone = 'neutral' | 'accent' | 'good' | 'warn' | 'bad';

export const TONES = {
  neutral: { fill: 'bg-sunken', ink: 'body' },
  accent: { fill: 'bg-accent-soft', ink: 'accent-ink' },
  good: { fill: 'bg-good-soft', ink: 'good-ink' },
  warn: { fill: 'bg-warn-soft', ink: 'warn-ink' },
  bad: { fill: 'bg-bad-soft', ink: 'bad-ink' },
} as const satisfies Record<Tone, { fill: string; ink: ColorName }>;
