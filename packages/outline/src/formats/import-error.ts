export const MAX_IMPORT_BYTES = 200 * 1024 * 1024;

/** Why a file was refused. The app puts it into words; `detail` is a parser's own. */
export type ImportProblem =
  | { kind: "empty" | "binary" | "unknownFormat" | "tooLarge" | "cutShort" | "noItems" }
  | { kind: "damagedZip" | "noOutlineInZip" | "notOpml" | "foreignJson" | "loop" }
  | { kind: "encoding"; encoding: string }
  | { kind: "invalidXml"; line: number; detail: string }
  | { kind: "invalidJson"; detail: string }
  | { kind: "newerVersion"; version: number }
  | { kind: "invalidField"; field: string; detail: string }
  | { kind: "repeatedId" | "missingParent"; id: string }
  | { kind: "itemTooLong"; beginning: string };

export class ImportError extends Error {
  constructor(readonly problem: ImportProblem) {
    super(`The file was refused: ${problem.kind}`);
  }
}
