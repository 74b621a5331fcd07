import type { ReactNode } from 'react';

import { ChoiceRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useStore } from '../../contexts/StoreContext';
import { useToast } from '../../contexts/ToastContext';
import { useUserData } from '../../contexts/useUserData';
import { THEME_IDS, type ThemeId } from '../../data/themes';
import { toggleItem } from '../../utils/collections';
import { listManualThemeIds, setManualThemes } from './themePrefs';
import { getThemeRowProps } from './themeRow';

export function ThemeSwitches(): ReactNode {
  const { palette } = useAppearance();
  const store = useStore();
  const showToast = useToast();
  const enabledIds = listManualThemeIds(useUserData((data) => data.themePrefs));

  function toggleTheme(themeId: ThemeId): void {
    const themeIds = toggleItem(listManualThemeIds(store.getData().themePrefs), themeId);
    if (themeIds.length === 0) showToast('At least one theme must stay on.');
    else store.update((data) => setManualThemes(data, themeIds));
  }

  return (
    <RowGroup>
      {THEME_IDS.map((themeId) => (
        <ChoiceRow
          key={themeId}
          role="switch"
          isChecked={enabledIds.includes(themeId)}
          onPress={() => toggleTheme(themeId)}
          {...getThemeRowProps(themeId, palette)}
        />
      ))}
    </RowGroup>
  );
}
