/**
 * Takes the right to write to the named store, and returns the way to give it up. A phone runs the
 * app and its background task in one JavaScript runtime, where they share one open account.
 */
export async function takeLock(_name: string, _onWanted: () => void): Promise<() => void> {
  return () => {};
}
