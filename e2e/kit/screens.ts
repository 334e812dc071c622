import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { saveLooks } from './looks';

async function axeFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // A sheet under another is out of reach, and react-native-web takes its role away.
    .exclude('[aria-modal]:not([role])')
    .options({ resultTypes: ['violations'], preload: false, iframes: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [{ html, any }] }) => `${id}: ${html.slice(-200)} ${any[0]?.message ?? ''}`);
}

/** A link within a sentence is as large as its words, which WCAG allows. */
function smallTargets(page: Page) {
  return page.evaluate(() => {
    const roles = ['button', 'link', 'tab', 'switch', 'checkbox', 'radio', 'slider'];
    const controls = ['input', 'textarea', ...roles.map((role) => `[role=${role}]`)];
    return [...document.querySelectorAll(controls.join())]
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
      .filter((control) => getComputedStyle(control).display !== 'inline')
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
      .map(
        (one) => `"${one.ariaLabel ?? one.textContent}" is ${one.offsetWidth}×${one.offsetHeight}`,
      );
  });
}

const faultsOf = async (page: Page) => [...(await axeFaults(page)), ...(await smallTargets(page))];

/**
 * Fails on any serious accessibility fault, and on a target under 44 points. With SCREENSHOTS set to
 * a pattern that the name matches, it also saves the screen in each of its looks.
 */
export async function checkScreen(page: Page, name: string) {
  let faults = await faultsOf(page);
  // Words that are fading in have too little contrast for a moment.
  for (let again = 0; again < 2 && faults.length > 0; again += 1) {
    await page.waitForTimeout(500);
    faults = await faultsOf(page);
  }
  expect.soft(faults, `accessibility of ${name}`).toEqual([]);
  const wanted = process.env.SCREENSHOTS;
  if (wanted && new RegExp(wanted).test(name)) await saveLooks(page, name);
}
