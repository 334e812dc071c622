import type { Size } from '@cooking/core/editing';
import { textsAt, type Post, type PostText } from '@cooking/core/post';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useVideoTime, type Video } from '@/modules/video';
import { DirectionView } from '@/shared/components';
import { SchemeContext } from '@/shared/design';
import { OverlayArt } from './overlay-art';
import { Texts } from './texts';

type PostDecorProps = {
  post: Pick<Post, 'decor' | 'aspectRatio'>;
  /** How the media under it fills the same room. */
  fit: 'cover' | 'contain';
  /** Its clock times the captions. */
  video?: Video;
  style?: StyleProp<ViewStyle>;
};

/** A post's overlay, text and captions, over its picture. The editor and every player share it. */
export function PostDecor({ post, fit, video, style }: PostDecorProps): ReactElement | null {
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const { decor, aspectRatio } = post;
  if (!decor) return null;

  const ratio = (fit === 'contain' && aspectRatio) || room.width / room.height;
  const width = Math.min(room.width, room.height * ratio);
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.room, style]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {width > 0 && (
        <SchemeContext value="dark">
          <DirectionView direction="ltr" style={{ width, height: width / ratio }}>
            {decor.overlay && <OverlayArt overlay={decor.overlay} width={width} />}
            {video ? (
              <TimedTexts video={video} texts={decor.texts} width={width} />
            ) : (
              <Texts texts={decor.texts} width={width} />
            )}
          </DirectionView>
        </SchemeContext>
      )}
    </View>
  );
}

type TimedTextsProps = { video: Video; texts: PostText[]; width: number };

function TimedTexts({ video, texts, width }: TimedTextsProps): ReactElement {
  return <Texts texts={textsAt(texts, useVideoTime(video).positionSec)} width={width} />;
}

const styles = StyleSheet.create({
  room: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
