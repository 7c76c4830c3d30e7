export { readPreference as readSecret, writePreference as writeSecret } from "./preferences";

/** Calls back when another tab changes the value. */
export function watchSecret(key: string, listener: () => void): void {
  window.addEventListener("storage", (event) => {
    if (event.key === key || event.key === null) listener();
  });
}
