import { keyAt } from "./support/account";
import { DESKTOP, expect, PHONE, test } from "./support/fixtures";
import {
  bullet,
  centreOf,
  edit,
  expectOutline,
  finger,
  gesturesReady,
  row,
  sketch,
} from "./support/organising";

const numbered = (count) => Array.from({ length: count }, (_, at) => `r${at}`);

/** Just inside the bottom edge of a row, where a drop lands below it. */
async function below(page, text, x) {
  const { y, height } = await row(page, text).boundingBox();
  return { x, y: y + height - 4 };
}

async function mouseDown(page, text) {
  const at = await centreOf(bullet(page, text));
  await page.mouse.move(at.x, at.y);
  await page.mouse.down();
  return at;
}

test.describe("with a finger", () => {
  const open = async ({ account, openDevice }, drawing, zoom = undefined) => {
    const ids = await account.seed(sketch(drawing));
    const page = await openDevice({ ...PHONE, path: zoom ? `/item/${ids[zoom]}` : "/" });
    await gesturesReady(page);
    return { page, touch: await finger(page) };
  };

  test("a swipe right indents, a swipe left outdents, and a short one does nothing", async ({
    account,
    openDevice,
  }) => {
    const { page, touch } = await open({ account, openDevice }, "a b c");
    const swipe = async (text, distance) => {
      const at = await centreOf(row(page, text));
      await touch.down(at);
      await touch.moveTo({ x: at.x + distance, y: at.y + 4 }, 4);
      await touch.up();
    };
    await swipe("c", 35);
    await swipe("b", 100);
    await expectOutline(account, "a(b) c");
    await swipe("b", -100);
    await expectOutline(account, "a b c");
    await expect(page.locator("[contenteditable=true]:focus")).toHaveCount(0);
  });

  test("a slanting scroll scrolls and moves nothing", async ({ account, openDevice }) => {
    const drawing = numbered(60).join(" ");
    const { page, touch } = await open({ account, openDevice }, drawing);
    await touch.down({ x: 120, y: 600 });
    await touch.moveTo({ x: 260, y: 200 });
    await touch.up();
    await expect(bullet(page, "r0")).not.toBeInViewport();
    await expect(page.locator('[role=treeitem][aria-level="2"]')).toHaveCount(0);
  });

  test("a long press drags a branch, to the depth that the line shows", async ({
    account,
    openDevice,
  }) => {
    const { page, touch } = await open({ account, openDevice }, "a(x) b(c) d");
    const start = await centreOf(row(page, "a"));
    const line = page.getByTestId("landing-line");
    await touch.hold(start);
    await touch.moveTo(await below(page, "c", start.x + 28));
    const { x } = await centreOf(bullet(page, "c"));
    await expect.poll(async () => Math.abs((await line.boundingBox())?.x + 5 - x)).toBeLessThan(2);
    await touch.up();
    await expectOutline(account, "b(c a(x)) d");
  });

  test("acceptance check 3: a drop on the item's own child shakes it and changes nothing", async ({
    account,
    openDevice,
  }) => {
    const { page, touch } = await open({ account, openDevice }, "a(b c) d");
    const before = await account.pull();
    await touch.hold(await centreOf(row(page, "a")));
    await touch.moveTo(await centreOf(row(page, "c")));
    await row(page, "a").evaluate((element) => {
      const options = { attributeFilter: ["style"] };
      new MutationObserver(() => Object.assign(window, { shook: true })).observe(element, options);
    });
    await touch.up();
    await expect(page.getByText("can't be moved into itself")).toBeVisible();
    await page.waitForFunction("window.shook");
    await expect(page.getByRole("treeitem")).toHaveText(["a", "b", "c", "d"]);
    expect(await account.pull()).toEqual(before);
  });

  test("a drag scrolls across several screens of rows", async ({ account, openDevice }) => {
    const rows = numbered(120);
    const { page, touch } = await open({ account, openDevice }, `a(b) ${rows.join(" ")}`);
    const start = await centreOf(row(page, "a"));
    await touch.hold(start);
    await touch.moveTo({ x: start.x, y: PHONE.viewport.height - 60 });
    await expect(bullet(page, "r119")).toBeInViewport({ timeout: 20_000 });
    await touch.moveTo({ x: start.x, y: 400 });
    await touch.moveTo(await below(page, "r117", start.x));
    await touch.up();
    await expectOutline(account, [...rows.slice(0, 118), "a(b) r118 r119"].join(" "));
  });

  test("a drop on a crumb moves the item there", async ({ account, openDevice }) => {
    const { page, touch } = await open({ account, openDevice }, "a(b(c d))", "b");
    const root = page.getByRole("navigation", { name: "Breadcrumb" }).getByText("Root");
    await touch.hold(await centreOf(row(page, "d")));
    await touch.moveTo(await centreOf(root));
    await touch.up();
    await expectOutline(account, "a(b(c)) d");
  });
});

