import { expect, test, type Page } from '@playwright/test';

import { SHARE_IMAGE_PIXELS } from '../../src/services/types';
import { RATINGS } from '../../src/storage/records';
import { SHARE_BACKGROUNDS } from '../../src/theme/shareBackgrounds';
import { applyFontScale } from './fontScale';
import {
  DEVICES,
  dragPointer,
  getControl,
  openPreview,
  pressControls,
  waitForAnimations,
} from './preview';
import { createMaximumLengthState, MAXIMUM_LENGTH_TEXT } from './scenes/scene';

test.describe('280 characters at size L and font scale 2 on the smallest phone', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, DEVICES.small, createMaximumLengthState({ fontSize: 'L' }));
    await getControl(page, 'Next card').waitFor();
    await applyFontScale(page, 2);
    await waitForAnimations(page);
  });

  async function measureHiddenHeight(page: Page) {
    const text = (await page.getByText(MAXIMUM_LENGTH_TEXT).boundingBox())!;
    const button = (await getControl(page, 'Next card').boundingBox())!;
    return text.y + text.height - button.y;
  }

  test('scrolls to the last line', async ({ page }) => {
    expect(await measureHiddenHeight(page)).toBeGreaterThan(0);

    await page.mouse.move(160, 260);
    await page.mouse.wheel(0, 5000);

    await expect.poll(() => measureHiddenHeight(page)).toBeLessThanOrEqual(0);
  });

  test('does not advance on a drag over the text', async ({ page }) => {
    await dragPointer(page, { x: 160, y: 300 }, { x: 0, y: -140 });
    await waitForAnimations(page);

    await expect(getControl(page, 'Streak 1 day, 5 XP')).toBeVisible();
  });

  test('advances on a swipe from the horizon', async ({ page }) => {
    const legend = (await page.getByText('Not for me').boundingBox())!;
    await dragPointer(page, { x: 160, y: legend.y + 5 }, { x: 0, y: -140 });

    await expect(getControl(page, 'Streak 1 day, 10 XP')).toBeVisible();
  });

  test('shows all seven ratings in full', async ({ page }) => {
    const ratings = page.getByRole('button', { name: /^Rate / });

    await expect(ratings).toHaveCount(RATINGS.length);
    for (const rating of await ratings.all()) await expect(rating).toBeInViewport({ ratio: 0.99 });
  });
});

for (const { name } of SHARE_BACKGROUNDS) {
  test(`the ${name} image holds the last line of 280 characters`, async ({ page }) => {
    await openPreview(page, DEVICES.small, createMaximumLengthState({ fontSize: 'L' }));
    await pressControls(page, 'Share', name);
    await applyFontScale(page, 2);

    const preview = page.getByRole('img', { name: /^Image preview/ });
    const text = (await preview.getByText(MAXIMUM_LENGTH_TEXT).boundingBox())!;
    const appName = (await preview.getByText('Stillstep').boundingBox())!;
    expect(text.y + text.height).toBeLessThan(appName.y);
  });
}

test('the shared image has the output size', async ({ page }) => {
  await openPreview(page, DEVICES.phone, createMaximumLengthState());
  await pressControls(page, 'Share', 'Share image');

  const image = page.locator('img[src^="data:image/png"]');
  await expect(image).toHaveJSProperty('naturalWidth', SHARE_IMAGE_PIXELS.width);
  await expect(image).toHaveJSProperty('naturalHeight', SHARE_IMAGE_PIXELS.height);
});
