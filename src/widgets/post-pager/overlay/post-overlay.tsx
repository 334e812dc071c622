import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space, stage } from '@/shared/design';
import { useLanguageDirection } from '@/shared/i18n';
import { usePager } from '../pager/place-store';
import { useTopBarClearance } from '../pager/stage';
import { Byline } from './byline';
import { SideRail } from './side-rail';
import type { PostPartProps } from './types';

const FADE = 120;

/** A post's words and buttons, in the room that its controls and the top bar leave. */
export const PostOverlay = memo(function PostOverlay(props: PostPartProps): ReactElement {
  const { height } = usePager();
  const top = useTopBarClearance();
  const railSide = useLanguageDirection() === 'rtl' ? 0 : 1;
  return (
    <View style={[styles.room, { marginTop: top }]}>
      {props.post.mediaPaths.length > 0 && (
        <LinearGradient
          colors={[stage.clear, stage.scrim]}
          start={{ x: 1 - railSide, y: 0 }}
          end={{ x: railSide, y: 0 }}
          style={[styles.railShade, { top: -top, height }]}
        />
      )}
      <View style={styles.words}>
        <View style={styles.shade}>
          <LinearGradient colors={[stage.clear, stage.scrim]} style={{ height: FADE }} />
          <View style={{ flex: 1, backgroundColor: stage.scrim }} />
        </View>
        <Byline {...props} />
      </View>
      <View style={styles.rail}>
        <SideRail {...props} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  words: {
    flexShrink: 1,
    paddingStart: space.lg,
    paddingEnd: sizes.control + space.md,
    pointerEvents: 'box-none',
  },
  shade: {
    position: 'absolute',
    top: sizes.touch - FADE,
    bottom: 0,
    start: 0,
    end: 0,
    pointerEvents: 'none',
  },
  // White buttons would vanish over a white plate.
  railShade: { position: 'absolute', end: 0, width: FADE, opacity: 0.8, pointerEvents: 'none' },
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: space.xs,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
