import { t } from "@lingui/core/macro";
import type { MouseEvent } from "react";
import { RichText } from "@/components/row/rich-text";
import { onRowKey } from "@/components/row/row-keys";
import { startEditing } from "@/core/editing";
import { hasMouse } from "@/lib/pointer";
import { useEditing } from "@/stores/editing-store";
import { housesEditor } from "./dom/editor";
import { offsetAtPoint, selectionIn } from "./dom/offsets";
import { type EditableTextProps, TEXT_PADDING, textClasses } from "./text-looks";

/** An item's text. While it is edited, the one editor moves in and takes its place. */
export function EditableText({ item, variant }: EditableTextProps) {
  const itemId = item.id;
  const isEdited = useEditing((state) => state.itemId === itemId);

  const edit = ({ currentTarget, target, clientX, clientY }: MouseEvent<HTMLElement>) => {
    if (isEdited || (target as Element).closest("a[href], [role=button]")) return;
    const dragged = selectionIn(currentTarget);
    if (dragged && dragged.anchor !== dragged.head) {
      startEditing({ itemId, offset: dragged.head }, dragged.anchor);
    } else startEditing({ itemId, offset: offsetAtPoint(currentTarget, clientX, clientY) });
  };
  const isTitle = variant === "title";
  const Box = isTitle ? "h1" : "div";
  // Under a finger, a long press on a row that is not being edited drags it.
  const selecting = isEdited || hasMouse ? "select-text" : "";
  const looks = `block min-w-0 cursor-text whitespace-pre-wrap break-words ${selecting} ${textClasses(variant, item)}`;
  // The editor brings its own padding, so that a click beside its text is a click in it.
  const padding = TEXT_PADDING[variant];

  if (isEdited) {
    return (
      <Box
        key={itemId}
        ref={housesEditor}
        data-slot={itemId}
        data-padding={padding}
        className={looks}
      />
    );
  }
  return (
    <Box
      dir="auto"
      className={`${looks} ${padding}`}
      onClick={edit}
      tabIndex={isTitle ? 0 : undefined}
      onKeyDown={isTitle ? (event) => onRowKey(event, itemId) : undefined}
    >
      {isTitle && item.content === "" ? (
        <span className="text-muted-foreground">{t`Untitled`}</span>
      ) : (
        <RichText item={item} />
      )}
      {item.plainText === "" || item.plainText.endsWith("\n") ? <br /> : null}
    </Box>
  );
}
