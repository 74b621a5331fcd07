import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useUserData } from '../../contexts/useUserData';
import { getThemeName } from '../../data/themes';
import { getThemeColor } from '../../theme/colors';
import { THEME_ICONS } from '../../theme/icons';
import { listSituationThemeIds, SITUATIONS, type Situation } from './situations';

interface SituationSheetProps {
  selected: Situation | null;
  onSelect: (situation: Situation) => void;
  onClose: () => void;
}

export function SituationSheet({ selected, onSelect, onClose }: SituationSheetProps): ReactNode {
  const { palette } = useAppearance();
  const data = useUserData((userData) => userData);
  return (
    <Sheet
      title="How is it right now?"
      onClose={onClose}
      footer={<Button label="Cancel" variant="secondary" onPress={onClose} />}
    >
      <ThemedText variant="callout" tone="secondaryText">
        Your cards will stay close to it, just for this visit.
      </ThemedText>
      <View role="radiogroup">
        {SITUATIONS.map((situation) => {
          const [themeId] = situation.themeIds;
          const themeNames = listSituationThemeIds(data, situation).map(getThemeName);
          return (
            <ChoiceRow
              key={situation.name}
              role="radio"
              title={situation.name}
              description={themeNames.join(' · ') || 'Its themes are switched off'}
              icon={THEME_ICONS[themeId]}
              iconColor={getThemeColor(themeId, palette.scheme)}
              isChecked={situation === selected}
              onPress={() => onSelect(situation)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
