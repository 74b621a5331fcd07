import { expect, test } from '@playwright/test';

import {
  DEVICES,
  dragPointer,
  getControl,
  openPreview,
  pressControls,
  waitForAnimations,
} from './preview';

test('a new user reflects on a card and finds it after a restart', async ({ page }) => {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  await openPreview(page, DEVICES.phone, {});
  await pressControls(page, 'Continue', 'Continue', 'Continue', 'Continue', 'Start reflecting');

  const cardText = page.getByTestId('card-text');
  const firstText = await cardText.innerText();
  await pressControls(page, 'Rate +2', 'Next step');
  await page.getByRole('textbox', { name: 'Your next step' }).fill('Open the window');
  await pressControls(page, 'Save');
  await waitForAnimations(page);
  await dragPointer(page, { x: 195, y: 480 }, { x: 0, y: -200 });
  await expect(cardText).not.toHaveText(firstText);

  await page.reload();
  await pressControls(page, 'History');

  await expect(page.getByRole('button', { name: firstText })).toHaveAccessibleName(/rated \+2$/);
  await expect(getControl(page, 'Step: Open the window')).toBeVisible();
  expect(problems).toEqual([]);
});
