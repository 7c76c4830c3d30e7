import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { countErased } from "@nested-list-notes/outline/deleted-branches";
import type { ItemId } from "@nested-list-notes/outline/model";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Page } from "@/components/ui/page";
import { PageIntro } from "@/components/ui/page-intro";
import { eraseBranches } from "@/core/erase";
import { currentAccount } from "@/core/open-account";
import { showToast } from "@/lib/toast";

export interface Erasure {
  ids: ItemId[];
  /** Left out when all that is deleted goes. */
  name?: string;
}

interface EraseConfirmationProps extends Erasure {
  onClose(): void;
}

export function EraseConfirmation({ ids, name, onClose }: EraseConfirmationProps) {
  const { t } = useLingui();
  const [count] = useState(() => countErased(currentAccount().tree, ids));
  const [isErasing, setErasing] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const items = plural(count, { one: "# item", other: "# items" });

  const erase = () => {
    setErasing(true);
    setFailure(null);
    eraseBranches(ids)
      .then(() => {
        showToast({ text: t`Erased for good` });
        onClose();
      })
      .catch((error: Error) => setFailure(error.message))
      .finally(() => setErasing(false));
  };

  return (
    <Page title={t`Erase for good`} onBack={onClose} narrow>
      <PageIntro
        icon={Trash}
        destructive
        title={name === undefined ? t`Erase all deleted items?` : t`Erase “${name}”?`}
        text={t`The text of ${items} will be removed from the server and from all your devices. This can't be undone.`}
      />
      <View className="gap-3">
        {failure ? <Banner tone="error" text={failure} /> : null}
        <Button variant="destructive" label={t`Erase for good`} busy={isErasing} onPress={erase} />
        <Button variant="secondary" label={t`Keep`} disabled={isErasing} onPress={onClose} />
      </View>
    </Page>
  );
}
