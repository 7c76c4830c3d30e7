import { expect, type Page } from "@playwright/test";
import { keyAt } from "./account";

export { bullet } from "./organising";

export const breadcrumb = (page: Page) => page.getByRole("navigation", { name: "Breadcrumb" });
export const crumb = (page: Page, name: string) =>
  breadcrumb(page).getByRole("button", { name, exact: true });
export const row = (page: Page, name: string) => page.getByRole("treeitem", { name, exact: true });
export const title = (page: Page) => page.getByRole("heading", { level: 1 });
export const sheet = (page: Page) => page.getByRole("dialog");
export const scroller = (page: Page) => page.locator("[data-scroller]");

export function rowNames(page: Page): Promise<(string | null)[]> {
  return page.getByRole("treeitem").evaluateAll((rows) => rows.map((it) => it.ariaLabel));
}

/** Items `level-1` to `level-<depth>`, each inside the last. Their ids are their texts. */
export function chain(depth: number) {
  return Array.from({ length: depth }, (_, index) => ({
    id: `level-${index + 1}`,
    content: `level-${index + 1}`,
    parentId: index === 0 ? null : `level-${index}`,
    sortKey: keyAt(0),
  }));
}

/** Items `row-1` to `row-<count>`. Every seventh takes three lines, so heights can't be guessed. */
export function siblings(count: number, parentId: string | null = null) {
  return Array.from({ length: count }, (_, index) => ({
    id: `row-${index + 1}`,
    content: `row ${index + 1}${index % 7 === 1 ? "\nsecond line\nthird line" : ""}`,
    parentId,
    sortKey: keyAt(index),
  }));
}

/** Where a row stands once the page has stopped moving. */
export async function topOf(page: Page, name: string): Promise<number> {
  await expect(row(page, name)).toBeInViewport();
  return row(page, name).evaluate(async (element) => {
    await Promise.allSettled(document.getAnimations().map(({ finished }) => finished));
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    return Math.round(element.getBoundingClientRect().top);
  });
}

/** Scrolls half a screen a frame until a row is near the middle. Answers how many frames had a gap. */
export function scrollToRow(page: Page, name: string, direction: 1 | -1 = 1): Promise<number> {
  return scroller(page).evaluate(
    async (view, { name, direction }) => {
      const frame = view.getBoundingClientRect();
      let gaps = 0;
      for (let stuck = 0; stuck < 10; ) {
        const rows = [...view.querySelectorAll('[role="treeitem"]')];
        const target = rows.find((it) => it.ariaLabel === name)?.getBoundingClientRect();
        const before = view.scrollTop;
        const near = target && Math.abs(target.top - frame.top) < frame.height * 1.2;
        view.scrollTop += near
          ? target.top - frame.top - frame.height / 2
          : (direction * frame.height) / 2;
        await new Promise(requestAnimationFrame);
        if (near) return gaps;
        stuck = view.scrollTop === before ? stuck + 1 : 0;
        const isRow = (y: number) =>
          document.elementFromPoint(frame.left + frame.width / 2, y)?.closest('[role="treeitem"]');
        const atEnd =
          view.scrollTop < 200 || view.scrollHeight - view.scrollTop < frame.height + 200;
        if (!atEnd && !(isRow(frame.top + 2) && isRow(frame.bottom - 2))) gaps++;
      }
      throw new Error(`The list ended before "${name}"`);
    },
    { name, direction },
  );
}
