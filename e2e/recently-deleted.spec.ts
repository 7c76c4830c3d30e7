import { expect, PHONE, test } from "./support/fixtures";
import { button, storedOnDevice } from "./support/page";

const PATH = "/settings/account/recently-deleted";

test("a branch is restored in place, also when its ancestor was deleted since", async ({
  account,
  openDevice,
}) => {
  const ids = await account.seed([{ content: "Trip", children: ["First", "Tent", "Last"] }, ""]);
  await account.write(["Tent", "Trip", ""].map((text) => ({ id: ids[text], deleted: true })));
  const page = await openDevice({ ...PHONE, path: PATH });
  await expect(page.getByRole("button", { name: /^Restore/ })).toHaveCount(2);
  await button(page, "Restore Tent").click();
  await expect(page.getByText("Nothing deleted")).toBeVisible();

  await button(page, "Show").click();
  const tops = [];
  for (const text of ["First", "Tent", "Last"]) {
    tops.push((await button(page, `Zoom into ${text}`).boundingBox()).y);
  }
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));
});

test("erasing needs a connection, and takes the text off the server and a second device", async ({
  account,
  openDevice,
}) => {
  const ids = await account.seed([{ content: "Diary", children: ["Secret"] }, "Draft"]);
  await account.write(["Diary", "Draft"].map((text) => ({ id: ids[text], deleted: true })));
  const [page, other] = [await openDevice({ path: PATH }), await openDevice({ path: PATH })];
  await expect(button(other, "Restore Diary")).toBeVisible();
  await button(page, "Erase Diary").click();
  await expect(page.getByText("The text of 2 items will be removed")).toBeVisible();

  await page.context().setOffline(true);
  await button(page, "Erase for good").click();
  await expect(page.getByText("Erasing needs a connection")).toBeVisible();
  await page.context().setOffline(false);
  await button(page, "Erase for good").click();

  for (const device of [page, other]) {
    await expect(button(device, "Restore Draft")).toBeVisible();
    await expect(button(device, "Restore Diary")).toBeHidden();
  }
  expect(JSON.stringify(await account.pull())).not.toMatch(/Diary|Secret/);
  await expect.poll(() => storedOnDevice(other)).not.toMatch(/Diary|Secret/);
  expect(await storedOnDevice(other)).toContain("Draft");
});
