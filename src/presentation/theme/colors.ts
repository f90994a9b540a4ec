export const LIGHT_COLORS = {
  background: '#FAFAF7',
  card: '#FFFFFF',
  muted: '#F0F1ED',
  text: '#1D211E',
  secondary: '#656B66',
  border: '#E2E4DF',
  primary: '#1E7A46',
  onPrimary: '#FFFFFF',
  primaryTint: '#E7F3EB',
  gold: '#8A6410',
  goldTint: '#FBF3DF',
  red: '#B3402A',
  redTint: '#FBEAE6',
  blue: '#1F6A9C',
  blueTint: '#E5F0F8',
  violet: '#6B4FA8',
  violetTint: '#EFEAF8',
  star: '#B7871B',
  bar: '#1E7A46',
  onBar: '#FFFFFF',
  barStar: '#F3D58A',
  scrim: '#00000073',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;

export const DARK_COLORS: Colors = {
  background: '#121212',
  card: '#1E1E1E',
  muted: '#2A2A2A',
  text: '#F5F5F5',
  secondary: '#B0B0B0',
  border: '#333333',
  primary: '#6FCF97',
  onPrimary: '#0B2416',
  primaryTint: '#1C3326',
  gold: '#E3BE62',
  goldTint: '#352C14',
  red: '#F2A08E',
  redTint: '#3A211C',
  blue: '#8CC4EC',
  blueTint: '#172C3B',
  violet: '#C3AEF0',
  violetTint: '#2A2340',
  star: '#E3BE62',
  bar: '#1C3326',
  onBar: '#F5F5F5',
  barStar: '#E3BE62',
  scrim: '#000000A6',
};

/** A tone is a foreground colour with the tint that it is drawn on. */
export const TONE_TINTS = {
  primary: 'primaryTint',
  gold: 'goldTint',
  red: 'redTint',
  blue: 'blueTint',
  violet: 'violetTint',
  secondary: 'muted',
} as const satisfies Partial<Record<ColorToken, ColorToken>>;

export type Tone = keyof typeof TONE_TINTS;

/** Illustrations show dusk in both colour schemes. */
export const ILLUSTRATION_COLORS = {
  sky: ['#0C3021', '#17633B', '#2B8A52', '#9A9F4E'],
  far: '#1B5E3A',
  middle: '#134A2E',
  near: '#0B2F1E',
  light: '#F6EBC8',
  gold: '#D9B252',
  kaabaTop: '#33363B',
  kaabaFront: '#17181B',
  kaabaSide: '#0A0A0C',
} as const;

export const FLOATING_SHADOW = { boxShadow: '0 4px 16px #0000002E' };
