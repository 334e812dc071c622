import {
  composeTrack,
  FRAME_RATE,
  KEY_FRAME_SEC,
  samplesIn,
  SOUND_BIT_RATE,
} from '@cooking/core/rendering';
import type { VideoPlan } from '@cooking/core/rendering';
import {
  AudioBufferSource,
  BufferTarget,
  CanvasSource,
  canEncodeAudio,
  Mp4OutputFormat,
  Output,
  Quality,
  VideoSampleSink,
} from 'mediabunny';
import { blobAt, fileOpener, videoTrackOf, type Opener } from './browser/files';
import { drawFrames } from './browser/frames';
import { frameBy, grade, jpegOf, newCanvas } from './browser/painting';
import { mixSound } from './browser/sound';
import type { Job, Renderer } from './types';

/** A file may state the length of its sound, which can outlast the picture. */
const LENGTH_TOLERANCE_SEC = 2;

async function withFiles<Result>(work: (open: Opener) => Promise<Result>): Promise<Result> {
  const { open, closeAll } = fileOpener();
  return work(open).finally(closeAll);
}

async function encode(plan: VideoPlan, { onProgress, signal }: Job, open: Opener): Promise<string> {
  const context = newCanvas(plan.frame);
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const picture = new CanvasSource(context.canvas, {
    codec: 'avc',
    quality: new Quality({ bitrate: plan.bitRate }),
    keyFrameInterval: KEY_FRAME_SEC,
  });
  const sound = new AudioBufferSource({
    codec: (await canEncodeAudio('aac')) ? 'aac' : 'opus',
    quality: new Quality({ bitrate: SOUND_BIT_RATE }),
  });
  output.addVideoTrack(picture, { frameRate: FRAME_RATE });
  output.addAudioTrack(sound);
  try {
    await output.start();
    const blocks = mixSound(plan, open, signal);
    let samples = 0;
    for await (const frame of drawFrames(plan, context, open)) {
      signal.throwIfAborted();
      // Sound and picture take turns, so that the file plays while it downloads.
      const block = samples <= samplesIn(frame) && (await blocks.next()).value;
      if (block) {
        samples += block.length;
        await sound.add(block);
      }
      await picture.add(frame / FRAME_RATE, 1 / FRAME_RATE);
      onProgress((frame + 1) / plan.frames);
    }
    await output.finalize();
  } catch (error) {
    await output.cancel();
    throw error;
  }
  return URL.createObjectURL(new Blob([target.buffer ?? ''], { type: 'video/mp4' }));
}

export const renderer: Renderer = {
  measureVideo: (uri) =>
    withFiles(async (open) => {
      const file = await open(uri);
      const track = await videoTrackOf(file);
      const lengthSec = await track.computeDuration();
      const promisedSec = (await track.getDurationFromMetadata()) ?? 0;
      if (promisedSec > lengthSec + LENGTH_TOLERANCE_SEC)
        throw new Error('The file was cut short.');
      return {
        width: await track.getDisplayWidth(),
        height: await track.getDisplayHeight(),
        lengthSec,
        hasSound: (await file.getPrimaryAudioTrack()) !== null,
      };
    }),

  async measurePhoto(uri) {
    const photo = await createImageBitmap(await blobAt(uri));
    const { width, height } = photo;
    photo.close();
    return { width, height };
  },

  renderVideo: (plan, job) =>
    withFiles((open) => encode(plan, job, (path) => open(job.uriOf(path)))),

  async renderPhoto(plan, { uriOf }) {
    const { crop, frame, quarterTurns } = plan;
    const photo = await createImageBitmap(await blobAt(uriOf(plan.path)));
    const context = newCanvas(frame);
    frameBy(context, plan, frame, () => {
      context.scale(frame.width / crop.width, frame.height / crop.height);
      context.translate(-crop.left, -crop.top);
      context.rotate((quarterTurns * Math.PI) / 2);
      const left = quarterTurns >= 2 ? -photo.width : 0;
      context.drawImage(photo, left, quarterTurns % 3 === 0 ? 0 : -photo.height);
    });
    photo.close();
    grade(context, plan);
    return jpegOf(context);
  },

  frameAt: (uri, sec) =>
    withFiles(async (open) => {
      const sample = await new VideoSampleSink(await videoTrackOf(await open(uri))).getSample(sec);
      if (!sample) throw new Error(`The video has no frame at ${sec} s.`);
      const context = newCanvas({ width: sample.displayWidth, height: sample.displayHeight });
      sample.draw(context, 0, 0);
      sample.close();
      return jpegOf(context);
    }),

  playTrack(track) {
    const url = URL.createObjectURL(new Blob([composeTrack(track)], { type: 'audio/wav' }));
    const player = Object.assign(new Audio(url), { loop: true });
    // It is refused only where the track is stopped before it starts.
    player.play().catch(() => undefined);
    return () => {
      player.pause();
      URL.revokeObjectURL(url);
    };
  },
};
