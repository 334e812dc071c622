import { expect, it } from 'vitest';
import {
  byUrgency,
  paused,
  resumed,
  ringsAt,
  secondsLeft,
  started,
  timerState,
  withExtraMinute,
} from '.';

const at = (seconds) => 1_000_000 + seconds * 1000;
const timerOf = (seconds, id = 'rice') => started({ id, name: id, seconds, recipe: null }, at(0));

it('loses no time while the phone is locked, and is due once', () => {
  const stored = JSON.parse(JSON.stringify(timerOf(600)));
  expect(secondsLeft(stored, at(360))).toBe(240);
  expect([60, 360, 600, 900].map((now) => ringsAt(stored, at(now)))).toEqual([
    at(600),
    at(600),
    null,
    null,
  ]);
  expect([timerState(stored, at(900)), secondsLeft(stored, at(900))]).toEqual(['done', 0]);
});

it('stands still and silent while paused', () => {
  const held = paused(timerOf(600), at(100));
  expect([secondsLeft(held, at(5000)), ringsAt(held, at(200))]).toEqual([500, null]);
  expect(ringsAt(resumed(held, at(5000)), at(5000))).toBe(at(5500));
});

it('adds a minute whether running, paused or rung', () => {
  const timer = timerOf(600);
  expect(secondsLeft(withExtraMinute(timer, at(100)), at(100))).toBe(560);
  expect(secondsLeft(withExtraMinute(paused(timer, at(100)), at(200)), at(300))).toBe(560);
  expect(secondsLeft(withExtraMinute(timer, at(900)), at(900))).toBe(60);
});

it('lists the most urgent first', () => {
  const timers = [paused(timerOf(5, 'held'), at(1)), timerOf(600, 'late'), timerOf(60, 'soon')];
  expect(byUrgency(timers).map(({ id }) => id)).toEqual(['soon', 'late', 'held']);
});
