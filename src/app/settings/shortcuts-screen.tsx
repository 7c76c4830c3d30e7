import { useLingui } from "@lingui/react/macro";
import { Card } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Page } from "@/components/ui/page";
import { commands } from "@/core/commands/table";
import { USES_COMMAND_KEY } from "@/lib/hardware-keys";
import type { Shortcut } from "@/lib/key-press";

const SYMBOLS: Record<string, string> = {
  Enter: "↵",
  ArrowUp: "↑",
  ArrowDown: "↓",
  ArrowLeft: "←",
  ArrowRight: "→",
};

function spell({ key, mod, shift, alt }: Shortcut): string {
  const name = SYMBOLS[key] ?? (key.length === 1 ? key.toUpperCase() : key);
  return USES_COMMAND_KEY
    ? [alt && "⌥", shift && "⇧", mod && "⌘", name].filter(Boolean).join(" ")
    : [mod && "Ctrl", alt && "Alt", shift && "Shift", name].filter(Boolean).join(" + ");
}

export function ShortcutsScreen() {
  const { t } = useLingui();
  return (
    <Page title={t`Keyboard shortcuts`} back textOnly>
      <Card
        note={t`A shortcut acts on the item that you are editing, or else on the one that you have zoomed into.`}
      >
        {commands.map(
          ({ id, icon, label, shortcut }) =>
            shortcut && <CardRow key={id} icon={icon} label={t(label)} value={spell(shortcut)} />,
        )}
      </Card>
    </Page>
  );
}
