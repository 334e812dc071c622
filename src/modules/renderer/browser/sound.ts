import type { Clip } from '@cooking/core/editing';
import {
  composeTrack,
  FRAME_RATE,
  SAMPLE_RATE,
  samplesIn,
  type VideoPlan,
} from '@cooking/core/rendering';
import { AudioBufferSink } from 'mediabunny';
import type { Opener } from './files';

/** The sound of the kept stretch, in one piece. Null if it has none. */
async function soundOf({ path, fromSec, toSec }: Clip, open: Opener): Promise<AudioBuffer | null> {
  const track = await (await open(path)).getPrimaryAudioTrack();
  if (!track) return null;
  let whole: AudioBuffer | null = null;
  let end = -Infinity;
  for await (const { buffer, timestamp } of new AudioBufferSink(track).buffers(fromSec, toSec)) {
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

export async function mixSound(plan: VideoPlan, open: Opener): Promise<AudioBuffer> {
  const { cuts, frames, remix, music } = plan;
  const mixer = new OfflineAudioContext(2, samplesIn(frames), SAMPLE_RATE);
  function play(options: AudioBufferSourceOptions, atSec = 0): void {
    const node = new AudioBufferSourceNode(mixer, options);
    node.connect(mixer.destination);
    node.start(atSec);
  }

  let startSec = 0;
  for (const cut of cuts) {
    play({ buffer: await soundOf(cut, open), playbackRate: cut.speed }, startSec);
    startSec += cut.frames / FRAME_RATE;
  }
  if (remix) {
    const heard: Clip = { ...remix.source, fromSec: 0, toSec: frames / FRAME_RATE, speed: 1 };
    play({ buffer: await soundOf(heard, open) });
  }
  if (music) play({ buffer: await mixer.decodeAudioData(composeTrack(music).buffer), loop: true });
  return mixer.startRendering();
}
