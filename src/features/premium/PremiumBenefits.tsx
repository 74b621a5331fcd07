import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Planet } from '../../components/artwork/Planet';
import { Stars } from '../../components/artwork/Stars';
import { RowContent } from '../../components/Row';
import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import { CARDS } from '../../data/cardLibrary';
import { getThemeGlow } from '../../theme/colors';
import { GAP, layout } from '../../theme/spacing';
import { formatNumber } from '../../utils/format';
import { REMINDER_LIMITS } from '../reminders/reminders';

const PLANET_SIZE = 160;

function RingHalf({ sweepFlag }: { sweepFlag: 0 | 1 }): ReactNode {
  const { palette } = useAppearance();
  return (
    <View style={[layout.decoration, layout.centered]}>
      <Svg aria-hidden width={200} height={PLANET_SIZE} viewBox="-100 -80 200 160">
        <G transform="rotate(-16)">
          <Path
            d={`M-84 0A84 20 0 0 ${sweepFlag} 84 0`}
            fill="none"
            stroke={palette.warning}
            strokeWidth={1.5}
          />
        </G>
      </Svg>
    </View>
  );
}

export function PremiumBenefits({ title }: { title: string }): ReactNode {
  const { palette } = useAppearance();
  const freeCount = CARDS.filter((card) => card.tier === 'free').length;
  const benefits = [
    {
      icon: 'layers',
      title: `All ${formatNumber(CARDS.length)} cards`,
      description: `The whole library, up from ${formatNumber(freeCount)}`,
    },
    {
      icon: 'bell',
      title: `Up to ${REMINDER_LIMITS.premium} reminders`,
      description: 'Morning, midday, whenever it helps',
    },
    {
      icon: 'lock',
      title: 'Just as private',
      description: 'No account. Your data stays here',
    },
  ] as const;

  return (
    <View>
      <View style={styles.artwork}>
        <Stars color={palette.star} count={24} seed={4} />
        <RingHalf sweepFlag={1} />
        <View style={[layout.decoration, layout.centered]}>
          <Planet color={getThemeGlow('confidence')} size={PLANET_SIZE} />
        </View>
        <RingHalf sweepFlag={0} />
      </View>
      <ThemedText role="heading" variant="title" isCentered isCompact style={styles.title}>
        {title}
      </ThemedText>
      {benefits.map((benefit) => (
        <View key={benefit.icon} accessible style={[layout.row, styles.benefit]}>
          <RowContent iconColor={palette.accent} {...benefit} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { height: PLANET_SIZE - 14, marginTop: GAP.tiny },
  title: { marginBottom: GAP.small },
  benefit: { paddingHorizontal: GAP.medium },
});
