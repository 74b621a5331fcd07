import { StyleSheet } from 'react-native';

export const GUTTER = 20;
export const GAP = { tiny: 4, small: 8, medium: 12, large: 16, section: 22 } as const;
export const RADIUS = { input: 14, card: 18, hero: 24, pill: 999 } as const;
export const TOUCH_TARGET = 44;
export const BUTTON_HEIGHT = 54;
export const MAX_COLUMN_WIDTH = 560;

/** Covers the parent and takes no touches. */
const DECORATION = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
  pointerEvents: 'none',
} as const;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.small },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: GAP.small },
  stack: { gap: GAP.medium },
  /** The centered content column, which is narrower than the screen on a tablet. */
  column: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
  },
  decoration: DECORATION,
  clippedDecoration: { ...DECORATION, overflow: 'hidden' },
});
