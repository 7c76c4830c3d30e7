import { dateFields } from "@nested-list-notes/outline/dates";
import { expect, expectAccessible, PHONE, test } from "./support/fixtures";
import { button, endSession, openDetails, tab } from "./support/page";

const ZONE = { timezoneId: "Europe/Berlin" };
/** March 2025 in Berlin. The 10th is a Monday. */
const march = (day, time = "00:00") =>
  Date.parse(`2025-03-${String(day).padStart(2, "0")}T${time}+01:00`);
const dueAt = (at) => ({
  kind: "task",
  ...dateFields(null, { at, hasTime: true }),
  repeatRule: null,
});

const row = (page, text) => page.getByRole("treeitem").filter({ hasText: text });
/** An item as the server has it, with the defaults that a pull leaves out. */
async function stored(account, id) {
  const { items } = await account.pull();
  return { done: false, startDay: null, dueDay: null, ...items.find((item) => item.id === id) };
}

async function pickDay(sheet, label, day) {
  await sheet.getByRole("button", { name: new RegExp(`^${label}:`) }).click();
  await button(sheet, day).click();
}

async function type(sheet, label, text) {
  await sheet.getByRole("textbox", { name: label }).fill(text);
  await sheet.getByRole("textbox", { name: label }).press("Enter");
}

/** Headless Chromium shows no notifications, so the page's are kept in `shown`. */
async function withNotifications(openDevice, answer, options = {}) {
  const page = await openDevice({
    ...ZONE,
    time: new Date(march(10, "10:00")),
    path: null,
    ...options,
  });
  await page.addInitScript((answer) => {
    window.shown = [];
    window.Notification = class {
      static permission = answer === "granted" ? answer : "default";
      static async requestPermission() {
        window.Notification.permission = answer;
      }
      constructor(title) {
        this.title = title;
        window.shown.push(this);
      }
      close() {}
    };
  }, answer);
  await page.goto("/");
  return page;
}

const shown = (page) => page.evaluate(() => window.shown.map(({ title }) => title));
const widget = (page) => page.getByRole("group", { name: "Home screen widget" });

test("acceptance check 4: a task due at 09:00 is overdue at 10:00, and in the widget", async ({
  account,
  openDevice,
}) => {
  const ids = await account.seed(["Pay rent", "Other"]);
  const page = await withNotifications(openDevice, "denied", PHONE);
  const sheet = await openDetails(page, "Pay rent");
  await pickDay(sheet, "Due date", "Today");
  await type(sheet, "Due time", "9");
  await sheet.getByRole("button", { name: "Close" }).click();
  await expect(
    row(page, "Pay rent").getByRole("img", { name: /Overdue · Today, 0?9:00/ }),
  ).toBeVisible();

  await tab(page, "Settings").click();
  await expect(page.getByText("Notifications are blocked")).toBeVisible();
  await expect(page.getByRole("group", { name: "Lock screen widget" })).toContainText(
    /1 due.*Pay rent.*Overdue/,
  );
  await expectAccessible(page);
  await widget(page)
    .getByRole("button", { name: /Pay rent.*Overdue/ })
    .click();
  await expect(page).toHaveURL(`/item/${ids["Pay rent"]}`);
});

test("acceptance check 5: three days after completion on the 10th at 14:00 is the 13th at 14:00", async ({
  account,
  openDevice,
}) => {
  const ids = await account.seed([{ content: "Water plants", ...dueAt(march(8, "09:00")) }]);
  const page = await withNotifications(openDevice, "granted");
  const sheet = await openDetails(page, "Water plants");
  await sheet.getByRole("radio", { name: "After completion" }).click();
  await type(sheet, "After", "3");
  await page.keyboard.press("Escape");

  await page.clock.setSystemTime(march(10, "14:00"));
  const box = page.getByRole("checkbox", { name: "Done: Water plants" });
  await box.click();
  await expect(page.getByText("Done. Next due: 13 Mar, 14:00")).toBeVisible();
  await expect(box).not.toBeChecked();
  await expect
    .poll(() => stored(account, ids["Water plants"]))
    .toMatchObject({ done: false, dueAt: march(13, "14:00") });

  await page.getByRole("button", { name: "Undo" }).click();
  await expect(row(page, "Water plants")).toContainText("Overdue · 8 Mar");
});

test("acceptance check 6: a weekly task due on a past Monday moves to the next Monday", async ({
  account,
  openDevice,
}) => {
  const ids = await account.seed(["Take out bins"]);
  const page = await openDevice({ ...ZONE, time: new Date(march(12, "10:00")) });
  const sheet = await openDetails(page, "Take out bins");
  await pickDay(sheet, "Due date", /\b3 March/);
  await sheet.getByRole("radio", { name: "Fixed schedule" }).click();
  await sheet.getByRole("radio", { name: "Weeks" }).click();
  await sheet.getByRole("checkbox", { name: "Monday" }).press("Space");
  await expect(sheet.getByRole("checkbox", { name: "Monday" })).toBeChecked();
  await page.keyboard.press("Escape");

  await page.getByText("Take out bins", { exact: true }).click();
  await page.keyboard.press("ControlOrMeta+Enter");
  await expect(row(page, "Take out bins")).toContainText("Due 17 Mar");
  await expect
    .poll(() => stored(account, ids["Take out bins"]))
    .toMatchObject({ done: false, dueAt: march(17), dueDay: "2025-03-17" });
});

