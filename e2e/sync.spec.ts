import { once } from "node:events";
import { createServer, request as forward } from "node:http";
import { text as readText } from "node:stream/consumers";
import { TestAccount } from "./support/account";
import { expect, expectAccessible, PHONE, test } from "./support/fixtures";
import { bullet, edit, expectOutline, row } from "./support/organising";
import { TestServer } from "./support/server";

/** For tests that take the server away: the browser logs a worker's failed download as an error. */
const NO_WORKER = { serviceWorkers: "block" } as const;

const indicator = (page) => page.getByRole("button", { name: /^Sync: / });
const expectState = (page, state) => expect(indicator(page)).toHaveAccessibleName(`Sync: ${state}`);
const cutOff = (page) => page.route("**/sync/**", (route) => route.abort());

async function append(page, text, keys) {
  await edit(page, text);
  await page.keyboard.type(keys);
}

/** Overwrites or adds values in the device's store, from a page that does not have it open. */
async function tamper(page, values) {
  await page.goto("/health");
  await page.evaluate(async (entries) => {
    const { name } = (await indexedDB.databases()).find((it) => !it.name.endsWith("-lock"));
    const opening = indexedDB.open(name);
    await new Promise((resolve) => opening.addEventListener("success", resolve));
    const writing = opening.result.transaction("entries", "readwrite");
    for (const [key, value] of entries) writing.objectStore("entries").put(value, key);
    await new Promise((resolve) => writing.addEventListener("complete", resolve));
  }, Object.entries(values));
}

test("acceptance check 8: three offline edits reach a second device", async ({
  account,
  openDevice,
}) => {
  await account.seed(["Milk", "Eggs", "Bread"]);
  const [phone, laptop] = [await openDevice({ ...PHONE, ...NO_WORKER }), await openDevice()];
  await edit(phone, "Milk");
  await expectState(phone, "synced");

  await phone.context().setOffline(true);
  await expectState(phone, "offline");
  for (const text of ["Milk", "Eggs", "Bread"]) await append(phone, text, " x2");
  await indicator(phone).click();
  await expect(phone.getByRole("dialog")).toContainText(/Changes waiting[1-9]/);
  await expectAccessible(phone);
  await phone.keyboard.press("Escape");

  await phone.context().setOffline(false);
  for (const text of ["Milk x2", "Eggs x2", "Bread x2"]) {
    await expect(bullet(laptop, text)).toBeVisible();
  }
  await expectState(phone, "synced");
  await expectState(laptop, "synced");
});

test("text survives a reload half a second after the last key, with no server", async ({
  account,
  openDevice,
}) => {
  await account.seed(["Call"]);
  const page = await openDevice();
  await expectState(page, "synced");
  await cutOff(page);
  await append(page, "Call", " the plumber");
  await page.waitForTimeout(500);
  await page.reload();
  await expect(bullet(page, "Call the plumber")).toBeVisible();
  await expectOutline(account, "Call");
  await page.unrouteAll();
  await expectOutline(account, "Call the plumber");
});

test("text survives a restart of the server, and typing goes on through it", async ({
  openDevice,
}) => {
  const server = await new TestServer().start();
  try {
    const account = await TestAccount.signUp(server.url);
    await account.seed(["one"]);
    const page = await openDevice({ account, ...NO_WORKER });
    await append(page, "one", " two");
    await expectOutline(account, "one two");
    await server.stop();
    await page.keyboard.type(" three");
    await expectState(page, "offline");
    await server.start();
    await expect(
      bullet(await openDevice({ account, ...NO_WORKER }), "one two three"),
    ).toBeVisible();
  } finally {
    await server.dispose();
  }
});

test("a pull moves neither the caret nor the text being typed", async ({ account, openDevice }) => {
  const ids = await account.seed(["above", "ac"]);
  const page = await openDevice();
  await edit(page, "ac");
  await page.keyboard.press("ArrowLeft");
  await page.keyboard.type("b");
  await expectOutline(account, "above abc");
  await account.write([{ id: ids.above, content: "remote" }]);
  await expect(bullet(page, "remote")).toBeVisible();
  await page.keyboard.type("B");
  await expectOutline(account, "remote abBc");

  await account.write([{ id: ids.ac, content: "say abBc" }]);
  await expect(row(page, "say abBc")).toContainText("say abBc");
  await page.keyboard.type("!");
  await expectOutline(account, "remote say abB!c");
});

test("two edits of one text are both kept, and the app says so", async ({
  account,
  openDevice,
}) => {
  const ids = await account.seed(["Plan"]);
  const page = await openDevice(NO_WORKER);
  await edit(page, "Plan");
  await page.context().setOffline(true);
  await expectState(page, "offline");
  await account.write([{ id: ids.Plan, content: "Plan B" }]);
  await page.keyboard.type(" A");
  await page.context().setOffline(false);
  await expect(page.getByText("“Plan B” was also edited on another device.")).toBeVisible();
  await expectOutline(account, "Plan A Plan B");
  await expect(bullet(page, "Plan B")).toBeVisible();
});

