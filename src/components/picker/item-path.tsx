import { useLingui } from "@lingui/react/macro";
import type { ItemId } from "@nested-list-notes/outline/model";
import type { Tree } from "@nested-list-notes/outline/tree";
import { Words } from "@/components/lean/lean";
import { itemLabel } from "@/core/item-label";
import { useTree } from "@/hooks/use-tree";
import { excerpt } from "@/lib/excerpt";

const NEAREST = 3;

/** Keeps a right-to-left name from turning the path around it. */
function isolated(label: string): string {
  return /[\u0590-\u08ff\u202a-\u202e]/.test(label) ? `\u200e\u2068${label}\u2069` : label;
}

function pathText(tree: Tree, itemId: ItemId): string {
  const labels: string[] = [];
  let node = tree.node(itemId)?.parent;
  for (; node && labels.length < NEAREST; node = node.parent) {
    labels.unshift(isolated(excerpt(itemLabel(tree, node.item))));
  }
  return (node ? ["…", ...labels] : labels).join(" › ");
}

interface ItemPathProps {
  itemId: ItemId;
}

/** Where an item lives: its nearest ancestors on one line. */
export function ItemPath({ itemId }: ItemPathProps) {
  const { t } = useLingui();
  const path = useTree((tree) => pathText(tree, itemId));
  return (
    <Words lines={1} className="font-sans text-muted-foreground text-sm">
      {path || t`Root`}
    </Words>
  );
}
