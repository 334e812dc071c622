import { renderKey } from '@cooking/core/editing';
import type { PostDraft, PostMedia } from '@cooking/core/publishing';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDraftFile } from '@/entities/publishing';
import { useVideo, VideoSurface } from '@/modules/video';
import { stage } from '@/shared/design';
import { Picture } from '@/widgets/picture';
import { PostDecor } from '@/widgets/post-decor';
import { VideoBar, VideoState } from '@/widgets/video-controls';
import type { Selection } from '../model/selection';

const ground = { flex: 1, backgroundColor: stage.backdrop };

function renderedMedia({ output, project }: PostDraft): PostMedia | null {
  return output?.key === renderKey(project) ? output.media : null;
}

/** The very file that will be uploaded. While that is being made, the chosen clip as trimmed. */
export function VideoPreview({ draft, index }: Selection): ReactElement {
  const [paused, setPaused] = useState(false);
  const media = renderedMedia(draft);
  const clip = media ? undefined : draft.project.clips[index];
  const video = useVideo({
    url: useDraftFile(media?.mediaPaths[0] ?? clip?.path),
    lengthSec: media?.durationSec ?? clip?.lengthSec,
    playing: !paused,
    part: clip,
    rate: clip?.speed,
  });
  return (
    <View style={ground}>
      <View style={ground}>
        <VideoSurface video={video} style={ground} />
        {media && <PostDecor post={{ ...media, decor: draft.decor }} fit="contain" video={video} />}
        <VideoState video={video} />
      </View>
      <VideoBar video={video} paused={paused} onPaused={setPaused} />
    </View>
  );
}

export function PhotoPreview({
  draft: { output, decor, project },
  index,
}: Selection): ReactElement {
  const uri = useDraftFile(output?.media.mediaPaths[index] ?? project.photos[index]?.path);
  return (
    <View style={ground}>
      <Picture path={null} uri={uri} fit="contain" fallback={<View />} style={ground} />
      <PostDecor post={{ decor, aspectRatio: output?.media.aspectRatio ?? null }} fit="contain" />
    </View>
  );
}
