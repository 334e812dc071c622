import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { STILL, type StreamViewProps } from './types';

function stillOf(video: HTMLVideoElement | null): string | null {
  if (!video?.videoWidth) return null;
  const scale = STILL.longSide / Math.max(video.videoWidth, video.videoHeight);
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth * scale;
  canvas.height = video.videoHeight * scale;
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', STILL.quality).split(',')[1] ?? null;
}

export function StreamView({
  stream,
  label,
  own = false,
  mirrored = false,
  muted = false,
  onSoundRefused,
  ref,
}: StreamViewProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({ takeStill: async () => stillOf(video.current) }), []);

  const hearRefusal = useEffectEvent(({ name }: Error) => {
    if (name === 'NotAllowedError') onSoundRefused?.();
  });
  useEffect(() => {
    const element = video.current;
    if (!element) return;
    if (element.srcObject !== stream) element.srcObject = stream;
    element.muted = own || muted;
    element.play().catch((error) => hearRefusal(error));
  }, [stream, own, muted]);

  return (
    <video
      ref={video}
      playsInline
      aria-label={label}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: mirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
