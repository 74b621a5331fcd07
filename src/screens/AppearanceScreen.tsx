import type { ReactNode } from 'react';

import { InnerScreen } from '../components/InnerScreen';
import { Section } from '../components/Section';
import { SegmentedControl } from '../components/SegmentedControl';
import { AccentPicker } from '../features/settings/AccentPicker';
import { AppearancePreview } from '../features/settings/AppearancePreview';
import {
  CARD_FONT_OPTIONS,
  COLOR_SCHEME_OPTIONS,
  FONT_SIZE_OPTIONS,
} from '../features/settings/settingOptions';
import { useSettings } from '../features/settings/useSettings';

export function AppearanceScreen(): ReactNode {
  const [settings, changeSettings] = useSettings();
  return (
    <InnerScreen title="Appearance">
      <AppearancePreview />
      <Section title="Color scheme">
        <SegmentedControl
          segments={COLOR_SCHEME_OPTIONS}
          value={settings.colorScheme}
          onChange={(colorScheme) => changeSettings({ colorScheme })}
        />
      </Section>
      <Section title="Accent">
        <AccentPicker value={settings.accent} onChange={(accent) => changeSettings({ accent })} />
      </Section>
      <Section title="Text size">
        <SegmentedControl
          segments={FONT_SIZE_OPTIONS}
          value={settings.fontSize}
          onChange={(fontSize) => changeSettings({ fontSize })}
        />
      </Section>
      <Section title="Card font">
        <SegmentedControl
          segments={CARD_FONT_OPTIONS}
          value={settings.cardFont}
          onChange={(cardFont) => changeSettings({ cardFont })}
        />
      </Section>
    </InnerScreen>
  );
}
