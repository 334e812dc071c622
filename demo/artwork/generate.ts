import { mkdir } from 'node:fs/promises';
import { runCommand } from '../../scripts/run-command';
import { KITCHENS } from '../kitchens';
import { avatarFileOf, clipFileOf, MEDIA_FOLDER, pictureFilesOf } from '../media-files';
import { writeAppIcons } from './app-icons';
import { SIZZLE, tune, writeClip } from './clip';
import { disc, emoji, FRAME, placed, render, slab } from './drawing';
import { firstFrameOf, shotsOf } from './shots';
import { tableNumber } from './table';

const AVATAR = { width: 256, height: 256 };
const PICTURE_SCALE = 4 / 3;

/** The posts with these keys, or all of them, each on its own table. */
function staged(keys: string[]) {
  return KITCHENS.flatMap(({ posts }) => posts)
    .map((post, number) => {
      const { backdrop, glaze } = tableNumber(number);
      return { post, number, backdrop, shots: shotsOf(post, glaze) };
    })
    .filter(({ post }) => keys.length === 0 || keys.includes(post.key));
}

async function writeAvatars(): Promise<void> {
  for (const [number, { cook, face }] of KITCHENS.entries()) {
    const ground = slab(AVATAR.width, AVATAR.height, 0, tableNumber(number).colour);
    const body = ground + disc(112, '#FFFFFF44') + placed(emoji(face, 200), 0, 6);
    await (await render(body, AVATAR)).webp().toFile(avatarFileOf(cook.handle));
  }
}

async function writePictures(keys: string[]): Promise<void> {
  for (const { post, backdrop, shots } of staged(keys)) {
    for (const [place, file] of pictureFilesOf(post).entries()) {
      const shot = shots[place];
      if (!shot) throw new Error(`${post.key} has too few steps for its photos.`);
      const picture = await render(backdrop + firstFrameOf(shot), FRAME, PICTURE_SCALE);
      await picture.removeAlpha().webp({ quality: 62 }).toFile(file);
    }
  }
}

async function writeClips(keys: string[]): Promise<void> {
  for (const { post, number, backdrop, shots } of staged(keys)) {
    const file = clipFileOf(post);
    const sound = 'kind' in post && post.kind === 'asmr' ? SIZZLE : tune(number);
    if (file) await writeClip(file, { backdrop, shots, sound });
  }
}

const WRITERS = new Map([
  ['pictures', writePictures],
  ['clips', writeClips],
  ['avatars', writeAvatars],
  ['icons', writeAppIcons],
]);

runCommand(async ([what = '', ...keys]) => {
  const write = WRITERS.get(what);
  if (!write) {
    throw new Error(
      `Usage: npx tsx demo/artwork/generate.ts ${[...WRITERS.keys()].join('|')} [KEY...]`,
    );
  }
  await mkdir(MEDIA_FOLDER, { recursive: true });
  await write(keys);
});
