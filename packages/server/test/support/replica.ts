import { call } from "./device";

/** What a replica needs of axios, calling a test app or a running server. */
export function httpTo(server, token) {
  return {
    async request({ method, url, params = {}, data }) {
      const query = Object.entries(params).filter(([, value]) => value !== undefined);
      const path = `${url}?${new URLSearchParams(query)}`;
      const { status, body } = await call(server, method, path, { token, body: data });
      return { status, data: body };
    },
  };
}
