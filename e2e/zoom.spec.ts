import { DESKTOP, expect, expectAccessible, PHONE, test } from "./support/fixtures";
import {
  breadcrumb,
  bullet,
  chain,
  crumb,
  row,
  rowNames,
  scrollToRow,
  sheet,
  siblings,
  title,
  topOf,
} from "./support/zoom";

const byKey = async (control) => {
  await control.focus();
  await control.page().keyboard.press("Enter");
};

const WAYS = [
  {
    way: "touch",
    device: PHONE,
    press: (control) => control.tap(),
    zoomIn: (page, text) => bullet(page, text).tap(),
    zoomOut: (page, parent) => crumb(page, parent).tap(),
    back: (page) => page.goBack(),
    forward: (page) => page.goForward(),
    jump: (page) => page.getByRole("button", { name: "Jump to" }).tap(),
    next: (page) => page.getByRole("button", { name: "Next sibling" }).tap(),
  },
  {
    way: "keyboard",
    device: DESKTOP,
    press: byKey,
    zoomIn: async (page, text) => {
      await row(page, text).click();
      await page.keyboard.press("Control+.");
    },
    zoomOut: (page) => page.keyboard.press("Control+,"),
    back: (page) => page.keyboard.press("Control+["),
    forward: (page) => page.keyboard.press("Control+]"),
    jump: (page) => page.keyboard.press("Control+j"),
    next: (page) => page.keyboard.press("Alt+ArrowDown"),
  },
];

