import type { PostDraft } from '@cooking/core/publishing';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components';
import { corners } from '@/shared/design';
import { glyphShadow } from '@/shared/platform/over-video';
import { PostDecor } from '@/widgets/post-decor';
import type { Settings, Shooting } from '../hooks/use-shooting';
import { RemixFrame } from './remix-frame';

type CameraPictureProps = {
  draft: PostDraft;
  settings: Settings;
  shooting: Shooting;
  /** The viewfinder. */
  children: ReactNode;
};

/** The viewfinder in the video's own shape, with a remix's source, the overlay and the countdown. */
export function CameraPicture({
  draft: { project, decor },
  settings: { filming, speed },
  shooting,
  children,
}: CameraPictureProps): ReactElement {
  const { phase } = shooting;
  const isUpright = filming && project.remix?.mode !== 'duet';
  return (
    <View style={[styles.picture, isUpright && styles.upright]}>
      <RemixFrame project={project} speed={speed} shooting={shooting}>
        {children}
      </RemixFrame>
      <PostDecor post={{ decor: { ...decor, texts: [] }, aspectRatio: null }} fit="cover" />
      {phase.name === 'counting' && (
        <View style={[StyleSheet.absoluteFill, styles.centre, glyphShadow]}>
          <AppText role="timer" aria-live="assertive" weight="Bold" style={styles.count}>
            {phase.secondsLeft}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { height: '100%', overflow: 'hidden', borderRadius: corners.sheet },
  upright: { aspectRatio: 9 / 16, maxWidth: '100%', alignSelf: 'center' },
  centre: { alignItems: 'center', justifyContent: 'center' },
  count: { fontSize: 96, lineHeight: 120 },
});
