import { CLOSE_UP_ZOOM, type Effect } from '@cooking/core/editing';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { stage } from '@/shared/design';

type EffectFrameProps = { effect: Effect | null; children: ReactNode };

/** Shows an effect on a camera's picture. What is recorded stays plain, so it can be changed later. */
export function EffectFrame({ effect, children }: EffectFrameProps): ReactElement {
  const transform = [
    { scale: effect === 'close-up' ? CLOSE_UP_ZOOM : 1 },
    { scaleX: effect === 'mirror' ? -1 : 1 },
  ];
  return (
    <>
      <View collapsable={false} style={[StyleSheet.absoluteFill, { transform }]}>
        {children}
      </View>
      {effect === 'vignette' && <View style={[StyleSheet.absoluteFill, styles.vignette]} />}
    </>
  );
}

const styles = StyleSheet.create({ vignette: { boxShadow: `inset 0 0 96px 16px ${stage.scrim}` } });
