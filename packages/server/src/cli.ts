import { fileURLToPath } from "node:url";
import { version } from "../../../package.json";
import { backUp, finishPostgresRestore, restore } from "./backup";
import { readConfig } from "./config";
import { OperatorError } from "./errors";
import { serve } from "./serve";

const HELP = `Usage: nested-list-notes [command]

Without a command, serves the app and its API.

  backup FILE              Copy the embedded database to FILE; safe while serving
  restore FILE             Replace the embedded database with FILE; stop the server first
  after-restore [OLD_URL]  Run once after restoring a PostgreSQL dump, before serving
  --help, --version

Settings are environment variables:

  PORT          Port to listen on (8787)
  HOST          Address to listen on (127.0.0.1)
  DATA_DIR      Folder for the embedded database and the outbox (your user data folder)
  DATABASE_URL  postgres://... to use PostgreSQL instead
  PUBLIC_URL    The address at which people reach the server
  SMTP_URL      smtp://... or smtps://...; without it, mail is written to the outbox
  MAIL_FROM     The sender of that mail
  TRUST_PROXY   The addresses of the proxies in front of the server
  LOG_LEVEL     silent, error, warn or info, which logs each request (warn)`;

// The bundle in dist/server/bin lies as deep as this file, so the one path serves both.
const WEB_ROOT = fileURLToPath(new URL("../../../dist/web", import.meta.url));

async function run(words: string[]): Promise<void> {
  const [command, argument, extra] = words;
  if (words.includes("--help") || words.includes("-h")) return console.log(HELP);
  if (command === "--version") return console.log(version);
  const config = readConfig(process.env);
  if (command === undefined) return serve(config, WEB_ROOT);
  if (extra === undefined) {
    if (command === "backup" && argument) return backUp(config, argument);
    if (command === "restore" && argument) return restore(config, argument);
    if (command === "after-restore") return finishPostgresRestore(config, argument);
  }
  throw new OperatorError("That command is unknown or incomplete. See nested-list-notes --help.");
}

// Whatever this process writes holds users' data.
process.umask(0o077);

try {
  await run(process.argv.slice(2));
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
