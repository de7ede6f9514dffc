import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useLayoutEffect,
  useRef,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { layers, type Layer, type LayerContent } from './layers';

interface OverlayProps extends Pick<LayerContent, 'placement' | 'onClose'> {
  children: ReactNode;
}

/** Draws its children in the OverlayHost for as long as it is mounted. */
export function Overlay({ placement, onClose, children }: OverlayProps) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const suspended = useIsScreenCovered();
  const layer = useRef<Layer>(null);

  // A layout effect reaches the host before paint, so a caret never jumps.
  useLayoutEffect(() => {
    const node = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {children}
        </NavigationRouteContext>
      </NavigationContext>
    );
    const content = { placement, node, suspended, onClose };

    if (layer.current) {
      layers.update(layer.current, content);
    } else {
      layer.current = layers.open(content);
    }
  });

  useLayoutEffect(
    () => () => {
      if (layer.current) {
        layers.close(layer.current);
        layer.current = null;
      }
    },
    [],
  );

  return null;
}

/** Unlike `useIsFocused`, this also works outside any screen. */
function useIsScreenCovered(): boolean {
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [navigation],
  );

  return useSyncExternalStore(
    subscribe,
    () => navigation?.isFocused() === false,
  );
}
