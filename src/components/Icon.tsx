import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';

import { useAppearance } from '../contexts/AppearanceContext';
import type { IconName } from '../theme/icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control around an icon carries the accessible name. */
export function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const { palette } = useAppearance();
  return <Feather name={name} size={size} color={color ?? palette.text} aria-hidden />;
}
