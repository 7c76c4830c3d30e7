/** A phone has the app's files with it, and its store brings new versions. */
export function keepAppOffline(): void {}
