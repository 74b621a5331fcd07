import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Horizon } from '../../components/Horizon';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useUserData } from '../../contexts/useUserData';
import { GAP, layout } from '../../theme/spacing';
import { ActionBar, type FeedLinks } from './ActionBar';
import { listSituationThemeIds, type Situation } from './situations';

interface EmptyFeedProps {
  situation: Situation | null;
  links: FeedLinks;
  onOpenThemes: () => void;
}

export function EmptyFeed({ situation, links, onOpenThemes }: EmptyFeedProps): ReactNode {
  const { palette } = useAppearance();
  const areThemesOff = useUserData(
    (data) => !!situation && listSituationThemeIds(data, situation).length === 0,
  );
  const content = areThemesOff
    ? {
        title: 'Those themes are off',
        message: `Every theme for “${situation?.name}” is switched off. Turn one on, or clear your choice above.`,
      }
    : {
        title: 'Nothing fits right now',
        message:
          'Cards you rate −3 rest for a week, and that’s all of these. Try another theme meanwhile.',
      };

  return (
    <>
      <ScrollView style={styles.body} contentContainerStyle={[layout.column, styles.content]}>
        <EmptyState icon="moon" {...content}>
          <Button label="Choose themes" onPress={onOpenThemes} />
        </EmptyState>
      </ScrollView>
      <Horizon color={palette.accentGlow}>
        <ActionBar display={null} links={links} />
      </Horizon>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, zIndex: 1 },
  content: { flexGrow: 1, paddingBottom: GAP.small },
});
