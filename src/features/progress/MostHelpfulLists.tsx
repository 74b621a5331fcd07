import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowContent } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { getSurfaceStyle, Surface } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useUserData } from '../../contexts/useUserData';
import { layout, RADIUS } from '../../theme/spacing';
import { formatCount } from '../../utils/format';
import { CardSummary, describeCardSummary } from '../cards/CardSummary';
import { getThemeRowProps } from '../themes/themeRow';
import { listMostHelpfulCards, listMostHelpfulThemes } from './mostHelpful';

export function MostHelpfulLists({
  onOpenCard,
}: {
  onOpenCard: (cardId: string) => void;
}): ReactNode {
  const { palette } = useAppearance();
  const cardStates = useUserData((data) => data.cardStates);
  const cards = listMostHelpfulCards(cardStates);
  const themes = listMostHelpfulThemes(cardStates);

  return (
    <>
      <Section title="What helped most">
        {cards.length === 0 && (
          <Surface>
            <ThemedText variant="callout" tone="secondaryText">
              Rate a card +1 or higher, and the cards and themes that help you will gather here.
            </ThemedText>
          </Surface>
        )}
        {cards.map(({ card, rating }) => (
          <Touchable
            key={card.id}
            label={describeCardSummary({ card, rating })}
            onPress={() => onOpenCard(card.id)}
            style={[getSurfaceStyle(palette), styles.card]}
          >
            <CardSummary card={card} rating={rating} />
          </Touchable>
        ))}
      </Section>
      {themes.length > 0 && (
        <Section title="Themes that helped most">
          <RowGroup>
            {themes.map(({ themeId, helpfulCount }) => (
              <View key={themeId} accessible style={layout.row}>
                <RowContent
                  value={`${formatCount(helpfulCount, 'card')} helped`}
                  {...getThemeRowProps(themeId, palette)}
                />
              </View>
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.card } });
