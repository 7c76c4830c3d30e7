import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import "@/core/account-calls";
import { useSession } from "@/stores/session-store";
import { pickFile, saveFile } from "./files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("a file is written to the cache, over an earlier one, and offered to the share sheet", async () => {
  await saveFile("notes.zip", Uint8Array.of(1, 2, 3), "application/zip");
  await saveFile("notes.zip", Uint8Array.of(4), "application/zip");
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect(options).toEqual({ mimeType: "application/zip" });
  expect([...(await new File(uri).bytes())]).toEqual([4]);
});

test("an exported outline leaves the phone with the next export, and with the session", async () => {
  const exported = async (name) => {
    await saveFile(name, Uint8Array.of(1), "application/zip");
    return new File(jest.mocked(shareAsync).mock.lastCall[0]);
  };
  useSession.setState({ session: { token: "token" } });
  const [first, second] = [await exported("monday.zip"), await exported("tuesday.zip")];
  expect([first.exists, second.exists]).toEqual([false, true]);
  useSession.setState({ session: null });
  expect(second.exists).toBe(false);
});

test("a picked file tells its size before it is read, and its copy is then removed", async () => {
  const copy = new File(Paths.cache, "list.opml");
  copy.create();
  copy.write(Uint8Array.of(60, 62));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  const picked = await pickFile();
  expect(picked.size).toBe(2);
  expect([...(await picked.read())]).toEqual([60, 62]);
  picked.release();
  expect(copy.exists).toBe(false);
});

test("a cancelled picker gives no file", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});
