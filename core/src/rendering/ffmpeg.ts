import { z } from 'zod';
import { CLOSE_UP_ZOOM } from '../editing';
import type { KeyColour, Look, Measures, Size } from '../editing';
import { colourMatrix, KEY_LEAD } from './pixels';
import { FRAME_RATE, KEY_FRAME_SEC, SAMPLE_RATE, samplesIn, SOUND_BIT_RATE } from './plan';
import type { PhotoPlan, VideoPlan } from './plan';

// How phones carry out a plan. Only numbers go into a filter graph, and only LGPL filters.

export type VideoFiles = { fileOf: (path: string) => string; music: string | null; target: string };

const QUIET = ['-y', '-v', 'error', '-stats'];
const WITHOUT_METADATA = ['-map_metadata', '-1', '-map_chapters', '-1'];
const ONE_JPEG = ['-frames:v', '1', '-update', '1', '-pix_fmt', 'yuvj420p', '-q:v', '3'];

function chain(inputs: string[], filters: string[], ...outputs: string[]): string {
  const pads = (names: string[]): string => names.map((name) => `[${name}]`).join('');
  return pads(inputs) + filters.join(',') + pads(outputs);
}

function fitted({ width, height }: Size, fit: VideoPlan['fit']): string {
  const scale = `scale=${width}:${height}:force_divisible_by=2:force_original_aspect_ratio`;
  return fit === 'cover'
    ? `${scale}=increase,crop=${width}:${height}`
    : `${scale}=decrease,pad=${width}:${height}:-1:-1`;
}

function framing({ effect }: Look, { width, height }: Size): string[] {
  if (effect === 'mirror') return ['hflip'];
  if (effect !== 'close-up') return [];
  return [`crop=iw/${CLOSE_UP_ZOOM}:ih/${CLOSE_UP_ZOOM}`, `scale=${width}:${height}`];
}

function grading({ filter, effect }: Look): string[] {
  const shares = (filter ? colourMatrix(filter) : []).flatMap((row, to) =>
    row.map((share, from) => `${'rgb'[to]}${'rgb'[from]}=${share.toFixed(4)}`),
  );
  return [
    ...(filter ? [`colorchannelmixer=${shares.join(':')}`] : []),
    ...(effect === 'vignette' ? ['vignette'] : []),
  ];
}

/** Exactly so many frames: footage that ends early holds its last one. */
function timed(speed: number, frames: number): string[] {
  const steady = [`setpts=(PTS-STARTPTS)/${speed}`, `fps=${FRAME_RATE}`];
  return [...steady, `tpad=stop=${frames}:stop_mode=clone`, `trim=end_frame=${frames}`];
}

/** Sound of exactly so many frames' length, or silence where `input` is null. */
function sound(input: number | null, speed: number, frames: number, output: string): string {
  const samples = samplesIn(frames);
  const filters = [
    input === null ? `anullsrc=r=${SAMPLE_RATE}` : `atempo=${speed}`,
    `aformat=sample_fmts=fltp:sample_rates=${SAMPLE_RATE}:channel_layouts=stereo`,
    `apad=whole_len=${samples},atrim=end_sample=${samples},asetpts=N/SR/TB`,
  ];
  return chain(input === null ? [] : [`${input}:a:0`], filters, output);
}

/** As `keyOut` does: the key colour's lead over each of the others, and then the lesser lead. */
function keying(colour: KeyColour): string[] {
  const [key, other] = colour === 'green' ? ['g', 'b'] : ['b', 'g'];
  const leads = `rr=-1:r${key}=1:${other}${other}=-1:${other}${key}=1`;
  const alpha = `clip((${KEY_LEAD.to}-val)*255/${KEY_LEAD.to - KEY_LEAD.from},0,255)`;
  return [
    chain(['own'], ['format=gbrp', 'split'], 'subject', 'mask'),
    chain(['mask'], [`colorchannelmixer=${leads}`, `extractplanes=r+${other}`], 'one', 'two'),
    chain(['one', 'two'], ['blend=all_mode=darken', `lut=c0='${alpha}'`], 'alpha'),
    chain(['subject', 'alpha'], ['alphamerge'], 'keyed'),
    chain(['source', 'keyed'], ['overlay'], 'joined'),
  ];
}

function remixing({ remix, cuts, pane, frames }: VideoPlan): string[] {
  if (!remix) return [chain(['own'], ['null'], 'joined')];
  const duet = remix.mode === 'duet';
  const picture = [...timed(1, frames), fitted(pane, duet ? 'contain' : 'cover')];
  return [
    chain([`${cuts.length}:v:0`], [...picture, 'setsar=1', 'format=yuv420p'], 'source'),
    sound(remix.source.hasSound ? cuts.length : null, 1, frames, 'theirs'),
    ...(duet ? [chain(['own', 'source'], ['hstack'], 'joined')] : keying(remix.keyColour)),
  ];
}

