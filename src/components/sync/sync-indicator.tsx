import { useLingui } from "@lingui/react/macro";
import { Pressable } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { openSheet } from "@/stores/sheet-store";
import { SYNC_LOOKS } from "./sync-looks";

/** A quiet cloud while all is well, so that typing moves nothing; it gains a word when all is not. */
export function SyncIndicator() {
  const { t } = useLingui();
  const state = useSyncStatus((status) => status.state) ?? "syncing";
  const { icon, name, label } = SYNC_LOOKS[state];
  const isError = state === "error";
  return (
    <Pressable
      role="button"
      aria-label={t(label)}
      onPress={() => openSheet({ name: "sync" })}
      className="min-h-11 min-w-11 items-center justify-center rounded-lg hover:bg-muted active:bg-muted"
    >
      <Icon icon={icon} color={isError ? "destructive" : "muted-foreground"} />
      {isError || state === "offline" ? (
        <Text
          variant="caption"
          maxFontSizeMultiplier={1.2}
          tone={isError ? "destructive" : "muted"}
        >
          {t(name)}
        </Text>
      ) : null}
    </Pressable>
  );
}
