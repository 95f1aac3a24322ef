import { useWindowDimensions } from 'react-native';

/** The narrowest window, at the default text size, in which a row fits text beside a control. */
const MIN_ROW_WIDTH = 250;

/** True when the phone's text size is so large that rows have to stack their contents. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
