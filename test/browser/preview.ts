import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DEV_STATE_KEY, type DevState } from '../../dev/devState';
import { createSampleEntries, SAMPLE_ENTITLEMENT, type SampleOptions } from '../../dev/sampleData';
import { NOW, TODAY } from '../support/builders';

const EXPORT_DIRECTORY = path.join(__dirname, '../../dev/dist');
// Every request is answered from EXPORT_DIRECTORY, so nothing listens on this address.
const PREVIEW_URL = 'http://localhost/?controls=hidden';

export const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

export type Device = (typeof DEVICES)[keyof typeof DEVICES];

export interface PreviewState {
  /** Absent for a first launch. */
  sample?: SampleOptions;
  /** Raw storage entries that replace the sample's. */
  entries?: Record<string, string>;
  devState?: Partial<DevState>;
  /** Replaces the text of one card, to show a length that the library does not have. */
  textReplacement?: { original: string; replacement: string };
}

function createEntries({ sample, entries, devState }: PreviewState) {
  const state: Partial<DevState> = {
    clockOffsetMs: Date.parse(NOW.isoTime) + 12 * 3_600_000 - Date.now(),
    store: sample?.premium ? { entitlement: SAMPLE_ENTITLEMENT } : {},
    ...devState,
  };
  return {
    ...(sample && createSampleEntries({ endDate: TODAY, ...sample })),
    ...entries,
    [DEV_STATE_KEY]: JSON.stringify(state),
  };
}

/** Opens the exported preview as `device` with `state` stored. A reload keeps later changes. */
export async function openPreview(page: Page, device: Device, state: PreviewState) {
  await page.route('**/*', (route) => {
    const { pathname } = new URL(route.request().url());
    const filePath = path.join(EXPORT_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    if (!state.textReplacement || !pathname.endsWith('.js'))
      return route.fulfill({ path: filePath });
    const { original, replacement } = state.textReplacement;
    const body = readFileSync(filePath, 'utf8').replace(original, replacement);
    return route.fulfill({ body, contentType: 'text/javascript' });
  });
  await page.addInitScript((entries) => {
    if (localStorage.length > 0) return;
    for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
  }, createEntries(state));

  await page.setViewportSize(device.viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
  await page.goto(PREVIEW_URL);
}

export function getControl(page: Page, name: string | RegExp) {
  return page.getByLabel(name, { exact: true }).filter({ visible: true }).last();
}

export async function pressControls(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getControl(page, name).click();
}

/** Longer than the slowest entrance animation. */
const ANIMATION_DURATION_MS = 900;

export async function waitForAnimations(page: Page) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

export async function dragPointer(
  page: Page,
  start: { x: number; y: number },
  offset: { x: number; y: number },
) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 12 });
  await page.mouse.up();
}
