import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { pressButton } from '../support/actions';
import { getButton, getLayoutStyle, getReservedSpace, listHostAncestors } from '../support/queries';
import { createAppServices, renderApp } from '../support/renderApp';
import { STEP_VIEW } from '../support/scenarios';
import { listControls, openScreenState, SCREEN_STATES } from '../support/screenStates';

/** Larger than any fixed spacing, so that only a use of the insets can satisfy a test. */
const INSETS = { top: 200, right: 0, bottom: 200, left: 0 };

/** True when a spacer as high as the status bar is a sibling of an ancestor of `element`. */
function hasTopSpacer(element: ReactTestInstance): boolean {
  const ancestors = listHostAncestors(element);
  return screen.UNSAFE_root.findAll((other) => String(other.type) === 'View').some((view) => {
    const { height, position } = getLayoutStyle(view);
    const isSpacer = position !== 'absolute' && height >= INSETS.top;
    return isSpacer && ancestors.includes(listHostAncestors(view)[1]) && !ancestors.includes(view);
  });
}

test.each(SCREEN_STATES)('$name is clear of the status bar and the home bar', async (state) => {
  await openScreenState(state, INSETS);

  const [firstControl] = listControls();
  const lastElement = screen.getAllByRole(/^(text|button)$/).at(-1)!;

  expect(getReservedSpace(firstControl, 'Top') >= INSETS.top || hasTopSpacer(firstControl)).toBe(
    true,
  );
  expect(getReservedSpace(lastElement, 'Bottom')).toBeGreaterThanOrEqual(INSETS.bottom);
});

test('a toast is clear of the home bar', async () => {
  await renderApp(createAppServices({ views: [STEP_VIEW] }), INSETS);

  await pressButton('Done');

  expect(getReservedSpace(getButton('Undo'), 'Bottom')).toBeGreaterThanOrEqual(INSETS.bottom);
});
