import { DESKTOP, expect, expectAccessible, PHONE, test } from "./support/fixtures";

const editor = (page) => page.getByRole("textbox", { name: "Item text" });
const row = (page, name) => page.getByRole("treeitem", { name, exact: true });
const toolbar = (page, name) =>
  page.getByRole("toolbar").getByRole("button", { name, exact: true });

/** The rows on screen from the top, each after one dot for each level. */
function expectRows(page, expected) {
  const read = () =>
    page
      .getByRole("treeitem")
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((each) => ".".repeat(each.ariaLevel - 1) + each.ariaLabel),
      );
  return expect.poll(read).toEqual(expected);
}

function expectOnServer(account, expected) {
  const read = async () =>
    (await account.pull()).items.filter((item) => !item.deleted).map((item) => item.content);
  return expect.poll(async () => (await read()).sort()).toEqual([...expected].sort());
}

async function edit(page, name) {
  await row(page, name).press("Enter");
  await expect(editor(page)).toBeFocused();
}

async function press(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

function paste(page, data) {
  return editor(page).evaluate((element, types) => {
    const clipboardData = new DataTransfer();
    for (const [type, value] of Object.entries(types)) clipboardData.setData(type, value);
    element.dispatchEvent(new ClipboardEvent("paste", { clipboardData, cancelable: true }));
  }, data);
}

/** The box of `word` in the row's text. */
function boxOf(locator, word) {
  return locator.evaluate((element, wanted) => {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (walker.nextNode() && !walker.currentNode.data.includes(wanted));
    const range = new Range();
    const start = walker.currentNode.data.indexOf(wanted);
    range.setStart(walker.currentNode, start);
    range.setEnd(walker.currentNode, start + wanted.length);
    return range.getBoundingClientRect().toJSON();
  }, word);
}

test("acceptance check 1: Milk is added and indented under Groceries", async ({
  openDevice,
  account,
}) => {
  const page = await openDevice(PHONE);
  await expect(page.getByText("Tap + to add your first item")).toBeVisible();
  await page.getByRole("button", { name: "Add item" }).tap();
  await page.keyboard.type("Groceries\nMilk");
  await toolbar(page, "Indent").tap();
  await expectRows(page, ["Groceries", ".Milk"]);
  await expect(editor(page)).toBeFocused();
  await expect(row(page, "Groceries")).toHaveAttribute("aria-expanded", "true");
  const parentOfMilk = async () => {
    const { items } = await account.pull();
    const milk = items.find((item) => item.content === "Milk");
    return items.find((item) => item.id === milk?.parentId)?.content;
  };
  await expect.poll(parentOfMilk).toBe("Groceries");
  await expectAccessible(page);
});

test("keys sent at once, before the second script has come, all land in place", async ({
  openDevice,
  account,
}) => {
  const page = await openDevice({ path: null, serviceWorkers: "block" });
  await page.route(/deferred.*\.js/, () => {});
  await page.goto("/");
  await page.getByRole("button", { name: "Add item" }).click();
  const devtools = await page.context().newCDPSession(page);
  const special = { "\r": ["Enter", 13], "\t": ["Tab", 9] };
  const numbers = Array.from({ length: 60 }, (_, n) => String(n));
  await Promise.all(
    [...`a\rb\t\rc\r${numbers.join("\r")}`].map((text) => {
      const [key, windowsVirtualKeyCode] = special[text] ?? [text];
      return devtools.send("Input.dispatchKeyEvent", {
        type: "keyDown",
        key,
        text,
        windowsVirtualKeyCode,
      });
    }),
  );
  await expectOnServer(account, ["a", "b", "c", ...numbers]);
  const { items } = await account.pull();
  const [top, ...below] = items.sort(
    (x, y) => !!x.parentId - !!y.parentId || (x.sortKey < y.sortKey ? -1 : 1),
  );
  expect(below.map((item) => [item.parentId, item.content])).toEqual(
    ["b", "c", ...numbers].map((text) => [top.id, text]),
  );
  await expect(row(page, "59").getByRole("textbox")).toBeInViewport();
  await expect(editor(page)).toBeFocused();
});

test("Return splits, Backspace and Delete join, and Shift-Tab outdents", async ({
  openDevice,
  account,
}) => {
  await account.seed([
    { content: "top", children: ["onetwo", "last"] },
    { content: "dated", dueAt: 1e12 },
  ]);
  const page = await openDevice();
  await edit(page, "onetwo");
  await press(page, "ArrowLeft", "ArrowLeft", "ArrowLeft", "Enter");
  await expectRows(page, ["top", ".one", ".two", ".last", "dated"]);
  await press(page, "Backspace", "-", "End", "Delete", "+", "Shift+Tab");
  await expectRows(page, ["top", "one-two+last", "dated"]);
  await press(page, "End", "ArrowRight", "Backspace");
  await expect(page.getByText("would lose its dates")).toBeVisible();
  await press(page, "Enter", "x");
  await expectRows(page, ["top", "one-two+last", "Untitled", "xdated"]);
});

test("arrows cross rows and keep their column", async ({ openDevice, account }) => {
  await account.seed(["nnnnnn", "n", "nnnnnnnn", `wrapped ${"word ".repeat(30)}end`, "after"]);
  const page = await openDevice();
  await edit(page, "nnnnnn");
  await press(
    page,
    "ArrowLeft",
    "ArrowLeft",
    "ArrowDown",
    "ArrowDown",
    "1",
    "Home",
    "ArrowLeft",
    "2",
  );
  await expect(row(page, "nnnn1nnnn")).toBeVisible();
  await expect(row(page, "n2")).toBeVisible();
  await press(page, "Home", "ArrowDown", "ArrowDown", "ArrowDown");
  await expect(editor(page)).toContainText("wrapped");
  await press(page, "ArrowDown", "3", "Escape");
  await expect(page.locator(":focus")).toHaveAttribute("aria-label", "3after");
});

for (const [name, device] of Object.entries({ click: DESKTOP, tap: PHONE })) {
  test(`a ${name} puts the caret at that place, and the text stays still`, async ({
    openDevice,
    account,
  }) => {
    const { target } = await account.seed(["target"]);
    const content = `<b>Bold</b> <code>code</code> #tag <a data-ref="${target}"></a> ${"some words ".repeat(8)}`;
    await account.write([{ id: "long", parentId: null, sortKey: "f0", content: `${content}here` }]);
    const page = await openDevice(device);
    const long = page.locator("[data-item-id=long]");
    const [box, whole] = [await boxOf(long, "here"), await long.boundingBox()];
    await (name === "tap" ? page.touchscreen : page.mouse)[name](box.x + 1, box.y + box.height / 2);
    await expect(editor(page)).toBeFocused();
    expect([await boxOf(long, "here"), await long.boundingBox()]).toEqual([box, whole]);
    await page.keyboard.type("t");
    await expectOnServer(account, ["target", `${content}there`]);
  });
}

test("text is kept exactly as typed", async ({ openDevice, account }) => {
  await account.seed(["x"]);
  const page = await openDevice();
  await edit(page, "x");
  await press(page, "Backspace");
  await page.keyboard.type("-  a < b & c <b> example.com ");
  await press(page, "Shift+Enter", "y", "Backspace", "z", "Shift+Enter", "Escape");
  await expectOnServer(account, ["-  a &lt; b &amp; c &lt;b&gt; example.com \nz\n"]);
  expect(await page.getByRole("treeitem").textContent()).toBe("-  a < b & c <b> example.com \nz\n");
});

test("formats come from the keys and the toolbar, and links from a sheet", async ({
  openDevice,
  account,
}) => {
  await account.seed(["a"]);
  const page = await openDevice();
  await edit(page, "a");
  await press(page, "Control+b", "b", "b");
  await expect(toolbar(page, "Bold")).toHaveAttribute("aria-pressed", "true");
  await press(
    page,
    "Control+b",
    "Control+i",
    "i",
    "Control+i",
    "s",
    "Shift+ArrowLeft",
    "Control+Shift+x",
    "Control+u",
  );
  await press(page, "Home", "Shift+ArrowRight");
  await toolbar(page, "Code").click();
  await press(page, "Control+Shift+k");
  await page.getByLabel("Address").fill("javascript:alert(1)");
  await press(page, "Enter");
  await expect(page.getByText("Enter a web or e-mail address")).toBeVisible();
  await page.getByLabel("Address").fill("example.com");
  await press(page, "Enter");
  const rest = "<b>bb</b><i>i</i><s>s</s>";
  await expectOnServer(account, [`<a href="https://example.com"><code>a</code></a>${rest}`]);
  await toolbar(page, "Link").click();
  await page.getByRole("button", { name: "Remove link" }).click();
  await page.keyboard.type("!");
  await expectOnServer(account, [`<code>a!</code>${rest}`]);
});

test("[[ makes a reference, which follows its target", async ({ openDevice, account }) => {
  const ids = await account.seed(["See", "Garden"]);
  const page = await openDevice();
  await edit(page, "See");
  await page.keyboard.type(" [[");
  await expect(page.getByRole("dialog")).toBeVisible();
  await press(page, "Escape", "Backspace");
  await page.keyboard.type("[gard\n now");
  await expectOnServer(account, [`See <a data-ref="${ids.Garden}"></a> now`, "Garden"]);
  await expect(row(page, "Garden").getByRole("button", { name: "1 backlink" })).toBeVisible();

  await account.write([{ id: ids.Garden, content: "Yard" }]);
  await expect(editor(page)).toHaveText("See Yard now");
  await press(page, "Escape");
  await page.getByRole("link", { name: "Yard" }).click();
  await expect(page.getByRole("heading", { level: 1, name: "Yard" })).toBeVisible();
  await page.goBack();
  await account.write([{ id: ids.Garden, deleted: true }]);
  await edit(page, "See (deleted item) now");
  await press(page, ...Array(5).fill("Backspace"), "x");
  await expectOnServer(account, ["See x"]);
});

test("pasted HTML becomes nested items with the allowed formats only", async ({
  openDevice,
  account,
}) => {
  await account.seed(["a"]);
  // Without the content policy, so that a script that got through would run and fail the test.
  const page = await openDevice({ bypassCSP: true });
  await edit(page, "a");
  await paste(page, {
    "text/html": `<ul><li><u>b</u><script>console.error(1)</script><ul><li><em>c</em><img src="data:," onerror="console.error(2)"></li></ul></li>
      <li><a href="javascript:alert(1)">d</a> #Tag</li></ul>`,
  });
  await expectRows(page, ["ab", ".c", "d #Tag"]);
  await expectOnServer(account, ["ab", "<i>c</i>", "d #Tag"]);
  await press(page, "Escape");
  await page.getByRole("button", { name: "Search for #tag" }).click();
  await expect(page.getByRole("tab", { name: "Search" })).toHaveAttribute("aria-selected", "true");
});

test("cut and paste keep formats, spaces and references", async ({ openDevice, account }) => {
  const { t } = await account.seed(["t"]);
  const content = `a  <b>b</b><i><s>c</s></i><code>d</code><a href="https://example.com/">e</a><a data-ref="${t}"></a>f`;
  await account.write([{ id: "rich", parentId: null, sortKey: "f0", content }]);
  const page = await openDevice();
  await edit(page, "a bcdetf");
  await press(page, "Control+a", "Control+x", "x", "Enter", "Control+v");
  await expectOnServer(account, ["t", "x", content]);
});

test("10,000 pasted lines are one step to undo, and too long a text is refused", async ({
  openDevice,
  account,
}) => {
  await account.seed(["a"]);
  const page = await openDevice();
  await edit(page, "a");
  await paste(page, { "text/plain": "x".repeat(100_000) });
  await expect(page.getByText("An item holds up to 100,000 characters")).toBeVisible();
  await paste(page, { "text/plain": Array.from({ length: 10_000 }, (_, n) => n).join("\n") });
  await page.keyboard.type("!");
  await expect(row(page, "9999!")).toBeInViewport();
  await press(page, "Control+z", "Control+z");
  await expectRows(page, ["a"]);
  await expect(editor(page)).toBeFocused();
});

test("a pull leaves the caret alone, and a remote edit survives the next key", async ({
  openDevice,
  account,
}) => {
  const ids = await account.seed(["other", "buy milk"]);
  const page = await openDevice();
  await edit(page, "buy milk");
  await press(page, "ArrowLeft", "ArrowLeft");
  await account.write([
    { id: ids.other, content: "changed" },
    { id: "new", parentId: null, sortKey: "a0", content: "new" },
  ]);
  await expectRows(page, ["new", "changed", "buy milk"]);
  await press(page, "1");
  await expectOnServer(account, ["new", "changed", "buy mi1lk"]);
  await account.write([{ id: ids["buy milk"], content: "please buy mi1lk" }]);
  await expect(editor(page)).toHaveText("please buy mi1lk");
  await press(page, "2");
  await expectOnServer(account, ["new", "changed", "please buy mi12lk"]);
});

test("Return and Tab do nothing while a word is being composed", async ({
  openDevice,
  account,
}) => {
  await account.seed(["a", "b"]);
  const page = await openDevice();
  await edit(page, "b");
  const devtools = await page.context().newCDPSession(page);
  for (const text of ["に", "にほ"]) {
    await devtools.send("Input.imeSetComposition", {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  for (const key of ["Enter", "Tab"]) {
    await devtools.send("Input.dispatchKeyEvent", {
      type: "rawKeyDown",
      key,
      windowsVirtualKeyCode: 229,
    });
  }
  await devtools.send("Input.insertText", { text: "日本" });
  await expectRows(page, ["a", "b日本"]);
});

test("typing carries on in a row that was scrolled away", async ({ openDevice, account }) => {
  await account.seed(Array.from({ length: 300 }, (_, n) => `row ${n}`));
  const page = await openDevice();
  await edit(page, "row 1");
  await page.mouse.move(640, 400);
  await page.mouse.wheel(0, 6000);
  await expect(row(page, "row 195")).toBeInViewport();
  await page.keyboard.type(" more");
  await expect(row(page, "row 1 more")).toBeInViewport();
  await expect(row(page, "row 1 more").getByRole("textbox")).toBeFocused();
});

test("text typed just before a zoom is kept, and the title is edited in place", async ({
  openDevice,
  account,
}) => {
  await account.seed([{ content: "Plan", children: ["old"] }]);
  const page = await openDevice();
  await edit(page, "Plan");
  await page.keyboard.type("s");
  await page.getByRole("button", { name: "Zoom into Plans" }).click();
  await page.getByRole("heading", { level: 1, name: "Plans" }).click();
  await page.keyboard.type("!\nfirst");
  await expectRows(page, ["first", "old"]);
  await expectOnServer(account, ["Plans!", "first", "old"]);
});
