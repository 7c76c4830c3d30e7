import { networkInterfaces } from "node:os";
import concurrently from "concurrently";

// A phone reaches this machine by its address on the local network, not by loopback.
const address =
  Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address ?? "127.0.0.1";
const { HOST = "0.0.0.0", PORT = "8787" } = process.env;
const serverUrl = `http://${HOST === "0.0.0.0" ? address : HOST}:${PORT}`;

const { result } = concurrently(
  [
    {
      name: "server",
      command: "tsx watch --clear-screen=false packages/server/src/cli.ts",
      env: { HOST, PORT },
    },
    {
      name: "metro",
      command: "expo start --dev-client",
      env: { EXPO_PUBLIC_SERVER_URL: serverUrl },
    },
  ],
  { raw: true, killOthersOn: ["failure", "success"] },
);
await result.catch(() => process.exit(1));
