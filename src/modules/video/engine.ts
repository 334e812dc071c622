import type { VideoPlayer, VideoView } from 'expo-video';

const BUFFERED_AHEAD_SEC = 8;

/** Readies a new player, and answers with anything that must be undone when it goes. */
export function preparePlayer(player: VideoPlayer, _view: VideoView | null): void | (() => void) {
  // Android's default is false, whatever the library's docs say.
  player.preservesPitch = true;
  player.bufferOptions = {
    preferredForwardBufferDuration: BUFFERED_AHEAD_SEC,
    minBufferForPlayback: 0.5,
  };
}

export function startPlayer(player: VideoPlayer, _view: VideoView | null): void {
  player.play();
}
