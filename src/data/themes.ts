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

export interface Theme {
  id: ThemeId;
  name: string;
  order: number;
}

export const THEME_IDS = Object.keys(THEME_NAMES) as readonly ThemeId[];

export const THEMES: readonly Theme[] = THEME_IDS.map((id, order) => ({
  id,
  name: THEME_NAMES[id],
  order,
}));

export function getThemeName(themeId: ThemeId): string {
  return THEME_NAMES[themeId];
}
