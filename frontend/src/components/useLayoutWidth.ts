import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { spacing } from '../theme';

interface LayoutWidth {
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** A view's width. Until the first layout, it is the content width of a full-width card. */
export function useLayoutWidth(): LayoutWidth {
  const { width: windowWidth } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return {
    width: measuredWidth || windowWidth - 4 * spacing.lg,
    onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}
