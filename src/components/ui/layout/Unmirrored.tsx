import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** A view that runs left to right in every language, as time does in waveforms and step grids. */
export function Unmirrored({ style, ...view }: ViewProps): ReactNode {
  return Platform.OS === 'web' ? (
    <View {...view} style={style} {...{ dir: 'ltr' }} />
  ) : (
    <View {...view} style={[style, { direction: 'ltr' }]} />
  );
}
