import { execSync } from 'node:child_process';

export const PORT = Number(process.env.PORT ?? 8173);
export const ORIGIN = `http://127.0.0.1:${PORT}`;

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
};

export const launchOptions = {
  executablePath:
    process.env.CHROMIUM ??
    execSync('command -v chromium || command -v chromium-browser').toString().trim(),
  args: ['--use-fake-device-for-media-stream'],
};
