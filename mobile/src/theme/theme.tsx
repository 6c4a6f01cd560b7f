import { vars } from 'nativewind';
import { createContext, useContext, type ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import tokens from './tokens.json';

export type ColorName = keyof typeof tokens.colors;

export interface Theme {
  dark: boolean;
  textScale: number;
  /** Large text on a small phone, where things that sit side by side have to stack. */
  cramped: boolean;
  colors: Record<ColorName, string>;
}

export function makeTheme(dark: boolean, textScale: number, cramped: boolean): Theme {
  const colors = Object.entries(tokens.colors).map(([name, pair]) => [name, pair[dark ? 1 : 0]]);
  return { dark, textScale, cramped, colors: Object.fromEntries(colors) };
}

export const ThemeContext = createContext(makeTheme(false, 1, false));

/** For the few places that take a colour as a value: SVG, icons and native controls. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}

const WIDE_SCREEN = 900;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_SCREEN;
}

function variablesOf({ colors, textScale }: Theme) {
  const length = (points: number) => {
    const scaled = Math.round(points * textScale);
    return Platform.OS === 'web' ? `${scaled}px` : scaled;
  };
  const variables: Record<string, string | number> = {};
  for (const [name, color] of Object.entries(colors)) variables[`--color-${name}`] = color;
  for (const [name, [size = 0, leading = 0]] of Object.entries(tokens.text)) {
    variables[`--size-${name}`] = length(size);
    variables[`--leading-${name}`] = length(leading);
  }
  return vars(variables);
}

/** Gives class names their values. A modal needs its own, as the web draws it outside the root. */
export function ThemeScope({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1" style={variablesOf(useTheme())}>
      {children}
    </View>
  );
}
