import { setAudioModeAsync } from 'expo-audio';
import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { RTCView } from 'react-native-webrtc';
import { reportFault } from '@/modules/crash-reports';
import { asNative } from './rtc';
import { setAudible } from './sound';
import { STILL, type StreamViewProps } from './types';

/** The library cannot hand over a frame, so the still is a picture of the view. */
async function stillOf(view: View | null): Promise<string | null> {
  const { width = 0, height = 0 } = view?.getBoundingClientRect() ?? {};
  if (!view || width === 0 || height === 0) return null;
  // iOS takes the size in points, and Android in pixels.
  const longSide = STILL.longSide / (Platform.OS === 'ios' ? PixelRatio.get() : 1);
  const scale = longSide / Math.max(width, height);
  return captureRef(view, {
    format: 'jpg',
    quality: STILL.quality,
    result: 'base64',
    width: Math.round(width * scale),
    height: Math.round(height * scale),
    handleGLSurfaceViewOnAndroid: true,
  });
}

/** WebRTC sets the phone up for a call, which would be heard only at the ear. */
function playThroughLoudspeaker(): void {
  setAudioModeAsync({
    allowsRecording: true,
    playsInSilentMode: true,
    shouldRouteThroughEarpiece: false,
  }).catch(reportFault);
}

export function StreamView({
  stream,
  label,
  own = false,
  mirrored = false,
  muted = false,
  ref,
}: StreamViewProps): ReactElement {
  const view = useRef<View>(null);
  useImperativeHandle(ref, () => ({ takeStill: () => stillOf(view.current) }), []);

  useEffect(() => {
    if (!own) setAudible(stream, !muted);
  }, [stream, own, muted]);

  return (
    <View
      ref={view}
      accessible
      aria-label={label}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      <RTCView
        streamURL={asNative(stream).toURL()}
        objectFit="cover"
        mirror={mirrored}
        onDimensionsChange={own ? undefined : playThroughLoudspeaker}
        style={{ flex: 1 }}
      />
    </View>
  );
}
