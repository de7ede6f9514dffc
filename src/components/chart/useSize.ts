import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from './plotTypes';

/** A view's size, once it has one, and the `onLayout` that measures it. */
export function useSize() {
  const [size, setSize] = useState<Size | null>(null);

  const measure = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;

    // A screen that is covered by another may be laid out at no size.
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }, []);

  return [size, measure] as const;
}
