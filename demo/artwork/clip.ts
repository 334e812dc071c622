import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sharp, { type Sharp } from 'sharp';
import { SHOT_SECONDS } from '../media-files';
import { FRAME, render } from './drawing';
import type { Layer, Shot } from './shots';

const FRAME_RATE = 20;
const SHOT_FRAMES = SHOT_SECONDS * FRAME_RATE;

// A keyframe opens each shot, so that a jump to a step shows it at once.
const ENCODING =
  `-c:v libx264 -preset veryfast -qp 37 -i_qfactor 0.7 -g ${SHOT_FRAMES} -sc_threshold 0 -threads 1
  -pix_fmt yuv420p -colorspace smpte170m -color_primaries bt709 -color_trc iec61966-2-1
  -c:a aac -b:a 8k -movflags +faststart`.split(/\s+/);

export const SIZZLE = 'anoisesrc=r=8000:c=pink:a=0.08:seed=1,highpass=900,tremolo=f=6:d=0.6';

/** Quiet plucked notes of a pentatonic scale, in an order that `number` picks. */
export function tune(number: number): string {
  const degree = `mod(floor(t*2)*${1 + (number % 4)}+floor(t/2),5)`;
  const pitch = `${262 + (number % 5) * 22}*pow(2,floor(${degree}*2.4)/12)`;
  const since = 'mod(t,0.5)';
  return `aevalsrc='0.08*sin(2*PI*${pitch}*${since})*exp(-9*${since})*min(1,${since}*80)':s=8000`;
}

function overlay({ at, sway, beats, phase }: Layer): string {
  const angle = `2*PI*${beats}*t/${SHOT_SECONDS}+(${phase})`;
  const x = `(W-w)/2+(${at[0]})+${sway[0]}*cos(${angle})`;
  const y = `(H-h)/2+(${at[1]})+${sway[1]}*sin(${angle})`;
  return `overlay=x='${x}':y='${y}'`;
}

type Clip = { backdrop: string; shots: Shot[]; sound: string };

/** Draws each layer once, and has ffmpeg move them. */
export async function writeClip(file: string, { backdrop, shots, sound }: Clip): Promise<void> {
  const folder = await mkdtemp(path.join(tmpdir(), 'demo-clip-'));
  const inputs: string[] = [];
  async function input(image: Sharp): Promise<string> {
    const picture = path.join(folder, `${inputs.length}.png`);
    await image.png({ compressionLevel: 0 }).toFile(picture);
    return `[${inputs.push(picture) - 1}]`;
  }

  try {
    const table = await (await render(backdrop, FRAME)).png({ compressionLevel: 0 }).toBuffer();
    const graph: string[] = [];
    for (const [place, { still, layers }] of shots.entries()) {
      const laid = await (await render(still, FRAME)).png({ compressionLevel: 0 }).toBuffer();
      const ground = await input(sharp(table).composite([{ input: laid }]));
      let chain = `${ground}format=yuv420p,loop=${SHOT_FRAMES - 1}:1,setpts=N/${FRAME_RATE}/TB`;
      for (const layer of layers) {
        const under = `[under${inputs.length}]`;
        const over = await input(
          await render(layer.body, { width: layer.size, height: layer.size }),
        );
        chain += `${under};${under}${over}${overlay(layer)}`;
      }
      graph.push(`${chain}[shot${place}]`);
    }
    graph.push(
      `${shots.map((_, place) => `[shot${place}]`).join('')}concat=n=${shots.length}`,
      `${sound},atrim=duration=${shots.length * SHOT_SECONDS}`,
    );
    await promisify(execFile)('ffmpeg', [
      ...['-y', '-v', 'error', '-filter_complex_threads', '1'],
      ...inputs.flatMap((picture) => [
        '-threads',
        '1',
        '-framerate',
        `${FRAME_RATE}`,
        '-i',
        picture,
      ]),
      ...['-filter_complex', graph.join(';'), '-r', `${FRAME_RATE}`, ...ENCODING, file],
    ]);
  } finally {
    await rm(folder, { recursive: true });
  }
}
