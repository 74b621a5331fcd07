import type { ThemeId } from '../data/themes';
import type { Accent } from '../storage/records';

export type ColorScheme = 'light' | 'dark';

/** The dark value is also the theme's glow in both schemes. */
const THEME_COLORS: Record<ThemeId, Record<ColorScheme, string>> = {
  focus: { dark: '#67D1FF', light: '#0B5F8A' },
  overthinking: { dark: '#C8A6FF', light: '#5B2BA8' },
  confidence: { dark: '#FFC85C', light: '#7A5200' },
  boundaries: { dark: '#FF9DB8', light: '#A3204F' },
  burnout: { dark: '#FFA477', light: '#993F10' },
  habits: { dark: '#9BE28C', light: '#2B6620' },
  'self-compassion': { dark: '#FFA8E0', light: '#962170' },
  resilience: { dark: '#8FB0FF', light: '#2A4BB0' },
  uncertainty: { dark: '#B9C4E8', light: '#48537D' },
  calm: { dark: '#4DE8D4', light: '#0A665C' },
  purpose: { dark: '#E9DD7A', light: '#665C00' },
  unstuck: { dark: '#FF9490', light: '#A82A26' },
};

const ACCENT_THEMES: Record<Accent, ThemeId> = {
  violet: 'overthinking',
  teal: 'calm',
  rose: 'boundaries',
  sky: 'focus',
  gold: 'confidence',
  ember: 'burnout',
};

export const BACKDROP_LOCATIONS = [0, 0.35, 0.7, 1] as const;

export interface Palette {
  scheme: ColorScheme;
  backdrop: readonly [string, string, string, string];
  text: string;
  secondaryText: string;
  surface: string;
  border: string;
  /** Opaque: sheets, dialogs and toasts. */
  sheet: string;
  scrim: string;
  /** A `boxShadow` for what floats with no scrim behind it. */
  shadow: string;
  /** The unfilled part of a bar, an orbit or a switch. */
  track: string;
  switchThumb: string;
  accent: string;
  accentGlow: string;
  onAccent: string;
  destructive: string;
  warning: string;
  star: string;
  /** A planet's mid-tone and its shadow side. */
  planet: readonly [string, string];
  /** The land below the horizon, top and bottom. */
  ground: readonly [string, string];
}

const SCHEME_COLORS: Record<ColorScheme, Omit<Palette, 'scheme' | 'accent' | 'accentGlow'>> = {
  dark: {
    backdrop: ['#02011A', '#0A0533', '#1A0E48', '#2B1259'],
    text: '#FFFFFF',
    secondaryText: 'rgba(255, 255, 255, 0.74)',
    surface: 'rgba(255, 255, 255, 0.06)',
    border: 'rgba(255, 255, 255, 0.12)',
    sheet: '#1A1235',
    scrim: 'rgba(2, 1, 26, 0.72)',
    shadow: '0 8px 28px rgba(2, 1, 26, 0.8)',
    track: 'rgba(255, 255, 255, 0.16)',
    switchThumb: '#FFFFFF',
    onAccent: '#0A0A14',
    destructive: '#FF8585',
    warning: '#FFC85C',
    star: '#FFFFFF',
    planet: ['#5B2F9A', '#170B42'],
    ground: ['#251257', '#0A0428'],
  },
  light: {
    backdrop: ['#F2EBFA', '#EBDDF5', '#E9D2EE', '#F0D9DD'],
    text: '#3A0E66',
    secondaryText: 'rgba(58, 14, 102, 0.76)',
    surface: '#FFFFFF',
    border: 'rgba(58, 14, 102, 0.12)',
    sheet: '#FFFFFF',
    scrim: 'rgba(26, 14, 56, 0.56)',
    shadow: '0 8px 28px rgba(58, 14, 102, 0.3)',
    track: 'rgba(58, 14, 102, 0.16)',
    switchThumb: '#FFFFFF',
    onAccent: '#FFFFFF',
    destructive: '#B3261E',
    warning: '#7A5200',
    star: '#A583CC',
    planet: ['#E9C4EA', '#C3A6EE'],
    ground: ['#FBF5FB', '#F0DCE2'],
  },
};

export function getThemeColor(themeId: ThemeId, scheme: ColorScheme): string {
  return THEME_COLORS[themeId][scheme];
}

export function getThemeGlow(themeId: ThemeId): string {
  return THEME_COLORS[themeId].dark;
}

/** The theme's glow at low opacity, as the background of a card. */
export function getThemeTint(themeId: ThemeId): string {
  return `${getThemeGlow(themeId)}24`;
}

export function createPalette(scheme: ColorScheme, accent: Accent): Palette {
  const themeId = ACCENT_THEMES[accent];
  return {
    ...SCHEME_COLORS[scheme],
    scheme,
    accent: getThemeColor(themeId, scheme),
    accentGlow: getThemeGlow(themeId),
  };
}
