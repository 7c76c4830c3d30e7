import { type UnzipFileInfo, unzipSync } from "fflate";
import { ImportError, MAX_IMPORT_BYTES } from "./import-error";

/** In order of preference, in any folder: an export may have been unpacked and zipped again. */
const OUTLINE_NAMES = [/(^|\/)outline\.json$/i, /(^|\/)outline\.opml$/i];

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

/** Unpacks the one file that is needed, and no more of it than the zip's directory promises. */
export function outlineInZip(bytes: Uint8Array): Uint8Array {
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
  return unzip(bytes, () => seen++ === position)[0] as Uint8Array;
}
