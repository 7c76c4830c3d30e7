import { act, fireEvent, render, screen } from "@testing-library/react-native";
import axios, { AxiosError } from "axios";
import { Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import { ACCOUNT_PATHS } from "@/lib/account-routes";
import { row, rows, ScriptedServer } from "../../packages/sync/test/support/scripted-server";
import { field } from "../../test/support/enriched-field";
import { loadStyleSheet, styleComponents } from "../../test/support/phone-styles";

jest.mock("react-native-enriched-html", () => require("../../test/support/enriched-field"));
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItem: (key) => keychain.get(key) ?? null,
    setItem: (key, value) => keychain.set(key, value),
  };
});
jest.mock("expo-widgets", () => ({ createWidget: () => ({ updateTimeline() {} }) }));
jest.mock("@/lib/notifications", () => require("../../test/support/local-notifications"));
jest.mock("expo-background-task", () => ({ registerTaskAsync: async () => {} }));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

// In the order of index.ts, and after the styled components are in place.
loadStyleSheet();
styleComponents();
require("@/widgets/publish");
const { startApp } = require("@/core/start");
const { closeAccount } = require("@/core/open-account");
const { navigationRef, PAGE_PATHS } = require("@/lib/navigation");
const { accountStorage } = require("@/lib/storage");
const { Root } = require("./root");

const email = "ann@example.com";
const session = { serverUrl: "https://notes.test", token: "token", userId: "user", email };
const user = {
  id: "user",
  email,
  emailVerified: true,
  displayName: null,
  createdAt: 1,
  entitlement: "none",
  theme: "system",
};
const account = {
  user,
  identities: [],
  providers: ["apple", "google"],
  hasPassword: true,
  purchasesAvailable: true,
};
const ITEMS = [
  row("Garden"),
  row("Beans", {
    parentId: "Garden",
    kind: "task",
    content: "Sow <b>beans</b> <code>early</code> #seeds",
  }),
];
let server;
let complaints;

// The phone loses its network after the first pull, so what is typed has only the device to keep it.
axios.defaults.adapter = async (config) => {
  if (config.url === "/account") return { status: 200, data: account, config };
  if (config.method !== "get" || !config.params || config.params.wait)
    throw new AxiosError("Network Error");
  return { ...(await server.request(config)), config };
};

async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(500));
  do {
    field.runCommands();
    await act(() => field.deliverEvents());
  } while (!field.isIdle);
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function boot(stored) {
  SecureStore.setItem("session", JSON.stringify(stored));
  startApp();
  render(<Root />);
  await settle();
}

async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

beforeEach(() => {
  jest.useFakeTimers();
  server = new ScriptedServer();
  server.send({ items: ITEMS });
  complaints = [];
  for (const level of ["error", "warn"]) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(" ")));
  }
});
afterEach(async () => {
  await act(() => closeAccount({ keep: "nothing" }));
  expect(complaints).toEqual([]);
});

test("with no session, the app starts at Sign-in", async () => {
  await boot(null);
  expect(screen.getByRole("button", { name: "Sign in" })).toHaveStyle({
    backgroundColor: "#e0a01f",
  });
});

test("with a stored session the outline shows, and what is typed is there after a restart", async () => {
  await boot(session);
  expect(screen.getByText("Garden")).toHaveStyle({
    fontSize: 16,
    lineHeight: 24,
    color: "#272320",
  });
  await press("Add item");
  expect(field.isFocused).toBe(true);
  for (const key of "Shed") field.press(key);
  await settle();
  await press("Done editing");

  screen.unmount();
  await closeAccount({ keep: "all" });
  await boot(session);
  expect(screen.getByText("Shed")).toBeOnTheScreen();
});

test("each tab and each page over the tabs opens", async () => {
  await boot(session);
  for (const name of ["Search", "Saved", "Settings", "Outline"]) {
    await press(name, "tab");
    expect(screen.getByRole("tab", { name })).toBeSelected();
    expect(screen.queryByText("Something went wrong")).toBeNull();
  }
  for (const name of Object.keys({ ...PAGE_PATHS, ...ACCOUNT_PATHS })) {
    act(() => navigationRef.navigate(name));
    await settle();
    await press("Back");
  }
  expect(screen.getByText("Garden")).toBeOnTheScreen();
});

test("a zoomed page shows its title, and its sheets open and close", async () => {
  await boot(session);
  await press("Zoom into Garden");
  expect(screen.getByRole("heading", { name: "Garden" })).toBeOnTheScreen();
  for (const name of [/^Details of Sow/, "Jump to", "Page menu", /^Sync/]) {
    await press(name);
    expect(screen.queryByRole("tab")).toBeNull();
    await press("Close");
  }
  expect(screen.getAllByRole("tab")).toHaveLength(4);
});

describe("a large outline", () => {
  /** Zooms in, and starts the app again with a store that answers only once released. */
  async function restartHeld(keep) {
    server.send({ items: [...ITEMS, ...rows(2000, { parentId: "Beans", sortKey: "a1" })] });
    await boot(session);
    await press("Root");
    await press("Zoom into Garden");
    await settle();
    screen.unmount();
    await closeAccount({ keep });

    const storage = accountStorage(session);
    const keys = await storage.getAllKeys();
    let release;
    jest.spyOn(storage, "getAllKeys").mockReturnValueOnce(
      new Promise((resolve) => {
        release = () => resolve(keys);
      }),
    );
    await boot(session);
    return () => {
      release();
      return settle();
    };
  }
  const unheard = { includeHiddenElements: true };

  test("shows its last page before the store is read, and takes a touch only afterwards", async () => {
    const release = await restartHeld("all");
    const early = screen.getByText("row-0", unheard);
    expect(screen.queryByText("row-0")).toBeNull();
    // A phone's backups take in the documents, and must not get the outline's text.
    const holdsRecord = (folder) => folder.list().some(({ uri }) => uri.includes("last-view"));
    expect([Paths.cache, Paths.document].map(holdsRecord)).toEqual([true, false]);
    let guard = early;
    while (!guard.props.onStartShouldSetResponderCapture || !guard.props["aria-hidden"]) {
      guard = guard.parent;
    }
    const takesTouch = async () => {
      let isTaken;
      await act(async () => {
        isTaken = guard.props.onStartShouldSetResponderCapture();
      });
      return isTaken;
    };
    expect(await takesTouch()).toBe(true);
    expect(screen.getByText(/still opening/)).toBeOnTheScreen();

    await release();
    expect(screen.getByText("row-0") === early).toBe(true);
    expect(await takesTouch()).toBe(false);
    await press("Zoom into row-0");
    expect(screen.getByRole("heading", { name: "row-0" })).toBeOnTheScreen();
  });

  test.each(["unsent", "nothing"])("shows nothing early once only %s was kept", async (keep) => {
    const release = await restartHeld(keep);
    expect(screen.queryByText("row-0", unheard)).toBeNull();
    await release();
  });
});
