import { test } from '@playwright/test';

import { applyFontScale } from './fontScale';
import { DEVICES, waitForAnimations } from './preview';
import { SCENES } from './scenes';
import { openScene } from './scenes/scene';

test.use({ deviceScaleFactor: 2 });

for (const [deviceName, device] of Object.entries(DEVICES)) {
  for (const [sceneName, scene] of Object.entries(SCENES)) {
    test(`${deviceName} ${sceneName}`, async ({ page }) => {
      await openScene(page, device, scene);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await waitForAnimations(page);
        await page.screenshot({
          path: `screenshots/${deviceName}-${colorScheme}/${sceneName}.png`,
        });
      }
      if (deviceName !== 'small') return;
      await applyFontScale(page, 2);
      await waitForAnimations(page);
      await page.screenshot({ path: `screenshots/small-large-text/${sceneName}.png` });
    });
  }
}
