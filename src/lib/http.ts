import type { ErrorReply } from "@nested-list-notes/sync/wire";
import axios, { type AxiosInstance, isAxiosError } from "axios";

/** The token is bound to its server here, and is sent to no other address. */
export function createHttp(serverUrl: string, token?: string): AxiosInstance {
  return axios.create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    timeout: 30_000,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

/** The server's reason for a failed call; null when it was not reached or another answered. */
export function refusalOf(error: unknown): ErrorReply | null {
  const body = isAxiosError(error) ? error.response?.data : null;
  return typeof body?.error === "string" && typeof body.message === "string" ? body : null;
}