test("bad dates and intervals are refused, and nothing changes", async ({
  account,
  openDevice,
}) => {
  const repeatRule = { id: "rule", mode: "schedule", interval: 2, unit: "day" };
  const dates = {
    ...dueAt(march(12, "12:00")),
    startAt: march(12, "11:00"),
    startHasTime: true,
    repeatRule,
  };
  const { Trip } = await account.seed([{ content: "Trip", ...dates }]);
  const page = await openDevice({
    ...ZONE,
    ...PHONE,
    viewport: { width: 320, height: 640 },
    time: new Date(march(10)),
  });
  const sheet = await openDetails(page, "Trip");
  await pickDay(sheet, "Due date", /11 March/);
  await expect(sheet.getByRole("alert")).toHaveText("Due must be after start");
  await type(sheet, "Due time", "10:59");
  await expect(sheet.getByRole("alert")).toHaveText("Due must be after start");
  await type(sheet, "Due time", "soon");
  await expect(sheet.getByRole("alert")).toHaveText("Type a time like 14:30");
  for (const interval of ["0", "366", "1.5"]) {
    await type(sheet, "Every", interval);
    await expect(sheet.getByText("Enter a whole number from 1 to 365")).toBeVisible();
  }
  await sheet.getByRole("button", { name: /^End date:/ }).click();
  await expectAccessible(page);
  await page.keyboard.press("Escape");
  await expect(row(page, "Trip")).toContainText("12 Mar, 11:00 – 12 Mar, 12:00");
  expect(await stored(account, Trip)).toMatchObject(dates);
});

test("a day picked by keyboard in Auckland as its clocks change is that day in New York", async ({
  account,
  openDevice,
}) => {
  await account.seed(["Call"]);
  const time = new Date("2022-09-10T12:00Z");
  const [page, other] = await Promise.all(
    ["Pacific/Auckland", "America/New_York"].map((timezoneId) => openDevice({ timezoneId, time })),
  );
  const sheet = await openDetails(page, "Call");
  const opener = sheet.getByRole("button", { name: /^Due date:/ });
  for (const day of ["24", "25", "26"]) {
    await opener.press("Enter");
    await button(sheet, new RegExp(`${day} September`)).press("Enter");
    await expect(opener).toBeFocused();
    await expect(opener).toContainText(`${day} Sep`);
  }
  await expect(row(other, "Call")).toContainText("Due 26 Sep");
});

test("at its time a task turns overdue and reminds, and the reminder zooms to it", async ({
  account,
  openDevice,
}) => {
  const ids = await account.seed([{ content: "Dentist", ...dueAt(march(10, "11:00")) }]);
  const page = await withNotifications(openDevice, "granted");
  await tab(page, "Settings").click();
  await expect(widget(page)).toContainText("Dentist");
  await tab(page, "Outline").click();
  await expect(row(page, "Dentist")).toContainText("Due today, 11:00");

  await page.clock.fastForward("01:00:01");
  await expect(row(page, "Dentist")).toContainText("Overdue · Today, 11:00");
  expect(await shown(page)).toEqual(["Dentist"]);
  await page.evaluate(() => window.shown[0].onclick());
  await expect(page).toHaveURL(`/item/${ids.Dentist}`);
});

test("reminders follow what another device completes, deletes and moves", async ({
  account,
  openDevice,
}) => {
  const names = ["Kept", "Completed", "Deleted", "Moved"];
  const ids = await account.seed(
    names.map((content) => ({ content, ...dueAt(march(10, "11:00")) })),
  );
  const page = await withNotifications(openDevice, "granted");
  await tab(page, "Settings").click();
  await expect(widget(page).getByRole("button")).toHaveCount(4);

  await account.write([
    { id: ids.Completed, kind: "task", done: true, completedAt: march(10, "10:00") },
    { id: ids.Deleted, deleted: true },
    { id: ids.Moved, ...dueAt(march(10, "12:00")), done: false, completedAt: null },
  ]);
  await expect(widget(page).getByRole("button")).toHaveText([/Kept/, /Moved.*12:00/]);
  await page.clock.fastForward("01:00:01");
  expect(await shown(page)).toEqual(["Kept"]);
  await page.clock.fastForward("01:00:00");
  expect(await shown(page)).toEqual(["Kept", "Moved"]);
});

test("a device whose session is ended from elsewhere reminds no more", async ({
  account,
  server,
  openDevice,
}) => {
  await account.seed([{ content: "Dentist", ...dueAt(march(10, "11:00")) }]);
  const page = await withNotifications(openDevice, "granted");
  await tab(page, "Settings").click();
  await expect(widget(page)).toContainText("Dentist");

  await endSession(page, server);
  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
  await page.clock.fastForward("02:00:00");
  expect(await shown(page)).toEqual([]);
});
