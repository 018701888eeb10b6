import type * as Phone from './videoPlayer';

export const VideoPlayer: typeof Phone.VideoPlayer = ({ url, label, audioOnly, onUnplayable }) => {
  const shared = {
    src: url,
    controls: true,
    controlsList: 'nodownload noremoteplayback',
    'aria-label': label,
    onError: onUnplayable,
  };
  if (audioOnly) return <audio {...shared} style={{ width: 'min(90%, 560px)', margin: 'auto' }} />;
  return (
    <video
      {...shared}
      playsInline
      // A floating picture would stay on screen over the lock.
      disablePictureInPicture
      // Without a decoder for the picture, a browser plays the sound alone and reports no error.
      onLoadedMetadata={({ currentTarget }) => currentTarget.videoWidth === 0 && onUnplayable()}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
};