for (const { way, device, press, zoomIn, zoomOut, back, forward, jump, next } of WAYS) {
  test.describe(`by ${way}`, () => {
    test("acceptance check 2: a level-2 bullet shows only its subtree, under its path", async ({
      account,
      openDevice,
    }) => {
      await account.write([...chain(4), ...siblings(1)]);
      const page = await openDevice(device);
      await zoomIn(page, "level-2");
      await expect(breadcrumb(page)).toHaveText("Root›level-1›level-2");
      await expect(title(page)).toHaveText("level-2");
      expect(await rowNames(page)).toEqual(["level-3", "level-4"]);
      await expect(page).toHaveURL("/item/level-2");
      await expect(page).toHaveTitle("level-2 – Nested List Notes");
      await topOf(page, "level-3");
      await expectAccessible(page);

      await back(page);
      await expect(breadcrumb(page)).toHaveText("Root");
      await forward(page);
      await expect(title(page)).toHaveText("level-2");
    });

    for (const depth of [25, 10_000]) {
      test(`at depth ${depth} the ancestors are in reach, and a reload keeps the place`, async ({
        account,
        openDevice,
      }) => {
        await account.write(chain(depth));
        const page = await openDevice({ ...device, path: `/item/level-${depth}` });
        await expect(title(page)).toHaveText(`level-${depth}`);
        await page.reload();
        await expect(title(page)).toHaveText(`level-${depth}`);
        await expect(crumb(page, "Root")).toBeInViewport({ ratio: 1 });

        for (const level of [depth - 1, 13, 1]) {
          await press(crumb(page, `Show all ${depth} levels`));
          await expect(sheet(page).getByText(`level-${depth}`)).toBeInViewport();
          if (level !== depth - 1) await sheet(page).getByLabel("Filter").fill(String(level));
          await press(sheet(page).getByRole("button", { name: `level-${level}`, exact: true }));
          await expect(title(page)).toHaveText(`level-${level}`);
          await expect(row(page, `level-${depth}`)).toBeInViewport();
          await back(page);
          await expect(title(page)).toHaveText(`level-${depth}`);
        }
      });
    }

    test("long, emoji, Arabic, empty and link ancestors leave the breadcrumb on one line", async ({
      account,
      openDevice,
    }) => {
      const texts = [
        "word ".repeat(400),
        "🌱🌻👩‍👩‍👧",
        "قائمة المهام لهذا الأسبوع",
        "",
        '<a href="https://example.com/">a link</a>',
        "leaf",
      ];
      await account.write(chain(6).map((item, index) => ({ ...item, content: texts[index] })));
      const page = await openDevice({ ...device, path: "/item/level-6" });
      await expect(title(page)).toHaveText("leaf");
      await page.setViewportSize({ width: 760, height: 700 });
      await expect(crumb(page, "Untitled")).toBeVisible();
      await press(crumb(page, "a link"));
      await expect(page).toHaveURL("/item/level-5");
      expect(page.context().pages()).toHaveLength(1);

      for (const [width, level] of [
        [760, 5],
        [320, 1],
        [320, 2],
        [320, 3],
        [390, 3],
      ]) {
        await page.setViewportSize({ width, height: 700 });
        await page.goto(`/item/level-${level}`);
        await expect(title(page)).toBeVisible();
        const bar = await breadcrumb(page).boundingBox();
        for (const button of await breadcrumb(page).getByRole("button").all()) {
          const box = await button.boundingBox();
          expect([box.y, box.height]).toEqual([bar.y, 44]);
          expect(box.x + box.width).toBeLessThanOrEqual(bar.x + bar.width + 0.5);
        }
      }
    });

    test("row 300 is where it was after a zoom and back, a reload and a restart", async ({
      account,
      openDevice,
    }) => {
      await account.write(siblings(1000));
      const page = await openDevice(device);
      await scrollToRow(page, "row 300");
      const top = await topOf(page, "row 300");
      await zoomIn(page, "row 300");
      await expect(title(page)).toHaveText("row 300");
      await back(page);
      expect(await topOf(page, "row 300")).toBe(top);
      await page.reload();
      expect(await topOf(page, "row 300")).toBe(top);
      await page.goto("about:blank");
      await page.goto("/");
      expect(await topOf(page, "row 300")).toBe(top);
    });

    test("after a jump to child 900 of 1,000, zooming out shows and marks that row", async ({
      account,
      openDevice,
    }) => {
      await account.write([...chain(1), ...siblings(1000, "level-1")]);
      const page = await openDevice(device);
      await expect(row(page, "row 1")).toBeVisible();
      await jump(page);
      await sheet(page).getByLabel("Find an item").fill("row 900");
      await expect(sheet(page).getByRole("button", { name: "row 900" })).toContainText("level-1");
      if (way === "touch") await sheet(page).getByRole("button", { name: "row 900" }).tap();
      else await page.keyboard.press("Enter");
      await expect(title(page)).toHaveText("row 900");
      await zoomOut(page, "level-1");
      await expect(row(page, "row 900")).toHaveClass(/bg-accent-soft/);
      await expect(row(page, "row 900")).toBeInViewport({ ratio: 1 });
      await expect(row(page, "row 900")).not.toHaveClass(/bg-accent-soft/);

      await jump(page);
      await expect(sheet(page).getByRole("button").nth(1)).toContainText("row 900");
    });

    test("text typed just before a zoom is kept", async ({ account, openDevice }) => {
      await account.write(chain(1));
      const page = await openDevice(device);
      await press(page.getByRole("button", { name: "Add item" }));
      await page.keyboard.type("Kept");
      if (way === "touch") await bullet(page, "Kept").tap();
      else await page.keyboard.press("Control+.");
      await expect(title(page)).toHaveText("Kept");
      await expect
        .poll(async () => (await account.pull()).items.map((it) => it.content))
        .toContain("Kept");
    });

    test("when a second device deletes the parent, the first lands on the grandparent", async ({
      account,
      openDevice,
    }) => {
      await account.write(chain(4));
      const page = await openDevice(device);
      await zoomIn(page, "level-3");
      await account.write([{ id: "level-2", deleted: true }]);
      await expect(title(page)).toHaveText("level-1");
      await expect(page).toHaveURL("/item/level-1");
      await expect(page.getByText("The item that you were in has been deleted.")).toBeVisible();
    });

    test("siblings are a step away, by the next button and through a separator", async ({
      account,
      openDevice,
    }) => {
      await account.seed([{ content: "Week", children: ["Mon", "Tue", "Wed"] }]);
      const page = await openDevice(device);
      await zoomIn(page, "Mon");
      await next(page);
      await expect(title(page)).toHaveText("Tue");
      await press(crumb(page, "Items at depth 2"));
      await press(sheet(page).getByRole("button", { name: "Wed" }));
      await expect(breadcrumb(page)).toHaveText("Root›Week›Wed");
    });
  });
}

test("editing carries on through zooms, and back restores the caret", async ({
  account,
  openDevice,
}) => {
  await account.write(chain(1));
  const page = await openDevice();
  await row(page, "level-1").click();
  const { keyboard } = page;
  await keyboard.press("Home");
  await keyboard.type("a");
  await keyboard.press("Control+.");
  await keyboard.type("b");
  await expect(title(page)).toHaveText("ablevel-1");
  await keyboard.press("End");
  await keyboard.press("Enter");
  await keyboard.type("child");
  await keyboard.press("Shift+Tab");
  await keyboard.press("Control+,");
  await keyboard.type("!");
  await expect(row(page, "child!")).toHaveAttribute("aria-level", "2");

  await keyboard.press("Control+[");
  await expect(title(page)).toBeVisible();
  await keyboard.press("Control+[");
  await expect(title(page)).toBeHidden();
  await keyboard.type("_");
  await expect.poll(() => rowNames(page)).toEqual(["a_blevel-1", "child!"]);
});

