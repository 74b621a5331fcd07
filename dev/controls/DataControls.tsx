import { reloadAppAsync } from 'expo';

import { formatCount } from '../../src/utils/format';
import { addDays, getLocalDate } from '../../src/utils/localDate';
import type { DevEnvironment } from '../environment';
import { createSampleEntries } from '../sampleData';
import { ButtonRow, ControlButton, Note, Section } from './primitives';

/** The larger one fits the 5 MB that a browser's `localStorage` holds. */
const SAMPLE_VIEW_COUNTS = [120, 10_000];

export function DataControls({ services }: DevEnvironment): React.JSX.Element {
  const { storage, clock, billing } = services;

  async function loadSampleHistory(viewCount: number): Promise<void> {
    const today = getLocalDate(clock.getTime(), clock.getRegion().timeZone);
    const { premium } = billing.getState().entitlement;
    await storage.replaceEntries(
      createSampleEntries({ viewCount, premium, endDate: addDays(today, -1) }),
    );
    await reloadAppAsync();
  }

  return (
    <Section title="App">
      <ButtonRow>
        <ControlButton label="Restart the app" onPress={() => void reloadAppAsync()} />
      </ButtonRow>
      <Note>Sample history replaces all of the app’s data.</Note>
      <ButtonRow>
        {SAMPLE_VIEW_COUNTS.map((viewCount) => (
          <ControlButton
            key={viewCount}
            label={`Load ${formatCount(viewCount, 'view')}`}
            onPress={() => void loadSampleHistory(viewCount)}
          />
        ))}
      </ButtonRow>
    </Section>
  );
}
