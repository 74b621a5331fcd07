const THEME_NAMES = {
  focus: 'Focus',
  overthinking: 'Overthinking',
  confidence: 'Confidence',
  boundaries: 'Boundaries',
  burnout: 'Burnout',
  habits: 'Habits',
  'self-compassion': 'Self-compassion',
  resilience: 'Resilience',
  uncertainty: 'Uncertainty',
  calm: 'Calm',
  purpose: 'Purpose',
  unstuck: 'Getting unstuck',
} as const;

export type ThemeId = keyof typeof THEME_NAMES;

/** In display order. */
export const THEME_IDS = Object.keys(THEME_NAMES) as readonly ThemeId[];

export function getThemeName(themeId: ThemeId): string {
  return THEME_NAMES[themeId];
}
