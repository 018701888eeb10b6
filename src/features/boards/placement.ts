import type { ViewStyle } from 'react-native';
import { toScreen, type Camera } from '@/core/boards/camera';
import type { Frame } from '@/core/boards/schema';

/** Lays a frame out in its parent's coordinates. A board is a picture, so it is never mirrored. */
export function frameStyle({ x, y, w, h, rot }: Frame): ViewStyle {
  return {
    position: 'absolute',
    top: 0,
    left: 0,
    width: w,
    height: h,
    transform: [{ translateX: x - w / 2 }, { translateY: y - h / 2 }, { rotate: `${rot}deg` }],
  };
}

export function frameOnScreen(frame: Frame, camera: Camera): Frame {
  return { ...toScreen(camera, frame), w: frame.w * camera.zoom, h: frame.h * camera.zoom, rot: frame.rot };
}
