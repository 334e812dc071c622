import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { createStore, type StoreApi } from 'zustand';

export type VideoStatus = 'loading' | 'ready' | 'failed';

type PlayheadState = {
  status: VideoStatus;
  positionSec: number;
  /** Zero until the video has loaded. */
  durationSec: number;
  /** Set while a player has the video loaded. */
  player: VideoPlayer | null;
  start?: () => void;
  ended: boolean;
  tries: number;
};

/** Where a video stands. It outlives the player, which a covered screen gives up. */
export type Playhead = StoreApi<PlayheadState>;

export function createPlayhead(positionSec: number): Playhead {
  return createStore<PlayheadState>(() => ({
    status: 'loading',
    positionSec,
    durationSec: 0,
    player: null,
    ended: false,
    tries: 0,
  }));
}

export function movePlayhead(playhead: Playhead, toSec: number): void {
  const { player, durationSec } = playhead.getState();
  const positionSec = Math.max(0, Math.min(toSec, durationSec || Infinity));
  playhead.setState({ positionSec, ended: false });
  if (player) player.currentTime = positionSec;
}

export function noteStatus(
  playhead: Playhead,
  player: VideoPlayer,
  status: VideoPlayerStatus,
): void {
  if (status === 'error') playhead.setState({ status: 'failed', player: null });
  if (status === 'loading') playhead.setState({ status });
  if (status !== 'readyToPlay') return;
  const before = playhead.getState();
  // A browser's own recordings state no length.
  const durationSec = Number.isFinite(player.duration) ? player.duration : 0;
  playhead.setState({ status: 'ready', player, durationSec });
  if (before.player !== player && before.positionSec > 0) player.currentTime = before.positionSec;
}
