import type { DerivedText } from "../model";

const NONE: readonly string[] = [];
const ESCAPES: Record<string, string> = { "&lt;": "<", "&gt;": ">", "&amp;": "&" };

/** Reads the plain text, tags and references out of sanitised content. */
export function deriveText(content: string): DerivedText {
  if (!/[<&#]/.test(content)) return { plainText: content, tagIds: NONE, refIds: NONE };
  const plainText = content
    .replace(/<[^>]*>/g, "")
    .replace(/&\w+;/g, (name) => ESCAPES[name] ?? name);
  const tags = plainText.matchAll(/(?:^|\s)#([\p{L}\p{N}-]{1,40})/gu);
  const refs = content.matchAll(/<a data-ref="([^"]+)">/g);
  return {
    plainText,
    tagIds: [...new Set([...tags].map(([, name = ""]) => name.toLowerCase()))],
    refIds: [...new Set([...refs].map(([, id = ""]) => id))],
  };
}
