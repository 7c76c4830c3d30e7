import { t } from "@lingui/core/macro";
import { showToast } from "@/lib/toast";
import { useAccountStore } from "@/stores/account-store";

/** Long enough for the start, with its second script, to be over. */
const START_MS = 2000;

async function reload(): Promise<void> {
  await useAccountStore.getState().account?.replica.saved();
  location.reload();
}

async function register(workers: ServiceWorkerContainer): Promise<void> {
  const registration = await workers.register("/service-worker.js");
  document.addEventListener("visibilitychange", () => {
    if (!document.hidden) registration.update().catch(() => {});
  });
}

/** Lets the web app open with no network, and offers a new version once it is on the device. */
export function keepAppOffline(): void {
  // Browsers allow a service worker only over HTTPS and on localhost.
  const workers = navigator.serviceWorker;
  if (__DEV__ || !workers) return;
  let hadWorker = workers.controller !== null;
  workers.addEventListener("controllerchange", () => {
    if (hadWorker) {
      const action = { label: t`Reload`, run: reload };
      showToast({ text: t`A new version is ready.`, action, seconds: 20 });
    }
    hadWorker = true;
  });
  // Offline it fails, and the next start tries again.
  setTimeout(() => register(workers).catch(() => {}), START_MS);
}
