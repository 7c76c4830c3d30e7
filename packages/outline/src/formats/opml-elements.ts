import { decodeHTMLStrict } from "entities/decode";
import { SaxesParser } from "saxes";
import type { Job } from "../job";
import { ImportError } from "./import-error";

const SLICE_LENGTH = 32_768;
const STRAY_AMPERSAND = /&(?!#?[\w.-]+;)/;

export interface OutlineElement {
  attributes: Record<string, string | undefined>;
  /** The index of the enclosing element. */
  parent: number | null;
}

export interface OpmlDocument {
  /** The app that wrote the file, where it says so. */
  flavor: string;
  elements: OutlineElement[];
}

/** HTML's names are decoded. Any other, such as one that the file defines, stays as it was written. */
const ENTITIES = new Proxy<Record<string, string>>(
  {},
  {
    get: (_, name: string) => (/^[\w.-]+$/.test(name) ? decodeHTMLStrict(`&${name};`) : undefined),
  },
);

/** The parser reads on after a stray &, and then names another fault on a later line. */
function invalidXml(read: string, soundUpTo: number, message: string): ImportError {
  const stray = STRAY_AMPERSAND.exec(read.slice(soundUpTo));
  const line = (stray ? read.slice(0, soundUpTo + stray.index) : read).split("\n").length;
  const detail = stray ? "& must be written as &amp;" : message;
  return new ImportError({ kind: "invalidXml", line, detail });
}

/** The `<outline>` elements of well-formed OPML, in reading order. */
export function* parseOpml(text: string): Job<OpmlDocument> {
  // XML allows nothing before its declaration, but files come with a blank line there.
  const start = text.indexOf("<");
  const parser = new SaxesParser({ position: false, xmlns: false } as const);
  const document: OpmlDocument = { flavor: "", elements: [] };
  const open: number[] = [];
  let current: string | null = null;
  let hasEnded = false;
  let soundUpTo = start;

  parser.ENTITIES = ENTITIES;
  parser.on("error", ({ message }) => {
    if (hasEnded) throw new ImportError({ kind: "cutShort" });
    throw invalidXml(text.slice(0, start + parser.position), soundUpTo, message);
  });
  for (const event of ["opentagstart", "comment", "cdata"] as const) {
    parser.on(event, () => {
      soundUpTo = start + parser.position;
    });
  }
  parser.on("opentag", ({ name, attributes }) => {
    if (current === null && name !== "opml") throw new ImportError({ kind: "notOpml" });
    current = name;
    if (name !== "outline") return;
    open.push(document.elements.push({ attributes, parent: open.at(-1) ?? null }) - 1);
  });
  parser.on("text", (words) => {
    if (current === "flavor") document.flavor += words.trim().toLowerCase();
  });
  parser.on("closetag", ({ name }) => {
    current = "";
    if (name === "outline") open.pop();
  });

  for (let at = start; at < text.length; at += SLICE_LENGTH) {
    parser.write(text.slice(at, at + SLICE_LENGTH));
    yield at / text.length;
  }
  // A stray & swallows the rest of the file, so only a file without its last tag was cut.
  hasEnded = !text.trimEnd().endsWith("</opml>");
  parser.close();
  return document;
}
