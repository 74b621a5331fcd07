import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { version } from '../../package.json';
import { InnerScreen } from '../components/InnerScreen';
import { LinkRow } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { Section } from '../components/Section';
import { SegmentedControl } from '../components/SegmentedControl';
import { ThemedText } from '../components/ThemedText';
import { useUserData } from '../contexts/useUserData';
import { DISCLAIMER } from '../data/legalTexts';
import { useReminderSummary } from '../features/reminders/useReminderSummary';
import { EraseDialog } from '../features/session/EraseDialog';
import {
  COLOR_SCHEME_OPTIONS,
  findOptionLabel,
  THEME_MODE_OPTIONS,
  TIMER_OPTIONS,
} from '../features/settings/settingOptions';
import { useSettings } from '../features/settings/useSettings';
import { layout } from '../theme/spacing';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const [settings, changeSettings] = useSettings();
  const isPremium = useUserData((data) => data.entitlement.premium);
  const reminderSummary = useReminderSummary();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  function openBackup(): void {
    setIsConfirmingErase(false);
    navigation.navigate('Backup');
  }

  return (
    <InnerScreen
      title="Settings"
      overlay={
        isConfirmingErase && (
          <EraseDialog onClose={() => setIsConfirmingErase(false)} onOpenBackup={openBackup} />
        )
      }
    >
      <Section title="Reflection timer">
        <SegmentedControl
          segments={TIMER_OPTIONS}
          value={settings.reflectSeconds}
          onChange={(reflectSeconds) => changeSettings({ reflectSeconds })}
        />
      </Section>
      <Section title="Make it yours">
        <RowGroup>
          <LinkRow
            icon="grid"
            title="Themes"
            value={findOptionLabel(THEME_MODE_OPTIONS, settings.themeMode)}
            onPress={() => navigation.navigate('Themes')}
          />
          <LinkRow
            icon="bell"
            title="Reminders"
            value={reminderSummary}
            onPress={() => navigation.navigate('Reminders')}
          />
          <LinkRow
            icon="droplet"
            title="Appearance"
            value={findOptionLabel(COLOR_SCHEME_OPTIONS, settings.colorScheme)}
            onPress={() => navigation.navigate('Appearance')}
          />
          <LinkRow
            icon="star"
            title="Premium"
            value={isPremium ? 'Active' : 'Free plan'}
            onPress={() => navigation.navigate('Premium')}
          />
        </RowGroup>
      </Section>
      <Section title="Your data stays on this phone">
        <RowGroup>
          <LinkRow icon="download" title="Backup" onPress={openBackup} />
          <LinkRow
            icon="lock"
            title="Privacy"
            onPress={() => navigation.navigate('Legal', { textId: 'privacy' })}
          />
          <LinkRow
            icon="trash-2"
            title="Erase all data"
            tone="destructive"
            onPress={() => setIsConfirmingErase(true)}
          />
        </RowGroup>
      </Section>
      <View style={layout.stack}>
        <ThemedText variant="caption" tone="secondaryText" isCentered>
          {DISCLAIMER}
        </ThemedText>
        <ThemedText variant="caption" tone="secondaryText" isCentered>
          {`Stillstep ${version}`}
        </ThemedText>
      </View>
    </InnerScreen>
  );
}
