import { describe, expect, it } from 'vitest';
import { changeTempo } from './tempo';

/** A second of each pitch. */
const tones = (rate: number, pitches: number[]) =>
  Float32Array.from({ length: rate * pitches.length }, (_, at) =>
    Math.sin((2 * Math.PI * pitches[Math.floor(at / rate)] * at) / rate),
  );

const wavesIn = (sound) => sound.filter((value, at) => value > 0 && sound[at - 1] <= 0).length;
const peakOf = (sound) => sound.reduce((most, value) => Math.max(most, Math.abs(value)), 0);
const steepestStep = (sound) => peakOf(sound.subarray(1).map((value, at) => value - sound[at]));

describe.each([8000, 44_100, 48_000])('at %i samples a second', (rate) => {
  it.each([0.5, 2])('plays at %f× with each pitch kept, and in its place', (speed) => {
    const pitches = [85, 440, 210];
    const [sound] = changeTempo([tones(rate, pitches)], rate, speed);
    const each = rate / speed;
    expect(sound).toHaveLength(3 * each);
    pitches.forEach((pitch, n) => {
      const heard = wavesIn(sound.subarray((n + 0.1) * each, (n + 0.9) * each)) / (0.8 / speed);
      expect(heard).toBeCloseTo(pitch, -1);
    });
  });

  it.each([0.5, 2])('neither clicks nor flutters at %f×', (speed) => {
    const tone = tones(rate, [137]);
    const [sound] = changeTempo([tone], rate, speed);
    expect(steepestStep(sound)).toBeLessThan(1.05 * steepestStep(tone));
    const wave = Math.ceil(rate / 137);
    for (let at = 0; at + wave < sound.length; at += wave) {
      expect(peakOf(sound.subarray(at, at + wave))).toBeGreaterThan(0.95);
    }
  });
});

it('keeps the channels in step', () => {
  const left = tones(48_000, [300]);
  const [first, second] = changeTempo([left, left.map((value) => value / 2)], 48_000, 0.5);
  expect(peakOf(first.map((value, at) => value / 2 - second[at]))).toBe(0);
});

it('takes a sound that is shorter than one piece', () => {
  expect(changeTempo([new Float32Array(3)], 48_000, 0.5)).toEqual([new Float32Array(6)]);
});
