import type { ViewStyle } from 'react-native';

export const MIRRORED: ViewStyle = { transform: [{ scaleX: -1 }] };
