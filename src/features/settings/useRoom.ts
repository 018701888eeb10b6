import { useWindowDimensions } from 'react-native';
import { useTextScale } from '@/components/ui';

/** How much text fits across the window, which decides the columns of a picker. */
export function useRoom(): 'tight' | 'narrow' | 'wide' {
  const width = useWindowDimensions().width / useTextScale();
  return width < 280 ? 'tight' : width < 700 ? 'narrow' : 'wide';
}
