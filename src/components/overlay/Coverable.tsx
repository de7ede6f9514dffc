import { useEffect, useRef } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** While covered, its children are out of reach of screen readers and Tab. */
export function Coverable({
  covered,
  ...props
}: ViewProps & { covered: boolean }) {
  const lastFocused = useRef<{ focus(options: object): void }>(null);

  useEffect(() => {
    // On a phone this would bring the keyboard back unasked.
    if (!covered && Platform.OS === 'web') {
      lastFocused.current?.focus({ preventScroll: true });
    }
  }, [covered]);

  return (
    <View
      {...props}
      {...Platform.select({ web: { inert: covered } })}
      collapsable={false}
      aria-hidden={covered}
      // A browser would turn the end of a long press into a click on its menu.
      onTouchEnd={event =>
        covered && event.cancelable && event.preventDefault()
      }
      onFocus={event => {
        lastFocused.current = event.target;
      }}
    />
  );
}
