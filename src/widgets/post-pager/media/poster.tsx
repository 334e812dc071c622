import { videoPathOf, type Post } from '@cooking/core/post';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMediaUrl } from '@/entities/media';
import { usePager } from '../pager/place-store';

const MOST_CROPPED = 0.25;

/** Fills the screen where little is lost by it, and otherwise shows the whole picture. */
export function useFit(aspectRatio: number | null): 'cover' | 'contain' {
  const { width, height } = usePager();
  if (aspectRatio === null) return 'contain';
  const ratio = aspectRatio / (width / height);
  return 1 - Math.min(ratio, 1 / ratio) <= MOST_CROPPED ? 'cover' : 'contain';
}

type FullPictureProps = {
  path: string;
  aspectRatio: number | null;
  /** The height at the foot that a sheet hides. */
  covered?: number;
  onError?: () => void;
};

export function FullPicture({
  path,
  aspectRatio,
  covered = 0,
  onError,
}: FullPictureProps): ReactElement {
  const fit = useFit(aspectRatio);
  return (
    <Image
      source={useMediaUrl(path)}
      contentFit={covered > 0 ? 'contain' : fit}
      loading="eager"
      accessibilityLabel=""
      style={[StyleSheet.absoluteFill, { bottom: covered }]}
      onError={onError}
    />
  );
}

/** Stands in for a page that is not built yet, and so loads its picture ahead. */
export function Poster({ post }: { post: Post }): ReactElement | null {
  const path = videoPathOf(post) === null ? post.mediaPaths[0] : post.thumbPath;
  return path ? <FullPicture path={path} aspectRatio={post.aspectRatio} /> : null;
}
