const still = (): void => {};

/** A browser's vibration is a buzz, not a tap. */
export const haptics = { chose: still, ticked: still, finished: still };
