import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useCalendar } from '../../contexts/CalendarContext';
import { useStore } from '../../contexts/StoreContext';
import type { CardView } from '../../storage/records';
import { GAP, layout } from '../../theme/spacing';
import { formatDay } from '../../utils/format';
import { StepCheckbox } from './StepCheckbox';
import { openStepDraft } from './steps';

/** The steps saved on one card's `views`, newest first. A new step goes on the newest View. */
export function CardSteps({ views }: { views: readonly CardView[] }): ReactNode {
  const store = useStore();
  const { today, languageTag } = useCalendar();
  const [newestView] = views;
  if (!newestView) return null;

  const stepViews = views.filter((view) => view.nextStep !== null);
  const editStep = (view: CardView): void =>
    store.update((data) => openStepDraft(data, view, 'detail'));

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
      {newestView.nextStep === null && (
        <Button
          label="Add a next step"
          variant="secondary"
          icon="plus"
          onPress={() => editStep(newestView)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ editButton: { marginRight: -GAP.medium } });
