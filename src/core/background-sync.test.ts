import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { createHttp } from "@/lib/http";
import { readSecret } from "@/lib/token";
import { useAccountStore } from "@/stores/account-store";
import { create, row, ScriptedServer } from "../../packages/sync/test/support/scripted-server";
import { scheduleBackgroundSync } from "./background-sync";
import { refreshGlances } from "./glances";
import { closeAccount, currentAccount } from "./open-account";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock("@/lib/http");
jest.mock("@/lib/token", () => ({ readSecret: jest.fn(), watchSecret() {}, writeSecret() {} }));
jest.mock("./glances", () => ({ refreshGlances: jest.fn() }));

const session = { serverUrl: "https://notes.test", token: "t", userId: "u", email: "a@b.test" };
let server;
let runTask;
let shownByWidgets;

beforeEach(() => {
  server = new ScriptedServer();
  createHttp.mockReturnValue(server);
  readSecret.mockImplementation((key) => (key === "session" ? session : null));
  refreshGlances.mockImplementation(() => {
    shownByWidgets = useAccountStore.getState().account?.tree.size;
  });
  scheduleBackgroundSync();
  runTask = defineTask.mock.lastCall[1];
});
afterEach(() => closeAccount({ keep: "nothing" }));

test("started with no screen, the task opens the account, pulls, and then refreshes the widgets", async () => {
  server.send({ items: [row("a"), row("b")] });
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(shownByWidgets).toBe(2);
  expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], {
    minimumInterval: 15,
  });
});

test("beside the app, it sends the app's own queue and opens no second copy", async () => {
  await runTask();
  const { replica } = currentAccount();
  replica.write([create("typed")]);
  await runTask();
  expect(currentAccount().replica).toBe(replica);
  expect(server.pushes).toMatchObject([[{ entityId: "typed" }]]);
});

test("with no network it fails, and still refreshes the widgets", async () => {
  server.interfere = () => Promise.reject(new Error("No network"));
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  expect(shownByWidgets).toBe(0);
});
