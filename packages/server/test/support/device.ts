import { randomUUID } from "node:crypto";

export const PASSWORD = "seven amber bullets nest";

/** Calls a test app in its process, or a running server by its `url`. */
export async function call(server, method, url, { token = undefined, body = undefined } = {}) {
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(body !== undefined && { "content-type": "application/json" }),
  };
  const payload = typeof body === "string" ? body : JSON.stringify(body);
  const read = (status, text) => ({ status, body: text ? JSON.parse(text) : null });
  if (server.app) {
    const reply = await server.app.inject({ method, url, headers, payload });
    return read(reply.statusCode, reply.body);
  }
  const reply = await fetch(server.url + url, { method, headers, body: payload });
  return read(reply.status, await reply.text());
}

function succeeded({ status, body }) {
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

async function enter(server, route, email) {
  const body = { email, password: PASSWORD };
  const { token, user } = succeeded(await call(server, "POST", `/auth/${route}`, { body }));
  return { token, userId: user.id, email };
}

export const signUp = (server, email = `${randomUUID()}@example.com`) =>
  enter(server, "signup", email);
export const signIn = (server, email) => enter(server, "signin", email);

/** The least that speaks the sync protocol, with each step under the test's control. */
export class Device {
  cursor = 0;
  epoch = undefined;
  /** As last pulled, by id. */
  items = {};
  tags = {};
  savedSearches = {};
  user = null;

  constructor(
    public server,
    public token,
    readonly deviceId = randomUUID(),
  ) {}

  call(method, url, body = undefined) {
    return call(this.server, method, url, { token: this.token, body });
  }

  change(entityId, fields, updatedAt = 1, entity = "item") {
    const payload = { ...fields, updatedAt };
    return { id: randomUUID(), entity, entityId, payload, createdAt: updatedAt, base: this.cursor };
  }

  /** A new item whose text is its id. */
  create(id, parentId = null, fields = {}) {
    return this.change(id, { content: id, parentId, sortKey: "a0", ...fields });
  }

  tryPush(changes) {
    return this.call("POST", "/sync/push", { deviceId: this.deviceId, epoch: this.epoch, changes });
  }

  /** Returns the notices. */
  async push(changes) {
    return succeeded(await this.tryPush(changes)).notices;
  }

  edit(id, fields, updatedAt) {
    return this.push([this.change(id, fields, updatedAt)]);
  }

  tryPull(wait = 0) {
    const epoch = this.epoch ? `&epoch=${this.epoch}` : "";
    return this.call("GET", `/sync/pull?since=${this.cursor}&wait=${wait}${epoch}`);
  }

  async pullPage(wait = 0) {
    const page = succeeded(await this.tryPull(wait));
    for (const list of ["items", "tags", "savedSearches"]) {
      for (const row of page[list]) this[list][row.id] = row;
    }
    this.user = page.user ?? this.user;
    this.cursor = page.cursor;
    this.epoch = page.epoch;
    return page;
  }

  /** Pulls to the end, and returns all items by id. */
  async pull() {
    while ((await this.pullPage()).more);
    return this.items;
  }
}
