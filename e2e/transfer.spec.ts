import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button, tab } from "./support/page";

const bullets = (page) => page.getByRole("button", { name: /^Zoom into/ });

async function importFile(page, name, content) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Import").click();
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name, mimeType: "application/octet-stream", buffer });
}

async function exportZip(page) {
  const download = page.waitForEvent("download");
  await button(page, "Export").click();
  return (await download).path();
}

test("acceptance check 10: invalid XML is not recognised, and nothing changes", async ({
  account,
  openDevice,
}) => {
  await account.seed(["One", "Two"]);
  const page = await openDevice({ path: "/settings" });
  await importFile(
    page,
    "notes.opml",
    '<opml><body>\n<outline text="Milk"/>\n<outline></body></opml>',
  );
  await expect(page.getByText("File not recognised")).toBeVisible();
  await expect(page.getByText("The XML is invalid at line 3")).toBeVisible();
  await expectAccessible(page);

  await tab(page, "Outline").click();
  await expect(button(page, "Sync: synced")).toBeVisible();
  await expect(bullets(page)).toHaveCount(2);
  expect((await account.pull()).items).toHaveLength(2);
});

test("acceptance check 11: the exported zip opens, with the outline as nested bullets", async ({
  account,
  openDevice,
}) => {
  await account.seed([
    {
      content: "Groceries",
      children: [{ content: "- Milk", children: ["1. Oat"] }, "<b>Eggs</b>"],
    },
    { content: "Gone", deleted: true },
    "# Work",
  ]);
  const page = await openDevice();
  await expect(bullets(page)).toHaveCount(5);
  await tab(page, "Settings").click();
  const zip = await exportZip(page);

  const unzip = (...args) => execFileSync("unzip", args, { encoding: "utf8" });
  expect(unzip("-t", zip)).toContain("No errors detected");
  expect(unzip("-Z1", zip)).toBe("outline.json\noutline.md\noutline.opml\n");
  expect(unzip("-p", zip, "outline.md")).toBe(
    "- Groceries\n  - \\- Milk\n    - 1\\. Oat\n  - **Eggs**\n- \\# Work\n",
  );
});

test("an import goes under one new item, is exported before it is sent, and is one undo step", async ({
  account,
  openDevice,
}) => {
  const page = await openDevice({ time: "2027-03-10T12:00:00" });
  await expect(button(page, "Sync: synced")).toBeVisible();
  await tab(page, "Settings").click();
  await expect(button(page, "Import")).toBeVisible();
  await page.context().setOffline(true);
  const opml =
    '<?xml version="1.0" encoding="ISO-8859-1"?><opml><body><outline text="Größe" _note="A note"/></body></opml>';
  await importFile(page, "LIST.XML", Buffer.from(opml, "latin1"));
  await expect(page.getByText("2 items imported")).toBeVisible();
  await importFile(page, "export.zip", readFileSync(await exportZip(page)));
  await expect(page.getByText("3 items imported")).toBeVisible();

  await tab(page, "Outline").click();
  await expect(button(page, "Zoom into Imported 10 Mar 2027")).toHaveCount(3);
  await expect(button(page, "Zoom into Größe")).toHaveCount(2);
  await page.keyboard.press("Control+z");
  await expect(bullets(page)).toHaveCount(3);

  await page.context().setOffline(false);
  await expect(button(page, "Sync: synced")).toBeVisible();
  await expect(bullets(await openDevice({ account }))).toHaveCount(3);
});

test("the server takes all that a JSON export holds", async ({ account, openDevice }) => {
  const page = await openDevice({ path: "/settings" });
  const fixture = new URL("../packages/outline/test/fixtures/export-v1.json", import.meta.url);
  await importFile(page, "outline.json", readFileSync(fixture));
  await expect
    .poll(() => account.call("GET", "/sync/pull?since=0"))
    .toMatchObject({
      items: { length: 5 },
      tags: [{ color: "green" }],
      savedSearches: { length: 2 },
    });
});
