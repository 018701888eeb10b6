import { useWindowDimensions } from 'react-native';
import { useLook } from '../look';

/** How much larger than usual the user wants text, for layouts that must then use fewer columns. */
export function useTextScale(): number {
  return useLook().lettering.textScale * useWindowDimensions().fontScale;
}