test.describe("with a mouse", () => {
  let page;
  test.beforeEach(async ({ account, openDevice }) => {
    await account.seed(sketch("a(b c) d e"));
    page = await openDevice();
    await gesturesReady(page);
  });

  test("a bullet drags at once, without zooming, and the move is one undo step", async ({
    account,
  }) => {
    const start = await mouseDown(page, "e");
    const end = await below(page, "b", start.x);
    await page.mouse.move(end.x, end.y, { steps: 4 });
    await page.mouse.up();
    await expectOutline(account, "a(b e c) d");
    await expect(page).toHaveURL("/");
    await page.keyboard.press("ControlOrMeta+z");
    await expectOutline(account, "a(b c) d e");
    await bullet(page, "a").click();
    await expect(page).toHaveURL(/\/item\//);
  });

  test("acceptance check 3: a drop on the item's own child is refused", async ({ account }) => {
    await mouseDown(page, "a");
    const end = await centreOf(bullet(page, "b"));
    await page.mouse.move(end.x, end.y, { steps: 4 });
    await page.mouse.up();
    await expect(page.getByText("can't be moved into itself")).toBeVisible();
    await expect(page.getByRole("treeitem")).toHaveText(["a", "b", "c", "d", "e"]);
    await expectOutline(account, "a(b c) d e");
  });

  test("a bullet held at the bottom edge travels several screens", async ({ account }) => {
    const rows = numbered(100);
    await account.write(
      rows.map((id, index) => ({ id, content: id, parentId: null, sortKey: keyAt(index + 3) })),
    );
    await expect(bullet(page, "r0")).toBeVisible();
    const start = await mouseDown(page, "a");
    await page.mouse.move(start.x, DESKTOP.viewport.height - 60, { steps: 4 });
    await expect(bullet(page, "r99")).toBeInViewport({ timeout: 20_000 });
    await page.mouse.move(start.x, 400);
    const end = await below(page, "r97", start.x);
    await page.mouse.move(end.x, end.y, { steps: 4 });
    await page.mouse.up();
    await expectOutline(account, ["d e", ...rows.slice(0, 98), "a(b c) r98 r99"].join(" "));
  });

  test("Escape cancels a drag", async () => {
    const start = await mouseDown(page, "e");
    await page.mouse.move(start.x, start.y - 90, { steps: 4 });
    await expect(page.getByTestId("landing-line")).toBeVisible();
    await page.keyboard.press("Escape");
    await page.mouse.up();
    await expect(page.getByTestId("drag-layer")).toBeHidden();
    await expect(page.getByRole("treeitem")).toHaveText(["a", "b", "c", "d", "e"]);
  });

  test("a sideways drag over text selects it and moves nothing", async () => {
    await edit(page, "e");
    await page.keyboard.type(" and some more words");
    const { x, y, height } = await page.locator("[contenteditable=true]").boundingBox();
    await page.mouse.move(x + 1, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + 300, y + height / 2, { steps: 4 });
    await page.mouse.up();
    expect(await page.evaluate(() => String(getSelection()))).toBe("e and some more words");
    await expect(page.getByRole("treeitem").last()).toHaveAttribute("aria-level", "1");
  });
});
