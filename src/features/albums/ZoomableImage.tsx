import { ZoomIn, ZoomOut } from 'lucide-react-native';
import { useRef, useState, type ReactNode, type WheelEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { ResumableZoom, type PanGestureEvent, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { IconButton } from '@/components/ui';
import { fitInside } from '@/core/albums/pictures';
import type { Size } from '@/core/drawing/points';
import { displayIdOf, type StoredFile } from '@/core/files/stored';
import { useThemeTokens } from '@/theme';
import { AttachmentImage } from './AttachmentImage';

interface ZoomableImageProps {
  itemId: string;
  file: StoredFile;
  label: string;
  /** Shown when the image does not load. */
  fallback: ReactNode;
  onSwipe?(rightwards: boolean): void;
}

const MAX_ZOOM = 8;
const SWIPE_DISTANCE = 56;
const BUTTON_STEP = 2;
const WHEEL_PIXELS_TO_DOUBLE = 300;

/** Zooms by pinch, double tap, wheel or button, and pans by dragging. */
export function ZoomableImage({ itemId, file, label, fallback, onSwipe }: ZoomableImageProps): ReactNode {
  const { t } = useTranslation();
  const { content, shadows } = useThemeTokens();
  const zoom = useRef<ResumableZoomRefType>(null);
  const [room, setRoom] = useState<Size | null>(null);
  const [failed, setFailed] = useState(false);

  function zoomBy(factor: number, animate: boolean): void {
    if (!zoom.current) return;
    const { scale, translateX, translateY } = zoom.current.getState();
    const change = Math.min(factor, MAX_ZOOM / scale);
    zoom.current.setTransformState(
      { scale: scale * change, translateX: translateX * change, translateY: translateY * change },
      animate,
    );
  }

  // The library's own swipe takes only a quick flick.
  function turnPage({ translationX: across, translationY: down }: PanGestureEvent): void {
    const zoomed = (zoom.current?.getState().scale ?? 1) > 1.01;
    if (!zoomed && Math.abs(across) > Math.max(SWIPE_DISTANCE, Math.abs(down))) onSwipe?.(across > 0);
  }

  if (failed) return fallback;
  return (
    <View
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: content.viewer.ground }}
      // A screen that another covers measures as nothing.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
      {...(Platform.OS === 'web' && {
        onWheel: ({ deltaY }: WheelEvent) => zoomBy(2 ** (-deltaY / WHEEL_PIXELS_TO_DOUBLE), false),
      })}
    >
      {room && (
        <ResumableZoom ref={zoom} extendGestures maxScale={MAX_ZOOM} onPanEnd={turnPage}>
          <View style={fitInside(file.picture ?? room, room)}>
            <AttachmentImage
              itemId={itemId}
              attachmentId={displayIdOf(file)}
              fit="contain"
              label={label}
              onError={() => setFailed(true)}
            />
          </View>
        </ResumableZoom>
      )}
      <View
        className="absolute bottom-3 end-3 flex-row rounded-control bg-sheet"
        style={{ boxShadow: shadows.floating }}
      >
        <IconButton
          icon={ZoomOut}
          label={t('albums.zoomOut')}
          onPress={() => zoomBy(1 / BUTTON_STEP, true)}
        />
        <IconButton icon={ZoomIn} label={t('albums.zoomIn')} onPress={() => zoomBy(BUTTON_STEP, true)} />
      </View>
    </View>
  );
}
