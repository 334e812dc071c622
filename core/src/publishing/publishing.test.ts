import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Refusal } from '../contract';
import {
  isPastTheEnd,
  isTooLong,
  playedSec,
  roomSec,
  SHORTEST_CLIP_SEC,
  SPEEDS,
  trimmed,
} from '../editing';
import { MEDIA_TYPES } from '../media';
import { textsAt } from '../post';
import { FRAME_RATE, keyOut, planPhoto, planVideo, SOUND_BIT_RATE } from '../rendering';
import { ringsToShow } from '../story';
import {
  afterFailure,
  blankDraft,
  detailsOf,
  hashtagsIn,
  postDetailsSchema,
  startingDetails,
} from '.';

const check = (property) => fc.assert(property, { seed: 7, numRuns: 200 });
const between = (min, max) => fc.double({ min, max, noNaN: true });
const side = fc.integer({ min: 16, max: 8000 });
const shot = fc.record({
  width: side,
  height: side,
  lengthSec: between(0.3, 400),
  speed: fc.constantFrom(...SPEEDS),
});

describe('editing', () => {
  it('fits any shots into 10 clips, 180 s, 1080p and the largest file', () => {
    check(
      fc.property(fc.array(shot, { minLength: 1, maxLength: 14 }), (shots) => {
        const clips = [];
        for (const next of shots) {
          const toSec = Math.min(next.lengthSec, roomSec(clips, next.speed));
          if (toSec > 0) clips.push({ ...next, fromSec: 0, toSec });
        }
        expect(clips.length).toBeLessThanOrEqual(10);
        expect(isTooLong(clips)).toBe(false);
        const { frame, frames, bitRate, cuts } = planVideo({ ...blankDraft('').project, clips });
        expect(frames).toBeLessThanOrEqual(180 * FRAME_RATE);
        for (const cut of cuts) expect(playedSec(cut) * FRAME_RATE - cut.frames).toBeLessThan(1);
        expect(Math.min(frame.width, frame.height)).toBeLessThanOrEqual(1080);
        expect(Math.max(frame.width, frame.height)).toBeLessThanOrEqual(1920);
        expect([frame.width % 2, frame.height % 2]).toEqual([0, 0]);
        const bytes = ((bitRate + SOUND_BIT_RATE) * frames) / FRAME_RATE / 8;
        expect(bytes).toBeLessThan(MEDIA_TYPES.mp4.maxBytes);
      }),
    );
  });

  it('never trims a clip away, or past its footage', () => {
    const drag = fc.tuple(fc.constantFrom('fromSec', 'toSec'), between(-5, 15));
    check(
      fc.property(fc.array(drag), (drags) => {
        const { fromSec, toSec } = drags.reduce((span, to) => trimmed(span, 10, ...to), {
          fromSec: 0,
          toSec: 10,
        });
        expect(fromSec).toBeGreaterThanOrEqual(0);
        expect(toSec).toBeLessThanOrEqual(10);
        expect(toSec - fromSec).toBeGreaterThan(SHORTEST_CLIP_SEC - 1e-9);
      }),
    );
  });

  it('crops inside the turned photo', () => {
    const shape = fc.constantFrom('whole', 'square', 'portrait', 'tall');
    check(
      fc.property(
        fc.record({
          width: side,
          height: side,
          quarterTurns: fc.nat(3),
          shape,
          focus: between(0, 1),
        }),
        (photo) => {
          const { crop } = planPhoto(photo, { filter: null, effect: null });
          const sides = [photo.width, photo.height];
          const [across, down] = photo.quarterTurns % 2 ? sides.reverse() : sides;
          expect(crop.left + crop.width).toBeLessThanOrEqual(across);
          expect(crop.top + crop.height).toBeLessThanOrEqual(down);
          expect(crop.width === across || crop.height === down).toBe(true);
        },
      ),
    );
  });

  it('keys out a lit or shaded green cloth, and keeps skin, yolk and white', () => {
    const colours = [
      [60, 200, 90],
      [20, 90, 35],
      [224, 172, 140],
      [250, 220, 40],
      [255, 255, 255],
    ];
    const rgba = Uint8ClampedArray.from(colours.flatMap((rgb) => [...rgb, 255]));
    keyOut(rgba, 'green');
    expect([...rgba.filter((_, at) => at % 4 === 3)]).toEqual([0, 0, 255, 255, 255]);
  });

  it('shows one caption at a time where two meet', () => {
    const texts = [null, { fromSec: 0, toSec: 2 }, { fromSec: 2, toSec: 4 }].map((span) => ({
      span,
    }));
    expect(textsAt(texts, 2)).toEqual([texts[0], texts[2]]);
    expect(textsAt(texts, 4)).toEqual([texts[0]]);
  });

  it('finds the captions that a shortened video never reaches', () => {
    const spans = [null, { fromSec: 1, toSec: 3 }, { fromSec: 2, toSec: 4 }];
    expect(spans.map((span) => isPastTheEnd({ span }, 2))).toEqual([false, false, true]);
  });
});

describe('a post’s details', () => {
  const faultOf = (changes) =>
    postDetailsSchema.safeParse({
      ...startingDetails({ defaultVisibility: 'friends' }),
      ...changes,
    }).error?.issues[0].message;

  it('read hashtags as people type them, and not a link’s anchor', () => {
    const caption = '#Crème at example.com/menu#sweets\n#حمص';
    const hashtags = hashtagsIn({ hashtags: '#quick,creme  #one_pot#Quick', caption });
    expect(hashtags).toEqual(['quick', 'creme', 'one_pot', 'حمص']);
    expect(detailsOf({ caption, hashtags }).hashtags).toBe('#quick #one_pot');
  });

  it('hold 2,200 characters as people count them, and 30 hashtags', () => {
    expect(faultOf({ caption: '👩‍🍳'.repeat(2200) })).toBeUndefined();
    expect(faultOf({ caption: 'a'.repeat(2201) })).toBe('too-long:2200');
    expect(faultOf({ hashtags: Array.from({ length: 31 }, (_, n) => `tag${n}`).join(' ') })).toBe(
      'too-many:30',
    );
  });
});

it('gives an upload three tries, and one that is refused no more', () => {
  const states = [0, 1, 2].map((failures) => afterFailure(failures, new Error('Cut off')).state);
  expect(states).toEqual(['failed', 'failed', 'given-up']);
  expect(afterFailure(0, new Refusal('remix-disabled'))).toMatchObject({
    state: 'given-up',
    code: 'remix-disabled',
  });
});

it('orders rings mine, unseen, seen, and drops them as the clock passes their end', () => {
  const ring = (id, createdAt, seenUpTo) => ({
    id,
    seenUpTo,
    stories: [{ createdAt, expiresAt: createdAt + 24 }],
  });
  const rings = [ring('seen', 5, 5), ring('older', 2, 0), ring('me', 1, 1), ring('newer', 4, 3)];
  const idsAt = (now) => ringsToShow(rings, 'me', now).map(({ id }) => id);
  expect(idsAt(6)).toEqual(['me', 'newer', 'older', 'seen']);
  expect(idsAt(26)).toEqual(['newer', 'seen']);
});
