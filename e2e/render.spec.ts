import { blankDraft } from '@cooking/core/publishing';
import {
  composeTrack,
  frameCommand,
  photoCommand,
  planPhoto,
  planVideo,
  probeCommand,
  readProbe,
  videoCommand,
} from '@cooking/core/rendering';
import { expect, test } from '@playwright/test';
import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { FIXTURES, measureInPage, openRenderer, renderInPage } from '../bench/render/page';
import { findOnPath } from '../scripts/local/processes';
import { colourName, listenTo, lookAt } from './kit/inspect';

// counting.mp4 is a second each of red at 300 Hz, green at 600 Hz and blue at 900 Hz, with a location.
// cut-short.mp4 is its first 8,000 bytes.
// sideways.mp4 is a silent second, stored on its side; upright, it is yellow above magenta.
// muted.mp4 is dull blue with a dull red edge. large.mp4 is 2160×3840.
// halves.jpg is 400×200, yellow to the left of magenta.

const run = (program, command) => promisify(execFile)(program, command, { cwd: FIXTURES });

let page, close;
test.describe.configure({ mode: 'default' });
test.beforeAll(async ({ browser }) => {
  page = await browser.newPage();
  close = await openRenderer(page);
});
test.afterAll(async () => {
  await page.close();
  close();
});

const inBrowser = {
  name: 'the browser’s renderer',
  measure: (file) => measureInPage(page, file),
  make: async (project) => (await renderInPage(page, project)).url,
};

/** The commands that phones run, with this computer's FFmpeg and its software encoder. */
const asPhones = {
  name: 'the phones’ commands',
  measure: async (file) => readProbe((await run('ffprobe', probeCommand(file))).stdout),
  async make(project) {
    const [photo] = project.photos;
    const target = test.info().outputPath(photo ? 'made.jpg' : 'made.mp4');
    const music = project.music && test.info().outputPath('music.wav');
    if (music) await writeFile(music, composeTrack(project.music));
    await run(
      'ffmpeg',
      photo
        ? photoCommand(planPhoto(photo, project), photo.path, target)
        : videoCommand(planVideo(project), { fileOf: String, music, target }, 'libx264'),
    );
    return `data:${photo ? 'image/jpeg' : 'video/mp4'};base64,${await readFile(target, 'base64')}`;
  },
};

const skipWithoutFfmpeg = () => test.skip(!findOnPath('ffmpeg'), 'ffmpeg is not on PATH.');

const names = async (url, spots) => (await lookAt(page, url, spots)).colours.map(colourName);
const pitches = async (url, times) =>
  (await listenTo(page, url, times)).map(({ pitch }) => 100 * Math.round(pitch / 100));
const textOf = (url) => page.evaluate(async (at) => (await fetch(at)).text(), url);

