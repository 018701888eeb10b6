import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useMediaUrl } from '@/hooks/useMediaUrl';

interface AttachmentImageProps {
  itemId: string;
  attachmentId: string;
  fit?: 'cover' | 'contain';
  /** Without one the image is decoration. */
  label?: string;
  onError?(): void;
}

const FILL = { width: '100%', height: '100%' } as const;

/** A stored image, filling its parent. */
export function AttachmentImage({
  itemId,
  attachmentId,
  fit = 'cover',
  label = '',
  onError,
}: AttachmentImageProps): ReactNode {
  const url = useMediaUrl(itemId, attachmentId);
  return (
    <Image
      source={url}
      recyclingKey={attachmentId}
      // A disk cache would keep a locked image in the clear.
      cachePolicy="memory"
      contentFit={fit}
      // Only a whole image is zoomed into.
      allowDownscaling={fit === 'cover'}
      accessibilityLabel={label}
      accessible={label !== ''}
      draggable={false}
      onError={onError}
      style={FILL}
    />
  );
}
