import { describe, expect, test } from "vitest";
import { databases } from "../support/app";
import { call, Device, PASSWORD } from "../support/device";
import { NEW_PASSWORD, person, refused, useWorld } from "./support";

const PUBLIC_ROUTES = [
  "GET /auth/options",
  "GET /auth/platform/callback",
  "GET /auth/platform/start",
  "GET /health",
  "GET /openapi.json",
  "POST /auth/platform",
  "POST /auth/platform/callback",
  "POST /auth/reset",
  "POST /auth/reset/finish",
  "POST /auth/signin",
  "POST /auth/signup",
];

describe.each(databases)("every route of the API document, on %s", (database) => {
  const world = useWorld(database);

  async function documentedRoutes() {
    const { paths } = (await call(world.server, "GET", "/openapi.json")).body;
    return Object.entries(paths)
      .flatMap(([path, methods]) =>
        Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
      )
      .sort();
  }

  test.each([undefined, "made-up"])(
    "with the token %s, only the public ones answer",
    async (token) => {
      const answering = [];
      for (const route of await documentedRoutes()) {
        const [method, path] = route.split(" ");
        const { status, body } = await call(world.server, method, path.replace(/\{\w+\}/, "x"), {
          token,
        });
        if (status !== 401 || body.error !== "unauthorized") answering.push(route);
      }
      expect(answering).toEqual(PUBLIC_ROUTES);
    },
  );

  test("a second account reaches nothing of the first, even with its ids", async () => {
    const first = await world.signUpVerified();
    await world.link(first, "google", person());
    const owned = new Device(world.server, first.token);
    await owned.push([
      owned.create("top", null, { content: "private words" }),
      owned.create("binned", "top", { content: "private words", deleted: true }),
      owned.change("tag", { color: "red" }, 1, "tag"),
    ]);
    const holdings = async () => ({
      account: (await first.call("GET", "/account")).body,
      devices: (await first.call("GET", "/account/devices")).body.devices,
      content: (await first.call("GET", "/sync/pull?since=0")).body,
    });
    const before = await holdings();

    const second = await world.signUpVerified();
    const other = new Device(world.server, second.token, owned.deviceId);
    const theirs = {
      id: first.userId,
      userId: first.userId,
      ownerId: first.userId,
      password: PASSWORD,
    };
    const code = { ...theirs, code: await world.confirmCode(first) };
    const push = (change) => [
      "/sync/push",
      { ...theirs, deviceId: other.deviceId, changes: [change] },
    ];
    const attempts = {
      "GET /account": [[`/account?userId=${first.userId}`]],
      "GET /account/devices": [["/account/devices"]],
      "GET /sync/pull": [[`/sync/pull?since=0&userId=${first.userId}`]],
      "POST /sync/push": [
        push(other.change("top", { deleted: true }, 9e12)),
        push(other.change("top", { content: "changed" }, 9e12)),
        push(other.create("child", "top")),
        push(other.create("top")),
        push(other.change("tag", { color: "blue" }, 9e12, "tag")),
        push(other.change(first.userId, { theme: "dark" }, 9e12, "user")),
      ],
      "POST /items/erase": [["/items/erase", { ...theirs, ids: ["binned"] }]],
      "PATCH /account": [["/account", { ...theirs, displayName: "changed" }]],
      "POST /account/purchase": [["/account/purchase", { ...theirs, receipt: "test-receipt" }]],
      "POST /account/confirm/send": [["/account/confirm/send", theirs]],
      "POST /account/verify/send": [["/account/verify/send", theirs]],
      "POST /account/verify": [["/account/verify", code]],
      "POST /account/email": [["/account/email", { ...theirs, email: first.email }]],
      "POST /account/email/send": [["/account/email/send", theirs]],
      "POST /account/email/finish": [["/account/email/finish", code]],
      "DELETE /account/identities/{provider}": [["/account/identities/google", theirs]],
      "POST /account/identities": [
        ["/account/identities", { ...theirs, ...(await world.grant("apple", person())) }],
      ],
      "DELETE /account/devices/{id}": [[`/account/devices/${before.devices[0].id}`]],
      "DELETE /account/devices": [["/account/devices", theirs]],
      "POST /auth/signout": [["/auth/signout", theirs]],
      "POST /account/password": [["/account/password", { ...theirs, newPassword: NEW_PASSWORD }]],
      "DELETE /account": [["/account", { ...theirs, password: NEW_PASSWORD }]],
    };
    expect([...Object.keys(attempts), ...PUBLIC_ROUTES].sort()).toEqual(await documentedRoutes());

    let acting = second;
    for (const [route, calls] of Object.entries(attempts)) {
      for (const [url, body] of calls) {
        const reply = await acting.call(route.split(" ")[0], url, body);
        expect([401, 410, 500], route).not.toContain(reply.status);
        for (const secret of ["private words", first.email, before.devices[0].id]) {
          expect(JSON.stringify(reply), route).not.toContain(secret);
        }
      }
      if (route === "POST /auth/signout") acting = await world.signIn(second.email);
    }
    expect(await acting.call("GET", "/account")).toMatchObject(refused(410, "account_deleted"));
    expect(await holdings()).toEqual(before);
    expect((await world.signIn(first.email)).userId).toBe(first.userId);
  });
});
