import { renderHook } from '@testing-library/react-native';

import { useMapPalette } from '~/components/map/palette';
import { useLooks } from '~/components/map/range/paints';
import { useMarkColours } from '~/components/map/records/useMarkColours';

let mockDark = false;
jest.mock('~/theme/theme', () => ({ useTheme: () => ({ dark: mockDark }) }));

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair: [string, string]) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(['light', 'dark'])('marks stand out 3:1 from every ground, in the %s theme', (theme) => {
  mockDark = theme === 'dark';
  const { shades, ring, chosen, own } = renderHook(useMarkColours).result.current;
  const { land, water } = renderHook(useMapPalette).result.current;
  const lookOf = renderHook(useLooks).result.current;
  const ranges = ['yearRound', 'summer', 'winter', 'migration', 'lost', 'gained'] as const;
  const grounds = [land, water, ...ranges.map((paint) => lookOf(paint).fill)];
  for (const ink of [...shades, chosen, own])
    expect(grounds.filter((ground) => contrast(ink, ground) < 3)).toEqual([]);
  // The number on a mark is text.
  expect(shades.filter((shade) => contrast(shade, ring) < 4.5)).toEqual([]);
});
