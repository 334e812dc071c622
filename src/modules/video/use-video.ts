import { onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { holdDownloads } from './cache/right-of-way';
import { forgetVideo } from './cache/video-cache';
import { createPlayhead, movePlayhead, type Playhead } from './playhead';
import type { Video, VideoOptions } from './types';
import { useInView } from './use-in-view';

function usePlayhead(url: string | null, startSec: number): Playhead {
  const [held, setHeld] = useState(() => ({ url, playhead: createPlayhead(startSec) }));
  if (held.url !== url) setHeld({ url, playhead: createPlayhead(startSec) });
  return held.playhead;
}

/** One video's controls. Show it with a `VideoSurface`. */
export function useVideo(options: VideoOptions): Video {
  const { url, part, startSec = 0 } = options;
  const playhead = usePlayhead(url, startSec);
  const status = useStore(playhead, (state) => state.status);
  const inView = useInView();
  const playing = inView && options.playing && url !== null;

  const seek = useCallback((toSec: number) => movePlayhead(playhead, toSec), [playhead]);
  const retry = useCallback(async () => {
    // The kept copy may be what failed, but offline it is the only one.
    if (url !== null && onlineManager.isOnline()) await forgetVideo(url);
    playhead.setState(({ tries }) => ({ status: 'loading', tries: tries + 1 }));
  }, [playhead, url]);

  const anticipate = useCallback(
    (toPlay: boolean) => {
      const { player, start } = playhead.getState();
      if (player && toPlay && inView) start?.();
      else player?.pause();
    },
    [playhead, inView],
  );

  const partStart = part?.fromSec;
  useEffect(() => {
    if (partStart !== undefined) seek(partStart);
  }, [partStart, seek]);

  const wished = options.playing;
  useEffect(() => {
    if (wished && playhead.getState().ended) seek(partStart ?? 0);
  }, [wished, partStart, playhead, seek]);

  const starved = playing && status === 'loading';
  useEffect(() => (starved ? holdDownloads() : undefined), [starved]);

  useEffect(() => {
    if (status !== 'failed') return undefined;
    return onlineManager.subscribe((online) => online && void retry());
  }, [status, retry]);

  return { status, playing, seek, retry, anticipate, options, playhead };
}

/** Changes ten times a second, so call it in the smallest component that needs it. */
export function useVideoTime({ playhead, options }: Video): {
  positionSec: number;
  durationSec: number;
} {
  const positionSec = useStore(playhead, (state) => state.positionSec);
  const durationSec = useStore(playhead, (state) => state.durationSec);
  return { positionSec, durationSec: durationSec || (options.lengthSec ?? 0) };
}
