import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Swatch } from '../../components/Swatch';
import { Touchable } from '../../components/Touchable';
import { useAppearance } from '../../contexts/AppearanceContext';
import { ACCENTS, type Accent } from '../../storage/records';
import { createPalette } from '../../theme/colors';
import { layout, RADIUS } from '../../theme/spacing';

const ACCENT_NAMES: Record<Accent, string> = {
  violet: 'Violet',
  teal: 'Teal',
  rose: 'Rose',
  sky: 'Sky',
  gold: 'Gold',
  ember: 'Ember',
};

export function AccentPicker({
  value,
  onChange,
}: {
  value: Accent;
  onChange: (accent: Accent) => void;
}): ReactNode {
  const { palette } = useAppearance();
  return (
    <View role="radiogroup" style={styles.row}>
      {ACCENTS.map((accent) => (
        <Touchable
          key={accent}
          label={ACCENT_NAMES[accent]}
          role="radio"
          aria-checked={accent === value}
          onPress={() => onChange(accent)}
        >
          <Swatch size={46} radius={RADIUS.pill} isSelected={accent === value}>
            <View
              style={[
                layout.decoration,
                { backgroundColor: createPalette(palette.scheme, accent).accent },
              ]}
            />
            {accent === value && <Icon name="check" color={palette.onAccent} />}
          </Swatch>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
