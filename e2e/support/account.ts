import { randomUUID } from "node:crypto";
import { dateFields } from "@nested-list-notes/outline/dates";
import { type ItemFields, NO_CRITERIA } from "@nested-list-notes/outline/model";
import type { PulledItem, PullReply } from "@nested-list-notes/sync/wire";

export const PASSWORD = "seven amber bullets nest";

export type NewItem = Pick<ItemFields, "content" | "parentId" | "sortKey"> &
  Partial<ItemFields> & { id: string };

/** Text, or text with other fields and children. */
export type Sketch =
  string | ({ content: string; id?: string; children?: Sketch[] } & Partial<ItemFields>);

/** Sort keys in the order of `index`, with room between them. */
export function keyAt(index: number): string {
  return `e${index.toString(36).padStart(5, "0")}`;
}

/** An account on a server, which a test reads and writes as another device would. */
export class TestAccount {
  private readonly deviceId = randomUUID();

  private constructor(
    readonly serverUrl: string,
    readonly email: string,
    readonly userId: string,
    readonly token: string,
  ) {}

  static signUp(serverUrl: string): Promise<TestAccount> {
    return TestAccount.enter(serverUrl, "signup", `${randomUUID().slice(0, 8)}@example.com`);
  }

  /** The same account with a token of its own. */
  signIn(): Promise<TestAccount> {
    return TestAccount.enter(this.serverUrl, "signin", this.email);
  }

  private static async enter(serverUrl: string, route: string, email: string) {
    const { token, user } = await send(`${serverUrl}/auth/${route}`, "POST", {
      email,
      password: PASSWORD,
    });
    return new TestAccount(serverUrl, email, user.id, token);
  }

  call(method: string, path: string, body?: unknown) {
    return send(this.serverUrl + path, method, body, this.token);
  }

  /** Creates or changes items, parents first, as a device that has seen everything so far. */
  write(items: ({ id: string } & Partial<ItemFields>)[]): Promise<void> {
    return this.push("item", items);
  }

  private async push(entity: string, records: { id: string }[]): Promise<void> {
    const { cursor: base } = await this.pull();
    for (let from = 0; from < records.length; from += 5000) {
      const now = Date.now();
      const changes = records.slice(from, from + 5000).map(({ id, ...fields }) => ({
        id: randomUUID(),
        entity,
        entityId: id,
        payload: { ...fields, updatedAt: now },
        createdAt: now,
        base,
      }));
      await this.call("POST", "/sync/push", { deviceId: this.deviceId, changes });
    }
  }

  /** Writes a small outline, and returns each item's id by its content. */
  async seed(sketches: Sketch[]): Promise<Record<string, string>> {
    const items: NewItem[] = [];
    const levels: [string | null, Sketch[]][] = [[null, sketches]];
    for (const [parentId, siblings] of levels) {
      siblings.forEach((sketch, index) => {
        const { children, ...fields } =
          typeof sketch === "string" ? { content: sketch, children: [] } : sketch;
        const item = {
          id: randomUUID(),
          parentId,
          sortKey: keyAt(index),
          ...withWholeGroups(fields),
        };
        items.push(item);
        if (children) levels.push([item.id, children]);
      });
    }
    await this.write(items);
    return Object.fromEntries(items.map((item) => [item.content, item.id]));
  }

  /** Saves a search for each word, named after it, in that order. */
  saveSearches(words: string[]): Promise<void> {
    const search = (name: string, index: number) => ({
      ...NO_CRITERIA,
      id: randomUUID(),
      name,
      query: name,
      sortKey: keyAt(index),
      deleted: false,
    });
    return this.push("savedSearch", words.map(search));
  }

  /** Every item that the server holds, deleted ones too. */
  async pull(): Promise<{ items: PulledItem[]; cursor: number }> {
    let items: PulledItem[] = [];
    for (let cursor = 0; ; ) {
      const page: PullReply = await this.call("GET", `/sync/pull?since=${cursor}`);
      items = items.concat(page.items);
      cursor = page.cursor;
      if (!page.more) return { items, cursor };
    }
  }
}

function withWholeGroups<Fields extends object>(fields: Fields) {
  return {
    ...("kind" in fields && { done: false, completedAt: null }),
    ...(("dueAt" in fields || "startAt" in fields) && {
      ...dateFields(null, null),
      repeatRule: null,
    }),
    ...fields,
  };
}

async function send(url: string, method: string, body?: unknown, token?: string) {
  const reply = await fetch(url, {
    method,
    headers: {
      ...(body !== undefined && { "content-type": "application/json" }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await reply.text();
  if (!reply.ok) throw new Error(`${method} ${url} answered ${reply.status}: ${text}`);
  return text && JSON.parse(text);
}
