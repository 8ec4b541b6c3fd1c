import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

/** One family per weight, because Android does not select a loaded font by `fontWeight`. */
export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

const REGULAR = 'Inter_400Regular';
const SEMIBOLD = 'Inter_600SemiBold';
const BOLD = 'Inter_700Bold';
const EXTRA_BOLD = 'Inter_800ExtraBold';

export const TYPOGRAPHY = {
  title: { fontFamily: BOLD, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  headline: { fontFamily: EXTRA_BOLD, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  sheetTitle: { fontFamily: EXTRA_BOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  emptyTitle: { fontFamily: BOLD, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  section: { fontFamily: BOLD, fontSize: 18, lineHeight: 24, letterSpacing: -0.1 },
  button: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: REGULAR, fontSize: 17 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: BOLD, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: SEMIBOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: BOLD, fontSize: 20, lineHeight: 28, fontVariant: ['tabular-nums'] },
  tab: { fontFamily: BOLD, fontSize: 11, lineHeight: 14 },
  finePrint: { fontFamily: REGULAR, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_ASSETS }>;

export type TextVariant = keyof typeof TYPOGRAPHY;
