export type ColorScheme = 'light' | 'dark';

const SHARED_COLORS = {
  germination: '#E9AD14',
  onGermination: '#182D49',
  success: '#10B981',
  onHero: '#FFFFFF',
  onHeroSecondary: '#C3D1E0',
  heroTrack: '#4A5F7C',
  viewerBackground: '#000000',
  viewerScrim: 'rgba(0, 0, 0, 0.72)',
  leafLight: '#34D399',
  leafDark: '#059669',
  switchThumb: '#FFFFFF',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF2F6',
  border: '#E5E7EB',
  borderStrong: '#8793A3',
  text: '#121A26',
  textSecondary: '#5B6675',
  primary: '#182D49',
  onPrimary: '#FFFFFF',
  primaryTint: '#E8EDF3',
  heroSurface: '#182D49',
  toastSurface: '#182D49',
  germinationTint: '#FEF3C7',
  germinationText: '#8A5A00',
  successTint: '#D1FAE5',
  successText: '#046C4E',
  dangerTint: '#FEE2E2',
  dangerText: '#B91C1C',
  scrim: 'rgba(11, 18, 30, 0.5)',
  growthBar: '#C3F5DC',
  trayRim: '#182D49',
  trayCell: '#2B4569',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#0B121E',
  surface: '#162132',
  surfaceMuted: '#223047',
  border: '#2A3B54',
  borderStrong: '#66798F',
  text: '#F1F5F9',
  textSecondary: '#ABBFCD',
  primary: '#7DBCEC',
  onPrimary: '#0B121E',
  primaryTint: '#1A3352',
  heroSurface: '#1A3352',
  toastSurface: '#2A3F5E',
  germinationTint: '#3A2D05',
  germinationText: '#F0C04A',
  successTint: '#0A3524',
  successText: '#5EE0B0',
  dangerTint: '#451A1E',
  dangerText: '#FCA5A5',
  scrim: 'rgba(0, 0, 0, 0.7)',
  growthBar: '#12503A',
  trayRim: '#7DBCEC',
  trayCell: '#4C7DAB',
};

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export interface ColorPair {
  background: ColorName;
  foreground: ColorName;
}

export const TONES = {
  primary: { background: 'primaryTint', foreground: 'primary' },
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  germination: { background: 'germinationTint', foreground: 'germinationText' },
  success: { background: 'successTint', foreground: 'successText' },
  danger: { background: 'dangerTint', foreground: 'dangerText' },
  gold: { background: 'germination', foreground: 'onGermination' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;

/** A `null` background is transparent. */
export const BUTTON_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: TONES.primary,
  danger: { background: 'dangerText', foreground: 'onPrimary' },
  dangerTint: TONES.danger,
  success: TONES.success,
  text: { background: null, foreground: 'primary' },
} satisfies Record<
  string,
  { background: ColorName | null; foreground: ColorName }
>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;
