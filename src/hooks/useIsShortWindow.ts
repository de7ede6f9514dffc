import { useWindowDimensions } from 'react-native';

const SHORT_HEIGHT = 480;
const SIDEWAYS_WIDTH = 620;

/** True for a phone on its side, where decoration gives way to content. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_HEIGHT;
}

/** Short, and wide enough for what was stacked to stand side by side. */
export function useIsSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return height < SHORT_HEIGHT && width >= SIDEWAYS_WIDTH;
}
