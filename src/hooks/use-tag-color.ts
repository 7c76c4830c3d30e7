import { useOutline } from "./use-tree";

export function useTagColor(tagId: string): string | null {
  return useOutline((outline) => outline.tags.get(tagId)?.color ?? null);
}
