import { test as base, expect, type BrowserContext } from '@playwright/test';
import { App } from './app';
import { ORIGIN } from './browser';
import { watchActivity } from './rest';

/** Collects console errors, stops and collects requests to any other origin, and readies `atRest`. */
export async function watch(context: BrowserContext, faults: string[]) {
  await context.addInitScript(watchActivity);
  context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
  context.on('weberror', (error) => faults.push(String(error.error())));
  await context.route(
    (url) => url.origin !== ORIGIN,
    (route) => {
      faults.push(`Request to ${route.request().url()}`);
      return route.abort();
    },
  );
}

export const test = base.extend<{ app: App; faults: string[] }>({
  faults: [
    async ({ context }, use) => {
      const faults: string[] = [];
      await watch(context, faults);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  app: async ({ page }, use) => use(new App(page)),
});

export { expect };
