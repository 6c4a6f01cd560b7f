import { useFonts } from 'expo-font';

import { Text, type Props } from '~/components/ui/Text';
import { useTheme } from '~/theme/theme';

const FONTS = { Andika: require('@expo-google-fonts/andika/Andika_400Regular.ttf') };
/** Marks stack above and below the letters. */
const LINE_HEIGHTS = { xs: 20, sm: 24, base: 27, lg: 32, xl: 34, '2xl': 42 };

/** The family's name, once it has loaded. */
export function useNativeFont() {
  const [loaded] = useFonts(FONTS);
  return loaded ? 'Andika' : undefined;
}

/** Salish or Kootenai text, exactly as staff typed it, in a font that has both alphabets. */
export function NativeName({ size = 'base', ...props }: Props) {
  const fontFamily = useNativeFont();
  const lineHeight = Math.round(LINE_HEIGHTS[size] * useTheme().textScale);
  return <Text size={size} {...props} style={{ fontFamily, lineHeight }} />;
}
