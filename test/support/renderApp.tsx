import { act, render, screen } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { SafeAreaProvider, type EdgeInsets } from 'react-native-safe-area-context';

import { App } from '../../App';
import { createSampleEntries, SAMPLE_ENTITLEMENT, type SampleOptions } from '../../dev/sampleData';
import {
  createFakeServices,
  killProcess,
  type FakeServices,
  type FakeServicesOptions,
} from '../fakes/createFakeServices';

const WINDOW_FRAME = { x: 0, y: 0, width: 390, height: 844 };
const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const TIME_STEP_MS = 250;
/** A render can start a promise or a zero timeout that causes the next render. */
const FLUSH_ROUND_COUNT = 3;

export type AppOptions = SampleOptions & FakeServicesOptions;

let currentServices: FakeServices;

setUpTests();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

/** The services of the app that was rendered last. */
export function getServices(): FakeServices {
  return currentServices;
}

/** The services of an onboarded user with no history. `entries: {}` gives a fresh install. */
export function createAppServices(options: AppOptions = {}): FakeServices {
  const services = createFakeServices({
    permission: 'granted',
    ...options,
    entries: options.entries ?? createSampleEntries({ viewCount: 0, ...options }),
  });
  if (options.premium) services.billing.setEntitlement(SAMPLE_ENTITLEMENT);
  return services;
}

/** A phone reports a string outside `Text` as an error, which the test renderer does not. */
function assertNoStringOutsideText(): void {
  const views = screen.UNSAFE_root.findAll((element) => String(element.type) === 'View');
  const string = views.flatMap((view) => view.children).find((child) => typeof child === 'string');
  if (string !== undefined) throw new Error(`String "${string}" is rendered outside a Text.`);
}

/** Runs `action` and then all work that is due, without advancing the clock. */
export async function runAction(action: () => unknown): Promise<void> {
  await act(async () => void action());
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
  assertNoStringOutsideText();
}

/** Advances in steps, because React defers its renders until the end of each `act`. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, TIME_STEP_MS)));
  }
  await runAction(() => undefined);
}

export async function renderApp(
  services: FakeServices,
  insets: EdgeInsets = PHONE_INSETS,
): Promise<FakeServices> {
  currentServices = services;
  // No native view reports the insets here, so the app's provider inherits them from this one.
  render(
    <SafeAreaProvider initialMetrics={{ frame: WINDOW_FRAME, insets }}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await runAction(() => undefined);
  return services;
}

export function launchApp(options?: AppOptions): Promise<FakeServices> {
  return renderApp(createAppServices(options));
}

/** Kills the process, so that no unmount effect can write, and returns the next one's services. */
export function killApp(): FakeServices {
  const nextServices = killProcess(currentServices);
  screen.unmount();
  return nextServices;
}

/** Kills the process and launches it again, at `time` where given. */
export function relaunchApp(time?: string): Promise<FakeServices> {
  const services = killApp();
  if (time) services.clock.setTime(time);
  return renderApp(services);
}
