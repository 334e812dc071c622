import { hasSourceLeft, totalSec } from '@cooking/core/editing';
import type { Project, Remix, Speed } from '@cooking/core/editing';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraftFile } from '@/entities/publishing';
import { VIEWFINDER_KEYS } from '@/modules/camera';
import { useVideo, VideoSurface } from '@/modules/video';
import { AppText, DirectionView } from '@/shared/components';
import { corners, space, stage } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { MuteButton, VideoState } from '@/widgets/video-controls';
import type { Shooting } from '../hooks/use-shooting';

type RemixFrameProps = { project: Project; speed: Speed; shooting: Shooting; children: ReactNode };

/** Puts the viewfinder beside a duet's source, or in front of a green screen's. */
export function RemixFrame(props: RemixFrameProps): ReactNode {
  const { remix } = props.project;
  return remix ? <WithSource remix={remix} {...props} /> : props.children;
}

function WithSource({
  remix,
  project,
  speed,
  shooting: { phase, onSourceStart, onSourceEnd },
  children,
}: RemixFrameProps & { remix: Remix }): ReactElement {
  const t = useText();
  const rolling = phase.name === 'cueing' || phase.name === 'recording';
  const video = useVideo({
    url: useDraftFile(remix.source.path),
    playing: rolling && hasSourceLeft(project),
    loop: false,
    // A clip that will be sped up is shot against a slowed source, so the two end in step.
    rate: 1 / speed,
    onAdvance: (fromSec, toSec) => toSec > fromSec && onSourceStart(),
    onEnd: onSourceEnd,
  });

  const { seek } = video;
  const shotSec = totalSec(project.clips);
  useEffect(() => {
    if (!rolling) seek(shotSec);
  }, [rolling, shotSec, seek]);

  return (
    <>
      {remix.mode === 'duet' ? (
        <DirectionView direction="ltr" style={styles.pair}>
          <View style={styles.half}>{children}</View>
          <VideoSurface video={video} style={styles.half} />
        </DirectionView>
      ) : (
        <>
          <VideoSurface video={video} fit="cover" style={StyleSheet.absoluteFill} />
          <View style={VIEWFINDER_KEYS ? StyleSheet.absoluteFill : styles.inset}>{children}</View>
        </>
      )}
      <VideoState video={video} />
      {!rolling && (
        <View style={styles.hint}>
          <AppText variant="caption" style={{ flex: 1 }}>
            {t(`create.${remix.mode}Hint`)}
          </AppText>
          <MuteButton />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  half: { width: '50%', aspectRatio: 9 / 16, overflow: 'hidden' },
  inset: {
    position: 'absolute',
    start: space.md,
    bottom: space.md,
    width: '40%',
    aspectRatio: 9 / 16,
    overflow: 'hidden',
    borderRadius: corners.field,
  },
  hint: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    backgroundColor: stage.scrim,
  },
});
