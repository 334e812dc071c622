import type { Footage, Span, Speed, Track } from '@cooking/core/editing';
import {
  changeTempo,
  composeTrack,
  FRAME_RATE,
  SAMPLE_RATE,
  samplesIn,
  type VideoPlan,
} from '@cooking/core/rendering';
import { AudioBufferSink } from 'mediabunny';
import type { Opener } from './files';

const BLOCK_FRAMES = 2 * FRAME_RATE;

type Layer = { buffer: AudioBuffer | null; fromFrame: number; loop: boolean };

/** The sound of the kept stretch, in one piece. Null if it has none. */
async function soundOf(
  { path, fromSec, toSec }: Footage & Span,
  open: Opener,
  signal: AbortSignal,
): Promise<AudioBuffer | null> {
  const track = await (await open(path)).getPrimaryAudioTrack();
  if (!track) return null;
  let whole: AudioBuffer | null = null;
  let end = -Infinity;
  for await (const { buffer, timestamp } of new AudioBufferSink(track).buffers(fromSec, toSec)) {
    if (signal.aborted) throw new Error('The rendering was cancelled.');
    const { sampleRate, numberOfChannels } = buffer;
    const length = Math.ceil((toSec - fromSec) * sampleRate);
    whole ??= new AudioBuffer({ sampleRate, numberOfChannels, length });
    const stated = Math.round((timestamp - fromSec) * sampleRate);
    // A recorder's timestamps jitter, and placing each piece by its own would click.
    const start = stated - end < buffer.length ? end : stated;
    end = start + buffer.length;
    for (let channel = 0; channel < numberOfChannels; channel++) {
      const samples = buffer.getChannelData(channel).subarray(Math.max(0, -start));
      whole.copyToChannel(samples, channel, Math.max(0, start));
    }
  }
  return whole;
}

/** A source node's own `playbackRate` would change the pitch too. */
function atSpeed(sound: AudioBuffer | null, speed: Speed): AudioBuffer | null {
  if (!sound || speed === 1) return sound;
  const { sampleRate, numberOfChannels } = sound;
  const length = Math.ceil(sound.length / speed);
  const changed = new AudioBuffer({ sampleRate, numberOfChannels, length });
  const channels = Array.from({ length: numberOfChannels }, (_, at) => sound.getChannelData(at));
  for (const [channel, samples] of changeTempo(channels, sampleRate, speed).entries()) {
    changed.copyToChannel(samples, channel);
  }
  return changed;
}

function loopOf(track: Track): Promise<AudioBuffer> {
  return new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(composeTrack(track).buffer);
}

function mix(layers: Layer[], frames: number): Promise<AudioBuffer> {
  const mixer = new OfflineAudioContext(2, samplesIn(frames), SAMPLE_RATE);
  for (const { buffer, fromFrame, loop } of layers) {
    if (!buffer) continue;
    const fromSec = fromFrame / FRAME_RATE;
    const node = new AudioBufferSourceNode(mixer, { buffer, loop });
    node.connect(mixer.destination);
    node.start(0, loop ? fromSec % buffer.duration : fromSec);
  }
  return mixer.startRendering();
}

/** The plan's sound in short blocks. One mixer for it all would visit every cut at every moment. */
export async function* mixSound(
  { cuts, frames, remix, music }: VideoPlan,
  open: Opener,
  signal: AbortSignal,
): AsyncGenerator<AudioBuffer, void> {
  const whole = { fromSec: 0, toSec: frames / FRAME_RATE };
  const theirs = remix && (await soundOf({ ...remix.source, ...whole }, open, signal));
  const tune = music && (await loopOf(music));
  let cutStart = 0;
  for (const cut of cuts) {
    const own = atSpeed(await soundOf(cut, open, signal), cut.speed);
    for (let mixed = 0; mixed < cut.frames; mixed += BLOCK_FRAMES) {
      const layers = [
        { buffer: own, fromFrame: mixed, loop: false },
        { buffer: theirs, fromFrame: cutStart + mixed, loop: false },
        { buffer: tune, fromFrame: cutStart + mixed, loop: true },
      ];
      yield mix(layers, Math.min(BLOCK_FRAMES, cut.frames - mixed));
    }
    cutStart += cut.frames;
  }
}
