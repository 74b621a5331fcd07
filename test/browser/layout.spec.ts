import { expect, test } from '@playwright/test';

import { applyFontScale } from './fontScale';
import { findLayoutFaults } from './layoutFaults';
import { DEVICES, waitForAnimations } from './preview';
import { SCENES } from './scenes';
import { openScene } from './scenes/scene';

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name} fits the smallest phone at the largest text size`, async ({ page }) => {
    const records = scene.sample?.records;
    const sample = scene.sample && {
      ...scene.sample,
      records: { ...records, settings: { ...records?.settings, fontSize: 'L' as const } },
    };
    await openScene(page, DEVICES.small, { ...scene, sample });
    await applyFontScale(page, 2);
    await waitForAnimations(page);

    expect(await findLayoutFaults(page)).toEqual([]);
  });
}
