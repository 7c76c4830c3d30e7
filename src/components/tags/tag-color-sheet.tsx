import { useLingui } from "@lingui/react/macro";
import * as RadioGroup from "@rn-primitives/radio-group";
import Check from "lucide-react-native/icons/check";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { perform } from "@/core/edits";
import { useTagColor } from "@/hooks/use-tag-color";
import { TagChip } from "./tag-chip";
import type { TagColor } from "./tag-colors";

interface TagColorSheetProps {
  tagId: string;
  onClose(): void;
}

export function TagColorSheet({ tagId, onClose }: TagColorSheetProps) {
  const { t } = useLingui();
  const current = useTagColor(tagId) ?? "none";
  const names: Record<TagColor | "none", string> = {
    none: t`No colour`,
    amber: t`Amber`,
    green: t`Green`,
    blue: t`Blue`,
    violet: t`Violet`,
    rose: t`Rose`,
    slate: t`Slate`,
  };
  const choose = (value: string) => {
    const color = value === "none" ? null : value;
    if (value !== current) {
      perform(() => ({ changes: [{ entity: "tag", entityId: tagId, payload: { color } }] }));
    }
  };

  const title = t`Colour of #${tagId}`;
  return (
    <Sheet title={title} onClose={onClose}>
      <RadioGroup.Root aria-label={title} value={current} onValueChange={choose}>
        {Object.entries(names).map(([value, name]) => (
          <RadioGroup.Item
            key={value}
            value={value}
            aria-label={name}
            className="min-h-11 flex-row items-center justify-between rounded-lg px-2 hover:bg-muted active:bg-muted"
          >
            <TagChip label={name} color={value} />
            {value === current ? <Icon icon={Check} color="accent" /> : null}
          </RadioGroup.Item>
        ))}
      </RadioGroup.Root>
    </Sheet>
  );
}
