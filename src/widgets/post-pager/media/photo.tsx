import type { Post } from '@cooking/core/post';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { noteMediaFailed } from '@/entities/post';
import { useText } from '@/shared/i18n';
import { MediaFailure } from '@/widgets/video-controls';
import { usePager } from '../pager/place-store';
import { FullPicture } from './poster';
import { TapArea } from './tap-area';

type PhotoProps = { post: Post; index: number; near: boolean; covered: number };

/** One of a post's photos. It loads once it is `near` the one on screen. */
export function Photo({ post, index, near, covered }: PhotoProps): ReactElement {
  const t = useText();
  const { width, height } = usePager();
  const [failed, setFailed] = useState(false);
  useEffect(() => onlineManager.subscribe((online) => online && setFailed(false)), []);
  const path = post.mediaPaths[index];

  function fail(): void {
    setFailed(true);
    if (index === 0) noteMediaFailed(post.id);
  }

  return (
    <View style={{ width, height, alignItems: 'center', justifyContent: 'center' }}>
      <TapArea label={t('feed.photoNumber', { number: index + 1, total: post.mediaPaths.length })}>
        {path !== undefined && near && !failed && (
          <FullPicture
            path={path}
            aspectRatio={post.aspectRatio}
            covered={covered}
            onError={fail}
          />
        )}
      </TapArea>
      {failed && <MediaFailure medium="photo" onRetry={() => setFailed(false)} />}
    </View>
  );
}
