export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const RADIUS = {
  input: 12,
  button: 14,
  card: 16,
  dialog: 20,
  round: 999,
} as const;

export const MIN_TOUCH_SIZE = 48;

export const SHADOWS = {
  card: '0 1px 3px rgba(15, 23, 42, 0.05)',
  floating: '0 6px 16px rgba(15, 23, 42, 0.25)',
} as const;
