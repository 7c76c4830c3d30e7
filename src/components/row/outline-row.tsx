import type { ItemId } from "@nested-list-notes/outline/model";
import type { Tree } from "@nested-list-notes/outline/tree";
import { memo } from "react";
import { useShallow } from "zustand/shallow";
import { EditableText } from "@/components/editor/editable-text";
import { Box, Words } from "@/components/lean/lean";
import { itemLabel } from "@/core/item-label";
import { useTree } from "@/hooks/use-tree";
import { hasMouse } from "@/lib/pointer";
import { useDrag } from "@/stores/drag-store";
import { RowFrame } from "./controls";
import { Bullet, Chevron, RowMenu } from "./row-buttons";
import { hasNotes, RowNotes } from "./row-notes";
import { TaskCheckbox } from "./task-checkbox";

/** Says how deep a row is once the screen has no room to indent it, or its children, further. */
function LevelNumber({ level }: { level: number }) {
  return (
    <Words
      isDecorative
      className={`absolute left-1 rounded-sm bg-muted px-1 font-sans text-muted-foreground text-xs ${hasMouse ? "top-2" : "top-3.5"}`}
    >
      {level}
    </Words>
  );
}

/** All that a row shows, so that it takes one subscription. */
function readRow(tree: Tree, itemId: ItemId) {
  const node = tree.node(itemId);
  if (!node) return null;
  const { item, children } = node;
  const backlinks = tree.backlinks(itemId).length;
  return { item, text: itemLabel(tree, item), hasChildren: children.length > 0, backlinks };
}

interface OutlineRowProps {
  itemId: ItemId;
  /** 0 for the top rows of the view. */
  depth: number;
  /** The depth past which the screen has no room to indent. */
  deepest: number;
  /** Picks the row out, as the one that the user has just come from. */
  marked?: boolean;
}

export const OutlineRow = memo(function OutlineRow(props: OutlineRowProps) {
  const { itemId, depth, deepest, marked } = props;
  const read = useTree(useShallow((tree) => readRow(tree, itemId)));
  const shift = useDrag(({ shifted }) => (shifted?.itemId === itemId ? shifted.x : 0));
  if (!read) return null;

  const { item, text, hasChildren, backlinks } = read;
  const level = depth + 1;
  const folded = hasChildren && item.collapsed;
  const expanded = hasChildren ? !folded : undefined;
  const chevron = hasChildren ? <Chevron itemId={itemId} text={text} folded={folded} /> : null;
  return (
    <RowFrame
      itemId={itemId}
      label={text}
      level={level}
      expanded={expanded}
      indentLevel={Math.min(depth, deepest)}
      shift={shift}
      className={`flex-row items-start rounded-lg ${marked ? "bg-accent-soft" : ""}`}
    >
      {(expanded ? depth + 1 : depth) > deepest ? <LevelNumber level={level} /> : null}
      {hasMouse ? chevron : null}
      <Bullet itemId={itemId} text={text} folded={folded} />
      {item.kind === "task" ? <TaskCheckbox item={item} text={text} /> : null}
      <Box className="min-w-0 flex-1 web:block">
        <EditableText item={item} variant="row" level={level} expanded={expanded} />
        {hasNotes(item, backlinks) ? <RowNotes item={item} backlinks={backlinks} /> : null}
      </Box>
      {hasMouse ? null : chevron}
      <RowMenu itemId={itemId} text={text} />
    </RowFrame>
  );
});
