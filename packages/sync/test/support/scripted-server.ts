export const row = (id, fields = {}) => ({
  id,
  parentId: null,
  sortKey: "a0",
  content: id,
  updatedAt: 1,
  deviceId: "other",
  stamp: 1,
  ...fields,
});

export const rows = (count, fields = {}) =>
  Array.from({ length: count }, (_, index) => row(`row-${index}`, fields));

export const edit = (entityId, payload) => ({ entity: "item", entityId, payload });

export const create = (id, parentId = null) => edit(id, { content: id, parentId, sortKey: "a0" });

/**
 * Acknowledges every push and sends the rows that a test hands it, for tests of the store and of
 * timing. It merges nothing: what depends on the server's rules is tested against the server.
 */
export class ScriptedServer {
  readonly requests = [];
  /** Answers in the server's place while it returns a reply. */
  interfere = (_config) => undefined;
  private page = {};
  private cursor = 0;
  private wake = () => {};

  get pushes() {
    return this.requests.flatMap(({ data }) => (data ? [data.changes] : []));
  }

  send(page) {
    this.page = page;
    this.cursor++;
    this.wake();
  }

  async request(config) {
    this.requests.push(structuredClone({ data: config.data, params: config.params }));
    const reply = await this.interfere(config);
    if (reply) return reply;
    if (config.data) return { status: 200, data: { notices: [] } };
    const { since, wait } = config.params;
    if (wait && since === this.cursor) {
      await new Promise((resolve, reject) => {
        this.wake = resolve;
        config.signal.addEventListener("abort", reject);
      });
    }
    const empty = { items: [], tags: [], savedSearches: [], user: null, more: false, epoch: "1" };
    const news = since < this.cursor && this.page;
    return { status: 200, data: { ...empty, ...news, cursor: this.cursor } };
  }
}
