import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY_MS } from '../day';
import { cellAt, cellsAround, listNearby, trendingFirst } from '.';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const accepts = (cell) => listNearby.input.safeParse({ cell }).success;

it('reduces a position to five characters, and the server takes nothing finer', () => {
  expect(cellAt({ latitude: 57.64911, longitude: 10.40744 })).toBe('u4pru');
  expect(['u4pru', 'u4pruy', 'u4pr', 'U4PRU', 'aaaaa'].filter(accepts)).toEqual(['u4pru']);
});

it('counts anyone within 0.04° as near, over a cell’s edge and the date line too', () => {
  const step = between(-0.04, 0.04);
  const longitudes = fc.oneof(between(-179.9, 179.9), fc.constantFrom(179.999, -179.999));
  fc.assert(
    fc.property(between(-85, 85), longitudes, step, step, (latitude, longitude, north, east) => {
      const beside = {
        latitude: latitude + north,
        longitude: ((longitude + east + 540) % 360) - 180,
      };
      const around = cellsAround(cellAt({ latitude, longitude }));
      expect(around).toContain(cellAt(beside));
      expect(around.filter(accepts)).toHaveLength(9);
    }),
    { seed: 10 },
  );
});

it('ranks by this week’s public posts, and then by followers', () => {
  const now = 100 * DAY_MS;
  const quiet = { viewCount: 0, likeCount: 0, commentCount: 0, shareCount: 0 };
  const post = (authorId, facts) => ({
    ...quiet,
    authorId,
    visibility: 'everyone',
    createdAt: now,
    ...facts,
  });
  const people = Object.entries({ secret: 1, famous: 900, watched: 0, liked: 0 }).map(
    ([id, followerCount]) => ({ id, followerCount }),
  );
  const posts = [
    post('famous', { viewCount: 9000, createdAt: now - 8 * DAY_MS }),
    post('secret', { viewCount: 9000, visibility: 'friends' }),
    post('elsewhere', { viewCount: 9000 }),
    post('watched', { viewCount: 10 }),
    post('liked', { viewCount: 5, likeCount: 2 }),
  ];
  expect(trendingFirst(people, posts, now)).toEqual(['liked', 'watched', 'famous', 'secret']);
});
