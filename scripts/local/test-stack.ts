import type { Browser } from '@playwright/test';
import { buildWeb } from '../bundles/web';
import { launchChromium } from './chromium';
import { requireEmulatorsCanStart } from './emulators';
import { withTestEmulators } from './test-emulators';
import { withWebServer } from './web-server';

export type TestStack = {
  url: string;
  /** The browser is closed with the stack. */
  launchBrowser: (moreFlags?: string[]) => Promise<Browser>;
};

/** Runs `work` with the web app served on empty test emulators. `addDemoContent` fills them. */
export async function withTestStack<Result>(
  work: (stack: TestStack) => Promise<Result>,
): Promise<Result> {
  await requireEmulatorsCanStart('test');
  await buildWeb('test');
  const browsers: Browser[] = [];
  const launchBrowser = async (moreFlags?: string[]) => {
    const browser = await launchChromium(moreFlags);
    browsers.push(browser);
    return browser;
  };
  try {
    return await withTestEmulators(() =>
      withWebServer('test', (url) => work({ url, launchBrowser })),
    );
  } finally {
    await Promise.all(browsers.map((browser) => browser.close()));
  }
}
