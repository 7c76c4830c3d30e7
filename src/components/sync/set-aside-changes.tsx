import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { Replica } from "@nested-list-notes/sync/replica";
import { useState } from "react";
import { View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { excerpt } from "@/lib/excerpt";

const LISTED = 5;

/** The first few things that set-aside changes touch, each by its name and the server's reason. */
function listRefused({ setAside, outline }: Replica) {
  const listed = new Map<string, { id: string; name: string; reason?: string }>();
  for (const { change, refusal } of setAside) {
    const id = change.entityId;
    const name =
      outline.tree.get(id)?.plainText ??
      outline.savedSearches.get(id)?.name ??
      (change.entity === "tag" ? `#${id}` : "");
    if (!listed.has(id)) listed.set(id, { id, name: excerpt(name), reason: refusal });
    if (listed.size === LISTED) break;
  }
  return [...listed.values()];
}

interface SetAsideChangesProps {
  replica: Replica;
  count: number;
}

export function SetAsideChanges({ replica, count }: SetAsideChangesProps) {
  // The list is read from the replica, which changes in place.
  "use no memo";
  const { t } = useLingui();
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      <Card
        label={t({
          message: plural(count, { one: "# refused change", other: "# refused changes" }),
        })}
        note={t`Kept on this device only. Put the item right and retry, or discard the changes.`}
      >
        {listRefused(replica).map(({ id, name, reason }) => (
          <CardRow key={id} label={name || t`Untitled`} detail={reason} />
        ))}
      </Card>
      {isConfirming ? (
        <Banner tone="error" text={t`What you wrote in these changes will be gone for good.`} />
      ) : null}
      <View className="flex-row flex-wrap gap-3">
        <Button
          className="grow"
          variant="secondary"
          label={isConfirming ? t`Keep` : t`Discard`}
          onPress={() => setConfirming(!isConfirming)}
        />
        <Button
          className="grow"
          variant={isConfirming ? "destructive" : "primary"}
          label={isConfirming ? t`Discard for good` : t`Retry`}
          onPress={() => (isConfirming ? replica.discardSetAside() : replica.retrySetAside())}
        />
      </View>
    </>
  );
}
