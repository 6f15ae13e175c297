import type { ReactElement } from 'react';
import { useAnnouncement } from '@/components/announce';
import { Meter } from '@/components/Meter';
import { useAwake } from '@/components/useAwake';

/** The bar moves in this many steps, so that a thousand photos do not redraw it a thousand times. */
export const STEPS = 100;

export const toStep = (part: number): number => Math.floor(part * STEPS);

export function Working({ label, step }: { label: string; step: number }): ReactElement {
  useAwake();
  useAnnouncement(label, true);
  return <Meter label={label} value={step} most={STEPS} />;
}
