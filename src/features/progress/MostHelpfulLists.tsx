import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowContent } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Surface } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useUserData } from '../../contexts/useUserData';
import { layout } from '../../theme/spacing';
import { formatCount } from '../../utils/format';
import { CardSummaryButton } from '../cards/CardSummaryButton';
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
          <CardSummaryButton key={card.id} card={card} rating={rating} onOpenCard={onOpenCard} />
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
