import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Surface } from '../../components/Surface';
import type { Card } from '../../data/cardLibrary';
import { getThemeTint } from '../../theme/colors';
import { GAP, layout, RADIUS } from '../../theme/spacing';
import { CardLabel } from './CardLabel';
import { CardText } from './CardText';

interface CardPanelProps {
  card: Card;
  isCentered?: boolean;
  children: ReactNode;
}

/** A whole card on a surface in its theme's tint, with `children` below the text. */
export function CardPanel({ card, isCentered, children }: CardPanelProps): ReactNode {
  return (
    <Surface style={[styles.panel, isCentered && layout.centered]}>
      <View style={[layout.decoration, { backgroundColor: getThemeTint(card.themeId) }]} />
      <CardLabel card={card} showsType />
      <CardText text={card.text} isCentered={isCentered} isInset />
      <View style={layout.wrappingRow}>{children}</View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  panel: { padding: GAP.section, gap: GAP.large, borderRadius: RADIUS.hero, overflow: 'hidden' },
});
