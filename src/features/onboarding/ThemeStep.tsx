import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Entrance } from '../../components/Entrance';
import { Icon } from '../../components/Icon';
import { OptionCard } from '../../components/OptionCard';
import { RowContent } from '../../components/Row';
import { ScrollBody } from '../../components/ScrollBody';
import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import type { ThemeId } from '../../data/themes';
import { layout } from '../../theme/spacing';
import { toggleItem } from '../../utils/collections';
import { formatCount } from '../../utils/format';
import { ThemeGrid } from '../themes/ThemeGrid';

interface ThemeStepProps {
  themeIds: readonly ThemeId[];
  onChange: (themeIds: readonly ThemeId[]) => void;
  onContinue: () => void;
}

export function ThemeStep({ themeIds, onChange, onContinue }: ThemeStepProps): ReactNode {
  const { palette } = useAppearance();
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
        <ThemeGrid
          role="checkbox"
          checkedIds={themeIds}
          onPress={(themeId) => onChange(toggleItem(themeIds, themeId))}
        />
      </Entrance>
    </ScrollBody>
  );
}
