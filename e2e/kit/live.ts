import { expect, type Page } from '@playwright/test';
import { button } from './visit';

const WITH_CAMERA = { permissions: ['camera', 'microphone'] };

/** Keeps the page's connections, captured tracks and pushes where a test can look at them. */
const PROBES = `
  Object.assign(window, { peers: [], captured: [], pushes: [] });
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) { peers.push(super(configuration)); }
  };
  const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (wanted) => {
    const stream = await capture(wanted);
    captured.push(...stream.getTracks());
    return stream;
  };
  window.Notification = class {
    static permission = 'granted';
    constructor(title) { pushes.push(Object.assign(this, { title, close() {} })); }
  };
`;

/** Opens the app on a device with a camera, a microphone and the probes. */
export async function visitProbed(visit, user, path: string): Promise<Page> {
  const page = await visit(user, 'about:blank', WITH_CAMERA);
  await page.addInitScript(PROBES);
  await page.goto(path);
  return page;
}

export function videoOf(page: Page, name: string) {
  return page.getByLabel(`Live video of ${name}`);
}

async function sample(video) {
  const tracks = video.srcObject.getTracks();
  const receivers = window['peers'].flatMap((peer) => peer.getReceivers());
  const heard = { frames: 0, sound: 0 };
  for (const receiver of receivers.filter(({ track }) => tracks.includes(track))) {
    for (const report of (await receiver.getStats()).values()) {
      if (report.type !== 'inbound-rtp') continue;
      heard.frames += report.framesDecoded ?? 0;
      heard.sound += report.totalAudioEnergy ?? 0;
    }
  }
  const canvas = Object.assign(document.createElement('canvas'), { width: 64, height: 36 });
  canvas.getContext('2d').drawImage(video, 0, 0, 64, 36);
  return { ...heard, picture: canvas.toDataURL(), audible: !video.muted && !video.paused };
}

/** The page decodes new frames from this host, the picture changes, and the sound is not silence. */
export async function expectPlaying(page: Page, name: string) {
  const video = videoOf(page, name);
  await expect(async () => {
    if (await button(page, 'Unmute').isVisible()) await button(page, 'Unmute').click();
    const before = await video.evaluate(sample);
    expect(before.frames).toBeGreaterThan(0);
    await expect(async () => {
      const after = await video.evaluate(sample);
      expect(after.frames).toBeGreaterThan(before.frames + 4);
      expect(after.sound).toBeGreaterThan(before.sound + 1e-5);
      expect(after.picture === before.picture).toBe(false);
      expect(after.audible).toBe(true);
    }).toPass({ timeout: 6000 });
  }).toPass({ timeout: 60_000 });
}

export function openLinks(page: Page): Promise<number> {
  return page.evaluate(`peers.filter((peer) => peer.connectionState !== 'closed').length`);
}

export function chatOf(page: Page) {
  return page.getByRole('log', { name: 'Live chat' });
}

export function chatBox(page: Page) {
  return page.getByRole('textbox', { name: 'Say something' });
}

export async function say(page: Page, text: string) {
  await chatBox(page).fill(text);
  await chatBox(page).press('Enter');
}

/** Says it as soon as slow mode allows. */
export async function sayInTurn(page: Page, text: string) {
  await chatBox(page).fill(text);
  await expect(async () => {
    await chatBox(page).press('Enter');
    await expect(chatBox(page)).toHaveValue('', { timeout: 1000 });
  }).toPass({ timeout: 30_000 });
}

export async function endLive(page: Page) {
  await button(page, 'End').click();
  await button(page, 'End live').click();
}
