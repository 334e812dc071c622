import { GRADES, type Effect, type Filter } from '@cooking/core/editing';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { EffectFrame } from './effect-frame';
import { KeyedPicture } from './keyed-picture';
import type { ViewfinderProps } from './types';

export const openCameraSettings = null;
export const VIEWFINDER_KEYS = true;
export const UNSEEN_IN_VIEWFINDER: (Filter | Effect)[] = [];

const RECORDED_BIT_RATE = 8_000_000;

function styleOf(filter: Filter | null): CSSProperties {
  const grade = filter && GRADES[filter];
  return {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: 'cover',
    filter: grade ? `sepia(${grade.sepia}) saturate(${grade.saturation})` : 'none',
  };
}

/** A phone turns its sensor's wide picture upright by itself. A webcam's has to be cropped. */
function uprightPicture(): MediaTrackConstraints {
  const turns = screen.orientation.type.startsWith('portrait');
  return turns ? { width: 1280, height: 720 } : { width: 405, height: 720 };
}

function record(recorder: MediaRecorder, longestSec: number): Promise<string> {
  return new Promise((resolve, reject) => {
    const limit = setTimeout(() => recorder.stop(), longestSec * 1000);
    recorder.ondataavailable = ({ data }) => {
      clearTimeout(limit);
      resolve(URL.createObjectURL(data));
    };
    recorder.onerror = ({ error }) => reject(error);
    recorder.start();
  });
}

/** expo-camera cannot record in a browser. */
export function Viewfinder({
  ref,
  facing,
  filming,
  look,
  keyColour,
  onStatus,
}: ViewfinderProps): ReactElement {
  const view = useRef<HTMLVideoElement>(null);
  const recorder = useRef<MediaRecorder>(null);

  useEffect(() => {
    onStatus('starting');
    const facingMode = facing === 'front' ? 'user' : 'environment';
    const video = { facingMode, frameRate: 30, ...uprightPicture() };
    const open = async (): Promise<MediaStream> =>
      navigator.mediaDevices.getUserMedia({ video, audio: filming });
    const opening = open().catch(({ name }: Error) => {
      onStatus(name === 'NotAllowedError' ? 'denied' : 'missing');
      return null;
    });
    void opening.then(
      (stream) => view.current && Object.assign(view.current, { srcObject: stream }),
    );
    return () =>
      void opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
  }, [facing, filming, onStatus]);

  useImperativeHandle(ref, () => ({
    async record(longestSec) {
      const stream = view.current?.srcObject;
      if (!(stream instanceof MediaStream)) throw new Error('The camera is not running.');
      recorder.current = new MediaRecorder(stream, { videoBitsPerSecond: RECORDED_BIT_RATE });
      return record(recorder.current, longestSec);
    },
    stop: () => recorder.current?.stop(),
    async photograph() {
      if (!view.current) throw new Error('The camera is not running.');
      const canvas = new OffscreenCanvas(view.current.videoWidth, view.current.videoHeight);
      canvas.getContext('2d')?.drawImage(view.current, 0, 0);
      return URL.createObjectURL(await canvas.convertToBlob());
    },
  }));

  const style = styleOf(look.filter);
  return (
    <EffectFrame effect={look.effect}>
      <video
        ref={view}
        aria-hidden
        autoPlay
        muted
        playsInline
        style={{ ...style, opacity: keyColour ? 0 : 1 }}
        onPlaying={() => onStatus('ready')}
      />
      {keyColour && <KeyedPicture camera={view} colour={keyColour} style={style} />}
    </EffectFrame>
  );
}
