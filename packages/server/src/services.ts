import type { Config } from "./config";
import type { Store } from "./db/store";

/** What the routes are handed. */
export interface Services extends Omit<Store, "close"> {
  config: Config;
  now(): number;
}
