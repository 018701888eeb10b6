import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

/** True where there is room for the side rail: desktops, and tablets on their side. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
