import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

/** One family per weight: Android cannot pick a weight of a font loaded at run time. */
export const FONT_SOURCES = {
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

interface FontStyle {
  fontSize: number;
  lineHeight: number;
  fontFamily: keyof typeof FONT_SOURCES;
}

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  fontFamily: FontStyle['fontFamily']
): FontStyle {
  return { fontSize, lineHeight, fontFamily };
}

export const TEXT_STYLES = {
  display: {
    ...createTextStyle(52, 62, 'Inter_800ExtraBold'),
    letterSpacing: -1,
  },
  title: {
    ...createTextStyle(28, 34, 'Inter_800ExtraBold'),
    letterSpacing: -0.6,
  },
  value: {
    ...createTextStyle(22, 28, 'Inter_800ExtraBold'),
    letterSpacing: -0.4,
  },
  section: createTextStyle(17, 23, 'Inter_700Bold'),
  cardTitle: createTextStyle(16, 21, 'Inter_700Bold'),
  body: createTextStyle(15, 22, 'Inter_500Medium'),
  bodyStrong: createTextStyle(15, 21, 'Inter_600SemiBold'),
  label: createTextStyle(14, 19, 'Inter_600SemiBold'),
  caption: createTextStyle(13, 18, 'Inter_500Medium'),
  captionStrong: createTextStyle(13, 18, 'Inter_700Bold'),
  small: createTextStyle(12, 16, 'Inter_500Medium'),
  smallStrong: createTextStyle(12, 16, 'Inter_700Bold'),
  overline: {
    ...createTextStyle(11, 15, 'Inter_700Bold'),
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The largest font scale for running text, for controls and dense rows, and for text in a box of fixed size. */
export const MAX_FONT_SCALE = { text: 2, control: 1.5, compact: 1.2 } as const;
