import { useLingui } from "@lingui/react/macro";
import {
  MAX_SEARCH_NAME_LENGTH,
  searchName,
} from "@nested-list-notes/outline/commands/saved-searches";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Sheet } from "@/components/ui/sheet";

interface NameSheetProps {
  title: string;
  suggestion: string;
  hint?: string;
  onSave(name: string): void;
  onClose(): void;
}

/** Asks for a saved search's name. */
export function NameSheet({ title, suggestion, hint, onSave, onClose }: NameSheetProps) {
  const { t } = useLingui();
  const [typed, setTyped] = useState(suggestion);
  const [wasRefused, setRefused] = useState(false);
  const name = searchName(typed);
  const limit = MAX_SEARCH_NAME_LENGTH;

  const save = () => {
    if (name === null) return setRefused(true);
    onSave(name);
    onClose();
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <Field
        label={t`Name`}
        hint={hint}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        error={wasRefused && name === null ? t`Give it a name of 1 to ${limit} characters.` : null}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
      />
      <Button label={t`Save`} onPress={save} />
    </Sheet>
  );
}
