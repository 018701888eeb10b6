import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui';
import { VideoPlayer } from '@/device/videoPlayer';
import { useMediaUrl } from '@/hooks/useMediaUrl';

interface AttachmentVideoProps {
  itemId: string;
  attachmentId: string;
  label?: string;
  audioOnly?: boolean;
  /** Shown when this device cannot play it. */
  fallback?: ReactNode;
}

/** A stored video with the system's controls, filling its parent. */
export function AttachmentVideo(props: AttachmentVideoProps): ReactNode {
  const { t } = useTranslation();
  const { itemId, attachmentId, label = t('common.play'), audioOnly, fallback } = props;
  const url = useMediaUrl(itemId, attachmentId);
  const [failedUrl, setFailedUrl] = useState<string>();

  if (url && url === failedUrl) {
    return fallback ?? <Notice tone="info" message={t('albums.errors.unplayable')} />;
  }
  return (
    <View className="h-full w-full">
      {url && (
        <VideoPlayer url={url} label={label} audioOnly={audioOnly} onUnplayable={() => setFailedUrl(url)} />
      )}
    </View>
  );
}
