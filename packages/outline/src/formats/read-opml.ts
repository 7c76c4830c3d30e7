import { type Job, stage } from "../job";
import { cleanHref, cleanText } from "../rich-text/clean";
import { parseContent, toContent } from "../rich-text/spans";
import { findTags } from "../rich-text/tags";
import { readDates } from "./date-text";
import { hasDynalistMarks, readDynalistText } from "./dynalist-text";
import { readHtmlText } from "./html-text";
import type { Imported, ImportedFields, ImportedItem } from "./imported";
import { importedContent } from "./imported-content";
import { type OutlineElement, parseOpml } from "./opml-elements";

type TextReader = (text: string) => ImportedFields;

/** Makes the item's words a link, or adds the address where the words can't be one. */
function withLink(content: string, url: string): string {
  const spans = parseContent(content);
  const words = spans.flatMap((span) => ("text" in span && !span.href ? span : []));
  const isPlain = words.length > 0 && words.length === spans.length && findTags(spans).length === 0;
  if (isPlain && cleanHref(url)) {
    return importedContent(toContent(words.map((span) => ({ ...span, href: url }))));
  }
  const address = toContent([{ text: url, href: url }]);
  return importedContent(content ? `${content} ${address}` : address);
}

function fieldsOf(attributes: OutlineElement["attributes"], readText: TextReader): ImportedFields {
  const { text, title, url, htmlUrl, xmlUrl, _complete, complete, _status } = attributes;
  const fields = readText(text || title || "");
  const link = (url || htmlUrl || xmlUrl)?.trim();
  if (link) fields.content = withLink(fields.content, link);

  const done = _complete === "true" || complete === "true" || _status === "checked";
  if (done || attributes.checkbox === "true") Object.assign(fields, { kind: "task", done });
  const { _start, _due } = attributes;
  if (_start || _due) Object.assign(fields, readDates(_start, _due));
  return fields;
}

export function* readOpml(text: string): Job<Imported> {
  // Some apps write control characters as they are, which XML forbids and no item can hold.
  const { flavor, elements } = yield* stage(parseOpml(cleanText(text)), 0, 0.5);
  const isDynalist = flavor ? flavor === "dynalist" : elements.some(hasDynalistMarks);
  const readText = isDynalist ? readDynalistText : readHtmlText;

  const items: ImportedItem[] = [];
  for (const [index, { attributes, parent }] of elements.entries()) {
    const id = String(index);
    const parentId = parent === null ? null : String(parent);
    items.push({ id, parentId, fields: fieldsOf(attributes, readText) });
    if (attributes._note?.trim()) {
      items.push({ id: `${id}-note`, parentId: id, fields: readText(attributes._note) });
    }
    yield 0.5 + index / elements.length / 2;
  }
  return { items, tags: [], savedSearches: [] };
}