function videoGraph(plan: VideoPlan): string {
  const { cuts, pane, fit, frames, remix, music } = plan;
  const shaping = [fitted(pane, fit), ...framing(plan, pane), 'setsar=1', 'format=yuv420p'];
  const pieces = cuts.flatMap((_, index) => [`v${index}`, `a${index}`]);
  const sounds = ['mine', ...(remix ? ['theirs'] : []), ...(music ? ['music'] : [])];
  return [
    ...cuts.flatMap((cut, index) => [
      chain([`${index}:v:0`], [...timed(cut.speed, cut.frames), ...shaping], `v${index}`),
      sound(cut.hasSound ? index : null, cut.speed, cut.frames, `a${index}`),
    ]),
    chain(pieces, [`concat=n=${cuts.length}:v=1:a=1`], 'cut', 'mine'),
    chain(['cut'], [`fps=${FRAME_RATE}`], 'own'),
    ...remixing(plan),
    ...(music ? [sound(cuts.length + (remix ? 1 : 0), 1, frames, 'music')] : []),
    chain(['joined'], [...grading(plan), 'format=yuv420p'], 'picture'),
    chain(sounds, [`amix=inputs=${sounds.length}:duration=first:normalize=0`], 'sound'),
  ].join(';');
}

export function videoCommand(plan: VideoPlan, files: VideoFiles, encoder: string): string[] {
  const stretches = plan.cuts.flatMap(({ path, fromSec, toSec }) => {
    const kept = ['-ss', fromSec.toFixed(3), '-t', (toSec - fromSec).toFixed(3)];
    return [...kept, '-i', files.fileOf(path)];
  });
  return [
    QUIET,
    stretches,
    plan.remix ? ['-i', files.fileOf(plan.remix.source.path)] : [],
    files.music ? ['-stream_loop', '-1', '-i', files.music] : [],
    ['-filter_complex', videoGraph(plan), '-map', '[picture]', '-map', '[sound]'],
    ['-c:v', encoder, '-b:v', `${plan.bitRate}`, '-g', `${KEY_FRAME_SEC * FRAME_RATE}`],
    ['-r', `${FRAME_RATE}`, '-c:a', 'aac', '-b:a', `${SOUND_BIT_RATE}`],
    // iPhones play H.265 only under this tag.
    encoder.startsWith('hevc') ? ['-tag:v', 'hvc1'] : [],
    WITHOUT_METADATA,
    ['-t', `${plan.frames / FRAME_RATE}`, '-movflags', '+faststart', files.target],
  ].flat();
}

export function photoCommand(plan: PhotoPlan, source: string, target: string): string[] {
  const { crop, frame, quarterTurns } = plan;
  const filters = [
    ...Array<string>(quarterTurns).fill('transpose=clock'),
    `crop=${crop.width}:${crop.height}:${crop.left}:${crop.top}`,
    `scale=${frame.width}:${frame.height}`,
    ...framing(plan, frame),
    ...grading(plan),
  ];
  return [
    ...QUIET,
    '-i',
    source,
    '-vf',
    filters.join(','),
    ...WITHOUT_METADATA,
    ...ONE_JPEG,
    target,
  ];
}

/** The frame that shows at a time in a rendered video. */
export function frameCommand(source: string, sec: number, target: string): string[] {
  // FFmpeg takes the first frame that starts at or after the time that it is given.
  const justBefore = Math.max(0, Math.floor(sec * FRAME_RATE + 0.001) - 0.25) / FRAME_RATE;
  return [...QUIET, '-ss', justBefore.toFixed(3), '-i', source, ...ONE_JPEG, target];
}

/** For ffprobe. */
export function probeCommand(file: string): string[] {
  return ['-v', 'quiet', '-of', 'json', '-show_streams', '-show_format', '-i', file];
}

/** A file's stated bit rates are rounded, so they may promise a little more than it holds. */
const SIZE_TOLERANCE = 1.05;

const figure = z.coerce.number().optional();

const probeSchema = z.object({
  format: z.object({ duration: figure, size: figure }),
  streams: z.array(
    z.object({
      codec_type: z.string().optional(),
      width: z.number().optional(),
      height: z.number().optional(),
      duration: figure,
      bit_rate: figure,
      side_data_list: z.array(z.object({ rotation: z.number().default(0) })).default([]),
    }),
  ),
});

/** Throws unless ffprobe found a whole video. */
export function readProbe(output: string): Measures {
  const { streams, format } = probeSchema.parse(JSON.parse(output));
  const video = streams.find((stream) => stream.codec_type === 'video');
  const lengthSec = video?.duration ?? format.duration;
  if (!video?.width || !video.height || !lengthSec) throw new Error('The file holds no video.');
  const promisedBits = streams.reduce(
    (sum, stream) => sum + (stream.bit_rate ?? 0) * (stream.duration ?? 0),
    0,
  );
  if (promisedBits / 8 > (format.size ?? Infinity) * SIZE_TOLERANCE)
    throw new Error('The file was cut short.');
  const sideways = video.side_data_list.some(({ rotation }) => Math.abs(rotation) % 180 === 90);
  return {
    width: sideways ? video.height : video.width,
    height: sideways ? video.width : video.height,
    lengthSec,
    hasSound: streams.some((stream) => stream.codec_type === 'audio'),
  };
}
