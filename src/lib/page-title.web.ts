const APP_NAME = document.title;
/** Long enough to be picked up. After that it would only be stray text at the end of the page. */
const ANNOUNCEMENT_MS = 1000;
/** The new page is drawn first, and a run of quick zooms is announced once. */
const SETTLE_MS = 100;

// A live region speaks only if it was there before its text.
const region = document.body.appendChild(document.createElement("div"));
region.setAttribute("aria-live", "polite");
region.style.cssText = "position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)";
let timer: ReturnType<typeof setTimeout> | undefined;

export function setPageTitle(title: string | null): void {
  document.title = title === null ? APP_NAME : `${title} – ${APP_NAME}`;
}

export function announce(text: string): void {
  clearTimeout(timer);
  timer = setTimeout(() => {
    region.textContent = text;
    timer = setTimeout(() => region.replaceChildren(), ANNOUNCEMENT_MS);
  }, SETTLE_MS);
}
