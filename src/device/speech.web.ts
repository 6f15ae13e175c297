/** In the browser, the live region that holds the text says it. */
export function announce(_text: string): void {}
