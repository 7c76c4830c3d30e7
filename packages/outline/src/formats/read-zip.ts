import { type UnzipFileInfo, unzipSync, ZipPassThrough } from "fflate";
import type { Job } from "../job";
import { ImportError, MAX_IMPORT_BYTES } from "./import-error";

/** In order of preference, in any folder: an export may have been unpacked and zipped again. */
const OUTLINE_NAMES = [/(^|\/)outline\.json$/i, /(^|\/)outline\.opml$/i];

const SLICE_BYTES = 262_144;
const DIRECTORY_RECORD = { signature: 0x02014b50, checksumAt: 16, length: 46 };

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
}

function unzip(bytes: Uint8Array, filter: (entry: UnzipFileInfo) => boolean): Uint8Array[] {
  try {
    return Object.values(unzipSync(bytes, { filter }));
  } catch {
    throw new ImportError({ kind: "damagedZip" });
  }
}

/** fflate computes a CRC-32 only for a file that it packs. */
function* checksumOf(bytes: Uint8Array): Job<number> {
  const file = new ZipPassThrough("");
  file.ondata = () => {};
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    file.push(bytes.subarray(at, at + SLICE_BYTES));
    yield at / bytes.length;
  }
  file.push(new Uint8Array(), true);
  return file.crc | 0;
}

/** fflate neither checks nor reports the checksums in the directory, which lies at the zip's end. */
function listsChecksum(zip: Uint8Array, checksum: number): boolean {
  const { signature, checksumAt, length } = DIRECTORY_RECORD;
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  for (let at = zip.length - length; at >= 0; at--) {
    const isRecord = view.getUint32(at, true) === signature;
    if (isRecord && view.getInt32(at + checksumAt, true) === checksum) return true;
  }
  return false;
}

/** Unpacks the one file that is needed, and no more of it than the zip's directory promises. */
export function* outlineInZip(bytes: Uint8Array): Job<Uint8Array> {
  const entries: UnzipFileInfo[] = [];
  unzip(bytes, (entry) => {
    entries.push(entry);
    return false;
  });
  const [wanted] = OUTLINE_NAMES.flatMap((name) => entries.find((e) => name.test(e.name)) ?? []);
  if (!wanted) throw new ImportError({ kind: "noOutlineInZip" });
  if (wanted.originalSize > MAX_IMPORT_BYTES) throw new ImportError({ kind: "tooLarge" });

  // By position, because a zip may hold one name many times.
  const position = entries.indexOf(wanted);
  let seen = 0;
  const file = unzip(bytes, () => seen++ === position)[0] as Uint8Array;
  if (!listsChecksum(bytes, yield* checksumOf(file))) throw new ImportError({ kind: "damagedZip" });
  return file;
}
