import type { ItemId } from "@nested-list-notes/outline/model";
import { memo } from "react";
import { Text } from "react-native";
import { EditableText } from "@/components/editor/editable-text";
import { useItem, useTree } from "@/hooks/use-tree";
import { hasMouse } from "@/lib/pointer";
import { RowFrame, Shape } from "./controls";
import { Guides } from "./guides";
import { Bullet, Chevron, RowMenu } from "./row-buttons";
import { indentOf } from "./row-metrics";
import { RowNotes } from "./row-notes";
import { TaskCheckbox } from "./task-checkbox";
import { useRowLabel } from "./use-row-label";

/** Says how deep a row is once the screen has no room to indent it further. */
function LevelNumber({ level }: { level: number }) {
  return (
    <Text
      aria-hidden
      className={`absolute left-1 rounded-sm bg-muted px-1 font-sans text-muted-foreground text-xs ${hasMouse ? "top-2" : "top-3.5"}`}
    >
      {level}
    </Text>
  );
}

interface OutlineRowProps {
  itemId: ItemId;
  /** 0 for the top rows of the view. */
  depth: number;
  indentLevel: number;
  /** Picks the row out, as the one that the user has just come from. */
  marked?: boolean;
}

export const OutlineRow = memo(function OutlineRow(props: OutlineRowProps) {
  const { itemId, depth, indentLevel, marked } = props;
  const item = useItem(itemId);
  const hasChildren = useTree((tree) => tree.childrenOf(itemId).length > 0);
  const text = useRowLabel(itemId);
  if (!item) return null;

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
      indent={indentOf(indentLevel)}
      className={`flex-row items-start rounded-lg ${marked ? "bg-accent-soft" : ""}`}
    >
      <Guides count={indentLevel} />
      {depth > indentLevel ? <LevelNumber level={level} /> : null}
      {hasMouse ? chevron : null}
      <Bullet itemId={itemId} text={text} folded={folded} />
      {item.kind === "task" ? <TaskCheckbox item={item} /> : null}
      <Shape className="min-w-0 flex-1">
        <EditableText itemId={itemId} variant="row" level={level} expanded={expanded} />
        <RowNotes item={item} />
      </Shape>
      {hasMouse ? null : chevron}
      <RowMenu itemId={itemId} text={text} />
    </RowFrame>
  );
});
