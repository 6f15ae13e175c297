/** Shows an unexpected error to a developer. A release keeps no log. */
export function logError(error: unknown): void {
  if (__DEV__) console.error(error);
}
