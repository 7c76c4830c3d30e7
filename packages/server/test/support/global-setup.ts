import { postgresProgram, startPostgres } from "./postgres";

/** One PostgreSQL for the whole run; each test app makes a database of its own in it. */
export default async function setUp(project) {
  // Tests that start a process run the bundle that the package ships.
  await import("../../../../scripts/build-server");
  if (!postgresProgram("initdb")) {
    const advice = "PostgreSQL is missing. Install it (on Debian: apt-get install postgresql).";
    if (process.env.CI) throw new Error(advice);
    console.warn(`The server's tests run on SQLite only: ${advice}`);
    return;
  }
  const postgres = await startPostgres();
  project.provide("postgresUrl", postgres.url);
  return postgres.stop;
}
