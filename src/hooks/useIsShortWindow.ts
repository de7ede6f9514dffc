import { useWindowDimensions } from 'react-native';

const SHORT_HEIGHT = 480;

/** True for a phone on its side, where decoration gives way to content. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_HEIGHT;
}
