import { FILTERS, type Effect, type Filter } from '@cooking/core/editing';
import { setAudioModeAsync } from 'expo-audio';
import { Camera, CameraView } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { AppState, Linking, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { EffectFrame } from './effect-frame';
import type { ViewfinderProps } from './types';

/** Null where the app cannot open them, as in a browser. */
export const openCameraSettings: (() => void) | null = () => void Linking.openSettings();

// expo-camera does not hand over its frames, so nothing here can work on their pixels.
export const VIEWFINDER_KEYS: boolean = false;

/** Android draws the picture outside the app's window, where it can be neither tinted nor flipped. */
export const UNSEEN_IN_VIEWFINDER: (Filter | Effect)[] =
  Platform.OS === 'android' ? [...FILTERS, 'mirror'] : [];

/** Layers that come close to each filter when they are blended into the picture. */
const TINTS: Record<Filter, ViewStyle> = {
  warm: { mixBlendMode: 'soft-light', backgroundColor: 'darkorange', opacity: 0.35 },
  vivid: { mixBlendMode: 'saturation', backgroundColor: 'red', opacity: 0.25 },
  mono: { mixBlendMode: 'saturation', backgroundColor: 'gray' },
};

function ifSeen<Name extends Filter | Effect>(name: Name | null): Name | null {
  return name && UNSEEN_IN_VIEWFINDER.includes(name) ? null : name;
}

/** Whenever a video starts or stops, expo-video sets an iPhone's sound up for playing only. */
async function claimMicrophone(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
}

async function askToUse(microphone: boolean): Promise<boolean> {
  if (!(await Camera.requestCameraPermissionsAsync()).granted) return false;
  return !microphone || (await Camera.requestMicrophonePermissionsAsync()).granted;
}

async function mayUse(microphone: boolean): Promise<boolean> {
  if (!(await Camera.getCameraPermissionsAsync()).granted) return false;
  return !microphone || (await Camera.getMicrophonePermissionsAsync()).granted;
}

function uriOf(file: { uri: string } | undefined): string {
  if (!file) throw new Error('The camera gave no file.');
  return file.uri;
}

export function Viewfinder({
  ref,
  facing,
  filming,
  look,
  onStatus,
}: ViewfinderProps): ReactElement | null {
  const camera = useRef<CameraView>(null);
  const [allowed, setAllowed] = useState(false);

  useEffect(() => {
    onStatus('starting');
    void askToUse(filming).then((granted) => (granted ? setAllowed(true) : onStatus('denied')));
    // The person may be coming back from Settings.
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void mayUse(filming).then((granted) => granted && setAllowed(true));
    });
    return () => returns.remove();
  }, [filming, onStatus]);

  useImperativeHandle(ref, () => ({
    async record(longestSec) {
      await claimMicrophone();
      return uriOf(await camera.current?.recordAsync({ maxDuration: Math.ceil(longestSec) }));
    },
    stop: () => camera.current?.stopRecording(),
    photograph: async () => uriOf(await camera.current?.takePictureAsync()),
  }));

  if (!allowed) return null;
  const filter = ifSeen(look.filter);
  return (
    <EffectFrame effect={ifSeen(look.effect)}>
      <CameraView
        ref={camera}
        facing={facing}
        // The front camera's picture is shown mirrored, and the file must match it.
        mirror={facing === 'front'}
        mode={filming ? 'video' : 'picture'}
        videoQuality="1080p"
        style={StyleSheet.absoluteFill}
        onCameraReady={() => onStatus('ready')}
        onMountError={() => onStatus('missing')}
      />
      {filter && <View style={[StyleSheet.absoluteFill, TINTS[filter]]} />}
    </EffectFrame>
  );
}
