import type { Slot, StepKind } from '@/domain/records';

interface StarterStep extends Record<Slot, { purpose: string; how: string }> {
  /** The few words that stand under it on Today until it has a product. */
  hint: string;
  amount: string;
  lookFor: string;
  aside?: string;
}

const sunscreen = {
  purpose: 'Shields your skin from the sun.',
  how: 'Put it on last, 15 minutes before going out. Repeat every two hours outdoors, and after swimming or sweating.',
};

/** The starters' steps, by kind. */
export const starterSteps: Record<StepKind, StarterStep> = {
  cleanser: {
    hint: 'Fingertips, lukewarm water',
    amount: 'A small amount.',
    lookFor:
      'Gentle and non-abrasive, with no alcohol. Creamy for dry skin, a gel or foam for oily skin.',
    AM: {
      purpose: 'A fresh start after the night.',
      how: 'Wash gently with fingertips and lukewarm water, then pat dry.',
    },
    PM: {
      purpose: 'Washes the day away, gently.',
      how: 'Take your time with fingertips and lukewarm water, then pat dry.',
    },
  },
  serum: {
    hint: 'A few drops on damp skin',
    amount: 'A few drops.',
    lookFor: 'Hyaluronic acid or glycerin.',
    aside: 'You can change its days in Routines.',
    AM: {
      purpose: 'A light layer of hydration for the day.',
      how: 'Smooth it onto damp skin after cleansing, under your moisturizer.',
    },
    PM: {
      purpose: 'A light layer of hydration for the night.',
      how: 'Smooth it onto clean, damp skin, before your moisturizer.',
    },
  },
  moisturizer: {
    hint: 'While skin is still damp',
    amount: 'A thin layer.',
    lookFor:
      'A cream for dry skin, a gel or lotion for oily skin. Fragrance-free if your skin is sensitive.',
    AM: {
      purpose: 'Holds water in through the day.',
      how: 'Apply while your skin is still damp, before sunscreen.',
    },
    PM: {
      purpose: 'Holds water in while you sleep.',
      how: 'Apply last, while your skin is still damp.',
    },
  },
  sunscreen: {
    hint: 'Two finger lengths, last',
    amount: 'Two finger lengths for the face.',
    lookFor: 'Broad spectrum, SPF 30 or higher.',
    AM: sunscreen,
    PM: sunscreen,
  },
};

export const starterNames = { basic: 'Basic', hydrating: 'Hydrating', blank: 'Blank' };

/** What a starter's card says once it is open. */
export const starterSummaries = {
  basic: 'The essentials, and nothing more',
  hydrating: 'Basic, with a hydrating serum',
  blank: 'Add your own steps',
};

/** What a step is for, as its starter's card says it. */
export function purposeOf(kind: StepKind, slot: Slot): string {
  const { aside, [slot]: guidance } = starterSteps[kind];
  return aside ? `${guidance.purpose} ${aside}` : guidance.purpose;
}
