import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { stage } from '@/shared/design';
import type { OpenVideo } from './cache/types';
import { fetchAhead, openVideo } from './cache/video-cache';
import { Player } from './player';
import type { Video } from './types';

type Fit = 'cover' | 'contain';

type VideoSurfaceProps = {
  video: Video;
  posterUrl?: string | null;
  fit?: Fit;
  style: StyleProp<ViewStyle>;
};

/** The picture alone, with no controls. A covered screen shows the poster and holds no player. */
export function VideoSurface({
  video,
  posterUrl,
  fit = 'contain',
  style,
}: VideoSurfaceProps): ReactElement {
  const { url } = video.options;
  const focused = useIsFocused();
  const loaded = useStore(video.playhead, ({ player }) => player !== null);
  const tries = useStore(video.playhead, (state) => state.tries);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {posterUrl && !loaded ? (
        <Image
          source={posterUrl}
          contentFit={fit}
          priority="high"
          loading="eager"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {focused && url !== null && (
        <Source key={`${tries} ${url}`} video={video} url={url} fit={fit} />
      )}
    </View>
  );
}

type SourceProps = { video: Video; url: string; fit: Fit };

/** Chooses once between the kept copy and the stream. */
function Source({ video, url, fit }: SourceProps): ReactElement | null {
  const { upcoming = false, lengthSec } = video.options;
  const [waiting, setWaiting] = useState(upcoming);
  const [opened, setOpened] = useState<OpenVideo | null>(null);
  if (waiting && !upcoming) setWaiting(false);

  useEffect(() => {
    if (!waiting) return undefined;
    const stop = new AbortController();
    void fetchAhead(url, lengthSec ?? Infinity, stop.signal).then(() => setWaiting(false));
    return () => stop.abort();
  }, [waiting, url, lengthSec]);

  useEffect(() => {
    if (waiting) return undefined;
    const opening = openVideo(url);
    void opening.then(setOpened);
    return () => void opening.then(({ close }) => close?.());
  }, [waiting, url]);

  return opened && <Player video={video} opened={opened} fit={fit} />;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: stage.backdrop },
});
