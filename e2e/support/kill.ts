import { spawnSync } from 'node:child_process';
import { chromium, type BrowserContext } from '@playwright/test';
import { App } from './app';
import { launchOptions, ORIGIN, PHONE } from './browser';
import { watch } from './test';

/** Opens the app in a browser of its own, whose profile outlives it. */
export async function startIn(profile: string, faults: string[], initScript: () => void) {
  const context = await chromium.launchPersistentContext(profile, {
    ...launchOptions,
    ...PHONE,
    baseURL: ORIGIN,
  });
  await watch(context, faults);
  await context.addInitScript(initScript);
  const app = new App(context.pages()[0]);
  await app.openOn(20);
  return app;
}

/** Returns a function that kills that browser at once. */
export async function killer(context: BrowserContext) {
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const victims = processInfo.filter(({ type }) => type === 'browser' || type === 'renderer');
  return () => spawnSync('kill', ['-KILL', ...victims.map(({ id }) => String(id))]);
}
