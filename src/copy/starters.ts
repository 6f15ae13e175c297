import type { Slot, StepKind } from '@/domain/records';

interface StarterStep extends Record<Slot, { purpose: string; how: string }> {
  /** The few words that stand under it on Today until it has a product. */
  hint: string;
  amount: string;
  lookFor: string;
}

const sunscreen = {
  purpose: 'Shields your skin from the sun, on cloudy days too.',
  how: 'Put it on last, over your face, neck and ears, 15 minutes before going out. Repeat every two hours outdoors, and after swimming or sweating.',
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
      how: 'Wet your face with lukewarm water, and wash gently with your fingertips. Rinse, then pat dry.',
    },
    PM: {
      purpose: 'Washes the day away, gently.',
      how: 'Wet your face with lukewarm water, and take your time with your fingertips. Rinse, then pat dry.',
    },
  },
  serum: {
    hint: 'A few drops on damp skin',
    amount: 'A few drops.',
    lookFor:
      'Hyaluronic acid or glycerin. These directions are for a hydrating serum: for any other kind, follow its label.',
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
    hint: 'Face, neck and ears',
    amount: 'For your face, squeeze a line along the whole length of two fingers.',
    lookFor: 'Broad spectrum, water-resistant, and SPF 30 or higher.',
    AM: sunscreen,
    PM: sunscreen,
  },
};

/** The guide's last card. Its facts are from the American Academy of Dermatology's public advice. */
export const somethingNew = {
  title: 'Trying something new',
  advice: [
    'Begin one new product at a time. First try it on a coin-sized spot on the inside of your arm, twice a day for 7 to 10 days.',
    'If your skin turns red, itchy or swollen, wash it off and stop using it. For a severe reaction, see a clinician.',
    'To rest a step without losing it, open it in Routines and switch on Paused.',
  ],
};

export const starterNames = { basic: 'Basic', hydrating: 'Hydrating', blank: 'Blank' };

/** What a starter's card says once it is open. */
export const starterSummaries = {
  basic: 'The essentials, and nothing more',
  hydrating: 'Basic, with a hydrating serum',
  blank: 'Add your own steps',
};
