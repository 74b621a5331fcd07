import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useCalendar } from '../../contexts/CalendarContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../contexts/StoreContext';
import type { Card } from '../../data/cardLibrary';
import type { CardView, ViewOrigin } from '../../storage/records';
import { GAP, layout } from '../../theme/spacing';
import { formatDay } from '../../utils/format';
import { createViewOrigin } from '../cards/views';
import { StepCheckbox } from './StepCheckbox';
import { openStepDraft } from './steps';

interface CardStepsProps {
  /** Undefined for a retired card, which takes no new step. */
  card: Card | undefined;
  /** The card's Views, newest first. */
  views: readonly CardView[];
}

export function CardSteps({ card, views }: CardStepsProps): ReactNode {
  const store = useStore();
  const { random } = useServices();
  const { today, languageTag, getTimestamp } = useCalendar();
  const stepViews = views.filter((view) => view.nextStep !== null);
  if (!card && stepViews.length === 0) return null;

  const editStep = (view: ViewOrigin): void =>
    store.update((data) => openStepDraft(data, view, 'detail'));

  // A new step goes on a View of today, so that History and the Feed's offer date it correctly.
  function addStep(cardId: string): void {
    const todayView = views.find((view) => view.localDate === today && view.nextStep === null);
    editStep(todayView ?? createViewOrigin(random.createId(), cardId, getTimestamp()));
  }

  return (
    <Section title="Your next steps">
      {stepViews.length > 0 && (
        <RowGroup>
          {stepViews.map((view) => (
            <View key={view.id} style={layout.row}>
              <StepCheckbox view={view} date={formatDay(view.localDate, today, languageTag)} />
              <IconButton
                label={`Edit step: ${view.nextStep}`}
                icon="edit-3"
                size={18}
                onPress={() => editStep(view)}
                style={styles.editButton}
              />
            </View>
          ))}
        </RowGroup>
      )}
      {card && (
        <Button
          label="Add a next step"
          variant="secondary"
          icon="plus"
          onPress={() => addStep(card.id)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ editButton: { marginRight: -GAP.medium } });
