import { useLingui } from "@lingui/react/macro";
import Compass from "lucide-react-native/icons/compass";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { View } from "react-native";
import { Breadcrumb } from "@/components/breadcrumb/breadcrumb";
import { SyncIndicator } from "@/components/sync/sync-indicator";
import { IconButton } from "@/components/ui/icon-button";
import { openSheet } from "@/stores/sheet-store";

/** The padding and the three buttons. */
const BESIDE_BREADCRUMB = 8 + 3 * 44;

interface OutlineHeaderProps {
  width: number;
}

export function OutlineHeader({ width }: OutlineHeaderProps) {
  const { t } = useLingui();
  return (
    <View className="h-13 w-full max-w-page flex-row items-center self-center pl-2">
      <Breadcrumb likelyWidth={width - BESIDE_BREADCRUMB} />
      <IconButton icon={Compass} label={t`Jump to`} onPress={() => openSheet({ name: "jump" })} />
      <SyncIndicator />
      <IconButton
        icon={EllipsisVertical}
        label={t`Page menu`}
        onPress={() => openSheet({ name: "view" })}
      />
    </View>
  );
}