test("the focus follows a zoom to the title, and back to the row that it came from", async ({
  account,
  openDevice,
}) => {
  await account.write(chain(3));
  const page = await openDevice();
  await byKey(bullet(page, "level-2"));
  await expect(title(page)).toBeFocused();
  await page.keyboard.press("ArrowDown");
  await expect(row(page, "level-3")).toBeFocused();
  await page.keyboard.press("ArrowUp");
  await expect(title(page)).toBeFocused();
  await page.keyboard.press("Control+,");
  await expect(row(page, "level-2")).toBeFocused();
});

test("on a phone, the current crumb gives way before its short parent", async ({
  account,
  openDevice,
}) => {
  const texts = ["Kitchen renovation", "Design", "Cabinets"];
  await account.write(chain(3).map((item, index) => ({ ...item, content: texts[index] })));
  const page = await openDevice({ ...PHONE, path: "/item/level-3" });
  const isWhole = (label) => label.scrollWidth <= label.clientWidth;
  await expect.poll(() => crumb(page, "Design").locator("span").evaluate(isWhole)).toBe(true);
});

test("a long level is filtered by the words that its items show", async ({
  account,
  openDevice,
}) => {
  await account.write([...chain(1), ...siblings(30, "level-1")]);
  await account.write([
    { id: "row-3", content: "Café" },
    { id: "row-4", content: 'At the <a data-ref="row-3"></a>' },
  ]);
  const page = await openDevice({ path: "/item/row-30" });
  await crumb(page, "Items at depth 2").click();
  await sheet(page).getByLabel("Filter").fill("CAFE");
  await expect(sheet(page).getByRole("button")).toHaveText(["", "Café", "At the Café"]);
});

test("a collapsed item shows its children and stays collapsed, and + adds to it", async ({
  account,
  openDevice,
}) => {
  const ids = await account.seed([{ content: "Box", collapsed: true, children: ["Pen"] }, "Bag"]);
  const page = await openDevice({ ...PHONE, path: `/item/${ids.Box}` });
  await page.getByRole("button", { name: "Add item" }).tap();
  await page.keyboard.type("Ink");
  await expect.poll(() => rowNames(page)).toEqual(["Pen", "Ink"]);
  await crumb(page, "Root").tap();
  await expect.poll(() => rowNames(page)).toEqual(["Box", "Bag"]);

  await bullet(page, "Bag").tap();
  await page.getByRole("button", { name: "Write the first item inside" }).tap();
  await page.keyboard.type("Keys");
  await expect.poll(() => rowNames(page)).toEqual(["Keys"]);
});

test("an undo outside the zoom brings its item into view", async ({ account, openDevice }) => {
  await account.seed([
    { content: "Home", children: ["Sweep"] },
    { content: "Work", children: ["Write"] },
  ]);
  const page = await openDevice();
  await row(page, "Sweep").click();
  await page.keyboard.type("ing");
  await bullet(page, "Work").click();
  await page.keyboard.press("Control+z");
  await expect(row(page, "Sweep")).toBeInViewport();
});

test("a zoom slides in for 200 ms at most, is announced, and is still with reduced motion", async ({
  account,
  openDevice,
}) => {
  await account.write(chain(3));
  const page = await openDevice();
  const zoomAndWatch = (text) =>
    bullet(page, text).evaluate(async (button) => {
      button.click();
      await new Promise(requestAnimationFrame);
      const slides = document.getAnimations().filter((it) => it.effect.target.querySelector("h1"));
      return slides.map((it) => it.effect.getTiming().duration <= 200);
    });
  const said = [];
  await page.exposeFunction("say", (text) => text && said.push(text));
  await expect(bullet(page, "level-1")).toBeVisible();
  await page.locator("body > [aria-live]").evaluate((region) => {
    new MutationObserver(() => say(region.textContent)).observe(region, { childList: true });
  });
  expect(await zoomAndWatch("level-1")).toEqual([true]);
  await expect.poll(() => said).toEqual(["Showing level-1"]);
  await page.emulateMedia({ reducedMotion: "reduce" });
  expect(await zoomAndWatch("level-2")).toEqual([]);
  await expect.poll(() => said).toEqual(["Showing level-1", "Showing level-2"]);
});
