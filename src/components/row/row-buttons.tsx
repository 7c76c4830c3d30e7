import { t } from "@lingui/core/macro";
import { setCollapsed } from "@nested-list-notes/outline/commands/structure";
import type { ItemId } from "@nested-list-notes/outline/model";
import { Box, Tap } from "@/components/lean/lean";
import { perform } from "@/core/edits";
import { zoomTo } from "@/core/zoom";
import { hasMouse } from "@/lib/pointer";
import { openSheet } from "@/stores/sheet-store";
import { BULLET_WIDTH, CHEVRON_WIDTH, MENU_WIDTH, ROW_HEIGHT } from "./row-metrics";

/** For a button's picture. Left out rather than transparent, so that the browser lays out less. */
const ON_HOVER = hasMouse
  ? "web:hidden web:group-hover/row:flex web:group-focus-within/row:flex"
  : "";

interface ButtonProps {
  itemId: ItemId;
  text: string;
}

interface FoldProps extends ButtonProps {
  /** Whether the item has children that are not shown. */
  folded: boolean;
}

export function Bullet({ itemId, text, folded }: FoldProps) {
  return (
    <Tap
      isHandle
      label={t`Zoom into ${text}`}
      className="items-center justify-center rounded-full active:bg-accent-soft"
      style={{ width: BULLET_WIDTH, height: ROW_HEIGHT }}
      onPress={() => zoomTo(itemId)}
    >
      <Box
        className={`h-5 w-5 items-center justify-center rounded-full web:[:hover>&]:bg-accent-soft ${folded ? "bg-border" : ""}`}
      >
        <Box className="h-1.5 w-1.5 rounded-full bg-muted-foreground" />
      </Box>
    </Tap>
  );
}

/** Beside the bullet for a mouse; for a thumb at the row's end, where there is room for it. */
export function Chevron({ itemId, text, folded }: FoldProps) {
  const place = hasMouse ? "-ml-6 pl-2.5" : "";
  return (
    <Tap
      label={folded ? t`Expand ${text}` : t`Collapse ${text}`}
      className={`items-center justify-center rounded-lg active:bg-muted ${place}`}
      style={{ width: CHEVRON_WIDTH, height: ROW_HEIGHT }}
      onPress={() => perform((context) => setCollapsed(context, itemId, !folded))}
    >
      <Box
        className={`h-[7px] w-[7px] border-muted-foreground border-r-[1.5px] border-b-[1.5px] ${folded ? "mr-0.5 -rotate-45" : `mb-1 rotate-45 ${ON_HOVER}`}`}
      />
    </Tap>
  );
}

const DOT = `h-[2.5px] w-[2.5px] rounded-full bg-outline ${ON_HOVER}`;

export function RowMenu({ itemId, text }: ButtonProps) {
  return (
    <Tap
      label={t`Details of ${text}`}
      className="items-center justify-center gap-0.5 rounded-lg hover:bg-muted active:bg-muted"
      style={{ width: MENU_WIDTH, height: ROW_HEIGHT }}
      onPress={() => openSheet({ name: "details", itemId })}
    >
      <Box className={DOT} />
      <Box className={DOT} />
      <Box className={DOT} />
    </Tap>
  );
}
