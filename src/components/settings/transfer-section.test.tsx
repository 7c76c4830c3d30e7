import { MAX_IMPORT_BYTES } from "@nested-list-notes/outline/formats/import-error";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { strFromU8, unzipSync } from "fflate";
import { pickFile, saveFile } from "@/lib/files";
import { openTestAccount } from "../../../test/support/account";
import { renderInApp } from "../../../test/support/render";
import { TransferSection } from "./transfer-section";

jest.mock("@/lib/files");
// Where there is a Buffer, as there is not on a phone, the decoder takes Expo's TextDecoder for Node's.
jest.mock("@exodus/bytes/encoding-browser.js", () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const decoder = jest.requireActual("@exodus/bytes/encoding-browser.js");
  globalThis.Buffer = Buffer;
  return decoder;
});

function offer(bytes, size = bytes.length) {
  const file = { size, read: jest.fn(async () => Uint8Array.from(bytes)), release: jest.fn() };
  jest.mocked(pickFile).mockResolvedValue(file);
  return file;
}

const press = (name) => userEvent.press(screen.getByRole("button", { name }));

test("UTF-16 OPML is imported, and comes out again in the zip", async () => {
  await openTestAccount();
  offer(Buffer.from('\ufeff<opml><body><outline text="Größe"/></body></opml>', "utf16le"));
  renderInApp(<TransferSection />);
  await press("Import");
  await screen.findByText("1 item imported");

  await press("Export");
  await waitFor(() => expect(saveFile).toHaveBeenCalled());
  const [name, zip] = jest.mocked(saveFile).mock.lastCall;
  expect(name).toMatch(/^nested-list-notes-[\d-]+\.zip$/);
  expect(strFromU8(unzipSync(zip)["outline.md"])).toMatch(/^- Imported .+\n {2}- Größe\n$/);
});

test("a file past the limit is refused unread", async () => {
  const { tree } = await openTestAccount();
  const file = offer([], MAX_IMPORT_BYTES + 1);
  renderInApp(<TransferSection />);
  await press("Import");
  expect(await screen.findByRole("alert")).toHaveTextContent(/File not recognised.*200 MB/);
  expect(file.read).not.toHaveBeenCalled();
  expect(file.release).toHaveBeenCalled();
  expect(tree.size).toBe(0);
});

test("an export that can't be saved says why", async () => {
  await openTestAccount();
  jest.mocked(saveFile).mockRejectedValueOnce(new Error("No space left"));
  renderInApp(<TransferSection />);
  await press("Export");
  expect(await screen.findByRole("alert")).toHaveTextContent(/The export failed.*No space left/);
});
