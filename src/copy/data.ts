// Saving, restoring and erasing everything, and the screens for a journal that will not open.
import type { Holdings, JournalPart } from '@/domain/holdings';
import type { PhotoGaps } from '@/domain/photos';
import { count } from './count';

/** A sentence for each kind of gap. `place` is as in " in the copy". */
const gapWords = ({ missing, unreadable }: PhotoGaps, place = ''): string[] => [
  ...(missing
    ? [`${count(missing, 'photo')}${place} ${missing === 1 ? 'is' : 'are'} missing.`]
    : []),
  ...(unreadable ? [`${count(unreadable, 'photo')}${place} can't be read.`] : []),
];

const inWords = (items: string[]): string =>
  [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');

const PARTS: Record<JournalPart, string> = {
  routines: 'routines',
  history: 'history',
  products: 'products',
  notes: 'notes',
  drafts: 'unsaved drafts',
  photos: "photos' dates and captions",
  settings: 'settings',
};

/** What a restore has to do without. Undefined if that is nothing. */
const losses =
  (place: string, rest: string) =>
  (lost: JournalPart[], gaps: PhotoGaps): string | undefined => {
    const parts = inWords(lost.map((part) => PARTS[part]));
    const said = [
      ...(parts ? [`Some of the ${parts}${place} can't be read.`] : []),
      ...gapWords(gaps, place),
    ];
    return said.length > 0 ? [...said, rest].join(' ') : undefined;
  };

const SAVED_JOURNAL = {
  sound: 'Everything else is saved in your copy.',
  rescued:
    "Your photos and the journal's file are saved as they are. That file is damaged, so parts of it may not restore.",
  lost: "Your photos are saved. The journal's file can't be read, so the copy is without it.",
};

export const data = {
  replacing: 'One moment',
  outOfSpace: 'This device is out of space. Free some, then try again.',
  maybeOutOfSpace: 'The device may be out of space. Free some, then try again.',
  damaged: "Part of your journal's file is damaged.",
  damagedHint: 'In Settings you can save what is there, restore a copy, or erase.',
  seeOptions: 'See what you can do',

  start: {
    broken: {
      title: "Your journal won't open",
      body: 'Check that the device has free space, then try again. The app resets nothing by itself.',
    },
    damaged: {
      title: "Your journal won't open",
      body: 'Its file is damaged. Nothing has been erased. Save what is there first. Then repair it, restore a copy or begin again.',
    },
    partlyDamaged: {
      title: 'Part of your journal is damaged',
      body: 'The rest still works. Save what is there first. Then repair it, restore a copy or begin again.',
    },
    newer: {
      title: 'This journal needs a newer app',
      body: 'It was saved by a later version. Update the app to open it. Nothing has been changed.',
    },
    elsewhere: {
      title: 'Open in another tab',
      body: 'Your journal works in one tab at a time. Close the other tab, then try again.',
    },
    crashed: {
      title: 'Something went wrong',
      body: 'Everything that you saved is still on this device.',
    },
  },

  backup: {
    title: 'Save a copy',
    hint: (lastSaved: string | null): string =>
      `One file, for a new phone or safekeeping. ${lastSaved ? `Last saved ${lastSaved}.` : 'None saved yet.'}`,
    rescueHint: "Saves what is there: your photos, and the journal's file as it is.",
    body: 'One ZIP file with your routines, history, products, notes and photos.',
    where:
      'Pick a folder, such as Documents. For a new phone, send the file there from your Files app, then restore it.',
    warning: 'Anyone who has the file can read it. The app lock does not protect it.',
    confirm: 'Save the file',
    saving: 'Saving your copy',
    saved: 'Copy saved',
    /** Undefined if it lacks nothing. */
    shortfall: (journal: keyof typeof SAVED_JOURNAL, gaps: PhotoGaps): string | undefined =>
      journal === 'sound' && gapWords(gaps).length === 0
        ? undefined
        : [...gapWords(gaps), SAVED_JOURNAL[journal]].join(' '),
    failed: "Couldn't save the copy",
    tooLarge: 'A copy can hold 4 GB and 50,000 files, and your journal is larger.',
    fileStem: (day: string, sound: boolean): string =>
      `skincare-journal-${sound ? '' : 'damaged-'}${day}`,
  },

  restore: {
    title: 'Restore from a copy',
    checking: 'Checking the copy',
    holder: (savedOn: string | null): string =>
      savedOn ? `The copy, saved on ${savedOn}` : 'The copy',
    phone: (upTo: string | null): string => (upTo ? `This phone, up to ${upTo}` : 'This phone'),
    holds: ({ days, notes, photos }: Holdings): string =>
      inWords([count(days, 'ticked day'), count(notes, 'note'), count(photos, 'photo')]),
    uncounted: "Its journal can't be read",
    losses: losses(' in the copy', 'The rest can be restored.'),
    lockLost: "This device can't lock the journal, so App lock is off.",
    warning:
      "The copy replaces what is on this phone, with its theme and reminders. This can't be undone.",
    confirm: 'Replace everything',
    confirmOnNewPhone: 'Restore',
    another: 'Choose another file',
    done: 'Your journal is restored',
    unfinished: "Some photos couldn't be moved in yet. The app will finish at its next start.",
    failed: "Couldn't restore the copy. Nothing was changed.",
    unchanged: 'Nothing was changed.',
    causes: {
      notOurs: "This file isn't a copy from this app.",
      nested: 'This ZIP holds another ZIP. Unzip it first, then choose the copy inside.',
      cutShort: 'This file is cut short. It may not have been copied or downloaded in full.',
      altered: 'The journal inside this copy was altered or damaged after it was saved.',
      damaged: 'The journal inside this copy is damaged.',
      newer: 'This copy is from a newer version of the app. Update the app to restore it.',
      unsupported: 'This ZIP has a password or an unusual compression. Zip it again plainly.',
      tooLarge:
        'This file is too large: a copy holds up to 4 GB and 50,000 files, none over 250 MB.',
      noSpace: 'This device has no room to unpack the copy. Free some space, then try again.',
      unreadable: "This file couldn't be read. Save it on this device, then try again.",
    },
  },

  repair: {
    title: 'Repair the journal',
    checking: 'Checking your journal',
    holder: 'What can be read',
    losses: losses('', 'The rest can be kept.'),
    whole: 'Every record can be read, so a repair loses nothing.',
    warning:
      "A repair replaces the damaged file, and can't be undone. Save a copy first to keep that file.",
    confirm: 'Repair',
    failed: "The journal's file can't be repaired.",
  },

  erase: {
    title: 'Erase all data',
    body: "This removes your routines, history, products, notes, photos and reminders from this device. It can't be undone. Copies that you have saved stay where they are.",
    word: 'ERASE',
    field: 'Type ERASE to confirm',
    confirm: 'Erase everything',
    failed: "Couldn't erase. Nothing was changed.",
    unfinished: "Some files couldn't be removed yet. The app will finish at its next start.",
  },
};
