import { expect, type Page } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { db } from '../../functions/test/kit';
import { inBuild } from '../../scripts/local/paths';
import { userOf } from './visit';

const GAP = 12;
const NARROW = { width: 320, height: 640 };
const DESKTOP = { width: 1280, height: 800 };

async function speak(page: Page, language: string) {
  await db.doc(`accounts/${userOf.get(page).id}`).update({ language });
  await expect(page.locator('html')).toHaveAttribute('lang', language);
}

async function picture(page: Page, scale = 1) {
  await page.waitForTimeout(400);
  const width = page.viewportSize().width * scale;
  const input = await sharp(await page.screenshot())
    .resize(width)
    .toBuffer();
  return { input, width };
}

/** As a phone's setting does: words grow, and icons and boxes do not. */
function scaleText(page: Page, factor: number) {
  return page.evaluate((times) => {
    const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] *, input, textarea')]
      .map((element) => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => !/ionicons/i.test(style.fontFamily))
      .map(({ element, style }) => [element, style.fontSize, style.lineHeight]);
    for (const [{ style }, fontSize, lineHeight] of texts) {
      style.fontSize = `${parseFloat(fontSize) * times}px`;
      style.lineHeight = `${parseFloat(lineHeight) * times}px`;
    }
  }, factor);
}

async function everyLook(page: Page) {
  const size = page.viewportSize();
  const language = await page.locator('html').getAttribute('lang');
  const say = (spoken) => userOf.get(page) && speak(page, spoken);
  const looks = [await picture(page)];
  await page.emulateMedia({ colorScheme: 'dark' });
  await scaleText(page, 1.5);
  looks.push(await picture(page));
  await scaleText(page, 1 / 1.5);
  await page.emulateMedia({ colorScheme: 'light' });
  await say('ar');
  looks.push(await picture(page));
  await say('fr');
  await page.setViewportSize(NARROW);
  looks.push(await picture(page));
  await say(language);
  await page.setViewportSize(DESKTOP);
  looks.push(await picture(page, 0.35));
  await page.setViewportSize(size);
  return looks;
}

/** Side by side: light, dark with large text, Arabic, French at 320 wide, and a desktop window. */
export async function saveLooks(page: Page, name: string) {
  let width = 0;
  const placed = (await everyLook(page)).map((look) => {
    const left = width;
    width += look.width + GAP;
    return { input: look.input, left, top: 0 };
  });
  const { height } = page.viewportSize();
  await mkdir(inBuild('screens'), { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: 'gray' } })
    .composite(placed)
    .toFile(inBuild('screens', `${name}.png`));
}
