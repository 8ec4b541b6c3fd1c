const light = {
  canvas: '#f5f7fb',
  card: '#ffffff',
  border: '#d9e2ec',
  inputBorder: '#748ca6',
  text: '#102a43',
  muted: '#486581',
  accent: '#0073ad',
  accentFill: '#e9f4fb',
  onAccent: '#ffffff',
  go: '#0d7a4a',
  goFill: '#e6f4ed',
  caution: '#8a4b08',
  cautionFill: '#fff4e6',
  /** For areas without text, where a text-safe amber is too close to the No-go red. */
  cautionGraphic: '#cc8200',
  nogo: '#ba1b1b',
  nogoFill: '#fde8e8',
  unknown: '#486581',
  unknownFill: '#e8edf3',
  onVerdict: '#ffffff',
  marina: '#5f3dc4',
  backdrop: '#00000085',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  canvas: '#0b1622',
  card: '#152536',
  border: '#2d3f52',
  inputBorder: '#66809b',
  text: '#f0f4f8',
  muted: '#bcccdc',
  accent: '#4dabf7',
  accentFill: '#14324d',
  onAccent: '#0b1622',
  go: '#51cf66',
  goFill: '#1a3d24',
  caution: '#ffd43b',
  cautionFill: '#3d2e14',
  cautionGraphic: '#ffd43b',
  nogo: '#ff6b6b',
  nogoFill: '#3d1515',
  unknown: '#bcccdc',
  unknownFill: '#223548',
  onVerdict: '#0b1622',
  marina: '#b197fc',
  backdrop: '#00000085',
};

const highContrast: Palette = {
  canvas: '#000000',
  card: '#000000',
  border: '#ffffff',
  inputBorder: '#ffffff',
  text: '#ffffff',
  muted: '#f2f2f2',
  accent: '#ffff00',
  accentFill: '#1f1f1f',
  onAccent: '#000000',
  go: '#00ff00',
  goFill: '#001a00',
  caution: '#ffff00',
  cautionFill: '#1a1a00',
  cautionGraphic: '#ffff00',
  nogo: '#ff6666',
  nogoFill: '#1a0000',
  unknown: '#f2f2f2',
  unknownFill: '#1f1f1f',
  onVerdict: '#000000',
  marina: '#00ffff',
  backdrop: '#000000cc',
};

const redNight: Palette = {
  canvas: '#1a0000',
  card: '#2a0808',
  border: '#5c2020',
  inputBorder: '#ad4a4a',
  text: '#ff9999',
  muted: '#cc6666',
  accent: '#ff4444',
  accentFill: '#330909',
  onAccent: '#1a0000',
  go: '#ff6666',
  goFill: '#2a1010',
  caution: '#ffaaaa',
  cautionFill: '#2a1010',
  cautionGraphic: '#ffaaaa',
  nogo: '#ff2222',
  nogoFill: '#3a0000',
  unknown: '#cc6666',
  unknownFill: '#2a1010',
  onVerdict: '#1a0000',
  marina: '#ff9999',
  backdrop: '#000000a3',
};

export const PALETTES = { light, dark, highContrast, redNight };

/** `system` follows the device's light or dark setting. */
export const APPEARANCES = ['system', 'light', 'dark', 'highContrast', 'redNight'] as const;
export type Appearance = (typeof APPEARANCES)[number];
