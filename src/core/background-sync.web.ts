/** A browser runs nothing for a closed tab. Its changes are sent when it is next opened. */
export function scheduleBackgroundSync(): void {}