test("a refused change stays on screen until it is retried or discarded", async ({
  account,
  openDevice,
}) => {
  await account.seed(["one", "two"]);
  const page = await openDevice(PHONE);
  const refusePush = () =>
    page.route(
      "**/sync/push",
      (route) => {
        const [{ id: changeId }] = route.request().postDataJSON().changes;
        return route.fulfill({ status: 422, json: { message: "Not today.", changeId } });
      },
      { times: 1 },
    );

  await refusePush();
  await append(page, "one", "!");
  await expectState(page, "error");
  await append(page, "two", "!");
  await expectOutline(account, "one two!");
  await expect(bullet(page, "one!")).toBeVisible();
  await indicator(page).click();
  await expect(page.getByRole("dialog")).toContainText("one!Not today.");
  await expectAccessible(page);
  await page.getByRole("button", { name: "Retry" }).click();
  await expectOutline(account, "one! two!");
  await page.keyboard.press("Escape");

  await refusePush();
  await append(page, "one!", "?");
  await expectState(page, "error");
  await indicator(page).click();
  await page.getByRole("button", { name: "Discard" }).click();
  await page.getByRole("button", { name: "Discard for good" }).click();
  await page.keyboard.press("Escape");
  await expect(bullet(page, "one!")).toBeVisible();
  await expectState(page, "synced");
});

test("a first sync shows its progress, and need not be waited for", async ({
  account,
  openDevice,
}) => {
  await account.seed([{ content: "Big", collapsed: true, children: Array(6000).fill("leaf") }]);
  const page = await openDevice({ path: null });
  let sendRest;
  const rest = new Promise((resolve) => {
    sendRest = resolve;
  });
  await page.route(/sync\/pull\?since=[1-9]/, async (route) => {
    await rest;
    await route.continue();
  });
  await page.goto("/");
  await expect(page.getByText("5,000 of 6,001 items")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Start writing meanwhile" }).click();
  await expectState(page, "syncing");
  sendRest();
  await expect(bullet(page, "Big")).toBeVisible();
});

test("a second tab takes over with the first one's unsent text, and hands back", async ({
  account,
  openDevice,
}) => {
  await account.seed(["a"]);
  const first = await openDevice();
  await expectState(first, "synced");
  await cutOff(first.context());
  await append(first, "a", "b");

  const second = await first.context().newPage();
  await second.goto("/");
  await expect(first.getByText("Open in another tab")).toBeVisible();
  await append(second, "ab", "c");
  await first.getByRole("button", { name: "Use here" }).click();
  await append(first, "abc", "d");
  await expect(second.getByText("Open in another tab")).toBeVisible();
  await first.context().unrouteAll();
  await expectOutline(account, "abcd");
});

test("a damaged store is refilled, and a newer one is refused", async ({ account, openDevice }) => {
  await account.seed(["Kept"]);
  const page = await openDevice();
  await expectState(page, "synced");
  await tamper(page, { "1/recent": "{cut sho" });
  await page.goto("/");
  await expect(page.getByText("The copy on this device was damaged")).toBeVisible();
  await expect(bullet(page, "Kept")).toBeVisible();

  await tamper(page, { format: "99" });
  await page.goto("/");
  await expect(page.getByText("Update the app to open it.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
});

/** Stands before the server, to take it away or to pass its web app off as a newer version. */
async function startFront(serverUrl) {
  const front = {
    url: "",
    isDown: false,
    isNewer: false,
    close: () => proxy.close().closeAllConnections(),
  };
  const proxy = createServer((request, response) => {
    if (front.isDown) return request.destroy();
    const { method, url } = request;
    const headers = { ...request.headers, "accept-encoding": "identity", "if-none-match": "" };
    const onward = forward(serverUrl + url, { method, headers }, async (reply) => {
      const isChanged = front.isNewer && /^\/(index\.html|service-worker\.js)$/.test(url);
      const { "content-length": _length, ...rest } = reply.headers;
      response.writeHead(reply.statusCode, rest);
      if (!isChanged) return reply.pipe(response);
      const body = await readText(reply);
      response.end(body.replace("<body", '<body id="newer"').replace('"version":"', "$&newer"));
    });
    request.pipe(onward).on("error", () => response.destroy());
    response.on("close", () => onward.destroy());
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  front.url = `http://127.0.0.1:${proxy.address().port}`;
  return front;
}

test("the web app reopens with no server, and then picks up a new version", async ({
  account,
  openDevice,
}) => {
  const ids = await account.seed([{ content: "Trip", children: ["Tent"] }]);
  const front = await startFront(account.serverUrl);
  try {
    const page = await openDevice({ serverUrl: front.url });
    await expectState(page, "synced");
    await page.evaluate(async () => {
      await navigator.serviceWorker.ready;
    });
    front.isDown = true;
    await page.goto(`/item/${ids.Trip}`);
    await append(page, "Tent", " pegs");
    await expectState(page, "offline");
    const cached = await page.evaluate(async () => {
      const cache = await caches.open((await caches.keys())[0]);
      return (await cache.keys()).map(({ url }) => new URL(url).pathname);
    });
    expect(cached.filter((path) => /^\/(sync|auth|account)\b/.test(path))).toEqual([]);

    Object.assign(front, { isDown: false, isNewer: true });
    await page.reload();
    await page.getByRole("button", { name: "Reload" }).click();
    await expect(page.locator("#newer")).toBeAttached();
    await expectOutline(account, "Trip(Tent pegs)");
  } finally {
    front.close();
  }
});
