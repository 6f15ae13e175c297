import type { ProductType, Step, StepKind } from '@/domain/records';
import { count } from './count';
import { data } from './data';

const productTypes: Record<ProductType, string> = {
  cleanser: 'Cleanser',
  toner: 'Toner',
  serum: 'Serum',
  treatment: 'Treatment',
  moisturizer: 'Moisturizer',
  sunscreen: 'Sunscreen',
  oil: 'Oil',
  mask: 'Mask',
  other: 'Other',
};

export const copy = {
  ...data,
  appName: 'Skincare Routine Journal',
  back: 'Back',
  save: 'Save',
  cancel: 'Cancel',
  delete: 'Delete',
  tryAgain: 'Try again',
  openSettings: 'Open settings',
  siteSettings: "Open this site's settings from your browser's address bar.",
  saveFailed: "Couldn't save that. Nothing was changed. Please try again.",
  loadFailed: "Couldn't load this.",
  edit: (name: string): string => `Edit ${name}`,
  tabs: { Today: 'Today', Routines: 'Routines', Progress: 'Progress', Settings: 'Settings' },

  onboarding: {
    headline: 'A quiet place for your daily routine.',
    intro: 'Tick off morning and evening, and look back when you like. No scores.',
    preview: 'An example checklist: Cleanse and Moisturize are done, and Sunscreen is next.',
    privacy: 'No account. Everything stays on this phone.',
    begin: 'Get started',
    next: 'Continue',
    finish: 'Finish',
    progress: (page: number, pages: number): string => `Step ${page} of ${pages}`,
    question: { AM: 'How does your morning start?', PM: 'How does your evening end?' },
    questionHint: 'Pick a starting point. You can change every step later.',
    reminders: 'Would a reminder help?',
    remindersHint: 'Optional, and easy to change in Settings.',
    chosen: (starter: string, steps: number): string =>
      `${starter} · ${steps ? count(steps, 'step') : 'no steps yet'}`,
  },

  starter: {
    blankNext: 'You begin with no steps. Add yours in Routines, or pick a starter there any time.',
    change: 'Change starter',
    changeHint: (slot: string): string =>
      `For your ${slot} routine, from today. Earlier days stay as they are.`,
    use: 'Use this starter',
    result: 'Your routine will be',
    removed: (steps: readonly Step[]): string =>
      `Removed: ${steps.map(({ name }) => name).join(', ')}. History is kept.`,
    beganFrom: (starter: string): string => `Began from the ${starter} starter`,
    startWith: (starter: string): string => `Start with ${starter}`,
  },

  checklist: {
    routine: (slot: string): string => `${slot} routine`,
    tally: (done: number, total: number): string => `${done} of ${total} done`,
    noSteps: 'No steps yet',
    nothingScheduled: 'Nothing scheduled',
    toRoutines: 'Go to Routines',
    others: 'Other steps',
    extra: 'Extra',
    beforeStart: 'Before you began',
    notTicked: 'Not ticked',
    readOnly: {
      past: 'Only the last 7 days can be changed.',
      future: "This day hasn't come yet.",
    },
    tickAll: 'Tick all',
    tickedAll: (steps: number, slot: string): string =>
      `${slot} routine: ${count(steps, 'step')} ticked`,
    undo: 'Undo',
    tickFailed: "Couldn't save that tick. Please try again.",
  },

  today: {
    title: 'Today',
    yesterday: 'Yesterday',
    previous: 'Previous day',
    next: 'Next day',
    earlierDay: 'Ticks count for this earlier day.',
    backToToday: 'Back to today',
    lastNight: "Finish last night's routine",
    pastMidnight: (weekday: string): string =>
      `It is past midnight, so ticks below count for ${weekday}.`,
  },

  routines: {
    addStep: 'Add step',
    emptyHint: 'Begin with a starter, or add steps of your own.',
  },

  guide: {
    link: 'How to',
    title: { AM: 'Your morning, step by step', PM: 'Your evening, step by step' },
    caution: "If a product's label or your clinician says otherwise, follow them.",
    how: 'How',
    amount: 'How much',
    lookFor: 'Look for',
    add: (kind: StepKind): string => `Add your ${kind}`,
    addAnother: (kind: StepKind): string => `Add another ${kind}`,
    use: (product: string): string => `Use ${product}`,
  },

  step: {
    newTitle: (slot: string): string => `New ${slot} step`,
    editTitle: (slot: string): string => `Edit ${slot} step`,
    name: 'Step name',
    returning: (name: string): string =>
      `You had ${name} before. It comes back, and its history goes on.`,
    repeats: 'Repeats',
    modes: { weekdays: 'Days of the week', rhythm: 'Every few days' },
    days: 'Days',
    clearDays: 'Clear days',
    everyDay: 'Every day',
    fewerDays: 'Fewer days',
    moreDays: 'More days',
    nextOn: 'Next on',
    paused: 'Paused',
    pausedHint: 'Off the plan until you switch it back.',
    place: 'Place',
    after: (name?: string): string => (name ? `After ${name}` : 'First'),
    moveUp: 'Move up',
    moveDown: 'Move down',
    products: 'Products',
    deleteTitle: (name: string): string => `Delete ${name}?`,
    deleteBody: 'It leaves your routine. Days on which you ticked it will still show it.',
    deleteUntickedBody:
      'You have never ticked it, so it is removed from earlier days too. Their marks and counts may change.',
    deleteConfirm: 'Delete step',
  },

  products: {
    library: 'Product library',
    search: 'Search products',
    emptyTitle: 'Add your first product',
    emptyBody: 'Keep a list of what you use, and attach it to your steps.',
    noMatch: 'No product matches. Try another word, or add a new one.',
    newTitle: 'New product',
    editTitle: 'Edit product',
    name: 'Product name',
    brand: 'Brand',
    type: 'Type',
    opened: 'Opened on',
    addOpened: 'Add opened date',
    clearOpened: 'Remove date',
    notes: 'Notes',
    deleteTitle: (name: string): string => `Delete ${name}?`,
    deleteBody: (steps?: readonly Step[]): string => {
      if (!steps) return 'It will be detached from any step that uses it.';
      const names = steps.map(
        ({ name, slot, archived }) => `${name} (${slot}${archived ? ', set aside' : ''})`,
      );
      return names.length ? `It will be detached from ${names.join(', ')}.` : 'No step uses it.';
    },
    deleteConfirm: 'Delete product',
    saved: 'Product saved to your library',
    types: productTypes,
    details: (brand: string | null, type: ProductType): string =>
      [brand, productTypes[type]].filter(Boolean).join(' · '),
  },

  calendar: {
    previous: 'Previous month',
    next: 'Next month',
    choose: (month: string): string => `Choose month, ${month}`,
    previousYear: 'Previous year',
    nextYear: 'Next year',
    steps: 'Steps this month',
    changes: 'What changed',
    days: (n: number): string => count(n, 'day'),
    noSteps: 'No step was due or ticked in this month.',
    fullDays: (n: number): string => `Days with every step done this month: ${n}`,
    legend: {
      full: 'All done',
      partial: 'Some',
      none: 'None',
      unscheduled: 'Not scheduled',
      entry: 'Journal entry',
    },
    spoken: {
      full: 'all steps done',
      partial: 'some steps done',
      none: 'no steps done',
      unscheduled: 'not scheduled',
      entry: 'journal entry',
    },
  },

  journal: {
    title: 'Journal',
    date: 'Date',
    addNote: 'Add note',
    addPhoto: 'Add photo',
    filters: { all: 'All', notes: 'Notes', photos: 'Photos' },
    empty: {
      all: 'Your journal is empty. Add a photo or note when you like.',
      notes: 'No notes yet. Add one when you like.',
      photos: 'No photos yet. Add one when you like.',
    },
    emptyDay: 'No notes or photos on this day.',
  },

  note: {
    newTitle: 'New note',
    editTitle: 'Edit note',
    body: 'Note',
    mood: 'Mood (optional)',
    resumed: 'You were writing this when the app closed.',
    startAfresh: 'Write a new note',
    saved: 'Note saved to your journal',
    deleteTitle: 'Delete this note?',
    deleteBody: "This can't be undone.",
    deleteConfirm: 'Delete note',
    moods: {
      calm: 'Calm',
      irritated: 'Irritated',
      dry: 'Dry',
      oily: 'Oily',
      breakout: 'Breakout',
      good: 'Good',
    },
  },

  photo: {
    title: 'Photo',
    newTitle: 'New photo',
    privacy: 'Photos stay inside this app. They are not added to your gallery.',
    camera: 'Camera',
    library: 'Library',
    shutter: 'Take photo',
    flip: 'Flip camera',
    closeCamera: 'Close camera',
    retake: 'Retake',
    preparing: 'Preparing your photo',
    undated: "This picture doesn't say when it was taken. Check its date.",
    caption: 'Caption',
    edit: 'Edit photo',
    area: 'Area',
    areas: { face: 'Face', left: 'Left', right: 'Right', other: 'Other' },
    saved: 'Photo saved to your journal',
    failed: "Couldn't save photo",
    causes: {
      tooLarge: 'That file is over 100 MB. Choose a smaller one.',
      unreadable: "That file isn't a picture that this device can open.",
      storage: data.maybeOutOfSpace,
      camera: "The camera isn't available. Try again, or choose from your library.",
      library: "The library couldn't hand that picture over. Try again, or choose another.",
    },
    libraryDenied:
      'Photo access is off for this app. Allow it in system settings, or use the camera.',
    cameraDenied:
      'Camera access is off for this app. Allow it in system settings, or choose from your library.',
    missing: 'Photo file is missing',
    from: (date: string): string => `Photo, ${date}`,
    zoomHint: 'Pinch or double-tap to zoom.',
    compare: 'Compare',
    compareHint: 'Choose a photo to see beside this one.',
    chooseAnother: 'Choose another',
    compareAlone: 'Add a second photo to compare it with this one.',
    deleteTitle: 'Delete this photo?',
    deleteBody: "It is removed from this device. This can't be undone.",
    deleteConfirm: 'Delete photo',
    filesRemain: "Couldn't remove the photo's file. The app will try again at its next start.",
  },

  editor: {
    discardTitle: 'Discard your changes?',
    discardBody: "What you entered hasn't been saved.",
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },

  reminders: {
    title: 'Reminders',
    toggle: (slot: string): string => `${slot} reminder`,
    time: (slot: string): string => `${slot} time`,
    denied: 'Notifications are off for this app. To get reminders, allow them in system settings.',
    failed: "Reminders couldn't be set. Please try again.",
    needsPhone: "Reminders couldn't be set. They need the phone app.",
    exactHint: 'Android may deliver reminders up to an hour late unless exact alarms are allowed.',
    exact: 'Open Alarms & reminders',
    notification: {
      AM: { title: 'Good morning', body: 'Your AM routine is ready when you are.' },
      PM: { title: 'Good evening', body: 'Your PM routine is ready when you are.' },
    },
  },

  lock: {
    toggle: 'App lock',
    hint: "Hides Progress, notes and photos behind your device's biometrics or passcode.",
    title: 'Your journal is locked',
    body: 'Unlock to see your history, notes and photos.',
    unlock: 'Unlock',
    prompt: 'Unlock your journal',
    needsPasscode: 'Set a passcode on this device first.',
    needsPhone: 'App lock needs the phone app.',
    passcodeGone: 'This device has no passcode now, so your journal is open. Set one to lock it.',
    notConfirmed: 'Not unlocked, so nothing was changed.',
  },

  settings: {
    privacy: 'Privacy',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    data: 'Your data',
    about: 'About',
    aboutTitle: 'Your data stays on this device',
    aboutBody:
      'There is no account, and the app sends nothing anywhere. Your routines, notes and photos are in no cloud backup, so save a copy before you change phones or remove the app.',
  },
};
