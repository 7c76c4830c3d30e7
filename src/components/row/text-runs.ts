import { t } from "@lingui/core/macro";
import type { Item } from "@nested-list-notes/outline/model";
import type { ReferenceWords } from "@nested-list-notes/outline/rich-text/display-text";
import {
  parseContent,
  type ReferenceSpan,
  type TextSpan,
} from "@nested-list-notes/outline/rich-text/spans";
import { findTags } from "@nested-list-notes/outline/rich-text/tags";
import { tagClasses } from "@/components/tags/tag-colors";

/** A stretch of text that looks the same throughout. */
export type TextRun = TextSpan & { tagId?: string };
export type Run = TextRun | ReferenceSpan;

/** The item's spans, cut again at the edges of its tags. */
export function runsOf(item: Item): Run[] {
  const spans = parseContent(item.content);
  if (item.tagIds.length === 0) return spans;
  const tags = findTags(spans).reverse();
  const runs: Run[] = [];
  let at = 0;
  for (const span of spans) {
    if ("ref" in span) {
      runs.push(span);
      at++;
      continue;
    }
    for (let rest = span.text; rest !== ""; ) {
      const tag = tags.at(-1);
      const isInTag = tag !== undefined && tag.start <= at;
      const text = rest.slice(0, ((isInTag ? tag.end : tag?.start) ?? Infinity) - at);
      runs.push({ ...span, text, tagId: isInTag ? tag.id : undefined });
      rest = rest.slice(text.length);
      at += text.length;
      if (at === tag?.end) tags.pop();
    }
  }
  return runs;
}

/** The row and the editor share these, so that nothing shifts when editing starts. */
export function runClasses({ bold, italic, strike, code, href }: TextRun): string {
  return [
    bold && "font-bold",
    italic && "italic",
    strike ? "line-through" : href && "underline",
    code && "rounded-sm bg-muted font-mono web:text-[0.9em]/none",
    href && "text-accent",
  ]
    .filter(Boolean)
    .join(" ");
}

/** A tag is drawn as a chip where it stands in the text. */
export function chipClasses(color: string | null): string {
  const { ground, text } = tagClasses(color);
  return `rounded-md web:box-decoration-clone web:px-1 ${ground} ${text}`;
}

export function referenceClasses(isLive: boolean): string {
  return isLive ? "rounded-sm bg-accent-soft text-accent" : "italic text-muted-foreground";
}

export function referenceWords(): ReferenceWords {
  return { deleted: t`(deleted item)`, untitled: t`Untitled` };
}
