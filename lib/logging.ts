/** Logs a failure that the app recovers from. `operation` names what failed. */
export function logFailure(operation: string, error: unknown): void {
  console.warn(`${operation} failed:`, error);
}
