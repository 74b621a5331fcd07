import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { version } from '../../package.json';
import { pressButton, pressControl } from '../support/actions';
import { listStoredViews } from '../support/queries';
import { launchApp, relaunchApp } from '../support/renderApp';

describe('Settings', () => {
  test('shows the disclaimer and the version', async () => {
    await launchApp();

    await pressButton('Settings');

    expect(screen.getByText(/It is not medical advice/)).toBeOnTheScreen();
    expect(screen.getByText(`Stillstep ${version}`)).toBeOnTheScreen();
  });

  test('"Timer off" completes the displayed View', async () => {
    await launchApp();
    await pressButton('Settings');

    await pressControl('radio', 'Timer off');
    await pressButton('Back', 'Rate +1');

    expect(listStoredViews()).toMatchObject([{ isCompleted: true, rating: 1 }]);
  });
});

describe('Appearance', () => {
  async function openAppearance() {
    await launchApp();
    await pressButton('Settings', 'Appearance');
  }

  function getCardStyle() {
    return StyleSheet.flatten(screen.getByTestId('card-text').props.style);
  }

  test('the preview follows the color scheme', async () => {
    await openAppearance();

    await pressControl('radio', 'Dark');

    expect(getCardStyle().color).toBe('#FFFFFF');
  });

  test('the preview follows the text size', async () => {
    await openAppearance();
    const mediumSize = getCardStyle().fontSize;

    await pressControl('radio', 'Large text');

    expect(getCardStyle().fontSize).toBeGreaterThan(mediumSize);
  });

  test('the accent colors the controls', async () => {
    await openAppearance();

    await pressControl('radio', 'Teal');

    expect(screen.getByRole('radio', { name: 'System' })).toHaveStyle({
      backgroundColor: '#0A665C',
    });
  });

  test('the card font reaches the Feed and survives a restart', async () => {
    await openAppearance();
    await pressControl('radio', 'Sans');

    await relaunchApp();

    expect(getCardStyle().fontFamily).toMatch(/^Outfit/);
  });
});
