import { useLingui } from "@lingui/react/macro";
import { Card } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Sheet } from "@/components/ui/sheet";
import { commandsAt } from "@/core/commands/table";
import type { SheetProps } from "@/stores/sheet-store";
import { useZoom } from "@/stores/zoom-store";

/** What can be done with the page as a whole. */
export function ViewSheet({ onClose }: SheetProps<"view">) {
  const { t } = useLingui();
  const target = { itemId: useZoom((state) => state.zoomId) };
  return (
    <Sheet title={t`This page`} onClose={onClose}>
      <Card>
        {commandsAt("view").map(({ id, label, icon, isEnabled, run }) => (
          <CardRow
            key={id}
            label={t(label)}
            icon={icon}
            trailing={null}
            disabled={isEnabled?.(target) === false}
            onPress={() => {
              onClose();
              run(target);
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
