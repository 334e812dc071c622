/** Longer than one wave of the lowest voice, and too short to be heard as an echo. */
const PIECE_SEC = 0.02;
/** Enough samples a second to tell where a voice's waves lie. */
const MATCHING_RATE = 8000;

type Samples = Float32Array<ArrayBuffer>;

/** The start of the piece near `wanted` that is most like the piece at `model`. */
function closestPiece(sound: Samples, rate: number, model: number, wanted: number): number {
  const piece = Math.round(rate * PIECE_SEC);
  const stride = Math.ceil(rate / MATCHING_RATE);
  // Every piece that is tried must be followed by a whole one, which fades out.
  const centre = Math.min(wanted, sound.length - 3 * piece);
  let [best, least] = [0, Infinity];
  function consider(place: number): void {
    const start = Math.max(0, Math.round(place));
    let difference = 0;
    for (let at = 0; at < piece && difference < least; at += stride) {
      difference += Math.abs((sound[start + at] ?? 0) - (sound[model + at] ?? 0));
    }
    if (difference < least) [best, least] = [start, difference];
  }

  consider(centre);
  for (let shift = -piece / 2; shift <= piece / 2; shift += stride) consider(centre + shift);
  const roughly = best;
  for (let shift = 1 - stride; shift < stride; shift++) consider(roughly + shift);
  return best;
}

/**
 * Changes a sound's speed and keeps its pitch, as players and FFmpeg's `atempo` do. Short pieces are
 * skipped or repeated, and each fades in where its waves are in step with the one before.
 */
export function changeTempo(channels: Samples[], rate: number, speed: number): Samples[] {
  const [guide] = channels;
  if (!guide) return [];
  const piece = Math.round(rate * PIECE_SEC);
  const length = Math.ceil(guide.length / speed);
  const pairs = channels.map((from) => ({ from, to: new Float32Array(length) }));
  let fading = 0;
  for (let made = 0; made < length; made += piece) {
    const rising = closestPiece(guide, rate, fading, made * speed);
    for (const { from, to } of pairs) {
      for (let at = 0; at < piece && made + at < length; at++) {
        const share = at / piece;
        to[made + at] = (1 - share) * (from[fading + at] ?? 0) + share * (from[rising + at] ?? 0);
      }
    }
    fading = rising + piece;
  }
  return pairs.map(({ to }) => to);
}
