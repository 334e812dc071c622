import { expect, it } from 'vitest';
import { readCommand } from './command';
import { inert } from './printing';

it('spells out every character that a terminal acts on', () => {
  const codes = [...Array(32).keys(), 0x7f, 0x9b, 0x9d, 0x2028, 0x202e, 0x2066];
  expect(inert(String.fromCharCode(...codes))).toMatch(/^(\\u[0-9a-f]{4}){38}$/);
});

it('leaves Arabic, accents and joined emoji readable', () => {
  const text = 'وصفة رائعة, purée 👩🏽‍🍳';
  expect(inert(text)).toBe(text);
});

it('reads a handle with or without its @', () => {
  const wanted = { action: 'suspend', target: 'cook_a', reason: 'spam' };
  for (const handle of ['cook_a', '@cook_a']) {
    expect(readCommand(['suspend', handle, '--reason', 'spam'])).toEqual(wanted);
  }
});

it.each([
  ['', /^Usage/],
  ['ban cook_a', /^The action/],
  ['dismiss ../accounts/a', /^The target/],
  ['remove-file https://media.example/../a.jpg --reason spam', /^The target/],
  ['suspend cook_a', /^The reason/],
  ['suspend cook_a cook_b --reason spam', /^Usage/],
])('refuses "%s"', (line, message) => {
  expect(() => readCommand(line.split(' '))).toThrow(message);
});
