import { randomUUID } from "node:crypto";
import { expect, PHONE, test } from "./support/fixtures";
import { edit, expectOutline, row, sketch } from "./support/organising";
import { openDetails } from "./support/page";

test("acceptance check 7: backlinks list a referring item until it is deleted", async ({
  account,
  openDevice,
}) => {
  const id = randomUUID();
  const ids = await account.seed([`A sees <a data-ref="${id}"></a>`, { id, content: "B" }]);
  const page = await openDevice(PHONE);
  await expect(row(page, "B").getByRole("button", { name: "1 backlink" })).toBeVisible();

  const details = await openDetails(page, "B");
  await expect(details.getByText("Backlinks (1)")).toBeVisible();
  await details.getByRole("button", { name: "A sees B" }).click();
  await expect(page).toHaveURL(`/item/${Object.values(ids)[0]}`);
  await page.goBack();

  await (await openDetails(page, "A sees B")).getByRole("button", { name: "Delete" }).click();
  await expect(page.getByRole("treeitem")).toHaveText(["B"]);
  await expect(page.getByRole("button", { name: /backlink/ })).toHaveCount(0);
  await expect(await openDetails(page, "B")).not.toContainText("Backlinks");
});

test("the type and the tags are changed in Details", async ({ account, openDevice }) => {
  await account.seed(["Paint #old"]);
  const page = await openDevice();
  const details = await openDetails(page, "Paint #old");
  await details.getByRole("radio", { name: "Task" }).click();
  const field = details.getByRole("textbox", { name: "New tag" });
  await field.fill("two words");
  await field.press("Enter");
  await expect(details.getByRole("alert")).toContainText("1 to 40 letters");
  await field.fill("#Größe");
  await field.press("Enter");
  await details.getByRole("button", { name: "Remove tag #old" }).click();
  await field.fill("typed-only");
  await details.getByRole("button", { name: "Close" }).click();
  await expectOutline(account, "Paint #größe #typed-only");
  expect((await account.pull()).items).toMatchObject([{ kind: "task" }]);
});

test("Move to… leaves out the item's own branch", async ({ account, openDevice }) => {
  await account.seed(sketch("box(box-lid) box-room"));
  const page = await openDevice();
  await (await openDetails(page, "box")).getByRole("button", { name: "Move to…" }).click();
  const picker = page.getByRole("dialog", { name: "Move to…" });
  await page.keyboard.type("box");
  await expect(picker.getByRole("button", { name: /box/ })).toHaveText([/box-room/]);
  await page.keyboard.press("Enter");
  await expectOutline(account, "box-room(box(box-lid))");
});

test("the editor stays on the page when its row is moved away, here or on another device", async ({
  account,
  openDevice,
}) => {
  const ids = await account.seed(sketch("home(a b) away"));
  const page = await openDevice({ path: `/item/${ids.home}` });
  await edit(page, "b");
  await page.keyboard.press("ControlOrMeta+k");
  await page.getByLabel("Find an item").fill("away");
  await page.keyboard.press("Enter");
  await expect(row(page, "a").getByRole("textbox")).toBeFocused();
  await page.keyboard.type("!");
  await expectOutline(account, "home(a!) away(b)");

  await account.write([{ id: ids.a, parentId: null, sortKey: "z" }]);
  await expect(page.getByRole("toolbar")).toBeHidden();
  await expect(page).toHaveURL(`/item/${ids.home}`);
});

test("a row's date opens its details", async ({ account, openDevice }) => {
  await account.seed([{ content: "Rent", dueAt: Date.parse("2027-03-09"), dueDay: "2027-03-09" }]);
  const page = await openDevice({ ...PHONE, time: "2027-03-09T12:00:00" });
  await page.getByRole("button", { name: "Due today" }).tap();
  await expect(page.getByRole("dialog", { name: "Rent" })).toBeVisible();
});

test("the toast's Undo restores the deleted branch and keeps later edits", async ({
  account,
  openDevice,
}) => {
  await account.seed(sketch("a(b) c"));
  const page = await openDevice();
  await (await openDetails(page, "a")).getByRole("button", { name: "Delete" }).click();
  await edit(page, "c");
  await page.keyboard.type("!");
  await page.getByRole("status").getByRole("button", { name: "Undo" }).click();
  await expectOutline(account, "a(b) c!");
});

test("the toast goes after 5 seconds, and the key still undoes the delete", async ({
  account,
  openDevice,
}) => {
  await account.seed(sketch("a(b) c"));
  const page = await openDevice({ time: new Date() });
  await (await openDetails(page, "a")).getByRole("button", { name: "Delete" }).click();
  await expect(page.getByText("Item deleted")).toBeVisible();
  await page.clock.fastForward(5000);
  await expect(page.getByText("Item deleted")).toBeHidden({ timeout: 2000 });
  await expectOutline(account, "c");
  await page.keyboard.press("ControlOrMeta+z");
  await expectOutline(account, "a(b) c");
});
