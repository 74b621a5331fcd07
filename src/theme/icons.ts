import type Feather from '@expo/vector-icons/Feather';

import type { ThemeId } from '../data/themes';

export type IconName = keyof typeof Feather.glyphMap;

export const THEME_ICONS: Record<ThemeId, IconName> = {
  focus: 'crosshair',
  overthinking: 'refresh-cw',
  confidence: 'sun',
  boundaries: 'shield',
  burnout: 'battery-charging',
  habits: 'repeat',
  'self-compassion': 'heart',
  resilience: 'anchor',
  uncertainty: 'cloud',
  calm: 'wind',
  purpose: 'compass',
  unstuck: 'unlock',
};
