import { getThemeName, type ThemeId } from '../../data/themes';
import { getThemeColor, type Palette } from '../../theme/colors';
import { THEME_ICONS, type IconName } from '../../theme/icons';

export function getThemeRowProps(
  themeId: ThemeId,
  palette: Palette,
): { title: string; icon: IconName; iconColor: string } {
  return {
    title: getThemeName(themeId),
    icon: THEME_ICONS[themeId],
    iconColor: getThemeColor(themeId, palette.scheme),
  };
}
