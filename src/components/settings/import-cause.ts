import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";
import {
  type ImportProblem,
  MAX_IMPORT_BYTES,
} from "@nested-list-notes/outline/formats/import-error";
import { MAX_ITEM_LENGTH } from "@nested-list-notes/outline/model";
import { excerpt } from "@/lib/excerpt";

/** The line under "File not recognised". */
export function importCause(problem: ImportProblem): string {
  switch (problem.kind) {
    case "empty":
      return t`The file is empty.`;
    case "binary":
      return t`It is not a text file. Choose an OPML or JSON file, or a zip made by Export.`;
    case "unknownFormat":
      return t`It is neither OPML nor JSON. Plain text can be pasted into the outline instead.`;
    case "tooLarge": {
      const megabytes = MAX_IMPORT_BYTES / 2 ** 20;
      return t`It holds more than ${megabytes} MB, which is the limit for one import.`;
    }
    case "cutShort":
      return t`The file ends too early. It may not have been saved or copied whole.`;
    case "noItems":
      return t`There are no items in it.`;
    case "damagedZip":
      return t`The zip is damaged or cut short.`;
    case "noOutlineInZip":
      return t`The zip holds neither outline.json nor outline.opml.`;
    case "notOpml":
      return t`It is XML, but not OPML.`;
    case "foreignJson":
      return t`It is JSON, but not an export of Nested List Notes.`;
    case "loop":
      return t`Some of its items are nested inside each other in a loop.`;
    case "encoding": {
      const { encoding } = problem;
      return t`It can't be read as ${encoding} text. Save it as UTF-8 and try again.`;
    }
    case "invalidXml": {
      const { line, detail } = problem;
      return t`The XML is invalid at line ${line}: ${detail}`;
    }
    case "invalidJson": {
      const { detail } = problem;
      return t`The JSON is invalid: ${detail}`;
    }
    case "newerVersion": {
      const { version } = problem;
      return t`It is in format version ${version}, from a newer app. Update the app to import it.`;
    }
    case "invalidField": {
      const { field, detail } = problem;
      return t`The value of ${field} is wrong. ${detail}`;
    }
    case "repeatedId": {
      const { id } = problem;
      return t`Two items have the id ${id}.`;
    }
    case "missingParent": {
      const { id } = problem;
      return t`An item's parent, ${id}, is not in the file.`;
    }
    case "itemTooLong": {
      const [beginning, limit] = [excerpt(problem.beginning), i18n.number(MAX_ITEM_LENGTH)];
      return t`The item “${beginning}” is longer than ${limit} characters.`;
    }
  }
}
