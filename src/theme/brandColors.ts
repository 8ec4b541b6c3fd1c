/** The app icon's colors, for artwork that looks the same in every palette. */
export const BRAND_COLORS = {
  navy: '#0b2540',
  blue: '#08598c',
  teal: '#0c9bb8',
  haze: '#bfeaf0',
  white: '#ffffff',
} as const;
