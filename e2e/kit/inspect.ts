import type { Page } from '@playwright/test';

// These open a file with the browser's own player, not with the library that wrote it.

const COLOURS = {
  black: [0, 0, 0],
  grey: [110, 110, 110],
  white: [255, 255, 255],
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  magenta: [255, 0, 255],
};

export function colourName(rgb: number[]) {
  const distance = (name) => Math.hypot(...COLOURS[name].map((value, at) => value - rgb[at]));
  return Object.keys(COLOURS).sort((a, b) => distance(a) - distance(b))[0];
}

/** The size of a picture or 30 fps video, and its colour at each spot: [seconds, across, down]. */
export function lookAt(page: Page, url: string, spots: number[][] = []) {
  return page.evaluate(
    async ([address, wanted]) => {
      const file = await (await fetch(address)).blob();
      const next = (target, event) =>
        new Promise((resolve, reject) =>
          Object.assign(target, { [event]: resolve, onerror: reject }),
        );
      const moving = file.type.startsWith('video');
      const view = Object.assign(document.createElement(moving ? 'video' : 'img'), {
        src: URL.createObjectURL(file),
      });
      await next(view, moving ? 'onloadeddata' : 'onload');
      const [width, height] = [view.videoWidth ?? view.width, view.videoHeight ?? view.height];
      const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true });
      // A seek is reported before its frame is there to be drawn.
      async function frameAt(sec) {
        await next(Object.assign(view, { currentTime: sec }), 'onseeked');
        for (;;) {
          await new Promise((done) => setTimeout(done));
          const frame = await Promise.try(() => new VideoFrame(view)).catch(() => null);
          if (frame && Math.abs(frame.timestamp / 1e6 + 1 / 60 - sec) <= 0.02) return frame;
          frame?.close();
        }
      }
      const colours = [];
      for (const [sec, across = 0.5, down = 0.5] of wanted) {
        const picture = moving ? await frameAt(sec) : view;
        context.drawImage(picture, across * width, down * height, 1, 1, 0, 0, 1, 1);
        picture.close?.();
        colours.push([...context.getImageData(0, 0, 1, 1).data].slice(0, 3));
      }
      return { width, height, lengthSec: view.duration, colours };
    },
    [url, spots],
  );
}

/** The loudness (0 to 1) and pitch (Hz) of the tenth of a second from each time. */
export function listenTo(page: Page, url: string, times: number[]) {
  return page.evaluate(
    async ([address, starts]) => {
      const bytes = await (await fetch(address)).arrayBuffer();
      const sound = await new OfflineAudioContext(1, 1, 48_000).decodeAudioData(bytes);
      return starts.map((sec) => {
        const samples = sound.getChannelData(0).subarray(sec * 48_000, (sec + 0.1) * 48_000);
        const rises = samples.filter((value, at) => value > 0 && samples[at - 1] <= 0).length;
        return { loudness: Math.max(0, ...samples), pitch: rises * 10 };
      });
    },
    [url, times],
  );
}
