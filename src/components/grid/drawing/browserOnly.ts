import { Platform, type ViewStyle } from 'react-native';

/** Props or styles that only a browser understands. A phone gets none. */
export function inBrowser(extras: Record<string, unknown>): object {
  return Platform.OS === 'web' ? extras : {};
}

/** A browser scrolls a `hidden` box by itself, to reveal what it focuses. */
export const CLIPPED: ViewStyle = {
  overflow: 'hidden',
  ...inBrowser({ overflow: 'clip' }),
};

/** Moves without being painted again. */
export const SLIDING: ViewStyle = {
  position: 'absolute',
  top: 0,
  left: 0,
  pointerEvents: 'box-none',
  // Reanimated writes styles inline, where a browser knows no `box-none`.
  ...inBrowser({ willChange: 'transform', pointerEvents: 'none' }),
};
