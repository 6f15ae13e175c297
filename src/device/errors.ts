/** The browser preview cannot do this. */
export class NeedsPhone extends Error {}

/** The device cannot decode this file as a picture. */
export class UnreadableImage extends Error {}
