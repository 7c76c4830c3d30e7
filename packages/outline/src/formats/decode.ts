import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-browser.js";
import { ImportError } from "./import-error";

const HEAD_BYTES = 1024;
/** A declaration that can be read byte by byte is not in UTF-16, whatever it says. */
const DECLARED_ENCODING = /^\s*<\?xml\s[^>]*\bencoding\s*=\s*["'](?!utf-16)([\w.:-]+)["']/i;

/** The text of a file, in the encoding that its byte order mark or XML declaration names. */
export function decodeFile(bytes: Uint8Array): string {
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTES));
  const marked = getBOMEncoding(bytes);
  if (!marked && head.includes("\0")) throw new ImportError({ kind: "binary" });
  const encoding = marked ?? DECLARED_ENCODING.exec(head)?.[1] ?? "utf-8";
  try {
    // As a stream, so that a file which ends within a character is found to be cut short.
    return new TextDecoder(encoding, { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new ImportError({ kind: "encoding", encoding: encoding.toUpperCase() });
  }
}
