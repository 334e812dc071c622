import type { Page } from '@playwright/test';
import path from 'node:path';
import type { Someone } from '../../functions/test/kit';
import { storeClip, storePicture } from '../../scripts/seed/media';

const fixture = (name: string) => path.join(__dirname, '../fixtures', name);

export async function storedPicture(author: Someone) {
  return (await storePicture(author.id, fixture('feed-poster.jpg'))).path;
}

/** For `makePost`: a six-second video with sound that really plays, and its poster. */
export async function storedVideo(author: Someone) {
  const { path: clipPath, ...measures } = await storeClip(author.id, fixture('feed-clip.mp4'));
  return { mediaPaths: [clipPath], thumbPath: await storedPicture(author), ...measures };
}

/** Every video in the page that is running, seen or not, with the words of the post it is in. */
export function playingVideos(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('video')]
      .filter((video) => !video.paused && video.currentTime > 0)
      .map((video) => ({ words: video.closest('article')?.textContent, muted: video.muted })),
  );
}

/** Drags a finger up the screen, or with -1 down it. It undoes `goOffline`'s word to the page. */
export async function swipe(page: Page, direction: 1 | -1 = 1) {
  const session = await page.context().newCDPSession(page);
  const { width, height } = page.viewportSize()!;
  const at = (share: number) => [{ x: width / 2, y: height * (0.42 + direction * (0.3 - share)) }];
  // The finger keeps its own time and rests before it lifts. On a busy machine, Chromium lets a
  // fling pass the page that should stop it.
  let timestamp = Date.now() / 1000 - 0.4;
  const touch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: { x: number; y: number }[],
    afterSec: number,
  ) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: (timestamp += afterSec),
    });
  await touch('touchStart', at(0), 0);
  for (const share of [0.04, 0.15, 0.3, 0.45, 0.6]) await touch('touchMove', at(share), 0.04);
  await touch('touchEnd', [], 0.2);
  await session.detach();
}
