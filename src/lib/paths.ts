import type { ParentId } from "@nested-list-notes/outline/model";
import { ACCOUNT_PATHS, AUTH_PATHS } from "./account-routes";
import { PAGE_PATHS } from "./navigation";

export const TAB_PATHS = { Search: "search", Saved: "saved", Settings: "settings" } as const;
const SCREEN_PATHS = { ...TAB_PATHS, ...PAGE_PATHS, ...ACCOUNT_PATHS, ...AUTH_PATHS };

export type ScreenName = keyof typeof SCREEN_PATHS;
export type Destination = { screen: "Outline"; zoomId: ParentId } | { screen: ScreenName };

export function zoomPath(zoomId: ParentId): string {
  return zoomId === null ? "/" : `/item/${zoomId}`;
}

export function screenPath(screen: ScreenName): string {
  return `/${SCREEN_PATHS[screen]}`;
}

/** Null for a path that the app doesn't have. An item's id is taken as it is, known or not. */
export function destinationOf(path: string): Destination | null {
  const name = path.replace(/^\/|\/$/g, "");
  if (name === "") return { screen: "Outline", zoomId: null };
  const zoomId = /^item\/(.+)$/.exec(name)?.[1];
  if (zoomId) return { screen: "Outline", zoomId };
  const screen = Object.entries(SCREEN_PATHS).find(([, known]) => known === name)?.[0];
  return screen ? { screen: screen as ScreenName } : null;
}
