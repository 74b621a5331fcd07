import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import type { ReactTestInstance } from 'react-test-renderer';

import { getRecordKey } from '../../src/storage/keys';
import { draftStep, pressButton, pressControl } from './actions';
import { createView } from './builders';
import { getRowName } from './queries';
import { createAppServices, renderApp, type AppOptions } from './renderApp';
import {
  createSingleThemeRecords,
  DAILY_REMINDER,
  STEP_TEXT,
  STEP_VIEW,
  TIMER_OFF,
} from './scenarios';

export interface ScreenState {
  name: string;
  options?: AppOptions;
  /** The buttons that lead from the launch to the state. */
  buttonNames?: (string | RegExp)[];
  /** Any further action, after `buttonNames`. */
  open?: () => Promise<void>;
}

const FRESH_INSTALL = { entries: {} };
const WITH_HISTORY = {
  views: [
    createView('rated', { cardId: 'focus-001', localDate: '2027-01-09', rating: 3 }),
    STEP_VIEW,
  ],
};
const UNREADABLE = { entries: { [getRecordKey('progress')]: 'x'.repeat(3_000_000) } };

/** Every screen, sheet and dialog layout that has a control. */
export const SCREEN_STATES: ScreenState[] = [
  { name: 'the tutorial', options: FRESH_INSTALL, buttonNames: ['Continue'] },
  { name: 'the theme step', options: FRESH_INSTALL, buttonNames: ['Skip'] },
  {
    name: 'the last onboarding step',
    options: FRESH_INSTALL,
    buttonNames: ['Skip', 'Continue'],
    open: () => pressControl('switch', 'Daily reminder'),
  },
  { name: 'the Feed with the timer and an earlier step', options: WITH_HISTORY },
  {
    name: 'the Feed at the daily limit',
    options: { records: { ...TIMER_OFF, progress: { dailyXp: 35, dailyXpDate: '2027-01-11' } } },
  },
  {
    name: 'the empty Feed',
    options: { records: createSingleThemeRecords('focus') },
    buttonNames: ['Right now'],
    open: () => pressControl('radio', 'Depleted'),
  },
  { name: 'the "Right now" sheet', buttonNames: ['Right now'] },
  { name: 'the step sheet', buttonNames: ['Next step'] },
  {
    name: 'the discard dialog',
    open: () => draftStep(STEP_TEXT).then(() => pressButton('Cancel')),
  },
  { name: 'History', options: WITH_HISTORY, buttonNames: ['History'] },
  { name: 'the theme filter sheet', buttonNames: ['History', 'Theme'] },
  {
    name: 'Card Detail',
    options: WITH_HISTORY,
    buttonNames: ['History', getRowName(STEP_VIEW.cardId)],
  },
  { name: 'Look back', options: WITH_HISTORY, buttonNames: [/^Streak/] },
  { name: 'Look back on the first day', buttonNames: [/^Streak/] },
  { name: 'the image composer', buttonNames: ['Share'] },
  { name: 'the text composer', buttonNames: ['Share'], open: () => pressControl('radio', 'Text') },
  { name: 'Settings', buttonNames: ['Settings'] },
  { name: 'the erase dialog', buttonNames: ['Settings', 'Erase all data'] },
  {
    name: 'Themes',
    options: { records: createSingleThemeRecords('focus') },
    buttonNames: ['Settings', 'Themes'],
  },
  {
    name: 'Reminders without permission',
    options: { ...DAILY_REMINDER, permission: 'denied' },
    buttonNames: ['Settings', 'Reminders'],
  },
  {
    name: 'the reminder editor',
    options: DAILY_REMINDER,
    buttonNames: ['Settings', 'Reminders', /^Edit reminder/],
  },
  { name: 'Appearance', buttonNames: ['Settings', 'Appearance'] },
  { name: 'Premium', buttonNames: ['Settings', 'Premium'] },
  { name: 'Premium after a purchase', buttonNames: ['Settings', 'Premium', 'Subscribe'] },
  { name: 'Privacy', buttonNames: ['Settings', 'Privacy'] },
  { name: 'Backup', buttonNames: ['Settings', 'Backup'] },
  { name: 'the backup result dialog', buttonNames: ['Settings', 'Backup', 'Save a backup'] },
  { name: 'the recovery screen', options: UNREADABLE },
];

export async function openScreenState(
  { options, buttonNames = [], open }: ScreenState,
  insets?: EdgeInsets,
): Promise<void> {
  await renderApp(createAppServices(options), insets);
  await pressButton(...buttonNames);
  await open?.();
}

/** The native views that take a touch or text, and that a screen reader can reach. */
export function listControls(): ReactTestInstance[] {
  return screen.UNSAFE_root.findAll(
    (element) =>
      typeof element.type === 'string' &&
      Boolean(element.props.onClick ?? element.props.onPress ?? element.props.onChangeText) &&
      !isHiddenFromAccessibility(element),
  );
}
