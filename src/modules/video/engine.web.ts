import type { VideoPlayer, VideoView } from 'expo-video';
import { setMuted } from './sound-store';

function elementOf(view: VideoView | null): HTMLVideoElement | null {
  return view?.nativeRef.current ?? null;
}

export function preparePlayer(player: VideoPlayer, view: VideoView | null): () => void {
  const element = elementOf(view);
  element?.setAttribute('preload', 'auto');
  // In a browser expo-video frees neither its timer nor the decoder.
  return () => {
    player.timeUpdateEventInterval = 0;
    element?.removeAttribute('src');
    element?.load();
  };
}

/** Goes to the element, because expo-video drops the promise that tells of a refusal. */
export function startPlayer(_player: VideoPlayer, view: VideoView | null): void {
  elementOf(view)
    ?.play()
    .catch(({ name }: DOMException) => {
      // Sound needs a tap first. Other failures are a pause cutting in, or come as a status.
      if (name === 'NotAllowedError') setMuted(true);
    });
}
