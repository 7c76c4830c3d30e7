import { useLingui } from "@lingui/react/macro";
import type { ItemId } from "@nested-list-notes/outline/model";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Plus from "lucide-react-native/icons/plus";
import { Pressable, StyleSheet, View } from "react-native";
import { useShallow } from "zustand/shallow";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { addToPage } from "@/core/add-to-page";
import { zoomToSibling } from "@/core/zoom";
import { useTree } from "@/hooks/use-tree";
import { useEditing } from "@/stores/editing-store";
import { useZoom } from "@/stores/zoom-store";

/** The + and the steps to the siblings, under the thumb. The toolbar takes their place while typing. */
export function FloatingButtons() {
  const { t } = useLingui();
  const zoomId = useZoom((state) => state.zoomId);
  const isEditing = useEditing((state) => state.itemId !== null);
  const exists = useTree((tree) => zoomId === null || tree.isLive(zoomId));
  if (isEditing || !exists) return null;
  return (
    <View
      style={styles.passThrough}
      className="absolute right-4 bottom-4 flex-row items-center gap-3"
    >
      {zoomId === null ? null : <SiblingSteps zoomId={zoomId} />}
      <Pressable
        role="button"
        aria-label={t`Add item`}
        onPress={addToPage}
        className="h-14 w-14 items-center justify-center rounded-full bg-primary shadow-md active:opacity-80"
      >
        <Icon icon={Plus} size={26} color="primary-foreground" />
      </Pressable>
    </View>
  );
}

interface SiblingStepsProps {
  zoomId: ItemId;
}

function SiblingSteps({ zoomId }: SiblingStepsProps) {
  const { t } = useLingui();
  const { position, count } = useTree(
    useShallow((tree) => {
      const item = tree.get(zoomId);
      if (!item) return { position: 0, count: 0 };
      return { position: tree.indexOf(item) + 1, count: tree.childrenOf(item.parentId).length };
    }),
  );
  if (count < 2) return null;
  return (
    <View className="flex-row items-center rounded-full border border-border bg-card">
      <IconButton
        icon={ChevronUp}
        label={t`Previous sibling`}
        disabled={position === 1}
        onPress={() => zoomToSibling(-1)}
        className="rounded-full"
      />
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.5}>
        {t`${position} of ${count}`}
      </Text>
      <IconButton
        icon={ChevronDown}
        label={t`Next sibling`}
        disabled={position === count}
        onPress={() => zoomToSibling(1)}
        className="rounded-full"
      />
    </View>
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: "box-none" } });
