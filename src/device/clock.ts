import type { Instant } from '@/domain/absence';
import type { Day } from '@/domain/records';

export interface LocalTime {
  today: Day;
  hour: number;
  zone: string;
}

/** It keeps the zone in which it was built. On Android, building one for a named locale is slow. */
let kept: { zone: string; formatter: Intl.DateTimeFormat } | undefined;

const timeZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Read from a formatter, because Hermes' Date keeps its old offset after a zone change. */
export function localTime(zone: string = timeZone()): LocalTime {
  if (kept?.zone !== zone) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      hour12: false,
    });
    kept = { zone, formatter };
  }
  const parts = kept.formatter.formatToParts(new Date());
  const part = (type: string): string => parts.find((p) => p.type === type)?.value ?? '';
  return {
    today: `${part('year')}-${part('month')}-${part('day')}`,
    // With hour12 off, en-US calls the first hour of the day 24.
    hour: Number(part('hour')) % 24,
    zone,
  };
}

export function timestamp(): string {
  return new Date().toISOString();
}

export function instant(): Instant {
  return { wall: Date.now(), steady: performance.now() };
}

/** Resolves once the frame that is being drawn is on screen. */
export function afterPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Calls back at the start of every minute. Returns a function that stops it. */
export function everyMinute(callback: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(
      () => {
        wait();
        callback();
      },
      60_000 - (Date.now() % 60_000),
    );
  };
  wait();
  return () => clearTimeout(timer);
}
