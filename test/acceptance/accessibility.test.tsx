import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { finishTimer, pressButton } from '../support/actions';
import {
  getButton,
  getDisplayedCard,
  getHistoryRow,
  listAnnouncements,
  listHostAncestors,
  listStoredViews,
} from '../support/queries';
import { launchApp, runAction } from '../support/renderApp';
import { STEP_VIEW } from '../support/scenarios';
import { listControls, openScreenState, SCREEN_STATES } from '../support/screenStates';

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch', 'textbox'];

function describeControl(control: ReactTestInstance) {
  const { type, props, parent } = control;
  return {
    role: String(type) === 'TextInput' ? 'textbox' : props.role,
    name: props['aria-label'] ?? props.accessibilityLabel,
    // A screen reader treats an accessible ancestor as one element and skips its descendants.
    isGrouped: listHostAncestors(parent!).some((ancestor) => ancestor.props.accessible),
  };
}

test.each(SCREEN_STATES)(
  'every control in $name is exposed with a role and a name',
  async (state) => {
    await openScreenState(state);

    const controls = listControls().map(describeControl);

    expect(controls).not.toEqual([]);
    expect(
      controls.filter(
        ({ role, name, isGrouped }) => !CONTROL_ROLES.includes(role) || !name || isGrouped,
      ),
    ).toEqual([]);
  },
);

describe('with a screen reader and no gestures', () => {
  test('a card can be completed, rated and left', async () => {
    await launchApp();
    const card = getDisplayedCard();

    await finishTimer();
    await pressButton('Rate +2', 'Next card');

    expect(listStoredViews()).toMatchObject([{ cardId: card.id, rating: 2 }]);
    expect(getDisplayedCard()).not.toBe(card);
  });

  test('each card and the end of its timer are spoken once', async () => {
    await launchApp();
    const firstCard = getDisplayedCard();

    await finishTimer();
    await pressButton('Next card');

    expect(listAnnouncements()).toEqual([
      firstCard.text,
      'You can rate this card now',
      getDisplayedCard().text,
    ]);
  });

  test('a History row is deleted by its accessibility action', async () => {
    await launchApp({ views: [STEP_VIEW] });
    await pressButton('History');
    const row = getHistoryRow(STEP_VIEW.cardId);
    const [action] = row.props.accessibilityActions;

    await runAction(() =>
      fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: action.name } }),
    );

    expect(action.label).toBe('Delete');
    expect(listStoredViews()).toEqual([]);
  });

  test('a sheet hides the screen behind it', async () => {
    await launchApp();

    await pressButton('Next step');

    expect(screen.getAllByRole('button').map((button) => describeControl(button).name)).toEqual([
      'Cancel',
      'Save',
    ]);
  });

  test('the escape gesture closes a sheet', async () => {
    await launchApp();
    await pressButton('Right now');

    await runAction(() => fireEvent(getButton('Cancel'), 'accessibilityEscape'));

    expect(getButton('Next step')).toBeOnTheScreen();
  });
});
