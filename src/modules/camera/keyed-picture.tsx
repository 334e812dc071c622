import type { KeyColour } from '@cooking/core/editing';
import { keyOut } from '@cooking/core/rendering';
import { useEffect, useRef, type CSSProperties, type ReactElement, type RefObject } from 'react';

/** Few enough pixels to key at every frame without slowing the recording. */
const LONG_SIDE = 640;

type KeyedPictureProps = {
  camera: RefObject<HTMLVideoElement | null>;
  colour: KeyColour;
  style: CSSProperties;
};

function drawKeyed(
  context: CanvasRenderingContext2D,
  video: HTMLVideoElement,
  colour: KeyColour,
): void {
  const scale = LONG_SIDE / Math.max(video.videoWidth, video.videoHeight);
  const size = { width: video.videoWidth * scale, height: video.videoHeight * scale };
  const { width, height } = Object.assign(context.canvas, size);
  context.drawImage(video, 0, 0, width, height);
  const image = context.getImageData(0, 0, width, height);
  keyOut(image.data, colour);
  context.putImageData(image, 0, 0);
}

/** A browser's camera picture, with a colour cleared as the renderer will clear it. */
export function KeyedPicture({ camera, colour, style }: KeyedPictureProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const video = camera.current;
    const context = canvas.current?.getContext('2d', { willReadFrequently: true });
    if (!video || !context) return undefined;
    const draw = (): void => {
      request = video.requestVideoFrameCallback(draw);
      if (video.videoWidth > 0) drawKeyed(context, video, colour);
    };
    let request = video.requestVideoFrameCallback(draw);
    return () => video.cancelVideoFrameCallback(request);
  }, [camera, colour]);
  return <canvas ref={canvas} aria-hidden style={style} />;
}
