import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { advanceStay, creditedStay, isWorthRecording, NEW_STAY, stillStay } from './view';
import { videosAhead, videosToEvict } from './caching';
import { offlineFeed, placeAfterChange } from './place';

fc.configureGlobal({ seed: 7, numRuns: 100 });

const listed = (ids: Iterable<unknown>) => [...ids].map((id) => ({ id: String(id) }));

describe('a stay', () => {
  const after = (clock: number[]) =>
    clock.slice(1).reduce((stay, to, index) => advanceStay(stay, clock[index], to, 6), NEW_STAY);

  it('adds up what was played, and is complete once the video has looped', () => {
    expect(after([0, 1, 2.5])).toEqual({ watchedSec: 2.5, completed: false });
    expect(after([0, 2, 4, 5.5, 0.5])).toEqual({ watchedSec: 6.5, completed: true });
  });

  it('takes no jump of the clock for watching', () => {
    expect(after([0, 1, 5, 4.5, 1])).toEqual({ watchedSec: 1, completed: false });
  });

  it('is not completed by scrubbing to the end, nor stretched by a phone left looping', () => {
    expect(creditedStay(after([0, 5.5, 0.5]), 6).completed).toBe(false);
    expect(creditedStay({ watchedSec: 9000, completed: true }, 6).watchedSec).toBe(120);
  });

  it('on a photo is complete after three seconds, and is nothing if it only slid past', () => {
    expect([2.9, 3].map((seconds) => stillStay(seconds).completed)).toEqual([false, true]);
    expect([0.1, 1].map((seconds) => isWorthRecording(stillStay(seconds)))).toEqual([false, true]);
  });
});

it('evicts the least recently used videos, and no more than it must', () => {
  const sizes = fc.array(fc.integer({ min: 1, max: 30 }), { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(sizes, fc.nat(300), (allBytes, limit) => {
      const videos = allBytes.map((bytes, usedAt) => ({ name: `v${usedAt}`, bytes, usedAt }));
      const evicted = videosToEvict(videos, limit);
      const keptBytes = allBytes.slice(evicted.length).reduce((sum, bytes) => sum + bytes, 0);
      expect(new Set(evicted)).toEqual(new Set(videos.slice(0, evicted.length)));
      expect(keptBytes).toBeLessThanOrEqual(limit);
      expect(keptBytes + (allBytes[evicted.length - 1] ?? Infinity)).toBeGreaterThan(limit);
    }),
  );
});

it.each([
  [
    [6, 6, 6, 6, 6],
    ['1', '2', '3'],
  ],
  [
    [90, null, 20, 10],
    ['2', '3'],
  ],
  [[6, 20, 20, 5], ['1']],
  [[6, 90, 6], []],
  [[6], []],
])('stores no more than 30 s of the next three posts, of lengths %j', (lengths, paths) => {
  const posts = lengths.map((durationSec, index) => ({ durationSec, mediaPaths: [`${index}`] }));
  expect(videosAhead(posts, 0)).toEqual(paths);
});

it.each([
  ['abcdefg', 2],
  ['xabcde', 3],
  ['xabde', 3],
  ['bcde', 1],
  ['abde', 2],
  ['bde', 1],
  ['', 0],
])('standing on c of abcde, the pager goes in "%s" to %i', (after, index) => {
  expect(placeAfterChange(listed('abcde'), listed(after), 2)).toBe(index);
});

describe('the offline feed', () => {
  it('is this scroll as far as it was fetched ahead, then earlier ones', () => {
    expect(offlineFeed(listed('abcdefg'), 1, listed('xby'))).toEqual(listed('abcdexy'));
  });

  it('keeps the last 40 posts of a long scroll', () => {
    const scroll = listed(Array(200).keys());
    expect(offlineFeed(scroll, 96, listed('xy'))).toEqual(scroll.slice(60, 100));
  });
});
