import type { ColorScheme } from '@/models/map';

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radii = { field: 12, card: 16, panel: 22, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, mapControl: 46, button: 50 } as const;

export const textVariants = {
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  detailStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;
export type TextVariant = keyof typeof textVariants;

/** Text over the map or the camera scales up to this factor. Other text scales without a cap. */
export const OVERLAY_MAX_FONT_SCALE = 1.4;

export const SHEET_SNAP_FRACTIONS = [0.35, 0.6, 0.92] as const;

export const shadows = {
  control: { boxShadow: '0 2px 8px rgba(0,0,0,0.18)' },
  panel: { boxShadow: '0 4px 24px rgba(0,0,0,0.2)' },
} as const;

const LIGHT_SCHEME_COLORS = {
  background: '#F4F1EB',
  surface: '#FFFFFF',
  /** Fill of a blurred panel. It keeps text legible without the blur, which Android lacks. */
  panel: 'rgba(250,248,244,0.9)',
  panelBorder: 'rgba(255,255,255,0.6)',
  /** Fill of secondary buttons, chips and fields on any ground. */
  control: 'rgba(88,72,48,0.09)',
  separator: 'rgba(60,50,36,0.14)',
  scrim: 'rgba(14,11,8,0.5)',

  text: '#1E1A15',
  textSecondary: '#5C554B',

  /** Pins, the radar dot and the primary action. A fill only: use `accentText` for glyphs. */
  accent: '#F5A623',
  onAccent: '#2A1A00',
  accentText: '#824A00',
  accentFill: '#FCEBCB',

  /** The user's position and the route. */
  position: '#007AFF',
  /** Outline of pins, the position dot and the route. */
  markerOutline: '#FFFFFF',

  info: '#0656B4',
  infoFill: '#E0EDFD',
  success: '#16672F',
  successFill: '#DDF3E2',
  warning: '#963F00',
  warningFill: '#FFE6D2',
  danger: '#B3211A',
  dangerFill: '#FDE3E0',
  neutral: '#5C554B',
  neutralFill: '#EAE6DF',
};

export type PaletteColors = typeof LIGHT_SCHEME_COLORS;
export type ColorName = keyof PaletteColors;

/** One hue per meaning. Each tone has a text colour of its name and a `…Fill` behind it. */
export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'neutral';

const DARK_SCHEME_COLORS: PaletteColors = {
  background: '#121214',
  surface: '#222226',
  panel: 'rgba(26,26,30,0.9)',
  panelBorder: 'rgba(255,255,255,0.12)',
  control: 'rgba(255,255,255,0.11)',
  separator: 'rgba(255,255,255,0.12)',
  scrim: 'rgba(0,0,0,0.62)',

  text: '#F6F3EE',
  textSecondary: '#BCB8B1',

  accent: '#FFB53D',
  onAccent: '#2A1A00',
  accentText: '#FFC161',
  accentFill: '#43320F',

  position: '#0A84FF',
  markerOutline: '#FFFFFF',

  info: '#84BEFF',
  infoFill: '#14304F',
  success: '#67DD8B',
  successFill: '#153821',
  warning: '#FFAA6B',
  warningFill: '#472810',
  danger: '#FF9B93',
  dangerFill: '#4A1D1A',
  neutral: '#CBC7C0',
  neutralFill: '#36363B',
};

export interface Palette {
  colorScheme: ColorScheme;
  colors: PaletteColors;
}

export const themes = {
  light: { colorScheme: 'light', colors: LIGHT_SCHEME_COLORS },
  dark: { colorScheme: 'dark', colors: DARK_SCHEME_COLORS },
  /** The heads-up display: dark in both schemes, and legible over a white camera image. */
  hud: {
    colorScheme: 'dark',
    colors: {
      ...DARK_SCHEME_COLORS,
      background: '#0B0B0D',
      panel: 'rgba(14,14,17,0.8)',
      panelBorder: 'rgba(255,255,255,0.16)',
      text: '#FFFFFF',
      textSecondary: '#D9D6D0',
    },
  },
} as const satisfies Record<string, Palette>;
