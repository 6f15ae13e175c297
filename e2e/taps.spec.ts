import type { Locator } from '@playwright/test';
import { App } from './support/app';
import { ORIGIN, PHONE } from './support/browser';
import { atRest } from './support/rest';
import { expect, test, watch } from './support/test';
import { tour } from './support/tour';

/** Their second tap is their own action again, which the test of fast taps covers. */
const REPEATS =
  /^((Previous|Next) (day|month)|(More|Fewer|Clear) days|Move (up|down)|Steps this month|Other steps|Choose month|Flip camera|Dry)/;

/** One name for all the controls of a kind. */
const kindOf = (name: string) =>
  name
    .replace(
      /^(Edit(?! photo)|Add your|Add another|Start with|Use(?! this)|How to|Tick all|Other steps|Photo,|Note,).*/,
      '$1',
    )
    .replace(/^\w+day,? \d+ \w+ \d{4}.*/, 'A day');

/** Runs in the page. Playwright's clock would stamp an event when it is handled, not when it was. */
function keepEventTimes() {
  const real = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp');
  addEventListener('DOMContentLoaded', () =>
    Object.defineProperty(Event.prototype, 'timeStamp', real),
  );
}

/** Taps with a finger, at times that do not depend on how busy the machine is. */
async function touch(page, point, timestamp) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [point],
    timestamp,
  });
  await browser.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp: timestamp + 0.03,
  });
  await browser.detach();
}

class DoubleTapper extends App {
  tapped = new Set<string>();

  async tap(target: Locator) {
    const point = await this.aim(target);
    const [name, toggles] = await target.evaluate((node) => [
      node.ariaLabel,
      node.role === 'checkbox' || node.role === 'switch',
    ]);
    this.tapped.add(kindOf(name));
    const now = Date.now() / 1000;
    await touch(this.page, point, now);
    if (!toggles && !REPEATS.test(name)) {
      await this.page.waitForTimeout(150);
      await touch(this.page, point, now + 0.15);
    }
    this.landed(point);
  }
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 360, height: 740 },
]) {
  test(`at ${viewport.width}×${viewport.height}, a tour of double taps ends as one of single taps`, async ({
    browser,
    faults,
  }) => {
    test.setTimeout(600_000);
    const offered = new Set<string>();

    async function walk(Driver) {
      const options = { ...PHONE, viewport, baseURL: ORIGIN, hasTouch: true, permissions: [] };
      const context = await browser.newContext(options);
      await watch(context, faults);
      await context.addInitScript(keepEventTimes);
      const app = new Driver(await context.newPage());
      const seen = {};
      await tour(app, async (screen) => {
        await atRest(app.page);
        const lines = (await app.page.locator('body').ariaSnapshot()).split('\n');
        // A toast may have timed out in one tour and not yet in the other.
        seen[screen] = lines.filter((line) => !/- alert|"Undo"/.test(line));
        for (const line of lines) {
          const [, name] = line.match(/- '?(?:button|tab) "(.*?)"(?!.*\[disabled\])/) ?? [];
          if (name) offered.add(kindOf(name));
        }
      });
      await context.close();
      return { seen, tapped: app.tapped };
    }

    const [single, double] = await Promise.all([walk(App), walk(DoubleTapper)]);
    expect(double.seen).toEqual(single.seen);
    expect([...offered].filter((name) => !double.tapped.has(name))).toEqual([]);
  });
}

test.describe('fast presses', () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ app, context }) => {
    await context.addInitScript(keepEventTimes);
    await app.openOn(20);
  });

  test('all count down a list, on one row, and on "Previous day"', async ({ app, page }) => {
    await app.onboard('Hydrating');
    const targets = [
      ...['Cleanse', 'Serum', 'Moisturize', 'Sunscreen', 'Sunscreen'].map(app.step),
      ...Array(4).fill(app.button('Previous day')),
    ];
    const points = [];
    for (const target of targets) points.push(await app.aim(target));
    const now = Date.now() / 1000;
    for (const [index, point] of points.entries()) await touch(page, point, now + index * 0.1);
    await expect(app.text('16 January 2027')).toBeVisible();
    await app.press('Back to today');
    await expect(app.text('3 of 4 done')).toBeVisible();
  });

  test('from the keyboard or a screen reader are never ignored', async ({ app, page }) => {
    await app.press('Get started');
    await app.button('Continue').press('Enter');
    // A screen reader's click has no click count.
    await app.button('Continue').evaluate((node) => node.click());
    await app.button('Finish').evaluate((node) => node.click());
    await expect(page.getByRole('checkbox')).toHaveCount(5);
  });
});
