import type { Theme } from "@nested-list-notes/outline/model";
import type { DeviceDescription, Provider } from "@nested-list-notes/sync/account-api";
import type { User } from "@nested-list-notes/sync/wire";
import type { ColumnDefinitionBuilder, Generated, Kysely } from "kysely";

interface UsersTable {
  id: string;
  email: string;
  email_verified: number;
  password_hash: string | null;
  display_name: string | null;
  entitlement: Generated<User["entitlement"]>;
  created_at: number;
  epoch: Generated<string>;
  last_stamp: Generated<number>;
  /** When the user's own record last changed. */
  stamp: Generated<number>;
  theme: Generated<Theme>;
  theme_updated_at: Generated<number>;
  theme_device_id: Generated<string>;
}

interface SessionsTable {
  token_hash: string;
  id: string;
  /** Null once the account is deleted; the bare hash stays, so that the device can be told. */
  user_id: string | null;
  /** Signed out from another device. */
  revoked: Generated<number>;
  device_name: string;
  platform: DeviceDescription["platform"];
  created_at: number;
  last_used_at: number;
}

interface IdentitiesTable {
  provider: Provider;
  subject: string;
  user_id: string;
  email: string | null;
  /** Apple's, kept only to revoke it. */
  refresh_token: string | null;
}

export type CodePurpose = "verify" | "reset" | "change-email" | "confirm";

interface CodesTable {
  user_id: string;
  purpose: CodePurpose;
  /** Where the code was sent. */
  email: string;
  code_hash: string;
  tries: number;
  expires_at: number;
}

/** A platform sign-in under way: first at the provider, then waiting for the app to redeem it. */
interface PlatformFlowsTable {
  key_hash: string;
  stage: "started" | "granted";
  /** JSON, by stage. */
  details: string;
  expires_at: number;
}

/** One row for each counted attempt. The key is a hash. */
interface AttemptsTable {
  id: string;
  key: string;
  expires_at: number;
}

export interface AccountTables {
  users: UsersTable;
  sessions: SessionsTable;
  identities: IdentitiesTable;
  codes: CodesTable;
  platform_flows: PlatformFlowsTable;
  attempts: AttemptsTable;
  /** Hashes of the random ids of deleted accounts, so that a restore can't bring one back. */
  deleted_users: { id_hash: string };
}

type Column = ColumnDefinitionBuilder;
const key = (column: Column) => column.primaryKey().notNull();
const required = (column: Column) => column.notNull();
const startsAt = (value: string | number) => (column: Column) => column.notNull().defaultTo(value);
const owner = (column: Column) => column.notNull().references("users.id").onDelete("cascade");

export async function createAccountTables({ schema }: Kysely<unknown>): Promise<void> {
  const statements = [
    schema
      .createTable("users")
      .addColumn("id", "text", key)
      .addColumn("email", "text", (column) => column.notNull().unique())
      .addColumn("email_verified", "integer", required)
      .addColumn("password_hash", "text")
      .addColumn("display_name", "text")
      .addColumn("entitlement", "text", startsAt("none"))
      .addColumn("created_at", "bigint", required)
      .addColumn("epoch", "text", startsAt("first"))
      .addColumn("last_stamp", "bigint", startsAt(0))
      .addColumn("stamp", "bigint", startsAt(0))
      .addColumn("theme", "text", startsAt("system"))
      .addColumn("theme_updated_at", "bigint", startsAt(0))
      .addColumn("theme_device_id", "text", startsAt("")),
    schema
      .createTable("sessions")
      .addColumn("token_hash", "text", key)
      .addColumn("id", "text", required)
      .addColumn("user_id", "text", (column) => column.references("users.id").onDelete("set null"))
      .addColumn("revoked", "integer", startsAt(0))
      .addColumn("device_name", "text", required)
      .addColumn("platform", "text", required)
      .addColumn("created_at", "bigint", required)
      .addColumn("last_used_at", "bigint", required),
    schema.createIndex("sessions_by_user").on("sessions").column("user_id"),
    schema
      .createTable("identities")
      .addColumn("provider", "text", required)
      .addColumn("subject", "text", required)
      .addColumn("user_id", "text", owner)
      .addColumn("email", "text")
      .addColumn("refresh_token", "text")
      .addPrimaryKeyConstraint("identities_key", ["provider", "subject"])
      .addUniqueConstraint("identities_by_user", ["user_id", "provider"]),
    schema
      .createTable("codes")
      .addColumn("user_id", "text", owner)
      .addColumn("purpose", "text", required)
      .addColumn("email", "text", required)
      .addColumn("code_hash", "text", required)
      .addColumn("tries", "integer", required)
      .addColumn("expires_at", "bigint", required)
      .addPrimaryKeyConstraint("codes_key", ["user_id", "purpose"]),
    schema
      .createTable("platform_flows")
      .addColumn("key_hash", "text", key)
      .addColumn("stage", "text", required)
      .addColumn("details", "text", required)
      .addColumn("expires_at", "bigint", required),
    schema
      .createTable("attempts")
      .addColumn("id", "text", key)
      .addColumn("key", "text", required)
      .addColumn("expires_at", "bigint", required),
    schema.createIndex("attempts_by_key").on("attempts").columns(["key", "expires_at"]),
    schema.createTable("deleted_users").addColumn("id_hash", "text", key),
  ];
  for (const statement of statements) await statement.execute();
}
