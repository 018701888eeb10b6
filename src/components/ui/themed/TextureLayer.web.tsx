import { StyleSheet, View, type ViewStyle } from 'react-native';
import { TEXTURE_FILES } from '@/theme/textures';
import type * as Phone from './TextureLayer';

/** A CSS background, since the web's `Image` tiles only the coarsest file and renders again once it has loaded. */
export const TextureLayer: typeof Phone.TextureLayer = ({ texture, cardCorners }) => {
  const { uri } = TEXTURE_FILES[texture.name] as unknown as { uri: string };
  const backgroundImage = `image-set(url("${uri}") 1x, url("${uri.replace(/\.png$/, '@2x.png')}") 2x)`;
  const paint = { backgroundImage, opacity: texture.opacity, pointerEvents: 'none' } as ViewStyle;
  return <View style={[StyleSheet.absoluteFill, cardCorners, paint]} />;
};
