import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Surface } from '../../components/Surface';
import { useStore } from '../../contexts/StoreContext';
import type { CardView } from '../../storage/records';
import { RADIUS } from '../../theme/spacing';
import { FavoriteButton } from '../cards/FavoriteButton';
import { openStepDraft } from '../steps/steps';
import type { Display } from './useDisplayedCard';

/** Below this width, divided by the font scale, "Next step" has no room for its icon. */
const ICON_MIN_WIDTH = 370;

export interface FeedLinks {
  onOpenShare: (cardId: string) => void;
  onOpenHistory: () => void;
  onOpenSettings: () => void;
}

interface ActionBarProps {
  display: Display | null;
  view?: CardView;
  links: FeedLinks;
}

export function ActionBar({ display, view, links }: ActionBarProps): ReactNode {
  const store = useStore();
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width / fontScale >= ICON_MIN_WIDTH;
  const stepIcon = view?.nextStep ? 'check' : 'edit-3';
  const isStepSuggested = view !== undefined && view.rating !== null && view.nextStep === null;

  return (
    <Surface style={[styles.bar, !display && styles.linksOnly]}>
      {display && (
        <>
          <Button
            label="Next step"
            text={view?.nextStep ? 'Step saved' : undefined}
            aria-valuetext={view?.nextStep ?? undefined}
            variant={isStepSuggested ? 'primary' : 'secondary'}
            icon={hasIcon ? stepIcon : undefined}
            isSmall
            onPress={() => store.update((data) => openStepDraft(data, display.origin, 'feed'))}
            style={[styles.stepButton, !hasIcon && styles.narrowStepButton]}
          />
          <FavoriteButton cardId={display.card.id} />
          <IconButton
            label="Share"
            icon="share"
            onPress={() => links.onOpenShare(display.card.id)}
          />
        </>
      )}
      <IconButton label="History" icon="clock" onPress={links.onOpenHistory} />
      <IconButton label="Settings" icon="sliders" onPress={links.onOpenSettings} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 7,
    borderRadius: RADIUS.pill,
  },
  linksOnly: { alignSelf: 'center', gap: 12, paddingHorizontal: 16 },
  stepButton: { flexShrink: 1, minWidth: 130 },
  narrowStepButton: { minWidth: 84, paddingHorizontal: 6 },
});
