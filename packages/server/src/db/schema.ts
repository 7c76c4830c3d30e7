import type { Kysely } from "kysely";
import type { AccountTables } from "../account/tables";

export type Entity = "item" | "tag" | "savedSearch";

/** Items, tag colours and saved searches share a table, so that one stamp order pages them all. */
export interface RecordRow {
  user_id: string;
  entity: Entity;
  id: string;
  parent_id: string | null;
  deleted: number;
  erased: number;
  stamp: number;
  /** The record as JSON, exactly as a pull sends it. */
  body: string;
  /** JSON: each group's version. */
  versions: string;
}

interface AppliedChangeRow {
  user_id: string;
  device_id: string;
  id: string;
  stamp: number;
}

/** An epoch that a restore ended, with the last of its stamps that this database holds. */
interface PastEpochRow {
  user_id: string;
  epoch: string;
  stamp: number;
}

export interface Tables extends AccountTables {
  records: RecordRow;
  applied_changes: AppliedChangeRow;
  past_epochs: PastEpochRow;
}

export type Db = Kysely<Tables>;
