import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme, useWindowDimensions } from 'react-native';

import { usePreferences } from '~/hooks/device';

import { makeTheme, ThemeContext, ThemeScope } from './theme';

export const TEXT_SCALES: Record<string, number> = { normal: 1, large: 1.15, largest: 1.35 };
/** A screen's width, over the scale of its text. */
const CRAMPED_WIDTH = 320;

/** Applies the theme and text size chosen in Settings. */
export function AppTheme({ children }: { children: ReactNode }) {
  const preferences = usePreferences();
  const system = useColorScheme();
  const dark = (preferences.theme === 'system' ? system : preferences.theme) === 'dark';
  const textScale = TEXT_SCALES[preferences.textSize] ?? 1;
  const { width, fontScale } = useWindowDimensions();
  const theme = makeTheme(dark, textScale, width / (textScale * fontScale) <= CRAMPED_WIDTH);
  const base = dark ? DarkTheme : DefaultTheme;

  // The platform's own pickers, keyboard and scroll bars follow too.
  useEffect(() => {
    const chosen = preferences.theme === 'system' ? null : preferences.theme;
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = chosen ?? '';
    else Appearance.setColorScheme(chosen ?? 'unspecified');
  }, [preferences.theme]);

  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: theme.colors.page } }}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        <ThemeScope>{children}</ThemeScope>
      </ThemeProvider>
    </ThemeContext>
  );
}
