import { useLingui } from "@lingui/react/macro";
import { hrefOfTyped } from "@nested-list-notes/outline/rich-text/clean";
import { linkAround } from "@nested-list-notes/outline/rich-text/formats";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Sheet } from "@/components/ui/sheet";
import { editedText } from "@/core/editing";
import { setLink } from "@/core/formatting";
import type { SheetProps } from "@/stores/sheet-store";

function hrefAtCaret(): string | undefined {
  const text = editedText();
  return text ? linkAround(text.spans, text.range)?.href : undefined;
}

export function LinkSheet({ onClose }: SheetProps<"link">) {
  const { t } = useLingui();
  const [current] = useState(hrefAtCaret);
  const [address, setAddress] = useState(current ?? "");
  const [isRefused, setRefused] = useState(false);

  const finish = (href: string | undefined) => {
    setLink(href);
    onClose();
  };
  const save = () => {
    const href = hrefOfTyped(address);
    if (href) finish(href);
    else setRefused(true);
  };

  return (
    <Sheet title={current ? t`Edit link` : t`Add link`} onClose={onClose}>
      <Field
        label={t`Address`}
        placeholder="https://"
        value={address}
        error={isRefused ? t`Enter a web or e-mail address, such as example.com.` : null}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={(text) => {
          setAddress(text);
          setRefused(false);
        }}
        onSubmitEditing={save}
      />
      <Button label={t`Save link`} onPress={save} />
      {current ? (
        <Button label={t`Remove link`} variant="secondary" onPress={() => finish(undefined)} />
      ) : null}
    </Sheet>
  );
}
