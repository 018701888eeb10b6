import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import { TEXTURE_FILES } from '@/theme/textures';
import type { Texture } from '@/theme/types';

interface TextureLayerProps {
  texture: Texture;
  /** Given for a card, whose texture is stretched: Android makes a new bitmap for each view that it tiles. */
  cardCorners?: ViewStyle;
}

export function TextureLayer({ texture, cardCorners }: TextureLayerProps): ReactNode {
  return (
    <View pointerEvents="none" style={[StyleSheet.absoluteFill, cardCorners, { overflow: 'hidden' }]}>
      <Image
        source={TEXTURE_FILES[texture.name]}
        resizeMode={cardCorners ? 'cover' : 'repeat'}
        fadeDuration={0}
        style={{ width: '100%', height: '100%', opacity: texture.opacity }}
      />
    </View>
  );
}
