import { format } from 'node:util';

const ALLOWED_LIBRARY_WARNINGS = [
  // @react-navigation/stack reads this export of React Native for its transitions.
  "InteractionManager has been deprecated and will be removed in a future release. Please refactor long tasks into smaller ones, and  use 'requestIdleCallback' instead.",
  // Reanimated reports the system setting that the reduced-motion tests switch on.
  '[Reanimated] Reduced motion setting is enabled on this device. This warning is visible only in the development mode. Some animations will be disabled by default. You can override the behavior for individual animations, see https://docs.swmansion.com/react-native-reanimated/docs/guides/troubleshooting#reduced-motion-setting-is-enabled-on-this-device.',
];

// Collected, not thrown: React and promise handlers would catch an error thrown from the console.
const consoleMessages: string[] = [];

for (const level of ['error', 'warn'] as const) {
  console[level] = (...values: unknown[]) => {
    const message = format(...values);
    if (!ALLOWED_LIBRARY_WARNINGS.includes(message)) consoleMessages.push(`${level}: ${message}`);
  };
}

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
