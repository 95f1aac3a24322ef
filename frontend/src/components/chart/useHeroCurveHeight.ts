import { useWindowDimensions } from 'react-native';

const MIN_HEIGHT = 120;
const MAX_HEIGHT = 320;

/** The height left for a `HeroCurve` when the rest of the screen needs `reservedHeight`. */
export function useHeroCurveHeight(reservedHeight: number): number {
  const { height } = useWindowDimensions();
  return Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, height - reservedHeight));
}
