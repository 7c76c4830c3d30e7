import { createHash } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import { expect, onTestFinished, test } from "vitest";
import { createTestApp } from "./support/app";
import { scratchFolder } from "./support/process";

const SCRIPT = "\n  document.title = 'Notes';\n";
const PAGE = `<!doctype html><script>${SCRIPT}</script>`;
const BUNDLE = `entry-${"0123456789abcdef".repeat(2)}.js`;

async function serveBuild(env = {}) {
  const webRoot = scratchFolder();
  const files = {
    "index.html": PAGE,
    "sw.js": "",
    [BUNDLE]: "run()",
    [`${BUNDLE}.br`]: brotliCompressSync("run()"),
  };
  for (const [name, bytes] of Object.entries(files)) writeFileSync(join(webRoot, name), bytes);
  const server = await createTestApp({ webRoot, env });
  onTestFinished(server.close);
  return (url, headers = {}, method = "GET") => server.app.inject({ method, url, headers });
}

test("the app's addresses get its page, and a missing file gets 404", async () => {
  const get = await serveBuild();
  for (const url of ["/", "/item/abc", "/delete-account"]) {
    expect(await get(url)).toMatchObject({ statusCode: 200, body: PAGE });
  }
  expect((await get("/settings", { accept: "text/html" })).body).toBe(PAGE);
  expect((await get("/entry-old.js")).statusCode).toBe(404);
});

test("only files with a hash in their name are cached for good", async () => {
  const get = await serveBuild();
  const caching = async (url) => (await get(url)).headers["cache-control"];
  expect(await caching(`/${BUNDLE}`)).toContain("immutable");
  for (const url of ["/", "/item/abc", "/sw.js"]) expect(await caching(url)).toBe("no-cache");
  expect(await caching("/health")).toBe("no-store");
});

test("a precompressed file goes to the browsers that take it", async () => {
  const get = await serveBuild();
  const { headers } = await get(`/${BUNDLE}`, { "accept-encoding": "gzip, br" });
  expect(headers).toMatchObject({
    "content-encoding": "br",
    vary: expect.stringMatching(/accept-encoding/i),
  });
  expect((await get(`/${BUNDLE}`)).body).toBe("run()");
});

test("the policy allows the app's own scripts and no others", async () => {
  const policy = (await (await serveBuild())("/")).headers["content-security-policy"].split(";");
  const hash = createHash("sha256").update(SCRIPT).digest("base64");
  expect(policy).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      `script-src 'self' 'sha256-${hash}'`,
      "frame-ancestors 'none'",
    ]),
  );
});

test("HSTS is sent only for an https address", async () => {
  const hsts = async (env) =>
    (await (await serveBuild(env))("/")).headers["strict-transport-security"];
  expect(await hsts({})).toBeUndefined();
  expect(await hsts({ PUBLIC_URL: "https://notes.example.com" })).toContain("max-age");
});

test("a web app on another origin may call the API, and read its refusals", async () => {
  const send = await serveBuild();
  const origin = "https://other.example.com";
  const preflight = await send(
    "/account",
    { origin, "access-control-request-method": "DELETE" },
    "OPTIONS",
  );
  expect(preflight.headers["access-control-allow-methods"]).toContain("DELETE");
  expect(await send("/sync/pull", { origin })).toMatchObject({
    statusCode: 401,
    headers: { "access-control-allow-origin": "*" },
  });
});

test("the API document describes the sync routes, and that they need a token", async () => {
  const { paths } = (await (await serveBuild())("/openapi.json")).json();
  expect(paths["/health"].get.security).toEqual([]);
  expect(paths["/sync/pull"].get.security).toEqual([{ token: [] }]);
  expect(JSON.stringify(paths["/sync/push"].post.requestBody)).toContain("anchorDay");
});
