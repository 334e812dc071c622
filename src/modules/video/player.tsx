import { useVideoPlayer, VideoView, type VideoContentFit } from 'expo-video';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { OpenVideo } from './cache/types';
import { preparePlayer, startPlayer } from './engine';
import { noteStatus } from './playhead';
import { useMayBeHeard } from './sound-store';
import type { Video } from './types';

const TICK_SEC = 0.1;

type PlayerProps = { video: Video; opened: OpenVideo; fit: VideoContentFit };

/** Holds one of the system's players for as long as it is mounted. */
export function Player({ video, opened, fit }: PlayerProps): ReactElement {
  const { playhead, options } = video;
  const { part, loop = true, rate = 1, volume = 1 } = options;
  const player = useVideoPlayer(opened.source);
  const view = useRef<VideoView>(null);
  const running = useStore(playhead, ({ ended }) => !ended) && video.playing;
  const muted = !useMayBeHeard(running && volume > 0) || volume === 0;
  const loopsWhole = loop && !part;

  const reachEnd = useEffectEvent(() => {
    if (loopsWhole || playhead.getState().ended) return;
    if (loop) {
      video.seek(part?.fromSec ?? 0);
      if (running) startPlayer(player, view.current);
    } else {
      playhead.setState({ ended: true });
      options.onEnd?.();
    }
  });

  const tick = useEffectEvent((positionSec: number, bufferedSec: number) => {
    const before = playhead.getState();
    if (!running || before.player !== player) return;
    playhead.setState({ positionSec });
    options.onAdvance?.(before.positionSec, positionSec);
    if (bufferedSec >= before.durationSec - TICK_SEC) opened.onWhole?.();
    if (positionSec >= (part?.toSec ?? Infinity)) reachEnd();
  });

  useEffect(() => preparePlayer(player, view.current), [player]);

  useEffect(() => {
    playhead.setState({ start: () => startPlayer(player, view.current) });
    noteStatus(playhead, player, player.status);
    const subscriptions = [
      player.addListener('statusChange', ({ status }) => noteStatus(playhead, player, status)),
      player.addListener('timeUpdate', (at) => tick(at.currentTime, at.bufferedPosition)),
      player.addListener('playToEnd', () => reachEnd()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [player, playhead]);

  // A released player throws when touched, so it is let go before expo-video releases it.
  useLayoutEffect(() => () => playhead.setState({ player: null, status: 'loading' }), [playhead]);

  useEffect(() => {
    Object.assign(player, { loop: loopsWhole, volume });
  }, [player, loopsWhole, volume]);

  useEffect(() => {
    // The rate comes first: on iOS, setting it starts the player.
    if (player.playbackRate !== rate) Object.assign(player, { playbackRate: rate });
    Object.assign(player, { muted });
    if (running) startPlayer(player, view.current);
    else player.pause();
    Object.assign(player, { timeUpdateEventInterval: running ? TICK_SEC : 0 });
  }, [player, running, muted, rate]);

  return (
    <VideoView
      ref={view}
      player={player}
      contentFit={fit}
      playsInline
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface cannot overlap another, as pages do in a swipe.
      surfaceType="textureView"
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({
  view: { position: 'absolute', width: '100%', height: '100%' },
});
