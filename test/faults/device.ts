import { expect, type BrowserContext, type Page } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';

const PATIENCE = { timeout: 180_000, intervals: [50, 200, 500, 1000] };

/** Someone's phone, with what they can do on it. Each act ends once the app has taken it. */
export class Device {
  page: Page;

  constructor(
    private context: BrowserContext,
    private url: string,
  ) {}

  async launch() {
    this.page = await this.context.newPage();
    this.page.setDefaultTimeout(PATIENCE.timeout);
    await this.page.goto(this.url);
    await this.page.waitForFunction('window.app?.isReady');
  }

  async killAndLaunch() {
    await this.page.close();
    await this.launch();
  }

  /** Runs `act(app, argument)` in the app. */
  do(act, argument = null) {
    return this.page.evaluate(`(${act})(app, ${JSON.stringify(argument)})`);
  }

  take(act, argument) {
    return this.do(
      `async (app, given) => (await (${act})(app, given), app.untilStored())`,
      argument,
    );
  }

  async retryUntil(look, expected) {
    const retryAndLook = () => this.do(`(app) => (app.retry(), (${look})(app))`);
    await expect.poll(retryAndLook, PATIENCE).toEqual(expected);
  }

  untilImportIs(phase: RegExp) {
    return this.retryUntil((app) => app.importer.state.phase, expect.stringMatching(phase));
  }

  async importText(text: string) {
    await this.untilImportIs(/choosing|finished/);
    await this.do((app, pasted) => app.importer.read({ text: pasted }), text);
    await this.untilImportIs(/preview/);
    await this.take((app) => app.importer.start(), null);
  }

  tapGift(gift) {
    return this.do((app, { postId, type }) => app.onPost[postId].gift(type), gift).catch(
      () => null,
    );
  }

  /** Taps again for as long as the app has not said that it was sent. */
  async giftUntilSent(gift) {
    const isSent = (_, { postId, type }) => localStorage.getItem(`${postId}/${type}`);
    for (let tries = 0; !(await this.do(isSent, gift)); tries += 1) {
      expect(tries, 'tries of one gift').toBeLessThan(30);
      await setTimeout(50 * tries);
      await this.tapGift(gift);
    }
  }

  async untilAllIsSent() {
    await this.untilImportIs(/choosing|finished/);
    await this.retryUntil((app) => app.unsent, []);
  }
}
