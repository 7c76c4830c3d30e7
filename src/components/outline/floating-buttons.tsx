import { useLingui } from "@lingui/react/macro";
import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Plus from "lucide-react-native/icons/plus";
import { Pressable, StyleSheet, View } from "react-native";
import { useShallow } from "zustand/shallow";
import { Box, Tap, Words } from "@/components/lean/lean";
import { Icon } from "@/components/ui/icon";
import { addToPage } from "@/core/add-to-page";
import { zoomToSibling } from "@/core/zoom";
import { useTree } from "@/hooks/use-tree";
import { useEditing } from "@/stores/editing-store";
import { useZoom } from "@/stores/zoom-store";

/** The + and the steps to the siblings, under the thumb. The toolbar takes their place while typing. */
export function FloatingButtons({ margin }: { margin: number }) {
  const { t } = useLingui();
  const isEditing = useEditing((state) => state.itemId !== null);
  const zoomId = useZoom((state) => state.zoomId);
  const exists = useTree((tree) => zoomId === null || tree.isLive(zoomId));
  if (isEditing || !exists) return null;
  return (
    <View
      style={[styles.passThrough, { marginRight: margin }]}
      className="absolute right-4 bottom-4 flex-row items-center gap-3"
    >
      <SiblingSteps />
      <Pressable
        role="button"
        aria-label={t`Add item`}
        onPress={addToPage}
        className="h-14 w-14 items-center justify-center rounded-full bg-primary shadow-md web:outline-offset-2! active:opacity-80"
      >
        <Icon icon={Plus} size={26} color="primary-foreground" />
      </Pressable>
    </View>
  );
}

function SiblingSteps() {
  const { t } = useLingui();
  const zoomId = useZoom((state) => state.zoomId);
  const { position, count } = useTree(
    useShallow((tree) => {
      const item = zoomId === null ? undefined : tree.get(zoomId);
      if (!item) return { position: 0, count: 0 };
      return { position: tree.indexOf(item) + 1, count: tree.childrenOf(item.parentId).length };
    }),
  );
  // Hidden and not unmounted, which spares a zoom from drawing the icons.
  return (
    <Box
      className={`flex-row items-center rounded-full border border-border bg-card ${count < 2 ? "hidden" : ""}`}
    >
      <Step by={-1} icon={ChevronUp} label={t`Previous sibling`} disabled={position === 1} />
      <Words maxFontScale={1.5} className="font-sans text-muted-foreground text-xs">
        {t`${position} of ${count}`}
      </Words>
      <Step by={1} icon={ChevronDown} label={t`Next sibling`} disabled={position === count} />
    </Box>
  );
}

interface StepProps {
  by: -1 | 1;
  icon: LucideIcon;
  label: string;
  disabled: boolean;
}

function Step({ by, icon, label, disabled }: StepProps) {
  return (
    <Tap
      label={label}
      disabled={disabled}
      onPress={() => zoomToSibling(by)}
      className={`h-11 w-11 items-center justify-center rounded-full hover:bg-muted active:bg-muted ${disabled ? "opacity-40 web:pointer-events-none" : ""}`}
    >
      <Icon icon={icon} />
    </Tap>
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: "box-none" } });
