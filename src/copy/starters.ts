interface Guidance {
  purpose: string;
  how: string;
}

interface StarterStep {
  name: string;
  AM: Guidance;
  PM: Guidance;
}

const sunscreen: Guidance = {
  purpose: 'Broad spectrum, SPF 30 or higher.',
  how: 'Put it on last, and again every two hours outdoors.',
};

/** The starters' steps, by kind. */
export const starterSteps = {
  cleanser: {
    name: 'Cleanse',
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
    name: 'Serum',
    AM: {
      purpose: 'An optional light layer for the day.',
      how: 'Smooth on a little after cleansing, under your moisturizer.',
    },
    PM: {
      purpose: 'An optional light layer for the night.',
      how: 'Smooth a little onto clean skin, before your moisturizer.',
    },
  },
  moisturizer: {
    name: 'Moisturize',
    AM: {
      purpose: 'Holds water in through the day.',
      how: 'Apply while your skin is still damp, before sunscreen.',
    },
    PM: {
      purpose: 'Holds water in while you sleep.',
      how: 'Apply last, while your skin is still damp.',
    },
  },
  sunscreen: { name: 'Sunscreen', AM: sunscreen, PM: sunscreen },
} satisfies Record<string, StarterStep>;

export const starterNames = { basic: 'Basic', hydrating: 'Hydrating', blank: 'Blank' };

/** What a starter's card says once it is open. */
export const starterSummaries = {
  basic: 'The essentials, and nothing more',
  hydrating: 'Basic, with a serum for dry days',
  blank: 'Add your own steps',
};
