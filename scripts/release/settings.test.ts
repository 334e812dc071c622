import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { inRoot } from '../local/paths';
import { loadSettings } from './settings';

const EXAMPLE = inRoot('.env.example');

it('names every missing setting at once, and the example has each of them', () => {
  const required = readFileSync(EXAMPLE, 'utf8').match(/^\w+(?==.)/gm);
  expect(required).toHaveLength(14);
  for (const name of required) {
    expect(() => loadSettings(inRoot('.env.none'))).toThrow(`${name} is not set.`);
  }
});

it.each([
  ['EXPO_PUBLIC_FIREBASE_API_KEY', '  ', 'is not set'],
  ['EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN', 'https://a.firebaseapp.com', 'must look like'],
  ['EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID', 'com.googleusercontent.apps.1-a', 'must look like'],
  ['EXPO_PUBLIC_WEB_URL', 'cooking.example.com', 'must be an https:// address'],
  ['EXPO_PUBLIC_WEB_URL', 'https://example.com/app', 'must have no path'],
  ['EXPO_PUBLIC_MEDIA_URL', 'http://media.example.com', 'must be an https:// address'],
  ['EXPO_PUBLIC_SENTRY_DSN', 'abc', 'must be an https:// address'],
  ['MEDIA_BUCKET_URL', '/srv/media', 'must be an https:// address'],
  ['MEDIA_BUCKET_URL', 'https://s3.example.com/b?x=1', 'must have no ? or # part'],
  ['ANDROID_CERT_SHA256', '14:6D', 'must look like'],
  ['TURN_URLS', 'turn:a.example.com, stun:b.example.com', 'must look like'],
])('refuses %s=%j', (name, value, fault) => {
  expect(() => loadSettings(EXAMPLE, { [name]: value })).toThrow(`${name} ${fault}`);
});

it('reads a file as editors save it, with quotes, comments and a closing slash', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'cooking-settings-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const lines = readFileSync(EXAMPLE, 'utf8')
    .match(/^\w+=.*/gm)
    .map((line) => line.replace(/=(https.*)/, '="$1/" # ours').replace(',', ', '));
  writeFileSync(path.join(folder, '.env'), `\ufeff${lines.join('\r\n')}\r\n`);
  expect(loadSettings(path.join(folder, '.env'))).toEqual(loadSettings(EXAMPLE));
});
