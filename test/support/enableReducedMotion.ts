// Reanimated's native side sets this global from the system setting, and its JavaScript reads it
// once on load. Import this module before any other.
Object.assign(globalThis, { _REANIMATED_IS_REDUCED_MOTION: true });
