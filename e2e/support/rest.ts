import type { Page } from '@playwright/test';

/** Runs in the page, ahead of the app and of Playwright's clock, whose frames are only timers. */
export function watchActivity() {
  const QUIET_FRAMES = 12;
  const nextFrame = requestAnimationFrame.bind(globalThis);
  const unanswered = new Set();
  const send = Worker.prototype.postMessage;
  const answered = ({ data }) => unanswered.delete(data.id);
  Worker.prototype.postMessage = function (message) {
    unanswered.add(message.id);
    this.addEventListener('message', answered);
    send.call(this, message);
  };

  let quiet = 0;
  const stir = () => (quiet = 0);
  const everything = { subtree: true, childList: true, attributes: true, characterData: true };
  new MutationObserver(stir).observe(document, everything);
  addEventListener('scroll', stir, true);

  globalThis.atRest = async () => {
    for (quiet = 0; quiet < QUIET_FRAMES; quiet++) {
      await new Promise(nextFrame);
      if (unanswered.size > 0) stir();
    }
  };
}

/**
 * Waits until SQLite has answered and nothing has changed or scrolled for some frames.
 * Call it before reading anything once: a position, a snapshot, a screenshot.
 */
export const atRest = (page: Page) => page.evaluate(() => globalThis.atRest());
