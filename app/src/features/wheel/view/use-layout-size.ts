import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from './geometry/stage-geometry';

/** Returns a view's last visible size, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [
  Size | null,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // In the browser, a screen behind another one measures zero.
    if (nativeEvent.layout.height > 0) {
      setSize(nativeEvent.layout);
    }
  }

  return [size, handleLayout];
}
