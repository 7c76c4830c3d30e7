import type { Tree } from "@nested-list-notes/outline/tree";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { AppState, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardToolbar } from "@/components/editor/keyboard-toolbar";
import { EdgeSwipe } from "@/components/outline/edge-swipe";
import { FloatingButtons } from "@/components/outline/floating-buttons";
import { OutlineHeader } from "@/components/outline/outline-header";
import { OutlineList } from "@/components/outline/outline-list";
import { AboveKeyboard } from "@/components/ui/keyboard";
import { Screen } from "@/components/ui/screen";
import { zoomTo } from "@/core/zoom";
import { saveVisit } from "@/core/zoom-visits";
import { usePageTitle } from "@/hooks/use-page-title";
import type { TabParams } from "@/lib/navigation";
import { shownOutline, useAccountStore } from "@/stores/account-store";

/** `max-w-page` */
const PAGE_WIDTH = 760;

export function OutlineScreen({ navigation }: BottomTabScreenProps<TabParams, "Outline">) {
  const tree = useAccountStore((state) => shownOutline(state)?.tree);
  const isFocused = useIsFocused();

  useEffect(() => {
    const stopPresses = navigation.addListener("tabPress", () => {
      if (navigation.isFocused()) zoomTo(null);
    });
    const leaving = AppState.addEventListener(
      "change",
      (state) => state !== "active" && saveVisit(),
    );
    return () => {
      stopPresses();
      leaving.remove();
    };
  }, [navigation]);

  // A hidden list would measure every row as 0 high and mount them all. Its place is kept as data.
  return <Screen>{tree && isFocused ? <OutlinePage tree={tree} /> : null}</Screen>;
}

interface OutlinePageProps {
  tree: Tree;
}

function OutlinePage({ tree }: OutlinePageProps) {
  const { left, right } = useSafeAreaInsets();
  const room = useWindowDimensions().width - left - right;
  const width = Math.min(room, PAGE_WIDTH);
  // The list takes the margins too, so that a wheel or a thumb scrolls it from there.
  const margin = Math.floor((room - width) / 2);
  return (
    <AboveKeyboard>
      <WindowTitle />
      <OutlineHeader width={width} />
      <EdgeSwipe>
        <View className="flex-1 overflow-hidden">
          <OutlineList tree={tree} width={width} margin={margin} />
          <FloatingButtons margin={margin} />
        </View>
      </EdgeSwipe>
      <KeyboardToolbar />
    </AboveKeyboard>
  );
}

/** On its own, so that a zoom or a new title redraws nothing around it. */
function WindowTitle() {
  usePageTitle();
  return null;
}
