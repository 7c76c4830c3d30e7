import { compareOrder } from "@nested-list-notes/outline/model";
import { expect, type Page } from "@playwright/test";
import type { Sketch, TestAccount } from "./account";

export interface Spot {
  x: number;
  y: number;
}

/** Reads a drawing such as `a(b c) d`. */
export function sketch(drawing: string): Sketch[] {
  const levels = [[]];
  for (const token of drawing.match(/[()]|[^()\s]+/g)) {
    if (token === "(") levels.push(levels.at(-1).at(-1).children);
    else if (token === ")") levels.pop();
    else levels.at(-1).push({ content: token, children: [] });
  }
  return levels[0];
}

/** Waits until the server holds the outline that `drawing` shows. */
export async function expectOutline(account: TestAccount, drawing: string) {
  const read = async () => {
    const items = (await account.pull()).items.filter((it) => !it.deleted).sort(compareOrder);
    const draw = (parentId) =>
      items
        .filter((item) => item.parentId === parentId)
        .map((item) => `${item.content || "_"}(${draw(item.id)})`.replace("()", ""))
        .join(" ");
    return draw(null);
  };
  await expect.poll(read, { intervals: [50, 100, 200] }).toBe(drawing);
}

export function bullet(page: Page, text: string) {
  return page.getByRole("button", { name: `Zoom into ${text}`, exact: true });
}

export function row(page: Page, text: string) {
  return page.locator("[data-item-id]", { has: bullet(page, text) });
}

export async function centreOf(locator): Promise<Spot> {
  await expect(locator).toBeVisible();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Gestures arrive with the second script, which sets the list's touch action. */
export async function gesturesReady(page: Page) {
  await page.locator('[style*="touch-action: pan-y;"] [data-item-id]').first().waitFor();
}

/** A real finger: the browser scrolls, cancels and clicks for it as it would on a phone. */
export async function finger(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  let at: Spot;
  const down = async (spot: Spot) => {
    at = spot;
    await send("touchStart", [spot]);
  };
  return {
    down,
    async hold(spot: Spot) {
      await down(spot);
      await page.getByTestId("drag-layer").waitFor();
    },
    async moveTo(to: Spot, steps = 8) {
      for (let step = 1; step <= steps; step++) {
        const share = step / steps;
        await send("touchMove", [
          { x: at.x + (to.x - at.x) * share, y: at.y + (to.y - at.y) * share },
        ]);
      }
      at = to;
    },
    up: () => send("touchEnd", []),
  };
}

/** Opens the editor with the caret at the end of the row. */
export async function edit(page: Page, text: string) {
  await row(page, text).getByText(text, { exact: true }).click();
  await expect(row(page, text).locator("[contenteditable=true]")).toBeFocused();
  await page.keyboard.press("End");
}
