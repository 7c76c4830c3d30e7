import { useLingui } from "@lingui/react/macro";
import { flatText } from "@nested-list-notes/outline/rich-text/spans";
import { useState } from "react";
import { ItemPicker } from "@/components/picker/item-picker";
import { editedText } from "@/core/editing";
import { insertReference } from "@/core/formatting";
import type { SheetProps } from "@/stores/sheet-store";

/** The selected text, or whatever was typed after `[[` while the picker was on its way. */
function wordsFrom(from: number): string {
  const text = editedText();
  return text ? flatText(text.spans).slice(from, text.range.end).replace(/^\[\[/, "") : "";
}

export function ReferenceSheet({ from, onClose }: SheetProps<"reference">) {
  const { t } = useLingui();
  const [words] = useState(() => wordsFrom(from));
  return (
    <ItemPicker
      title={t`Refer to`}
      initialQuery={words}
      onClose={onClose}
      onPick={(id) => {
        if (id !== null) insertReference(id, from);
        onClose();
      }}
    />
  );
}
