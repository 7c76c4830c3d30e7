import type { ErrorReply, PullQuery, PullReply, PushReply, PushRequest } from "./wire";

/** The part of an axios instance that sync uses. It knows the server's address and the token. */
export interface Http {
  request(config: {
    method: "GET" | "POST";
    url: string;
    params?: PullQuery;
    data?: PushRequest;
    signal: AbortSignal;
    timeout: number;
    validateStatus: null;
  }): Promise<{ status: number; data: unknown }>;
}

export class RequestFailure extends Error {
  constructor(
    /** An HTTP status, or why there was none. */
    readonly status: number | "unreachable" | "slow",
    readonly reply: Partial<ErrorReply> = {},
  ) {
    super(reply.message ?? `Request failed: ${status}`);
  }
}

const TIMEOUT_MS = 60_000;

async function send<Reply>(
  http: Http,
  config: Omit<Parameters<Http["request"]>[0], "validateStatus">,
  isReply: (data: Partial<Reply>) => boolean,
): Promise<Reply> {
  const { status, data } = await http
    .request({ ...config, validateStatus: null })
    .catch((error: { code?: string }) => {
      const timedOut = error.code === "ECONNABORTED" || error.code === "ETIMEDOUT";
      throw new RequestFailure(timedOut ? "slow" : "unreachable");
    });
  const body = typeof data === "object" && data !== null ? data : {};
  if (status >= 400) throw new RequestFailure(status, body);
  // A hotel's sign-in page answers 200 too.
  if (!isReply(body)) throw new RequestFailure("unreachable");
  return body as Reply;
}

export function push(http: Http, data: PushRequest, signal: AbortSignal): Promise<PushReply> {
  return send<PushReply>(
    http,
    { method: "POST", url: "/sync/push", data, signal, timeout: TIMEOUT_MS },
    (reply) => Array.isArray(reply.notices),
  );
}

export function pull(http: Http, params: PullQuery, signal: AbortSignal): Promise<PullReply> {
  const timeout = params.wait ? params.wait * 1000 + 15_000 : TIMEOUT_MS;
  return send<PullReply>(
    http,
    { method: "GET", url: "/sync/pull", params, signal, timeout },
    (reply) => Array.isArray(reply.items) && typeof reply.cursor === "number",
  );
}
