import type { DerivedText } from "../model";
import { parseContent } from "./spans";
import { findTags } from "./tags";

const NONE: readonly string[] = [];

/** Most items have no tag and no reference, so they share one empty list. */
function distinct(ids: string[]): readonly string[] {
  return ids.length === 0 ? NONE : [...new Set(ids)];
}

/** Reads the plain text, tags and references out of canonical content. */
export function deriveText(content: string): DerivedText {
  if (!/[<&#]/.test(content)) return { plainText: content, tagIds: NONE, refIds: NONE };
  const spans = parseContent(content);
  const texts: string[] = [];
  const refs: string[] = [];
  for (const span of spans) {
    if ("ref" in span) refs.push(span.ref);
    else texts.push(span.text);
  }
  const text = texts.join("");
  return {
    // The same string where it can be, so that it is held in memory once.
    plainText: text === content ? content : text,
    tagIds: text.includes("#") ? distinct(findTags(spans).map((tag) => tag.id)) : NONE,
    refIds: distinct(refs),
  };
}
