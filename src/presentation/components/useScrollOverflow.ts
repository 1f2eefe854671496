import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Reports whether the content of the scroll view that receives `scrollProps` exceeds its height. */
export function useScrollOverflow() {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  return {
    // The two heights are rounded to physical pixels separately.
    isOverflowing: contentHeight - viewportHeight > 1,
    scrollProps: {
      onLayout: (event: LayoutChangeEvent) =>
        setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width: number, height: number) =>
        setContentHeight(height),
    },
  };
}