for (const { name, measure, make } of [inBrowser, asPhones]) {
  const render = (choices) => make({ ...blankDraft('').project, ...choices });
  async function clip(path, choices = {}) {
    const measures = await measure(path);
    return { ...measures, path, fromSec: 0, toSec: measures.lengthSec, speed: 1, ...choices };
  }
  const second = (fromSec, speed = 1) =>
    clip('counting.mp4', { fromSec, toSec: fromSec + 1, speed });

  test.describe(name, () => {
    if (name === asPhones.name) skipWithoutFfmpeg();

    test('keeps length, order, speed and pitch, and no trimmed frame or location', async () => {
      const url = await render({
        clips: [await second(2), await second(0, 2), await second(2, 0.5)],
      });
      const everyFrame = Array.from({ length: 105 }, (_, frame) => [(frame + 0.5) / 30]);
      const { colours, lengthSec, width, height } = await lookAt(page, url, everyFrame);
      expect(lengthSec).toBeCloseTo(3.5, 1);
      expect([width, height]).toEqual([180, 320]);
      const frames = (count, colour) => Array(count).fill(colour);
      expect(colours.map(colourName)).toEqual(
        [frames(30, 'blue'), frames(15, 'red'), frames(60, 'blue')].flat(),
      );

      expect(await pitches(url, [0.5, 1.2, 3.2])).toEqual([900, 300, 900]);
      expect(await textOf('counting.mp4')).toContain('loci');
      expect(await textOf(url)).not.toContain('loci');
    });

    test('keeps sound in step through a slowed clip, and a duet’s source across cuts', async () => {
      const [sideways, counting] = [await clip('sideways.mp4'), await clip('counting.mp4')];
      const slowed = await render({ clips: [{ ...counting, speed: 0.5 }] });
      expect(await pitches(slowed, [1.7, 2.2, 3.7, 4.2])).toEqual([300, 600, 600, 900]);
      const remix = { mode: 'duet', source: counting };
      const duet = await render({ clips: [sideways, sideways], remix });
      expect(await pitches(duet, [0.8, 1.1])).toEqual([300, 600]);
    });

    test('turns a sideways file upright, reduces a large one, and refuses what is no video', async () => {
      const url = await render({ clips: [await clip('sideways.mp4'), await second(0)] });
      expect(await lookAt(page, url)).toMatchObject({ width: 180, height: 320 });
      expect(await names(url, [[0.5, 0.5, 0.2], [0.5, 0.5, 0.8], [1.5]])).toEqual([
        'yellow',
        'magenta',
        'red',
      ]);
      const [silent, heard] = await listenTo(page, url, [0.5, 1.5]);
      expect(silent.loudness).toBeLessThan(0.01);
      expect(heard.pitch).toBeCloseTo(300, -2);

      const reduced = await render({ clips: [await clip('large.mp4')] });
      expect(await lookAt(page, reduced)).toMatchObject({ width: 1080, height: 1920 });
      await expect(measure('../render.spec.ts')).rejects.toThrow();
      await expect(measure('cut-short.mp4')).rejects.toThrow('cut short');
    });

    test('puts each filter, effect and track into the file', async () => {
      const [beside, short] = [await clip('muted.mp4'), await clip('sideways.mp4')];
      const spots = [
        [0.1, 0.03, 0.03],
        [0.1, 0.3, 0.3],
        [0.1, 0.9, 0.6],
        [0.1, 0.5, 0.85],
      ];
      const seen = async (look) =>
        (await lookAt(page, await render({ clips: [beside], ...look }), spots)).colours;
      const plain = (await seen({})).flat();
      for (const look of [
        { filter: 'warm' },
        { effect: 'mirror' },
        { effect: 'close-up' },
        { effect: 'vignette' },
      ]) {
        const changes = (await seen(look)).flat().map((value, at) => Math.abs(value - plain[at]));
        expect(Math.max(...changes), JSON.stringify(look)).toBeGreaterThan(10);
      }
      const spread = (rgb) => Math.max(...rgb) - Math.min(...rgb);
      expect(spread((await seen({ filter: 'mono' }))[0])).toBeLessThan(6);
      expect(spread((await seen({ filter: 'vivid' }))[0])).toBeGreaterThan(
        spread(plain.slice(0, 3)) + 10,
      );

      const tunes = new Set();
      for (const music of ['simmer', 'whisk', 'market']) {
        const heard = await listenTo(
          page,
          await render({ clips: [short], music }),
          [0, 0.3, 0.5, 0.7],
        );
        expect(heard[0].loudness).toBeGreaterThan(0.1);
        tunes.add(heard.map(({ pitch }) => pitch).join());
      }
      expect(tunes.size).toBe(3);
    });

    test('sets a duet side by side, and keys a colour out of a green screen', async () => {
      const [sideways, counting] = [await clip('sideways.mp4'), await clip('counting.mp4')];
      const duet = await render({ clips: [sideways], remix: { mode: 'duet', source: counting } });
      expect(
        await names(duet, [
          [0.5, 0.25, 0.2],
          [0.5, 0.75, 0.2],
        ]),
      ).toEqual(['yellow', 'red']);
      expect((await listenTo(page, duet, [0.5]))[0].pitch).toBeCloseTo(300, -2);

      const keyed = async (keyColour) =>
        names(
          await render({
            clips: [counting],
            remix: { mode: 'greenscreen', keyColour, source: sideways },
          }),
          [0.5, 1.5, 2.5].map((sec) => [sec, 0.5, 0.2]),
        );
      expect(await keyed('green')).toEqual(['red', 'yellow', 'blue']);
      expect(await keyed('blue')).toEqual(['red', 'green', 'yellow']);
    });

    test('turns, crops and mirrors a photo', async () => {
      const whole = {
        path: 'halves.jpg',
        width: 400,
        height: 200,
        quarterTurns: 0,
        shape: 'whole',
        focus: 0.5,
      };
      for (const [changes, effect, ...expected] of [
        [{ quarterTurns: 1 }, null, 200, 400, 'yellow', 'magenta'],
        [{ quarterTurns: 2 }, null, 400, 200, 'magenta', 'yellow'],
        [{ quarterTurns: 3, shape: 'square', focus: 1 }, null, 200, 200, 'yellow', 'yellow'],
        [{}, 'mirror', 400, 200, 'magenta', 'yellow'],
      ]) {
        const url = await render({ photos: [{ ...whole, ...changes }], effect });
        const { width, height, colours } = await lookAt(page, url, [
          [0, 0.1, 0.1],
          [0, 0.9, 0.9],
        ]);
        expect([width, height, ...colours.map(colourName)]).toEqual(expected);
      }
    });
  });
}

test('Android’s command takes the very frame that was chosen as the cover', async () => {
  skipWithoutFfmpeg();
  const target = test.info().outputPath('cover.jpg');
  const colours = [];
  for (const sec of [0, 0.99, 1, 3 - 1 / 30]) {
    await run('ffmpeg', frameCommand('counting.mp4', sec, target));
    const cover = `data:image/jpeg;base64,${await readFile(target, 'base64')}`;
    colours.push(...(await names(cover, [[0]])));
  }
  expect(colours).toEqual(['red', 'red', 'green', 'blue']);
});

test('reports each frame as progress, and stops when cancelled', async () => {
  const footage = { ...(await measureInPage(page, 'counting.mp4')), path: 'counting.mp4' };
  const project = {
    ...blankDraft('').project,
    clips: [{ ...footage, fromSec: 0, toSec: 3, speed: 1 }],
  };
  expect(await renderInPage(page, project, 0.5)).toMatchObject({ url: null, reports: 45 });
  expect(await renderInPage(page, project)).toMatchObject({ reports: 90 });
});
