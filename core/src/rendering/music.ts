import type { Track } from '../editing';

const RATE = 24_000;
const RING_SEC = 1.2;
/** Low enough to sit under a voice. */
const LOUDNESS = 0.11;

/** One step an eighth note. A number is a MIDI note, and 0 a rest. The bass plays every fourth. */
type Score = { beatsAMinute: number; fade: number; melody: number[]; bass: number[] };

const SCORES: Record<Track, Score> = {
  simmer: {
    beatsAMinute: 72,
    fade: 4,
    melody: [64, 67, 71, 74, 0, 71, 67, 0, 65, 69, 72, 76, 0, 72, 69, 67],
    bass: [48, 55, 53, 50],
  },
  whisk: {
    beatsAMinute: 132,
    fade: 9,
    melody: [74, 0, 78, 81, 78, 0, 83, 81, 79, 0, 76, 79, 78, 76, 73, 69],
    bass: [50, 47, 43, 45],
  },
  market: {
    beatsAMinute: 104,
    fade: 6,
    melody: [69, 70, 73, 0, 74, 76, 74, 73, 77, 0, 76, 74, 73, 70, 69, 0],
    bass: [45, 45, 50, 46],
  },
};

/** A plucked note. What rings past the end comes round to the start, so the loop has no seam. */
function pluck(loop: Float32Array, start: number, note: number, fade: number): void {
  const radiansASec = 2 * Math.PI * 440 * 2 ** ((note - 69) / 12);
  for (let offset = 0; offset < RING_SEC * RATE; offset++) {
    const sec = offset / RATE;
    const tone = Math.sin(radiansASec * sec) + 0.3 * Math.sin(2 * radiansASec * sec);
    const at = (start + offset) % loop.length;
    loop[at] = (loop[at] ?? 0) + LOUDNESS * tone * Math.min(1, sec * 200) * Math.exp(-fade * sec);
  }
}

function waveFile(samples: Float32Array): Uint8Array<ArrayBuffer> {
  const word = (text: string): number =>
    [...text].reduce((sum, letter, index) => sum + letter.charCodeAt(0) * 256 ** index, 0);
  const pair = (first: number, second: number): number => first + second * 65_536;
  const bytes = 2 * samples.length;
  const format = [word('fmt '), 16, pair(1, 1), RATE, 2 * RATE, pair(2, 16)];
  const header = [word('RIFF'), 36 + bytes, word('WAVE'), ...format, word('data'), bytes];
  const file = new DataView(new ArrayBuffer(4 * header.length + bytes));
  header.forEach((value, index) => file.setUint32(4 * index, value, true));
  samples.forEach((value, index) =>
    file.setInt16(4 * header.length + 2 * index, value * 32_767, true),
  );
  return new Uint8Array(file.buffer);
}

/** One loop of a track as a WAV file. It is played from its score, so there is nothing to license. */
export function composeTrack(track: Track): Uint8Array<ArrayBuffer> {
  const { beatsAMinute, fade, melody, bass } = SCORES[track];
  const step = Math.round((RATE * 30) / beatsAMinute);
  const loop = new Float32Array(step * melody.length);
  melody.forEach((note, index) => note > 0 && pluck(loop, index * step, note, fade));
  bass.forEach((note, index) => pluck(loop, 4 * index * step, note, 4));
  return waveFile(loop);
}
