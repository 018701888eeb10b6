import { useEventListener } from 'expo';
import { VideoView, useVideoPlayer } from 'expo-video';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

interface VideoPlayerProps {
  url: string;
  label: string;
  audioOnly?: boolean;
  /** The file is damaged, or this device has no decoder for it. */
  onUnplayable(): void;
}

/** The system's own player with its controls, filling its parent. */
export function VideoPlayer({ url, label, onUnplayable }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(url, (created) => {
    created.allowsExternalPlayback = false;
  });
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onUnplayable());
  // Android plays the sound alone when it cannot decode the picture.
  useEventListener(player, 'sourceLoad', ({ availableVideoTracks: tracks }) => {
    if (Platform.OS === 'android' && tracks.length > 0 && !tracks.some((track) => track.isSupported)) {
      onUnplayable();
    }
  });

  return (
    <VideoView
      player={player}
      accessibilityLabel={label}
      contentFit="contain"
      // Android's default surface ignores the rotation and clipping of a board's elements.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
