import { useLingui } from "@lingui/react/macro";
import type { ItemId } from "@nested-list-notes/outline/model";
import CornerUpLeft from "lucide-react-native/icons/corner-up-left";
import { useState } from "react";
import { useShallow } from "zustand/shallow";
import { Card } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { zoomTo } from "@/core/zoom";
import { useItemLabel } from "@/hooks/use-item-label";
import { useTree } from "@/hooks/use-tree";
import { closeSheet } from "@/stores/sheet-store";

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

interface ItemProps {
  itemId: ItemId;
}

function Backlink({ itemId }: ItemProps) {
  const label = useItemLabel(itemId);
  const open = () => {
    closeSheet();
    zoomTo(itemId);
  };
  return <CardRow icon={CornerUpLeft} label={label} onPress={open} />;
}

/** The items that refer to this one. Nothing shows when there are none. */
export function BacklinkList({ itemId }: ItemProps) {
  const { t } = useLingui();
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const ids = useTree(useShallow((tree) => tree.backlinks(itemId).map((item) => item.id)));
  const count = ids.length;
  if (count === 0) return null;
  return (
    <Card label={t`Backlinks (${count})`}>
      {ids.slice(0, limit).map((id) => (
        <Backlink key={id} itemId={id} />
      ))}
      {count > limit ? (
        <CardRow
          label={t`Show more`}
          trailing={null}
          onPress={() => setLimit(limit + MORE_SHOWN)}
        />
      ) : null}
    </Card>
  );
}
