import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { Entrance } from '../../components/Entrance';
import { Icon } from '../../components/Icon';
import { OptionCard } from '../../components/OptionCard';
import { RowContent } from '../../components/Row';
import { ScrollBody } from '../../components/ScrollBody';
import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import { THEME_IDS, type ThemeId } from '../../data/themes';
import { GAP, layout } from '../../theme/spacing';
import { toggleItem } from '../../utils/collections';
import { formatCount } from '../../utils/format';
import { getThemeRowProps } from '../themes/themeRow';

/** Below this width, divided by the font scale, the longest name needs a whole row. */
const TWO_COLUMN_MIN_WIDTH = 360;

interface ThemeStepProps {
  themeIds: readonly ThemeId[];
  onChange: (themeIds: readonly ThemeId[]) => void;
  onContinue: () => void;
}

export function ThemeStep({ themeIds, onChange, onContinue }: ThemeStepProps): ReactNode {
  const { palette } = useAppearance();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale >= TWO_COLUMN_MIN_WIDTH ? '45%' : '100%';
  const isAutomatic = themeIds.length === 0;
  const continueText = isAutomatic
    ? undefined
    : `Continue with ${formatCount(themeIds.length, 'theme')}`;

  return (
    <ScrollBody footer={<Button label="Continue" text={continueText} onPress={onContinue} />}>
      <Entrance style={layout.stack}>
        <ThemedText role="heading" variant="title" isCompact>
          {'What would you\nlike help with?'}
        </ThemedText>
        <OptionCard
          label="Learn automatically"
          role="radio"
          isChecked={isAutomatic}
          onPress={() => onChange([])}
        >
          <RowContent
            icon="zap"
            title="Learn automatically"
            description="Your ratings shape what comes next"
          />
          {isAutomatic && <Icon name="check" color={palette.accent} />}
        </OptionCard>
        <View style={layout.wrappingRow}>
          {THEME_IDS.map((themeId) => {
            const { title, icon, iconColor } = getThemeRowProps(themeId, palette);
            const isChecked = themeIds.includes(themeId);
            return (
              <OptionCard
                key={themeId}
                label={title}
                role="checkbox"
                isChecked={isChecked}
                onPress={() => onChange(toggleItem(themeIds, themeId))}
                style={[styles.theme, { flexBasis }]}
              >
                <Icon
                  name={isChecked ? 'check-circle' : icon}
                  size={18}
                  color={isChecked ? palette.accent : iconColor}
                />
                <ThemedText variant="callout" style={layout.fill}>
                  {title}
                </ThemedText>
              </OptionCard>
            );
          })}
        </View>
      </Entrance>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  theme: { flexGrow: 1, minHeight: 56, paddingLeft: GAP.medium, paddingRight: GAP.tiny },
});
